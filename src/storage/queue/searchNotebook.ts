import type { SearchResults } from '@/types';
import { summarizeNote } from '@/model/notes';
import { excerptAround, foldQuery } from '@/utils/text';
import type { EditedView } from './createEditedView';

const RECENT_LIMIT = 10;
/** SQLite refuses a pattern of more than 50,000 bytes. */
const QUERY_LIMIT = 10_000;

export async function searchNotebook(view: EditedView, query: string, limit: number): Promise<SearchResults> {
  const needle = foldQuery(query);
  if (needle.length > QUERY_LIMIT) return { notes: [], boards: [], truncated: false };
  const { notes, boards } = await view.search(needle, needle === '' ? RECENT_LIMIT : limit + 1);
  return {
    notes: notes.slice(0, limit).map((note) => {
      const { id, title, updatedAt, preview } = summarizeNote(note);
      return { id, title, updatedAt, preview, excerpt: excerptAround(note.plainText, query) };
    }),
    boards: boards.slice(0, limit).map(({ board: { id, title, updatedAt }, text }) => {
      return { id, title, updatedAt, itemId: text?.id ?? null, excerpt: excerptAround(text?.text ?? '', query) };
    }),
    truncated: Math.max(notes.length, boards.length) > limit,
  };
}
