import { useLayoutEffect, useState } from 'react';
import type { TextInputChangeEvent, TextInputSelectionChangeEvent } from 'react-native';
import { BOARD_TEXT_LIMIT } from '@/constants';
import type { Draft } from '@/engine';
import { useToast } from '@/providers/ToastProvider';
import { drawable, loadFontsBriefly } from '@/render/text';
import { applyTyping } from './applyTyping';

/** Keeps one text field in step with whichever draft is open. `placement` is where to put its caret, for one commit. */
export function useDraftField({ id, text }: Draft, setText: (text: string) => void) {
  const toast = useToast();
  const [shownId, setShownId] = useState<string | null>(null);
  // Counted from the end, which typing does not change.
  const [caretFromEnd, setCaretFromEnd] = useState(0);
  const [placement, setPlacement] = useState<{ start: number }>();

  if (shownId !== id) {
    setShownId(id);
    setCaretFromEnd(0);
    setPlacement({ start: text.length });
  }

  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- a selection that stayed would pin the caret
    if (placement) setPlacement(undefined);
  }, [placement]);

  function onChange({ nativeEvent: { text: inField, selection } }: TextInputChangeEvent) {
    const next = applyTyping(text, inField, selection?.end ?? inField.length - caretFromEnd);
    if (next.text !== text) setText(next.text);
    if (drawable(next.text) !== inField) setPlacement({ start: next.caret });
    if (next.isCut) toast(`A text holds up to ${BOARD_TEXT_LIMIT.toLocaleString('en')} characters`);
    setCaretFromEnd(next.text.length - next.caret);
    void loadFontsBriefly([next.text]);
  }

  function onSelectionChange({ nativeEvent: { selection } }: TextInputSelectionChangeEvent) {
    setCaretFromEnd(Math.max(0, text.length - selection.end));
  }

  return { caret: Math.max(0, text.length - caretFromEnd), placement, onChange, onSelectionChange };
}
