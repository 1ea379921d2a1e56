import { useRouter, type Href } from 'expo-router';

/** `fallback` is for a screen that was opened by a link, with nothing behind it. */
export function useGoBack(fallback: Href) {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}
