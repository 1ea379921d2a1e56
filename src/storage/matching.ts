import { textsIn, type BoardItem } from '@/model';
import type { Board, Note } from '@/types';
import { foldText } from '@/utils/text';
import { compareIds } from './paging';
import type { BoardMatch, BoardText } from './Store';

/** A folded query holds no line break, so a match never straddles the title and the body. */
export const noteSearchText = (note: Note): string => `${foldText(note.title)}\n${foldText(note.plainText)}`;

export function textsOf(items: readonly BoardItem[]): BoardText[] {
  return items.flatMap((item) => textsIn([item]).map((text) => ({ id: item.id, text })));
}

export function matchBoard(board: Board, texts: readonly BoardText[], needle: string): BoardMatch | null {
  const matching = needle === '' ? [] : texts.filter(({ text }) => foldText(text).includes(needle));
  const text = matching.sort((a, b) => compareIds(a.id, b.id)).at(0) ?? null;
  return text || foldText(board.title).includes(needle) ? { board, text } : null;
}
