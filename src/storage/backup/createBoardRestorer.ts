import { withBounds, type BoardItem } from '@/model';
import type { Board } from '@/types';
import type { BackupJob, RestoreReport } from '@/types/notebook';
import type { Store } from '../Store';
import { asCopy } from './copies';
import type { RecordOf } from './format';

/** No board's id can hold a colon. */
const stagingId = (id: string) => `staged:${id}`;

const DERIVED_FIELDS = new Set(['minX', 'minY', 'maxX', 'maxY']);

const isSame = (a: unknown, b: unknown) => a === b || JSON.stringify(a) === JSON.stringify(b);

function sameItems(ours: readonly BoardItem[], theirs: readonly BoardItem[]): boolean {
  if (ours.length !== theirs.length) return false;
  const theirsById = new Map<string, Record<string, unknown>>(theirs.map((item) => [item.id, item]));
  return ours.every((item) => {
    const other = theirsById.get(item.id);
    return (
      other && Object.entries(item).every(([field, value]) => isSame(other[field], value) || DERIVED_FIELDS.has(field))
    );
  });
}

/**
 * A board whose id is free is written as it streams in. Any other is staged under a temporary id, since only its last
 * item tells whether it is here already.
 */
export function createBoardRestorer(store: Store, report: RestoreReport) {
  const staged = new Map<string, Board>();
  const waiting = new Map<string, BoardItem[]>();

  /** The view and the dates do not make a board another board. */
  async function settle(board: Board): Promise<void> {
    const { items } = await store.loadItems(stagingId(board.id));
    for (let attempt = 0; ; attempt++) {
      const candidate = asCopy(board, attempt);
      const holder = await store.getBoard(candidate.id);
      if (!holder) {
        await store.duplicateBoard(stagingId(board.id), candidate);
        report.added.boards += 1;
        report.copies += 1;
        return;
      }
      if (holder.title === candidate.title && sameItems(items, (await store.loadItems(holder.id)).items)) {
        report.skipped += 1;
        return;
      }
    }
  }

  return {
    async addBoard(record: RecordOf<'board'>): Promise<void> {
      const board = { ...record, thumbnailPath: null };
      const taken = (await store.getBoard(board.id)) !== null;
      await store.saveBoard(taken ? { ...board, id: stagingId(board.id) } : board);
      if (taken) staged.set(board.id, board);
      else report.added.boards += 1;
    },

    addItem({ boardId: ownId, ...fields }: RecordOf<'item'>): void {
      const boardId = staged.has(ownId) ? stagingId(ownId) : ownId;
      const items = waiting.get(boardId) ?? [];
      items.push(withBounds(fields));
      waiting.set(boardId, items);
    },

    async writeWaiting(): Promise<void> {
      for (const [boardId, put] of waiting) await store.saveItems(boardId, { put, removedIds: [] });
      waiting.clear();
    },

    async settleStaged(job: BackupJob): Promise<void> {
      for (const board of staged.values()) {
        await settle(board);
        await store.deleteBoard(stagingId(board.id));
        job.signal.throwIfAborted();
      }
    },
  };
}
