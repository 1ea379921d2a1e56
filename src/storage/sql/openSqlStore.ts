import type { Store } from '../Store';
import { boardTable, searchBoards } from './boardTable';
import { folderTable } from './folderTable';
import { itemTable } from './itemTable';
import { migrate } from './migrations';
import { noteTable, searchNotes } from './noteTable';
import type { SqlDatabase } from './SqlDatabase';
import { createTransactor } from './transactions';

export async function openSqlStore(db: SqlDatabase): Promise<Store> {
  await migrate(db);
  const { transaction, write } = createTransactor(db);

  return {
    ...folderTable(db, write),
    ...noteTable(db, write),
    ...boardTable(db, write),
    ...itemTable(db, write),
    transaction,

    search: async (needle, limit) => ({
      notes: await searchNotes(db, needle, limit),
      boards: await searchBoards(db, needle, limit),
    }),

    // On a full disk this can fail; the freed pages are reused all the same.
    shrink: () => db.execAsync('PRAGMA incremental_vacuum').catch(() => undefined),

    async bytesUsed() {
      const sql = 'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size';
      const [{ bytes }] = await db.getAllAsync<{ bytes: number }>(sql, []);
      return bytes;
    },
  };
}
