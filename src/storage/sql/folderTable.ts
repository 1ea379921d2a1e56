import type { FolderSummary } from '@/types';
import type { Store } from '../Store';
import { fromTextColumn, IN_IDS, toJsonColumn, updatingOnConflict } from './columns';
import type { SqlDatabase } from './SqlDatabase';
import type { Write } from './transactions';

const FIELDS = 'name, createdAt, updatedAt, sortIndex';

export function folderTable(db: SqlDatabase, write: Write): Pick<Store, 'listFolders' | 'saveFolder' | 'deleteFolder'> {
  return {
    async listFolders(uncountedNoteIds) {
      const rows = await db.getAllAsync<FolderSummary>(
        `SELECT *, (SELECT count(*) FROM notes WHERE folderId = folders.id AND notes.id NOT ${IN_IDS}) AS noteCount
         FROM folders ORDER BY sortIndex, id`,
        [toJsonColumn(uncountedNoteIds)],
      );
      return rows.map((row) => ({ ...row, name: fromTextColumn(row.name) }));
    },

    saveFolder: ({ id, name, createdAt, updatedAt, sortIndex }) =>
      write(() =>
        db.runAsync(`INSERT INTO folders (id, ${FIELDS}) VALUES (?, ?, ?, ?, ?) ${updatingOnConflict(FIELDS)}`, [
          id,
          toJsonColumn(name),
          createdAt,
          updatedAt,
          sortIndex,
        ]),
      ),

    deleteFolder: (id) => write(() => db.runAsync('DELETE FROM folders WHERE id = ?', [id])),
  };
}
