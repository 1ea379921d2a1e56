import { remeasured, textsIn, type BoardItem, type LoadedItems } from '@/model';
import { loadFontsBriefly, measureText } from '@/render/text';
import type { Notebook } from '@/storage';
import { nextTask } from '@/utils/tasks';

const BATCH_ITEMS = 50;
const SLICE_MS = 4;

/** Hands over a few items at a time, and lets touches and frames through in between. */
export async function inSlices(items: readonly BoardItem[], take: (batch: BoardItem[]) => void): Promise<void> {
  let deadline = performance.now() + SLICE_MS;
  for (let start = 0; start < items.length; start += BATCH_ITEMS) {
    take(items.slice(start, start + BATCH_ITEMS));
    if (performance.now() < deadline) continue;
    await new Promise<void>(nextTask);
    deadline = performance.now() + SLICE_MS;
  }
}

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
