import { remeasured, textsIn, type BoardItem, type LoadedItems } from '@/model';
import { loadFontsBriefly, measureText } from '@/render/text';
import type { Notebook } from '@/storage';
import { inBackground, inChunks } from '@/utils/tasks';

const BATCH_ITEMS = 50;

export const inSlices = (items: readonly BoardItem[], take: (batch: BoardItem[]) => void) =>
  inBackground(inChunks(items, BATCH_ITEMS, take));

/** Text may have been typed on a device with other fallback fonts. */
export async function measuredAfresh(items: readonly BoardItem[]): Promise<readonly BoardItem[]> {
  const texts: string[] = [];
  await inSlices(items, (batch) => texts.push(...textsIn(batch)));
  await loadFontsBriefly(texts);
  if (texts.length === 0) return items;
  const measured: BoardItem[] = [];
  await inSlices(items, (batch) => batch.forEach((item) => measured.push(remeasured(item, measureText))));
  return measured;
}

export async function readBoardItems(notebook: Notebook, boardId: string): Promise<LoadedItems> {
  void loadFontsBriefly([]);
  const { items, unreadable } = await notebook.loadItems(boardId);
  return { items: await measuredAfresh(items), unreadable };
}
