import { blocksOf, findChange, textOf, type SpanEditor } from '@/model/richText';

import { handleBeforeInput } from './handleBeforeInput';
import { handleKey } from './handleKey';
import { readSelection, toTextRange, writeSelection } from './offsets';
import { paintLines, readLines } from './paintLines';
import { revealCaret } from './revealCaret';

export type Editable = ReturnType<typeof bindEditable>;

/** Keeps a contenteditable element and one field of the editor in step. */
export function bindEditable(root: HTMLElement, editor: SpanEditor, key: number) {
  const binding = new AbortController();
  const options = { signal: binding.signal };
  // Touching the element's contents would end a composition.
  let isComposing = false;

  const currentField = () => editor.getState().fields.find((field) => field.key === key);

  function showSelection() {
    const { selection } = editor.getState();
    if (selection?.key !== key || isComposing) return;
    writeSelection(root, selection);
    revealCaret(root);
  }

  function paint() {
    const field = currentField();
    if (!field || isComposing) return;
    if (paintLines(root, blocksOf(field)) && document.activeElement === root) showSelection();
  }

  function takeSelection() {
    showSelection();
    root.focus({ preventScroll: true });
  }

  function reportSelection() {
    const range = document.activeElement === root && !isComposing ? readSelection(root) : null;
    if (range) editor.select(key, range);
    return range;
  }

  function onKeyDown(event: KeyboardEvent) {
    const selection = reportSelection();
    const field = currentField();
    if (selection && field) handleKey(event, { root, editor, field, selection });
  }

  function onBeforeInput(event: InputEvent) {
    const selection = reportSelection();
    const range = toTextRange(root, event.getTargetRanges()[0]) ?? selection;
    if (range) handleBeforeInput(event, editor, key, range);
  }

  function onInput() {
    const field = currentField();
    if (!field) return;
    const shown = readLines(root);
    const selection = readSelection(root);
    editor.replaceText(key, findChange(textOf(field.spans), shown, selection?.end));
    // A correction can end well before the caret.
    if (selection && textOf(currentField()?.spans ?? []) === shown) editor.select(key, selection);
    paint();
  }

  /** The browser would copy blank lines twice and, given markup, paste it back with this screen's colours. */
  function onCopy(event: ClipboardEvent) {
    const selection = reportSelection();
    if (!selection || selection.start === selection.end) return;
    event.preventDefault();
    event.clipboardData?.setData('text/plain', readLines(root).slice(selection.start, selection.end));
    if (event.type === 'cut') editor.replaceText(key, { ...selection, text: '' });
  }

  function onCompositionStart() {
    reportSelection();
    isComposing = true;
  }

  function onCompositionEnd() {
    isComposing = false;
    paint();
  }

  /** Pressing a format button or a box must not take the focus, or the on-screen keyboard would close. */
  function onMouseDown(event: MouseEvent) {
    if (document.activeElement !== root || !(event.target instanceof Element)) return;
    if (!event.target.closest('[role=toolbar], [role=checkbox]')) return;
    event.preventDefault();
    if (!isComposing) return;
    // The button may change this field's text, so the composition is committed first.
    root.blur();
    takeSelection();
  }

  root.addEventListener('keydown', onKeyDown, options);
  root.addEventListener('beforeinput', onBeforeInput, options);
  root.addEventListener('input', onInput, options);
  root.addEventListener('copy', onCopy, options);
  root.addEventListener('cut', onCopy, options);
  root.addEventListener('compositionstart', onCompositionStart, options);
  root.addEventListener('compositionend', onCompositionEnd, options);
  document.addEventListener('selectionchange', reportSelection, options);
  document.addEventListener('mousedown', onMouseDown, options);

  return { paint, takeSelection, unbind: () => binding.abort() };
}
