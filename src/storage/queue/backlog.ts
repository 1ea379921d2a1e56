import { isConnector, type ItemWrites } from '@/model';
import { addTo } from '@/utils/addTo';
import { inBackground, visitAll, type Work } from '@/utils/tasks';
import { BATCH_ROWS, inBatches, toItemEdits, toItemWrites, type ItemEdits } from '../itemEdits';
import { compareIds } from '../paging';
import type { Store } from '../Store';
import type { Backlog, UnsavedEdits } from './UnsavedEdits';
import { writeBoard } from './writeEdits';

function backlogOf({ backlogs }: UnsavedEdits, boardId: string): Backlog {
  const backlog = backlogs.get(boardId) ?? { taken: [], unlogged: [], waiting: [] };
  backlogs.set(boardId, backlog);
  return backlog;
}

function buildsOn({ taken, waiting }: Backlog, { put, removedIds }: ItemWrites): boolean {
  const attachments = put.filter(isConnector).flatMap(({ from, to }) => [from ?? [], to ?? []].flat());
  const ids = new Set([...removedIds, ...[...put, ...attachments].map(({ id }) => id)]);
  return (
    taken.some((items) => [...ids].some((id) => items.has(id))) ||
    waiting.some((earlier) => earlier.put.some(({ id }) => ids.has(id)) || earlier.removedIds.some((id) => ids.has(id)))
  );
}

/** Takes an edit that is large or builds on one that is. Any other may be written ahead of them. */
export function joinBacklog(edits: UnsavedEdits, boardId: string, writes: ItemWrites): boolean {
  const backlog = edits.backlogs.get(boardId);
  const joins = writes.put.length + writes.removedIds.length > BATCH_ROWS || (!!backlog && buildsOn(backlog, writes));
  if (joins) backlogOf(edits, boardId).waiting.push(writes);
  return joins;
}

/** Takes up what the last launch logged and did not get to apply. */
export async function resumeBacklogs(store: Store, edits: UnsavedEdits): Promise<void> {
  for (const [boardId, batches] of await store.loadBatches())
    backlogOf(edits, boardId).taken.push(toItemEdits(batches));
}

/** Files the writes in `items`, and gives their ids, each once. */
function* fileById(writes: readonly ItemWrites[], items: ItemEdits): Work<string[]> {
  for (const { put, removedIds } of writes) {
    yield* visitAll(removedIds, (id) => items.set(id, null));
    yield* visitAll(put, (item) => items.set(item.id, item));
  }
  return [...items.keys()];
}

/**
 * Near enough to the order of the board's rows for each page to be written about once. Random ids need only be grouped
 * by how they start: sorting 200,000 would freeze the screen.
 */
function* inRowOrder(ids: readonly string[]): Work<string[]> {
  const groups = new Map<string, string[]>();
  const ordered: string[] = [];
  yield* visitAll(ids, (id) => addTo(groups, id.slice(0, 2), id));
  for (const [, group] of [...groups].sort(([a], [b]) => compareIds(a, b))) {
    yield* visitAll(group.length > 4 * BATCH_ROWS ? group.sort() : group, (id) => ordered.push(id));
  }
  return ordered;
}

async function takeWaiting(store: Store, edits: UnsavedEdits, boardId: string, backlog: Backlog): Promise<void> {
  // The small edits that came before it are written before it.
  const writingSmall = writeBoard(store, edits, boardId);
  const writes = [...backlog.waiting];
  const items: ItemEdits = new Map();
  backlog.taken.push(items);
  await writingSmall;
  const ids = await inBackground(fileById(writes, items));
  backlog.waiting.splice(0, writes.length);
  await store.dropUnfinishedBatches(boardId);
  backlog.unlogged = inBatches(await inBackground(inRowOrder(ids)));
  if (!(await store.getBoard(boardId))) edits.backlogs.delete(boardId);
}

async function logNextBatch(store: Store, boardId: string, { taken, unlogged }: Backlog): Promise<void> {
  await store.logBatch(boardId, toItemWrites(taken[taken.length - 1], unlogged[0]), unlogged.length === 1);
  unlogged.shift();
}

/**
 * Does one short step. A large edit is logged in batches and then applied in batches, so that other work gets its turn
 * between any two, and a kill still leaves all of the edit or none.
 */
export async function advanceBacklog(store: Store, edits: UnsavedEdits, boardId: string): Promise<void> {
  const backlog = edits.backlogs.get(boardId);
  if (!backlog) return;
  if (backlog.unlogged.length === 0 && backlog.waiting.length === 0) {
    if (await store.applyBatch(boardId)) return;
    await store.dropUnfinishedBatches(boardId);
    if (backlog.waiting.length === 0) edits.backlogs.delete(boardId);
    return;
  }
  try {
    if (backlog.unlogged.length > 0) await logNextBatch(store, boardId, backlog);
    else await takeWaiting(store, edits, boardId, backlog);
  } catch (error) {
    // The edit starts again later. Until then, the room that it took is left to smaller ones.
    backlog.waiting.unshift(toItemWrites(backlog.taken.pop() ?? new Map()));
    backlog.unlogged = [];
    await store.dropUnfinishedBatches(boardId);
    throw error;
  }
}
