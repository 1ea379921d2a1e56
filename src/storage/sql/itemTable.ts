import { fromItemFields, kindOf, toItemFields, type BoardItem } from '@/model';
import { foldText } from '@/utils/text';
import { textsOf } from '../matching';
import { parseJson } from '../parseJson';
import type { BoardText, Store } from '../Store';
import { IN_IDS, toJsonColumn, updatingOnConflict } from './columns';
import type { SqlDatabase } from './SqlDatabase';
import type { Write } from './transactions';

export type ItemRow = { readonly id: string; readonly fields: string };
type Batch = { readonly count: number; readonly lastId: string; readonly joined: string | null };

const BATCH_ROWS = 1000;

const NEXT_ROWS = `SELECT id, fields FROM board_items WHERE boardId = ? AND id > ? ORDER BY id LIMIT ${BATCH_ROWS}`;
// Handing rows to JavaScript costs far more than reading them, so SQLite joins each batch into one text.
const NEXT_BATCH = `
  SELECT count(*) AS count, max(id) AS lastId, '[' || group_concat(json_quote(id) || ',' || fields) || ']' AS joined
  FROM (${NEXT_ROWS})`;
const PUT_ITEMS = `
  INSERT INTO board_items (boardId, id, searchText, fields)
  SELECT ?, value ->> 0, value ->> 1, value -> 2 FROM json_each(?) WHERE true ${updatingOnConflict('searchText, fields')}`;

const toItem = (row: ItemRow): BoardItem | null => fromItemFields(row.id, parseJson(row.fields));

function searchTextOf(item: BoardItem): string | null {
  const block = kindOf(item).text(item);
  return block && foldText(block.text);
}

export const toTexts = (rows: readonly ItemRow[]): BoardText[] => textsOf(rows.flatMap((row) => toItem(row) ?? []));

/** Null when a row that is not JSON has spoilt the batch. */
function splitBatch({ count, joined }: Batch): (BoardItem | null)[] | null {
  const values = parseJson(joined ?? '[]');
  if (!Array.isArray(values) || values.length !== count * 2) return null;
  const items = [];
  for (let index = 0; index < values.length; index += 2) items.push(fromItemFields(values[index], values[index + 1]));
  return items;
}

export function itemTable(db: SqlDatabase, write: Write): Pick<Store, 'loadItems' | 'loadTexts' | 'saveItems'> {
  return {
    async loadItems(boardId) {
      const items: BoardItem[] = [];
      let rowCount = 0;
      for (let afterId: string | null = ''; afterId !== null;) {
        const params: string[] = [boardId, afterId];
        const [batch] = await db.getAllAsync<Batch>(NEXT_BATCH, params);
        const decoded = splitBatch(batch) ?? (await db.getAllAsync<ItemRow>(NEXT_ROWS, params)).map(toItem);
        items.push(...decoded.filter((item) => item !== null));
        rowCount += batch.count;
        afterId = batch.count === BATCH_ROWS ? batch.lastId : null;
      }
      return { items, unreadable: rowCount - items.length };
    },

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
