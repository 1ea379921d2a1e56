import type { ThemeChoice } from '@/types';

/** index.html colours the page and its scroll bars by this attribute. */
export function setSystemScheme(_theme: ThemeChoice, shown: 'light' | 'dark'): void {
  document.documentElement.dataset.scheme = shown;
}
