import type { Store } from '../Store';
import { batchLog } from './batchLog';
import { boardTable } from './boardTable';
import { erasing } from './erasing';
import { fileUpkeep } from './fileUpkeep';
import { folderTable } from './folderTable';
import { itemTable } from './itemTable';
import { migrate } from './migrations';
import { noteTable } from './noteTable';
import { numberFrom, type SqlDatabase } from './SqlDatabase';
import { createTransactor } from './transactions';
import { versionTable } from './versionTable';

const OLDEST_CHANGE = `
  SELECT min(iif(createdAt > ?1, createdAt, updatedAt)) FROM (
    SELECT 'note' AS kind, id, folderId, createdAt, updatedAt FROM notes
    UNION ALL SELECT 'board', id, NULL, createdAt, updatedAt FROM boards
  ) AS record WHERE updatedAt > ?1
  AND NOT EXISTS (SELECT 1 FROM deletions WHERE kind = record.kind AND id = record.id)
  AND NOT EXISTS (SELECT 1 FROM deletions WHERE kind = 'folder' AND id = record.folderId)`;

export async function openSqlStore(db: SqlDatabase): Promise<Store> {
  const { transaction, write } = createTransactor(db);
  const store = {
    ...folderTable(db, write),
    ...noteTable(db, write),
    ...boardTable(db, write),
    ...itemTable(db, write),
    ...batchLog(db, write),
    ...versionTable(db, write),
    ...erasing(db, write),
    ...fileUpkeep(db),
    oldestChangeSince: async (time: number) => (await numberFrom(db, OLDEST_CHANGE, [time])) || null,
    transaction,
  };
  await migrate(db, store);
  return store;
}
