import { blocksOf, checkItemOf, extentOf, locate, paragraphOf } from './fields';
import { marksAt, NO_MARKS, sliceSpans, spliceSpans, visibleSpans, type Mark, type Marks } from './spans';
import { focusEnd, indexOfField, placeSelection, rewriteFields, withField, type EditorState } from './state';

/** The marks that the whole selection has or, at a caret, that the next character will have. */
export function activeMarks(state: EditorState): Marks {
  if (!state.selection) return NO_MARKS;
  const { key, start, end } = state.selection;
  const { spans } = state.fields[indexOfField(state, key)];
  const selected = visibleSpans(spans, start, end);
  if (selected.length === 0) return state.nextMarks ?? marksAt(spans, start);
  const allHave = (mark: Mark) => selected.every((span) => span[mark]);
  return { bold: allHave('bold'), italic: allHave('italic'), underline: allHave('underline') };
}

export const isInChecklist = (state: EditorState) =>
  state.selection !== null && state.fields[indexOfField(state, state.selection.key)].type === 'check';

export function toggleMark(state: EditorState, mark: Mark): EditorState {
  if (!state.selection) return toggleMark(focusEnd(state), mark);
  const { key, start, end } = state.selection;
  const index = indexOfField(state, key);
  const field = state.fields[index];
  const marks = activeMarks(state);
  const toggled = { [mark]: !marks[mark] };

  if (visibleSpans(field.spans, start, end).length === 0) {
    return placeSelection({ ...state, nextMarks: { ...marks, ...toggled } });
  }
  const marked = sliceSpans(field.spans, start, end).map((span) => ({ ...span, ...toggled }));
  return placeSelection(withField(state, index, { ...field, spans: spliceSpans(field.spans, start, end, marked) }));
}

/** An empty last line is used for it. */
function appendItem(state: EditorState): EditorState {
  const last = state.fields.length - 1;
  const blocks = blocksOf(state.fields[last]);
  const kept = blocks[blocks.length - 1].spans.length > 0 ? blocks : blocks.slice(0, -1);
  const caret = extentOf(kept);
  const selection = { key: state.fields[last].key, start: caret, end: caret };
  return rewriteFields(state, { first: last, last, lines: [...kept, checkItemOf([])], selection });
}

/** Gives every selected line a box, or takes it from the item that has the caret. With no caret it adds an item. */
export function toggleChecklist(state: EditorState): EditorState {
  const { selection } = state;
  if (!selection) return appendItem(state);
  const index = indexOfField(state, selection.key);
  const blocks = blocksOf(state.fields[index]);
  const firstLine = locate(blocks, selection.start).index;
  // A selection that ends just after a line break does not reach into the next line.
  const end = Math.max(selection.start, selection.end - 1);
  const lastLine = locate(blocks, end).index;

  const lines = blocks.map((block, line) => {
    if (line < firstLine || line > lastLine) return block;
    return block.type === 'check' ? paragraphOf(block.spans) : checkItemOf(block.spans);
  });
  return rewriteFields(state, { first: index, last: index, lines, selection });
}

export function toggleTick(state: EditorState, key: number): EditorState {
  const index = indexOfField(state, key);
  const field = state.fields[index];
  return field?.type === 'check' ? withField(state, index, { ...field, checked: !field.checked }) : state;
}
