import { inBatches } from '../itemEdits';
import { textsOf } from '../matching';
import type { Search, Store } from '../Store';
import { containing, HOLDS_WORD, IN_IDS, toJsonColumn } from './columns';
import { readGlimpse, readItems, toItem, type ItemRow } from './itemReading';
import { encodeBatch, listWrites, writeBatch } from './itemWriting';
import { numberFrom, type SqlDatabase } from './SqlDatabase';
import type { Write } from './transactions';

/** The index holds only items with a text or label, so a search never reads a stroke. */
export const TEXT_ROWS = 'board_items INDEXED BY board_texts WHERE searchText IS NOT NULL';

export const toItems = (rows: readonly ItemRow[]) => rows.flatMap((row) => toItem(row) ?? []);

/** Reads, for each board, the texts that hold most of the words. */
export async function searchTexts(db: SqlDatabase, boards: readonly { id: string }[], { words, limit }: Search) {
  const score = words.map(() => `(${HOLDS_WORD})`).join(' + ');
  const sql = `
    SELECT boardId, board_items.id, fields FROM json_each(?) AS found CROSS JOIN board_items
    WHERE boardId = found.value AND board_items.id IN (SELECT id FROM (
      SELECT id, ${score} AS score FROM ${TEXT_ROWS} AND boardId = found.value AND score > 0
      ORDER BY score DESC, id LIMIT ?))`;
  const params = [toJsonColumn(boards.map(({ id }) => id)), ...words.map(containing), limit];
  const rows = words.length === 0 ? [] : await db.getAllAsync<ItemRow & { boardId: string }>(sql, params);
  return (id: string) => textsOf(toItems(rows.filter(({ boardId }) => boardId === id)));
}

type ItemTable = Pick<Store, 'loadItems' | 'glimpseItems' | 'getItems' | 'countItems' | 'loadTexts' | 'saveItems'>;

export function itemTable(db: SqlDatabase, write: Write): ItemTable {
  const itemsFrom = async (source: string, params: string[]) =>
    toItems(await db.getAllAsync<ItemRow>(`SELECT id, fields FROM ${source}`, params));

  return {
    loadItems: (boardId) => readItems(db, boardId),
    glimpseItems: (boardId, area) => readGlimpse(db, boardId, area),
    getItems: (boardId, ids) =>
      itemsFrom(`board_items WHERE boardId = ? AND id ${IN_IDS}`, [boardId, toJsonColumn(ids)]),
    countItems: (boardId) => numberFrom(db, 'SELECT count(*) FROM board_items WHERE boardId = ?', [boardId]),
    loadTexts: async (boardId) => textsOf(await itemsFrom(`${TEXT_ROWS} AND boardId = ?`, [boardId])),

    saveItems: (boardId, writes) =>
      write(async () => {
        for (const batch of inBatches(listWrites(writes)))
          await writeBatch(db, boardId, '?2', await encodeBatch(batch));
      }),
  };
}
