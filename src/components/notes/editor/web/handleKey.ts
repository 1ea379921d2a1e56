import { lengthOf, type Field, type Mark, type SpanEditor, type TextRange } from '@/model/richText';

import { BODY_LINE_HEIGHT, paddingOf } from '../spanStyle';
import { caretBox } from './offsets';

const MARK_KEYS: Record<string, Mark | undefined> = { b: 'bold', i: 'italic', u: 'underline' };

type KeyTarget = { root: HTMLElement; editor: SpanEditor; field: Field; selection: TextRange };

function shortcutAction({ key, shiftKey }: KeyboardEvent, editor: SpanEditor) {
  const letter = key.toLowerCase();
  const mark = MARK_KEYS[letter];
  if (mark && !shiftKey) return () => editor.toggleMark(mark);
  if (letter === 'z') return shiftKey ? editor.redo : editor.undo;
  return letter === 'y' ? editor.redo : null;
}

/** Keys that would stop at the edge of this input carry on into its neighbour. */
function edgeAction({ key, shiftKey }: KeyboardEvent, { root, editor, field, selection }: KeyTarget) {
  if (selection.start !== selection.end) return null;
  const isAtStart = selection.start === 0;
  const isAtEnd = selection.end === lengthOf(field.spans);
  if (key === 'Backspace' && isAtStart) return () => editor.deleteAtStart(field.key);
  if (key === 'Delete' && isAtEnd) return () => editor.deleteAtEnd(field.key);
  if (shiftKey || !key.startsWith('Arrow')) return null;

  const box = root.getBoundingClientRect();
  const caret = caretBox() ?? box;
  const reach = paddingOf(field) + BODY_LINE_HEIGHT / 2;
  const [back, forward] = root.firstElementChild?.matches(':dir(rtl)') ? ['Right', 'Left'] : ['Left', 'Right'];
  if ((key === `Arrow${back}` && isAtStart) || (key === 'ArrowUp' && caret.top - box.top < reach)) {
    return () => editor.focusNeighbour(field.key, -1);
  }
  if ((key === `Arrow${forward}` && isAtEnd) || (key === 'ArrowDown' && box.bottom - caret.bottom < reach)) {
    return () => editor.focusNeighbour(field.key, 1);
  }
  return null;
}

export function handleKey(event: KeyboardEvent, target: KeyTarget) {
  if (event.isComposing || event.altKey) return;
  const isShortcut = event.ctrlKey || event.metaKey;
  const action = isShortcut ? shortcutAction(event, target.editor) : edgeAction(event, target);
  if (!action) return;

  const before = target.editor.getState();
  action();
  if (isShortcut || target.editor.getState() !== before) event.preventDefault();
}
