import { isConnector, type ItemWrites } from '@/model';
import { addWrites, BATCH_ROWS, inBatches, toItemEdits, toItemWrites } from '../itemEdits';
import { compareIds } from '../paging';
import type { Store } from '../Store';
import type { Backlog, UnsavedEdits } from './UnsavedEdits';
import { writeBoard } from './writeEdits';

function backlogOf({ backlogs }: UnsavedEdits, boardId: string): Backlog {
  const backlog = backlogs.get(boardId) ?? { taken: [], unlogged: [], waiting: new Map() };
  backlogs.set(boardId, backlog);
  return backlog;
}

function buildsOn({ taken, waiting }: Backlog, { put, removedIds }: ItemWrites): boolean {
  const attachments = put.filter(isConnector).flatMap(({ from, to }) => [from ?? [], to ?? []].flat());
  const ids = [...removedIds, ...[...put, ...attachments].map(({ id }) => id)];
  return [...taken, waiting].some((items) => ids.some((id) => items.has(id)));
}

/** Takes an edit that is large or builds on one that is. Any other may be written ahead of them. */
export function joinBacklog(edits: UnsavedEdits, boardId: string, writes: ItemWrites): boolean {
  const backlog = edits.backlogs.get(boardId);
  const joins = writes.put.length + writes.removedIds.length > BATCH_ROWS || (!!backlog && buildsOn(backlog, writes));
  if (joins) addWrites(backlogOf(edits, boardId).waiting, writes);
  return joins;
}

/** Takes up what the last launch logged and did not get to apply. */
export async function resumeBacklogs(store: Store, edits: UnsavedEdits): Promise<void> {
  for (const [boardId, batches] of await store.loadBatches())
    backlogOf(edits, boardId).taken.push(toItemEdits(batches));
}

/**
 * Near enough to the order of the board's rows for each page to be written about once. Random ids need only be grouped
 * by how they start: sorting 200,000 would freeze the screen.
 */
function inRowOrder(ids: Iterable<string>): string[] {
  const groups = new Map<string, string[]>();
  for (const id of ids) {
    const start = id.slice(0, 2);
    const group = groups.get(start);
    if (group) group.push(id);
    else groups.set(start, [id]);
  }
  return [...groups]
    .sort(([a], [b]) => compareIds(a, b))
    .flatMap(([, group]) => (group.length > 4 * BATCH_ROWS ? group.sort() : group));
}

async function takeWaiting(store: Store, edits: UnsavedEdits, boardId: string, backlog: Backlog): Promise<void> {
  // The small edits that came before it are written before it.
  const writingSmall = writeBoard(store, edits, boardId);
  const items = backlog.waiting;
  backlog.taken.push(items);
  backlog.waiting = new Map();
  await writingSmall;
  await store.dropUnfinishedBatches(boardId);
  backlog.unlogged = inBatches(inRowOrder(items.keys()));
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
  if (backlog.unlogged.length === 0 && backlog.waiting.size === 0) {
    if (await store.applyBatch(boardId)) return;
    await store.dropUnfinishedBatches(boardId);
    if (backlog.waiting.size === 0) edits.backlogs.delete(boardId);
    return;
  }
  try {
    if (backlog.unlogged.length > 0) await logNextBatch(store, boardId, backlog);
    else await takeWaiting(store, edits, boardId, backlog);
  } catch (error) {
    // The edit starts again later. Until then, the room that it took is left to smaller ones.
    backlog.waiting = new Map([...(backlog.taken.pop() ?? []), ...backlog.waiting]);
    backlog.unlogged = [];
    await store.dropUnfinishedBatches(boardId);
    throw error;
  }
}
