import { NewerDatabaseError } from '../errors';
import type { Store } from '../Store';
import { deriveAfresh } from './deriveAfresh';
import { FILE_SETTINGS } from './fileUpkeep';
import { numberFrom, type SqlDatabase } from './SqlDatabase';

/** Entry n takes the database from version n to n + 1. Released entries never change. See docs/formats.md. */
const MIGRATIONS = [
  `CREATE TABLE folders (
     id TEXT PRIMARY KEY, name TEXT NOT NULL,
     createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL, sortIndex INTEGER NOT NULL
   ) WITHOUT ROWID;

   CREATE TABLE notes (
     id TEXT NOT NULL PRIMARY KEY, title TEXT NOT NULL,
     folderId TEXT REFERENCES folders (id) ON DELETE SET NULL,
     pinned INTEGER NOT NULL, pinnedAt INTEGER, listedAt INTEGER NOT NULL,
     checkTotal INTEGER NOT NULL, checkDone INTEGER NOT NULL,
     createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL,
     preview TEXT NOT NULL, body TEXT NOT NULL
   );
   CREATE INDEX notes_listed ON notes (pinned, listedAt, id);
   CREATE INDEX notes_filed ON notes (folderId, pinned, listedAt, id);

   CREATE TABLE note_search (
     noteId TEXT NOT NULL PRIMARY KEY REFERENCES notes (id) ON DELETE CASCADE,
     updatedAt INTEGER NOT NULL, searchText TEXT NOT NULL
   );
   CREATE INDEX note_search_recent ON note_search (updatedAt, noteId);

   CREATE TABLE boards (
     id TEXT PRIMARY KEY, title TEXT NOT NULL, searchText TEXT NOT NULL,
     viewX REAL NOT NULL, viewY REAL NOT NULL, zoom REAL NOT NULL,
     background TEXT NOT NULL, thumbnailPath TEXT,
     createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL
   ) WITHOUT ROWID;
   CREATE INDEX boards_recent ON boards (updatedAt, id);

   CREATE TABLE board_items (
     boardId TEXT NOT NULL REFERENCES boards (id) ON DELETE CASCADE, id TEXT NOT NULL,
     searchText TEXT, fields TEXT NOT NULL,
     PRIMARY KEY (boardId, id)
   ) WITHOUT ROWID;
   CREATE INDEX board_texts ON board_items (boardId, id, searchText) WHERE searchText IS NOT NULL;`,

  `ALTER TABLE boards ADD COLUMN viewSize TEXT NOT NULL DEFAULT 'null';
   ALTER TABLE boards ADD COLUMN pattern TEXT NOT NULL DEFAULT 'dots';
   ALTER TABLE boards ADD COLUMN places TEXT NOT NULL DEFAULT '[]';

   CREATE TABLE versions (
     id INTEGER PRIMARY KEY, boardId TEXT REFERENCES boards (id) ON DELETE SET NULL,
     replacedAt INTEGER NOT NULL, isBlank INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL, background TEXT NOT NULL, pattern TEXT NOT NULL, places TEXT NOT NULL
   );
   CREATE INDEX versions_of_board ON versions (boardId);

   CREATE TABLE version_items (
     versionId INTEGER NOT NULL REFERENCES versions (id), id TEXT NOT NULL, searchText TEXT, fields TEXT,
     PRIMARY KEY (versionId, id)
   ) WITHOUT ROWID;

   CREATE TABLE batch_log (
     id INTEGER PRIMARY KEY, boardId TEXT NOT NULL REFERENCES boards (id) ON DELETE CASCADE,
     isLast INTEGER NOT NULL, batch TEXT NOT NULL
   );
   CREATE INDEX batch_log_ends ON batch_log (boardId) WHERE isLast;

   CREATE TABLE deletions (
     kind TEXT NOT NULL, id TEXT NOT NULL, deletedAt INTEGER NOT NULL, PRIMARY KEY (kind, id)
   ) WITHOUT ROWID;

   CREATE TABLE reserve (purpose TEXT, zeros BLOB);
   CREATE TABLE upkeep (needsScrub INTEGER NOT NULL);
   INSERT INTO upkeep SELECT user_version = 1 FROM pragma_user_version;`,
];

/** One transaction. Writes nothing to a file that is damaged, newer or already up to date. */
export async function migrate(db: SqlDatabase, store: Store): Promise<void> {
  const version = await numberFrom(db, 'SELECT user_version FROM pragma_user_version');
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);
  await db.execAsync(FILE_SETTINGS);
  if (version === MIGRATIONS.length) return;
  if (version === 0) await db.execAsync('PRAGMA auto_vacuum = INCREMENTAL');
  await store.transaction(async () => {
    await db.execAsync(`${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`);
    await deriveAfresh(db, store);
  });
}
