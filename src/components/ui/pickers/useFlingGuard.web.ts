import { useEffect, type RefObject } from 'react';

const claimMove = (event: TouchEvent) => event.cancelable && event.preventDefault();

/** Chrome takes a quick drag that nothing claims for a fling, and swallows the next tap as the one that stops it. */
export function useFlingGuard(view: RefObject<HTMLElement | null>): void {
  useEffect(() => {
    const element = view.current;
    element?.addEventListener('touchmove', claimMove, { passive: false });
    return () => element?.removeEventListener('touchmove', claimMove);
  }, [view]);
}
