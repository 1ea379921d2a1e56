import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { TextInputChangeEvent, TextInputInstance, TextInputSelectionChangeEvent } from 'react-native';

import {
  findChange,
  sizeOfChange,
  textOf,
  type Field,
  type FieldSelection,
  type SpanEditor,
  type TextRange,
} from '@/model/richText';

/** How long the native input may take to receive text that the editor has rewritten. */
const REWRITE_MS = 250;

type Options = {
  editor: SpanEditor;
  field: Field;
  placement: FieldSelection | null;
  input: RefObject<TextInputInstance | null>;
};

/** Keeps a native input, which edits its own text first and reports later, in step with one field of the editor. */
export function useNativeText({ editor, field, placement, input }: Options) {
  const { key } = field;
  const reported = useRef({ text: textOf(field.spans), caret: 0 });
  const nativeSelection = useRef<TextRange | null>(null);
  const isPlacing = useRef(false);
  const [echo, setEcho] = useState<string | null>(null);

  const currentText = () => textOf(editor.getState().fields.find((other) => other.key === key)?.spans ?? []);

  // React Native sends children only when they differ from the last ones. When Enter leaves the field's text as it
  // was, showing the native text for one commit makes them differ.
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the second commit is the purpose
    if (echo !== null) setEcho(null);
  }, [echo]);

  const text = textOf(field.spans);
  useEffect(() => {
    if (reported.current.text === text) return;
    const timer = setTimeout(() => (reported.current = { ...reported.current, text }), REWRITE_MS);
    return () => clearTimeout(timer);
  });

  // Commands can overtake new text on their way to the native view, so the selection follows a frame later.
  useEffect(() => {
    if (!placement) return;
    isPlacing.current = true;
    input.current?.focus();
    const frame = requestAnimationFrame(() => {
      const { selection } = editor.getState();
      if (selection?.key === key) input.current?.setSelection(selection.start, selection.end);
      isPlacing.current = false;
    });
    return () => {
      cancelAnimationFrame(frame);
      isPlacing.current = false;
    };
  }, [editor, input, key, placement]);

  /** A key pressed before a rewrite arrived was applied to the old text. It is moved to the editor's caret. */
  function changeFrom(native: string, caret: number) {
    const current = currentText();
    const change = findChange(current, native, caret);
    const { selection } = editor.getState();
    if (reported.current.text === current || selection?.key !== key) return change;

    const late = findChange(reported.current.text, native, caret);
    if (sizeOfChange(late) >= sizeOfChange(change)) return change;
    const toCurrent = (offset: number) =>
      Math.max(0, Math.min(current.length, offset + selection.end - reported.current.caret));
    return { start: toCurrent(late.start), end: toCurrent(late.end), text: late.text };
  }

  function onChange({ nativeEvent }: TextInputChangeEvent) {
    const caret = nativeEvent.selection?.end ?? nativeEvent.text.length;
    editor.replaceText(key, changeFrom(nativeEvent.text, caret));
    reported.current = { text: nativeEvent.text, caret };
    if (currentText() !== nativeEvent.text) setEcho(nativeEvent.text);
    // A correction behind the caret leaves the caret where it was, and no selection is reported.
    else if (nativeEvent.selection) editor.select(key, nativeEvent.selection);
  }

  function onSelectionChange({ nativeEvent: { selection } }: TextInputSelectionChangeEvent) {
    nativeSelection.current = selection;
    if (isPlacing.current || !input.current?.isFocused()) return;
    // Until a rewrite arrives, the offsets are those of the old text.
    if (reported.current.text !== currentText() && selection.end === reported.current.caret) return;
    editor.select(key, selection);
    if (reported.current.text === currentText()) reported.current = { ...reported.current, caret: selection.end };
  }

  /** A tap that leaves the caret where it was reports no selection. */
  function onFocus() {
    if (editor.getState().selection?.key === key) return;
    const end = currentText().length;
    editor.select(key, nativeSelection.current ?? { start: end, end });
  }

  return { echo, onChange, onSelectionChange, onFocus };
}
