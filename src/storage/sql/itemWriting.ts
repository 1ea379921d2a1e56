import { fromItemFields, kindOf, toItemFields, type BoardItem, type ItemWrites } from '@/model';
import { inBackground, inChunks } from '@/utils/tasks';
import { foldText } from '@/utils/text';
import { toJsonColumn, updatingOnConflict } from './columns';
import type { SqlDatabase, SqlValue } from './SqlDatabase';

/** An id by itself removes the item. */
type BatchRow = string | readonly [id: string, searchText: string | null, fields: unknown[]];
type ItemWrite = string | BoardItem;

const ROWS_A_STEP = 50;

// A version holds the first state that its sitting replaced; null fields say that the item was not there yet.
const keepReplaced = (batch: string) => `
  INSERT OR IGNORE INTO version_items (versionId, id, searchText, fields)
  SELECT newest.id, edited.id, searchText, fields
  FROM (SELECT id FROM versions WHERE boardId = ?1 ORDER BY id DESC LIMIT 1) AS newest
  CROSS JOIN (SELECT coalesce(atom, value ->> 0) AS id FROM jsonb_each(${batch})) AS edited
  LEFT JOIN board_items ON boardId = ?1 AND board_items.id = edited.id`;

const removeItems = (batch: string) => `
  DELETE FROM board_items WHERE boardId = ?1 AND id IN (SELECT atom FROM jsonb_each(${batch}))`;

const putItems = (batch: string) => `
  INSERT INTO board_items (boardId, id, searchText, fields)
  SELECT ?1, value ->> 0, value ->> 1, value -> 2 FROM jsonb_each(${batch}) WHERE atom IS NULL
  ${updatingOnConflict('searchText, fields')}`;

function searchTextOf(item: BoardItem): string | null {
  const block = kindOf(item).text(item);
  return block && foldText(block.text);
}

const toBatchRow = (write: ItemWrite): BatchRow =>
  typeof write === 'string' ? write : [write.id, searchTextOf(write), toItemFields(write)];

export const listWrites = ({ put, removedIds }: ItemWrites): ItemWrite[] => [...removedIds, ...put];

/** A JSON array of rows. A full batch is too much to encode in one slice. */
export async function encodeBatch(writes: readonly ItemWrite[]): Promise<string> {
  const parts: string[] = [];
  const encode = (some: ItemWrite[]) => parts.push(toJsonColumn(some.map(toBatchRow)).slice(1, -1));
  await inBackground(inChunks(writes, ROWS_A_STEP, encode));
  return `[${parts.join()}]`;
}

export const fromBatchRows = (rows: readonly BatchRow[]): ItemWrites => ({
  removedIds: rows.filter((row) => typeof row === 'string'),
  put: rows.flatMap((row) => (typeof row === 'string' ? [] : (fromItemFields(row[0], row[2]) ?? []))),
});

/** `batch` is SQL that gives the rows as JSON, from `source` as its parameter `?2`. */
export async function writeBatch(db: SqlDatabase, boardId: string, batch: string, source: SqlValue): Promise<void> {
  for (const statement of [keepReplaced, removeItems, putItems]) await db.runAsync(statement(batch), [boardId, source]);
}
