import { withMeasuredBox } from '@/engine';
import { loadFontsFor, measureText } from '@/render/text';
import type { LoadedItems, Notebook } from '@/types';

/** Text is measured afresh: it may have been typed on a device with other fallback fonts. */
export async function readBoardItems(notebook: Notebook, boardId: string): Promise<LoadedItems> {
  const [{ items, unreadable }] = await Promise.all([notebook.loadItems(boardId), loadFontsFor([])]);
  await loadFontsFor(items.filter((item) => item.kind === 'text').map((item) => item.text));
  return { items: items.map((item) => (item.kind === 'text' ? withMeasuredBox(item, measureText) : item)), unreadable };
}
