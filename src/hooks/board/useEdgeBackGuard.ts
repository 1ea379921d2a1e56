import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

const BACK_FOLLOWS_MS = 1200;

/**
 * Android takes a stroke from the screen's edge for its back gesture: it cancels the touch, and goes back at the lift.
 * Call the result when a stroke is cancelled, and that back is swallowed.
 */
export function useEdgeBackGuard(): () => void {
  const standDown = useRef(() => {});
  useEffect(() => () => standDown.current(), []);

  return () => {
    if (Platform.OS !== 'android') return;
    standDown.current();
    // The newest listener is asked first.
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      standDown.current();
      return true;
    });
    const timer = setTimeout(() => listener.remove(), BACK_FOLLOWS_MS);
    standDown.current = () => {
      clearTimeout(timer);
      listener.remove();
    };
  };
}
