import { TITLE_LIMIT } from '@/constants';
import { cutText } from '@/utils/text';

import { blocksOf, paragraphOf } from './fields';
import { NO_MARKS } from './spans';
import { focusField, rewriteFields, type EditorState } from './state';
import { cleanText, findChange } from './textChange';

/** The first line, else as many whole words as fit, else as many characters. */
function openingThatFits(text: string, room: number): string {
  const fitting = cutText(text, room);
  return /^[^\n]*\n/.exec(fitting)?.[0] ?? /^.*\s/.exec(fitting)?.[0] ?? fitting;
}

function startBodyWith(state: EditorState, text: string): EditorState {
  const [first] = state.fields;
  const kept = first.type === 'paragraph' && first.spans.length === 0 ? [] : blocksOf(first);
  const lines = [...blocksOf(paragraphOf([{ ...NO_MARKS, text }])), ...kept];
  const selection = { key: first.key, start: text.length, end: text.length };
  return rewriteFields(state, { first: 0, last: 0, lines, selection });
}

/** Takes the title input's new text. What the title cannot hold goes to the start of the body, with the caret. */
export function retitle(state: EditorState, typed: string): EditorState {
  const { start, end, text } = findChange(state.title, cleanText(typed));
  if (text === '\n') return focusField(state, 0, 'start');

  const inserting = (part: string) => ({
    ...state,
    title: state.title.slice(0, start) + part + state.title.slice(end),
  });
  const room = TITLE_LIMIT - inserting('').title.length;
  if (text.length <= room) return inserting(text.replaceAll('\n', ' '));

  const opening = openingThatFits(text, room);
  return startBodyWith(inserting(opening.replace('\n', '')), text.slice(opening.length));
}
