import type { ItemWrites } from '@/model';
import { parseJson } from '../parseJson';
import type { Store } from '../Store';
import { withoutZeroing } from './fileUpkeep';
import { encodeBatch, fromBatchRows, listWrites, writeBatch } from './itemWriting';
import { numberFrom, type SqlDatabase } from './SqlDatabase';
import type { Write } from './transactions';

type Entry = { readonly id: number; readonly boardId: string; readonly isFinished: number };

const IS_FINISHED = `EXISTS (
  SELECT 1 FROM batch_log AS last WHERE last.id >= batch_log.id AND last.boardId = batch_log.boardId AND last.isLast)`;

type BatchLog = Pick<Store, 'logBatch' | 'applyBatch' | 'dropUnfinishedBatches' | 'loadBatches'>;

export function batchLog(db: SqlDatabase, write: Write): BatchLog {
  const dropWhere = (condition: string, value: string | number) =>
    withoutZeroing(db, () => db.runAsync(`DELETE FROM batch_log WHERE ${condition}`, [value]));

  async function readBatch(id: number): Promise<ItemWrites> {
    const [{ batch }] = await db.getAllAsync<{ batch: string }>('SELECT batch FROM batch_log WHERE id = ?', [id]);
    const rows = parseJson(batch);
    return fromBatchRows(Array.isArray(rows) ? rows : []);
  }

  return {
    logBatch: (boardId, writes, isLast) =>
      write(async () => {
        const values = [boardId, Number(isLast), await encodeBatch(listWrites(writes))];
        return db.runAsync('INSERT INTO batch_log (boardId, isLast, batch) VALUES (?, ?, ?)', values);
      }),

    async applyBatch(boardId) {
      const oldest = `SELECT id FROM batch_log WHERE boardId = ? AND ${IS_FINISHED} ORDER BY id`;
      const id = await numberFrom(db, oldest, [boardId]);
      if (id === 0) return false;
      await write(async () => {
        await writeBatch(db, boardId, '(SELECT batch FROM batch_log WHERE id = ?2)', id);
        await dropWhere('id = ?', id);
      });
      return true;
    },

    dropUnfinishedBatches: (boardId) => write(() => dropWhere(`boardId = ? AND NOT ${IS_FINISHED}`, boardId)),

    async loadBatches() {
      const sql = `SELECT id, boardId, ${IS_FINISHED} AS isFinished FROM batch_log ORDER BY id`;
      const byBoard = new Map<string, ItemWrites[]>();
      for (const { id, boardId, isFinished } of await db.getAllAsync<Entry>(sql, [])) {
        const batches = byBoard.get(boardId) ?? [];
        if (isFinished) batches.push(await readBatch(id));
        byBoard.set(boardId, batches);
      }
      return byBoard;
    },
  };
}
