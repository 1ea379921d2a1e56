import type { NoteDraft, RichBlock } from '@/types';
import type { TextRange } from '@/utils/text';

import { blocksOf, extentOf, groupBlocks, locate, paragraphOf, type Field } from './fields';
import { lengthOf, type Marks } from './spans';

export type { TextRange };
export type FieldSelection = TextRange & { readonly key: number };

export type NoteContent = Pick<NoteDraft, 'title' | 'body'>;

export type EditorState = {
  readonly title: string;
  /** Never empty. */
  readonly fields: readonly Field[];
  readonly selection: FieldSelection | null;
  /** Marks chosen for the next characters; moving the caret drops them. */
  readonly nextMarks: Marks | null;
  /** Is a new object whenever the editor, not an input, has set the selection: that field's input must follow. */
  readonly placement: FieldSelection | null;
  readonly nextKey: number;
};

export function openNote({ title, body }: NoteContent): EditorState {
  const lines = body.length > 0 ? body.flatMap(blocksOf) : [paragraphOf([])];
  const fields = groupBlocks(lines).map((field, key) => ({ ...field, key }));
  return { title, fields, selection: null, nextMarks: null, placement: null, nextKey: fields.length };
}

export const indexOfField = (state: EditorState, key: number) => state.fields.findIndex((field) => field.key === key);

export function withField(state: EditorState, index: number, field: Field): EditorState {
  const fields = state.fields.slice();
  fields[index] = field;
  return { ...state, fields };
}

/** Records the selection that an input reports. */
export function select(state: EditorState, key: number, range: TextRange): EditorState {
  const field = state.fields[indexOfField(state, key)];
  if (!field) return state;
  const end = Math.min(Math.max(range.start, range.end), lengthOf(field.spans));
  const start = Math.min(range.start, range.end, end);
  const { selection } = state;
  if (selection?.key === key && selection.start === start && selection.end === end) return state;
  const placement = selection?.key === key ? state.placement : null;
  return { ...state, selection: { key, start, end }, nextMarks: null, placement };
}

export const deselect = (state: EditorState): EditorState =>
  state.selection ? { ...state, selection: null, nextMarks: null, placement: null } : state;

export const placeSelection = (state: EditorState): EditorState => ({
  ...state,
  placement: state.selection && { ...state.selection },
});

export function focusField(state: EditorState, index: number, edge: 'start' | 'end'): EditorState {
  const field = state.fields[index];
  if (!field) return state;
  const offset = edge === 'start' ? 0 : lengthOf(field.spans);
  return placeSelection(select(state, field.key, { start: offset, end: offset }));
}

export const focusEnd = (state: EditorState) => focusField(state, state.fields.length - 1, 'end');

export const focusNeighbour = (state: EditorState, key: number, step: -1 | 1) =>
  focusField(state, indexOfField(state, key) + step, step < 0 ? 'end' : 'start');

type Rewrite = {
  /** The first and last field to replace. */
  readonly first: number;
  readonly last: number;
  readonly lines: readonly RichBlock[];
  /** Counted from the start of `lines`. `key` is the input that has the keyboard. */
  readonly selection: FieldSelection;
};

/**
 * Replaces fields with new lines and joins these to the paragraphs around them. The field that ends up with the caret
 * takes the key of the input that had it, so the focus never moves and the keyboard never closes.
 */
export function rewriteFields(state: EditorState, { first, last, lines, selection }: Rewrite): EditorState {
  const linesToJoin = (index: number, edge: RichBlock) =>
    edge.type === 'paragraph' && state.fields[index]?.type === 'paragraph' ? blocksOf(state.fields[index]) : [];
  const above = linesToJoin(first - 1, lines[0]);
  const below = linesToJoin(last + 1, lines[lines.length - 1]);

  const groups = groupBlocks([...above, ...lines, ...below]);
  const start = locate(groups, extentOf(above) + selection.start);
  const end = locate(groups, extentOf(above) + selection.end);
  const fields = groups.map((group, index) => ({
    ...group,
    key: index === end.index ? selection.key : state.nextKey + index,
  }));

  return placeSelection({
    ...state,
    fields: [
      ...state.fields.slice(0, above.length > 0 ? first - 1 : first),
      ...fields,
      ...state.fields.slice(below.length > 0 ? last + 2 : last + 1),
    ],
    selection: { key: selection.key, start: start.index === end.index ? start.offset : end.offset, end: end.offset },
    nextKey: state.nextKey + fields.length,
  });
}
