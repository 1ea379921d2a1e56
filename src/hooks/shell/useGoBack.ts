import { useRouter, type Href } from 'expo-router';
import { shieldTap } from '@/utils/taps';

/** `fallback` is for a screen that was opened by a link, with nothing behind it. */
export function useGoBack(fallback: Href) {
  const router = useRouter();
  return () => {
    shieldTap();
    if (router.canGoBack()) router.back();
    else router.replace(fallback);
  };
}
