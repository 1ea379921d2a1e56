import type { Span } from '@/types';

import { blocksOf, checkItemOf, extentOf, FIELD_LENGTH, paragraphOf } from './fields';
import {
  lengthOf,
  marksAt,
  marksOf,
  NO_MARKS,
  sameMarks,
  sliceSpans,
  spliceSpans,
  splitLines,
  textOf,
  tidySpans,
  visibleSpans,
} from './spans';
import { indexOfField, rewriteFields, withField, type EditorState } from './state';
import { cleanText, findChange, type TextChange } from './textChange';

/** Typing, deleting, pasting, autocorrect and composition all arrive here. */
export function replaceText(state: EditorState, key: number, change: TextChange): EditorState {
  const index = indexOfField(state, key);
  const field = state.fields[index];
  const { start, end } = change;
  if (!field || (start === end && change.text === '')) return state;

  const text = cleanText(change.text);
  const [replaced] = visibleSpans(field.spans, start, end);
  const marks = replaced ? marksOf(replaced) : (state.nextMarks ?? marksAt(field.spans, start));
  const spans = spliceSpans(field.spans, start, end, [{ ...marks, text }]);
  const caret = start + text.length;
  const selection = { key, start: caret, end: caret };

  // A new line has no character to take its marks from, and a correction is not yet the next character.
  const isCorrection = replaced && text !== '';
  const nextMarks = text.endsWith('\n') ? (state.nextMarks ?? marks) : isCorrection ? state.nextMarks : null;
  const next = { ...state, selection, nextMarks };

  const mustSplit = text.includes('\n') && (field.type === 'check' || lengthOf(spans) > 2 * FIELD_LENGTH);
  if (!mustSplit) return withField(next, index, { ...field, spans });

  const place = { first: index, last: index };
  if (text === '\n' && field.spans.length === 0) {
    return rewriteFields(next, { ...place, lines: [paragraphOf([])], selection: { key, start: 0, end: 0 } });
  }

  // The tick stays with the item's words, also when Enter pushes them down.
  const parts = splitLines(spans);
  const ticked = start === 0 && end < lengthOf(field.spans) ? parts.length - 1 : 0;
  const lines = parts.map((part, line) =>
    field.type === 'check' ? checkItemOf(part, field.checked && line === ticked) : paragraphOf(part),
  );
  return rewriteFields(next, { ...place, lines, selection });
}

/** Whether an input that styles new text like the character before it has got from `before` to `after` by itself. */
export function continuesStyle(before: readonly Span[], after: readonly Span[]): boolean {
  const { start, end, text } = findChange(textOf(before), textOf(after));
  const [neighbour = NO_MARKS] = sliceSpans(before, Math.max(0, start - 1), start + 1);
  const shown = spliceSpans(before, start, end, [{ ...neighbour, text }]);
  return (
    shown.length === after.length &&
    shown.every((span, at) => span.text === after[at].text && sameMarks(span, after[at]))
  );
}

function joinFields(state: EditorState, key: number, first: number): EditorState {
  const [upper, lower] = [state.fields[first], state.fields[first + 1]];
  if (!upper || !lower) return state;

  const above = blocksOf(upper);
  const [moved, ...below] = blocksOf(lower);
  const target = above[above.length - 1];
  const lines = [...above.slice(0, -1), { ...target, spans: tidySpans([...target.spans, ...moved.spans]) }, ...below];
  const seam = extentOf(above) - 1;
  const selection = { key, start: seam, end: seam };
  return rewriteFields({ ...state, nextMarks: null }, { first, last: first + 1, lines, selection });
}

/** Backspace at the start of an input removes the item's box, or joins the paragraph to the line above. */
export function deleteAtStart(state: EditorState, key: number): EditorState {
  const index = indexOfField(state, key);
  const field = state.fields[index];
  if (field?.type !== 'check') return joinFields(state, key, index - 1);
  const selection = { key, start: 0, end: 0 };
  return rewriteFields(state, { first: index, last: index, lines: [paragraphOf(field.spans)], selection });
}

/** Forward delete at the end of an input pulls up the line below. */
export const deleteAtEnd = (state: EditorState, key: number) => joinFields(state, key, indexOfField(state, key));
