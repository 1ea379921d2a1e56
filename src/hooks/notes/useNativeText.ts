import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { TextInputChangeEvent, TextInputInstance, TextInputSelectionChangeEvent } from 'react-native';

import {
  findChange,
  sizeOfChange,
  textOf,
  UNSEEN,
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
  /** What the input shows before the field's text: `UNSEEN`, or nothing. */
  lead: string;
  input: RefObject<TextInputInstance | null>;
};

const shifted = ({ start, end }: TextRange, by: number) => ({
  start: Math.max(0, start + by),
  end: Math.max(0, end + by),
});

/** Keeps a native input, which edits its own text first and reports later, in step with one field of the editor. */
export function useNativeText({ editor, field, placement, lead, input }: Options) {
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
    if (editor.getState().selection?.key !== key) return;
    isPlacing.current = true;
    if (placement) input.current?.focus();
    const frame = requestAnimationFrame(() => {
      const { selection } = editor.getState();
      const range = selection?.key === key && shifted(selection, lead.length);
      if (range) input.current?.setSelection(range.start, range.end);
      isPlacing.current = false;
    });
    return () => {
      cancelAnimationFrame(frame);
      isPlacing.current = false;
    };
  }, [editor, input, key, placement, lead]);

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
    // A lead that was taken away may not have left the native text yet.
    const isLed = nativeEvent.text.startsWith(UNSEEN) && (lead !== '' || !currentText().startsWith(UNSEEN));
    const typed = nativeEvent.text.slice(isLed ? UNSEEN.length : 0);
    const selection = nativeEvent.selection && shifted(nativeEvent.selection, typed.length - nativeEvent.text.length);
    const caret = selection?.end ?? typed.length;
    if (lead && nativeEvent.text === currentText() && caret === 0) editor.deleteAtStart(key);
    else editor.replaceText(key, changeFrom(typed, caret));
    reported.current = { text: typed, caret };
    if (lead + currentText() !== nativeEvent.text) setEcho(nativeEvent.text);
    // A correction behind the caret leaves the caret where it was, and no selection is reported.
    else if (selection) editor.select(key, selection);
  }

  function onSelectionChange({ nativeEvent }: TextInputSelectionChangeEvent) {
    const selection = shifted(nativeEvent.selection, -lead.length);
    nativeSelection.current = selection;
    if (isPlacing.current || !input.current?.isFocused()) return;
    if (nativeEvent.selection.end < lead.length) input.current.setSelection(lead.length, lead.length);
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
