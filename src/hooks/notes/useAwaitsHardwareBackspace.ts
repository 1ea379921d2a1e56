import { useEffect, useState, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { SpanEditor } from '@/model/richText';

/** Beside a hardware keyboard, the one on screen is at most a strip of suggestions. */
const TALLEST_STRIP = 120;
const KEYBOARD_OPENING_MS = 600;

/**
 * Android reports no key from a hardware keyboard, only the text that it changed. This is true once the caret has been
 * at the start of a field with no keyboard on screen, where Backspace then needs something to delete.
 */
export function useAwaitsHardwareBackspace(editor: SpanEditor, key: number): boolean {
  const isOnScreen = useKeyboardState(({ isVisible, height }) => isVisible && height > TALLEST_STRIP);
  const hasCaret = useSyncExternalStore(editor.subscribe, () => editor.getState().selection?.key === key);
  const [isAwaiting, setIsAwaiting] = useState(false);
  const mayBeHardware = Platform.OS === 'android' && hasCaret && !isOnScreen;

  useEffect(() => {
    if (!mayBeHardware) return;
    let isHardware = false;
    function check() {
      if (isHardware && editor.getState().selection?.end === 0) setIsAwaiting(true);
    }
    const stopChecking = editor.subscribe(check);
    const timer = setTimeout(() => {
      isHardware = true;
      check();
    }, KEYBOARD_OPENING_MS);
    return () => {
      clearTimeout(timer);
      stopChecking();
      setIsAwaiting(false);
    };
  }, [editor, mayBeHardware]);

  return isAwaiting;
}
