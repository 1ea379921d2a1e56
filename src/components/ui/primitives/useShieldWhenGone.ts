import { useLayoutEffect, useRef } from 'react';
import { lastPress, shieldTap, type Press } from '@/utils/taps';

/** A control that goes once it is pressed uncovers something else. Call the function returned at each press. */
export function useShieldWhenGone() {
  const ownPress = useRef<Press | null>(null);
  useLayoutEffect(
    () => () => {
      if (ownPress.current === lastPress()) shieldTap();
    },
    [],
  );
  return () => void (ownPress.current = lastPress());
}
