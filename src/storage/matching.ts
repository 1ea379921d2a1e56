import { textsIn, type BoardItem } from '@/model';
import type { Board, Note } from '@/types';
import { foldText } from '@/utils/text';
import { compareIds } from './paging';
import type { BoardMatch, BoardText, Search } from './Store';

export const noteSearchText = (note: Note): string => `${foldText(note.title)}\n${foldText(note.plainText)}`;

export const holdsAll = (folded: string, { words }: Search): boolean => words.every((word) => folded.includes(word));

export function textsOf(items: readonly BoardItem[]): BoardText[] {
  return items.flatMap((item) => textsIn([item]).map((text) => ({ id: item.id, z: item.z, text })));
}

/** The texts that hold every word or, when none does, those that hold any. In the order in which they were put down. */
export function matchingTexts(texts: readonly BoardText[], { words, limit }: Search): BoardText[] {
  const scored = texts.map((text) => {
    const folded = foldText(text.text);
    return { text, score: words.filter((word) => folded.includes(word)).length };
  });
  const hasWholeMatch = scored.some(({ score }) => score === words.length);
  return scored
    .filter(({ score }) => score > 0 && (score === words.length || !hasWholeMatch))
    .sort((a, b) => b.score - a.score || compareIds(a.text.id, b.text.id))
    .slice(0, limit)
    .map(({ text }) => text)
    .sort((a, b) => a.z - b.z || compareIds(a.id, b.id));
}

/** Each word may be in the title or in any of the texts. */
export function matchBoard(board: Board, texts: readonly BoardText[], search: Search): BoardMatch | null {
  const everything = foldText([board.title, ...texts.map(({ text }) => text)].join(' '));
  return holdsAll(everything, search) ? { board, texts: matchingTexts(texts, search) } : null;
}
