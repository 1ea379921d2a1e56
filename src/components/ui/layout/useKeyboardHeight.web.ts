import { useSyncExternalStore } from 'react';

function subscribe(onChange: () => void) {
  window.visualViewport?.addEventListener('resize', onChange);
  return () => window.visualViewport?.removeEventListener('resize', onChange);
}

function coveredHeight() {
  const viewport = window.visualViewport;
  return viewport ? Math.max(0, Math.round(window.innerHeight - viewport.height * viewport.scale)) : 0;
}

export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribe, coveredHeight);
}
