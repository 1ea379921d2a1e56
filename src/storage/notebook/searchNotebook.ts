import { summarizeNote } from '@/model/notes';
import type { SearchResults } from '@/types';
import { excerptAround, findMatch, searchWords } from '@/utils/text';
import type { EditedView } from '../queue/createWriteQueue';

const RECENT_LIMIT = 10;
// SQLite refuses a pattern of more than 50,000 bytes, and conditions nested more than 1,000 deep.
const LONGEST_WORD = 10_000;
const MOST_WORDS = 100;

export async function searchNotebook(view: EditedView, query: string, limit: number): Promise<SearchResults> {
  const words = searchWords(query).slice(0, MOST_WORDS);
  if (words.some(({ length }) => length > LONGEST_WORD)) return { notes: [], boards: [], truncated: false };
  const search = { words, limit: words.length === 0 ? RECENT_LIMIT : limit + 1 };
  const notes = await view.searchNotes(search);
  const boards = await view.searchBoards(search);
  return {
    notes: notes.slice(0, limit).map((note) => {
      const { id, title, updatedAt, preview } = summarizeNote(note);
      const matchAt = findMatch(note.plainText, query)?.start ?? null;
      return { id, title, updatedAt, preview, matchAt, excerpt: excerptAround(note.plainText, query) };
    }),
    boards: boards.slice(0, limit).map((match) => {
      const { id, title, updatedAt } = match.board;
      const texts = match.texts
        .slice(0, limit)
        .map((found) => ({ itemId: found.id, excerpt: excerptAround(found.text, query) }));
      return { id, title, updatedAt, texts };
    }),
    truncated: [notes, boards, ...boards.map(({ texts }) => texts)].some(({ length }) => length > limit),
  };
}
