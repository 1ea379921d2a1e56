import { kindOf, toItemFields, type BoardItem } from '@/model';
import { foldText } from '@/utils/text';
import { textsOf } from '../matching';
import type { BoardText, Store } from '../Store';
import { IN_IDS, toJsonColumn, updatingOnConflict } from './columns';
import { readItems, toItem, type ItemRow } from './itemReading';
import type { SqlDatabase } from './SqlDatabase';
import type { Write } from './transactions';

const BATCH_ROWS = 1000;

const PUT_ITEMS = `
  INSERT INTO board_items (boardId, id, searchText, fields)
  SELECT ?, value ->> 0, value ->> 1, value -> 2 FROM json_each(?) WHERE true ${updatingOnConflict('searchText, fields')}`;

function searchTextOf(item: BoardItem): string | null {
  const block = kindOf(item).text(item);
  return block && foldText(block.text);
}

export const toTexts = (rows: readonly ItemRow[]): BoardText[] => textsOf(rows.flatMap((row) => toItem(row) ?? []));

export function itemTable(db: SqlDatabase, write: Write): Pick<Store, 'loadItems' | 'loadTexts' | 'saveItems'> {
  return {
    loadItems: (boardId) => readItems(db, boardId),

    async loadTexts(boardId) {
      const sql = `SELECT id, fields FROM board_items INDEXED BY board_texts
                   WHERE boardId = ? AND searchText IS NOT NULL ORDER BY id`;
      return toTexts(await db.getAllAsync<ItemRow>(sql, [boardId]));
    },

    saveItems: (boardId, { put, removedIds }) =>
      write(async () => {
        if (removedIds.length > 0) {
          await db.runAsync(`DELETE FROM board_items WHERE boardId = ? AND id ${IN_IDS}`, [
            boardId,
            toJsonColumn(removedIds),
          ]);
        }
        for (let start = 0; start < put.length; start += BATCH_ROWS) {
          const rows = put
            .slice(start, start + BATCH_ROWS)
            .map((item) => [item.id, searchTextOf(item), toItemFields(item)]);
          await db.runAsync(PUT_ITEMS, [boardId, toJsonColumn(rows)]);
        }
      }),
  };
}
