import { useEffect, useRef } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';

import type { SpanEditor } from '@/model/richText';

/** Longer than the gap between the events of one keystroke, shorter than a key's repeat. */
const SAME_KEYSTROKE_MS = 35;

/**
 * Backspace at the start of an input changes no text, so only the key tells of it. Android also reports that key for
 * composition and corrections, before or after their change; it counts only when no change comes with it.
 */
export function useBackspaceAtStart(editor: SpanEditor, key: number) {
  const changedAt = useRef(0);
  const pending = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(pending.current), []);

  function isCaretAtStart() {
    const { selection } = editor.getState();
    return selection?.key === key && selection.end === 0;
  }

  function noteTextChange() {
    changedAt.current = Date.now();
    clearTimeout(pending.current);
  }

  function onKeyPress({ nativeEvent }: TextInputKeyPressEvent) {
    const followsChange = Date.now() - changedAt.current < SAME_KEYSTROKE_MS;
    if (nativeEvent.key !== 'Backspace' || followsChange || !isCaretAtStart()) return;
    clearTimeout(pending.current);
    pending.current = setTimeout(() => isCaretAtStart() && editor.deleteAtStart(key), SAME_KEYSTROKE_MS);
  }

  return { noteTextChange, onKeyPress };
}
