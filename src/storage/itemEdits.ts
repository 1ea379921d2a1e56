import type { BoardItem, ItemWrites, LoadedItems } from '@/model';

/** The latest state of each item that was edited. Null removes the item. */
export type ItemEdits = Map<string, BoardItem | null>;

/** How many item rows go to the database, or come from it, in one call. */
export const BATCH_ROWS = 1000;

export function addWrites(edits: ItemEdits, { put, removedIds }: ItemWrites): ItemEdits {
  for (const id of removedIds) edits.set(id, null);
  for (const item of put) edits.set(item.id, item);
  return edits;
}

export const toItemEdits = (writes: readonly ItemWrites[]): ItemEdits => writes.reduce(addWrites, new Map());

export function toItemWrites(edits: ItemEdits, ids: Iterable<string> = edits.keys()): ItemWrites {
  const put: BoardItem[] = [];
  const removedIds: string[] = [];
  for (const id of ids) {
    const item = edits.get(id);
    if (item) put.push(item);
    else removedIds.push(id);
  }
  return { put, removedIds };
}

export function withEdits(loaded: LoadedItems, edits: ItemEdits): LoadedItems {
  if (edits.size === 0) return loaded;
  return { ...loaded, items: loaded.items.filter(({ id }) => !edits.has(id)).concat(toItemWrites(edits).put) };
}

export function inBatches<Row>(rows: readonly Row[]): Row[][] {
  const batches = [];
  for (let start = 0; start < rows.length; start += BATCH_ROWS) batches.push(rows.slice(start, start + BATCH_ROWS));
  return batches;
}
