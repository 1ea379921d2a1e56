import type { BoardItem } from '@/model';
import type { Board } from '@/types';
import { inBatches } from '../itemEdits';
import { copyId, copyTitle } from './copies';
import type { Restoring } from './Restoring';

const DERIVED_FIELDS = new Set(['minX', 'minY', 'maxX', 'maxY']);

function isSame(ours: unknown, theirs: unknown): boolean {
  if (!ours || !theirs || typeof ours !== 'object' || typeof theirs !== 'object') return ours === theirs;
  return Object.entries(theirs).every(
    ([key, value]) => DERIVED_FIELDS.has(key) || isSame(Reflect.get(ours, key), value),
  );
}

const asCopy = (board: Board, attempt: number): Board =>
  attempt === 0 ? board : { ...board, id: copyId(board.id, attempt), title: copyTitle(board.title) };

/**
 * Takes one board's items as they stream in. While a board that is here already may still prove to be the same, they
 * are only compared with it. The view, the paper, places and dates do not make a board another board.
 */
export async function receiveBoard({ store, deletions, signal, report, revived }: Restoring, board: Board) {
  const comparedIds: string[] = [];
  let twinIds: string[] = [];
  let addedId: string | null = null;

  async function findFreeId(onTaken?: (holder: Board, wanted: Board) => void): Promise<Board> {
    for (let attempt = 0; ; attempt++) {
      const wanted = asCopy(board, attempt);
      const holder = await store.getBoard(wanted.id);
      if (!holder) return wanted;
      onTaken?.(holder, wanted);
    }
  }

  /** The items so far are taken from a board that has them all. */
  async function add(): Promise<string> {
    const added = await findFreeId();
    await store.saveBoard(added);
    for (const ids of inBatches(comparedIds)) {
      signal.throwIfAborted();
      await store.saveItems(added.id, { put: await store.getItems(twinIds[0], ids), removedIds: [] });
    }
    report.added.boards += 1;
    if (added.id !== board.id) report.copies += 1;
    return added.id;
  }

  async function compare(items: readonly BoardItem[]): Promise<void> {
    const ids = items.map(({ id }) => id);
    const stillAlike = [];
    for (const twinId of twinIds) {
      const held = new Map((await store.getItems(twinId, ids)).map((item) => [item.id, item]));
      if (items.every((item) => isSame(held.get(item.id), item))) stillAlike.push(twinId);
    }
    if (stillAlike.length === 0) addedId = await add();
    twinIds = stillAlike;
    comparedIds.push(...ids);
  }

  await findFreeId((holder, wanted) => holder.title === wanted.title && twinIds.push(holder.id));
  if (twinIds.length === 0) addedId = await add();

  return {
    async take(items: readonly BoardItem[]): Promise<void> {
      for (const put of inBatches(items)) {
        signal.throwIfAborted();
        if (addedId === null) await compare(put);
        if (addedId !== null) await store.saveItems(addedId, { put, removedIds: [] });
      }
    },

    async finish(): Promise<void> {
      signal.throwIfAborted();
      if (addedId !== null) return;
      const twins = [];
      for (const id of twinIds) {
        if ((await store.countItems(id)) === comparedIds.length) twins.push({ kind: 'board', id } as const);
      }
      if (twins.length === 0) await add();
      else if (twins.every(deletions.has)) {
        revived.push(twins[0]);
        report.added.boards += 1;
      } else report.skipped += 1;
    },
  };
}
