import { fromItemFields, type BoardItem, type LoadedItems } from '@/model';
import { parseJson } from '../parseJson';
import type { SqlDatabase } from './SqlDatabase';

export type ItemRow = { readonly id: string; readonly fields: string };
type Batch = { readonly count: number; readonly lastId: string; readonly joined: string | null };

const BATCH_ROWS = 1000;

const NEXT_ROWS = `SELECT id, fields FROM board_items WHERE boardId = ? AND id > ? ORDER BY id LIMIT ${BATCH_ROWS}`;
// Handing rows to JavaScript costs far more than reading them, so SQLite joins each batch into one text.
const NEXT_BATCH = `
  SELECT count(*) AS count, max(id) AS lastId, '[' || group_concat(json_quote(id) || ',' || fields) || ']' AS joined
  FROM (${NEXT_ROWS})`;

export const toItem = (row: ItemRow): BoardItem | null => fromItemFields(row.id, parseJson(row.fields));

/** Null when a row that is not JSON has spoilt the batch. */
function splitBatch({ count, joined }: Batch): (BoardItem | null)[] | null {
  const values = parseJson(joined ?? '[]');
  if (!Array.isArray(values) || values.length !== count * 2) return null;
  const items = [];
  for (let index = 0; index < values.length; index += 2) items.push(fromItemFields(values[index], values[index + 1]));
  return items;
}

export async function readItems(db: SqlDatabase, boardId: string): Promise<LoadedItems> {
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
}
