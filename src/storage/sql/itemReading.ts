import { fromItemFields, type BoardItem, type LoadedItems } from '@/model';
import type { Bounds } from '@/types';
import { clamp } from '@/utils/geometry';
import { parseJson } from '../parseJson';
import type { SqlDatabase } from './SqlDatabase';

export type ItemRow = { readonly id: string; readonly fields: string };
type Batch = { readonly count: number; readonly lastId: string; readonly joined: string | null };
type Choice = { readonly where: string; readonly params: readonly number[]; readonly mostRows: number };

// A batch is decoded in one go, so it is sized to take a few milliseconds without a JIT, however long its strokes are.
const BATCH = { firstRows: 128, mostRows: 1000, characters: 100_000 };
const LARGE_BOARD_ROWS = 5000;
const GLIMPSE_ROWS = 2000;

const EVERY_ROW: Choice = { where: 'true', params: [], mostRows: Infinity };
// Values 5 to 8 of a row are the item's bounds.
const OVERLAPS =
  'json_valid(fields) AND fields ->> 5 < ? AND fields ->> 6 < ? AND fields ->> 7 > ? AND fields ->> 8 > ?';

export const toItem = (row: ItemRow): BoardItem | null => fromItemFields(row.id, parseJson(row.fields));

/** Null when a row that is not JSON has spoilt the batch. */
function splitBatch({ count, joined }: Batch): (BoardItem | null)[] | null {
  const values = parseJson(joined ?? '[]');
  if (!Array.isArray(values) || values.length !== count * 2) return null;
  const items = [];
  for (let index = 0; index < values.length; index += 2) items.push(fromItemFields(values[index], values[index + 1]));
  return items;
}

export async function readItems(db: SqlDatabase, boardId: string, choice = EVERY_ROW): Promise<LoadedItems> {
  const nextRows = `SELECT id, fields FROM board_items WHERE boardId = ? AND id > ? AND ${choice.where} ORDER BY id LIMIT ?`;
  // Handing rows to JavaScript costs far more than reading them, so SQLite joins each batch into one text.
  const nextBatch = `
    SELECT count(*) AS count, max(id) AS lastId, '[' || group_concat(json_quote(id) || ',' || fields) || ']' AS joined
    FROM (${nextRows})`;
  const items: BoardItem[] = [];
  let rowCount = 0;
  let afterId = '';
  let limit = BATCH.firstRows;
  while (rowCount < choice.mostRows) {
    const params = [boardId, afterId, ...choice.params, limit];
    const [batch] = await db.getAllAsync<Batch>(nextBatch, params);
    const decoded = splitBatch(batch) ?? (await db.getAllAsync<ItemRow>(nextRows, params)).map(toItem);
    for (const item of decoded) if (item) items.push(item);
    rowCount += batch.count;
    if (batch.count < limit || !batch.joined) break;
    afterId = batch.lastId;
    limit = clamp(Math.round((limit * BATCH.characters) / batch.joined.length), 1, BATCH.mostRows);
  }
  return { items, unreadable: rowCount - items.length };
}

/** Some of a large board's items in `area`, to show while it is read. Null for a board that is quick to read whole. */
export async function readGlimpse(
  db: SqlDatabase,
  boardId: string,
  area: Bounds,
): Promise<readonly BoardItem[] | null> {
  const farRow = `SELECT 1 FROM board_items WHERE boardId = ? LIMIT 1 OFFSET ${LARGE_BOARD_ROWS}`;
  if ((await db.getAllAsync(farRow, [boardId])).length === 0) return null;
  const params = [area.maxX, area.maxY, area.minX, area.minY];
  return (await readItems(db, boardId, { where: OVERLAPS, params, mostRows: GLIMPSE_ROWS })).items;
}
