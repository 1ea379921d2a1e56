import { VERSION_LIMIT } from '@/constants';
import type { ItemWrites } from '@/model';
import type { BoardVersion } from '@/types';
import { BATCH_ROWS } from '../itemEdits';
import type { Store } from '../Store';
import { copyBoard, fromPlacesColumn } from './boardTable';
import { ASK_FOR_SCRUB } from './fileUpkeep';
import type { ItemRow } from './itemReading';
import { toItems } from './itemTable';
import type { SqlDatabase } from './SqlDatabase';
import type { Write } from './transactions';

type VersionRow = Omit<BoardVersion, 'places'> & { readonly places: string };

const LOOK = 'background, pattern, places';

/** A version without a board is swept away later, in steps, so that a large one holds up no edit. */
export const LET_GO = 'UPDATE versions SET boardId = NULL WHERE';

// A stray mark that was undone must not cost one of the ten versions.
const EQUALS_BOARD = `(
  id = (SELECT max(id) FROM versions WHERE boardId = ?1)
  AND (${LOOK}) = (SELECT ${LOOK} FROM boards WHERE id = ?1)
  AND NOT EXISTS (
    SELECT 1 FROM version_items AS kept WHERE versionId = versions.id
    AND fields IS NOT (SELECT fields FROM board_items WHERE boardId = ?1 AND id = kept.id)))`;

const ADD_VERSION = `
  INSERT INTO versions (boardId, replacedAt, isBlank, updatedAt, ${LOOK})
  SELECT id, ?2, NOT EXISTS (SELECT 1 FROM board_items WHERE boardId = ?1), updatedAt, ${LOOK} FROM boards WHERE id = ?1`;

const OLDEST_KEPT = `
  SELECT id FROM versions WHERE boardId = ?1 AND NOT isBlank ORDER BY id DESC LIMIT 1 OFFSET ${VERSION_LIMIT - 1}`;

type VersionTable = Pick<Store, 'keepVersion' | 'listVersions' | 'loadReversal' | 'copyVersion' | 'dropVersions'>;

/** A version holds only what its sitting replaced. It is rebuilt by taking sittings back, newest first. */
export function versionTable(db: SqlDatabase, write: Write): VersionTable {
  async function idsBackTo({ id, boardId }: BoardVersion): Promise<number[]> {
    const sql = 'SELECT id FROM versions WHERE boardId = ? AND id >= ? ORDER BY id DESC';
    const ids = (await db.getAllAsync<{ id: number }>(sql, [boardId, id])).map((row) => row.id);
    if (!ids.includes(id)) throw new Error('This version is no longer kept.');
    return ids;
  }

  return {
    keepVersion: (boardId, replacedAt) =>
      write(async () => {
        await db.runAsync(`${LET_GO} boardId = ?1 AND ${EQUALS_BOARD}`, [boardId]);
        await db.runAsync(`${LET_GO} boardId = ?1 AND id < (${OLDEST_KEPT})`, [boardId]);
        await db.runAsync(ADD_VERSION, [boardId, replacedAt]);
      }),

    async listVersions(boardId) {
      const sql = `SELECT id, boardId, replacedAt, updatedAt, ${LOOK} FROM versions
                   WHERE boardId = ?1 AND NOT isBlank AND NOT ${EQUALS_BOARD}
                   ORDER BY id DESC LIMIT ${VERSION_LIMIT}`;
      const rows = await db.getAllAsync<VersionRow>(sql, [boardId]);
      return rows.map((row) => ({ ...row, places: fromPlacesColumn(row.places) }));
    },

    async loadReversal(version) {
      const sql = `SELECT id, coalesce(fields, 'null') AS fields FROM version_items
                   WHERE versionId = ? AND id > ? ORDER BY id LIMIT ${BATCH_ROWS}`;
      const reversal: ItemWrites[] = [];
      for (const versionId of await idsBackTo(version)) {
        let rows: ItemRow[] = [];
        do {
          rows = await db.getAllAsync<ItemRow>(sql, [versionId, rows.at(-1)?.id ?? '']);
          reversal.push({ removedIds: rows.map(({ id }) => id), put: toItems(rows) });
        } while (rows.length === BATCH_ROWS);
      }
      return reversal;
    },

    async copyVersion(version, copy) {
      const versionIds = await idsBackTo(version);
      const kept = 'FROM version_items WHERE versionId = ?2';
      await write(async () => {
        await copyBoard(db, version.boardId, copy);
        for (const id of versionIds) {
          await db.runAsync(`DELETE FROM board_items WHERE boardId = ?1 AND id IN (SELECT id ${kept})`, [copy.id, id]);
          await db.runAsync(
            `INSERT INTO board_items (boardId, id, searchText, fields)
             SELECT ?1, id, searchText, fields ${kept} AND fields IS NOT NULL`,
            [copy.id, id],
          );
        }
      });
    },

    dropVersions: (boardId) =>
      write(async () => {
        await db.runAsync(`${LET_GO} boardId = ?`, [boardId]);
        await db.execAsync(ASK_FOR_SCRUB);
      }),
  };
}
