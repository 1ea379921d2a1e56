import { useEffect, useEffectEvent } from 'react';
import { onBackRequest } from './onBackRequest';

/** Android's back, or Escape on the web, closes the newest open thing before it leaves the screen. */
export function useBackClose(isActive: boolean, close: () => void): void {
  const handleBack = useEffectEvent(close);
  useEffect(() => (isActive ? onBackRequest(() => handleBack()) : undefined), [isActive]);
}
