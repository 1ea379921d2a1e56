import type { RecordRef } from '@/types';
import type { Deletion, Store } from '../Store';
import { IN_IDS, toJsonColumn, updatingOnConflict } from './columns';
import { ASK_FOR_SCRUB, asMuchAsFits, RELEASE_SPARE_ROOM } from './fileUpkeep';
import { numberFrom, type SqlDatabase, type SqlValue } from './SqlDatabase';
import type { Write } from './transactions';
import { LET_GO } from './versionTable';

const TABLES = { note: 'notes', board: 'boards', folder: 'folders' };

const UNMARK = `
  DELETE FROM deletions WHERE (kind, id) IN (
    SELECT value ->> 'kind', value ->> 'id' FROM json_each(?) WHERE value ->> 'deletedAt' IS NULL)`;
const MARK = `
  INSERT INTO deletions (kind, id, deletedAt)
  SELECT value ->> 'kind', value ->> 'id', value ->> 'deletedAt' FROM json_each(?)
  WHERE value ->> 'deletedAt' IS NOT NULL ${updatingOnConflict('deletedAt')}`;

// Older versions are rebuilt through newer ones, so they go too, whatever the clock said when they were made.
const IS_EXPIRED = `EXISTS (
  SELECT 1 FROM versions AS newer WHERE boardId = versions.boardId AND id >= versions.id AND replacedAt < ?)`;

type Erasing = Pick<Store, 'listDeletions' | 'saveDeletions' | 'erase' | 'sweepVersions'>;

/** All of this works on a full disk. */
export function erasing(db: SqlDatabase, write: Write): Erasing {
  /** `rows` is a table and a condition. Neighbouring rows go together, which keeps the journal small. */
  async function deleteSome(rows: string, params: SqlValue[]): Promise<boolean> {
    const { changes } = await asMuchAsFits(db, (count) =>
      db.runAsync(`DELETE FROM ${rows} AND id IN (SELECT id FROM ${rows} LIMIT ${count})`, params),
    );
    return changes > 0;
  }

  async function deleteSomeOf({ kind, id }: RecordRef, sparedNoteIds: readonly string[]): Promise<boolean> {
    if (kind === 'board') return deleteSome('board_items WHERE boardId = ?1', [id]);
    const notes = `notes WHERE folderId = ?1 AND id NOT ${IN_IDS.replace('?', '?2')}`;
    return kind === 'folder' && deleteSome(notes, [id, toJsonColumn(sparedNoteIds)]);
  }

  return {
    listDeletions: () => db.getAllAsync<Deletion>('SELECT kind, id, deletedAt FROM deletions', []),

    saveDeletions(deletions) {
      async function mark() {
        for (const sql of [UNMARK, MARK]) await db.runAsync(sql, [toJsonColumn(deletions)]);
      }
      return write(mark).catch(() => write(() => db.execAsync(RELEASE_SPARE_ROOM).then(mark)));
    },

    async erase(record, sparedNoteIds) {
      if (await deleteSomeOf(record, sparedNoteIds)) return true;
      await asMuchAsFits(db, () =>
        write(async () => {
          await db.runAsync(`DELETE FROM ${TABLES[record.kind]} WHERE id = ?`, [record.id]);
          await db.runAsync('DELETE FROM deletions WHERE kind = ? AND id = ?', [record.kind, record.id]);
          await db.execAsync(ASK_FOR_SCRUB);
        }),
      );
      return false;
    },

    async sweepVersions(before) {
      const id = await numberFrom(db, `SELECT min(id) FROM versions WHERE boardId IS NULL OR ${IS_EXPIRED}`, [before]);
      if (id === 0) return false;
      await db.runAsync(`${LET_GO} id = ?`, [id]);
      const hasMore = await deleteSome('version_items WHERE versionId = ?1', [id]);
      if (!hasMore) await db.runAsync('DELETE FROM versions WHERE id = ?', [id]);
      return true;
    },
  };
}
