import { remeasured, textsIn, type LoadedItems } from '@/model';
import { loadFontsFor, measureText } from '@/render/text';
import type { Notebook } from '@/storage';

/** Text is measured afresh: it may have been typed on a device with other fallback fonts. */
export async function readBoardItems(notebook: Notebook, boardId: string): Promise<LoadedItems> {
  const [{ items, unreadable }] = await Promise.all([notebook.loadItems(boardId), loadFontsFor([])]);
  await loadFontsFor(textsIn(items));
  return { items: items.map((item) => remeasured(item, measureText)), unreadable };
}
