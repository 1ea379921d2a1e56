import { NewerDatabaseError } from '../errors';
import type { SqlDatabase } from './SqlDatabase';
import { createTransactor } from './transactions';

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
];

// Large pages make fewer reads, which is what loading a board costs on the web. The journal file is kept, so that
// there is still room to record a deletion when the disk is full.
const SETTINGS = `
  PRAGMA page_size = 16384;
  PRAGMA cache_size = -24000;
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = PERSIST;
  PRAGMA journal_size_limit = 2097152;`;

// Overwriting a scratch value grows that journal to a megabyte while there is room.
const FIRST_LAUNCH = `
  PRAGMA auto_vacuum = INCREMENTAL;
  CREATE TABLE IF NOT EXISTS scratch AS SELECT zeroblob(1048576) AS bytes;
  UPDATE scratch SET bytes = randomblob(1048576);
  DROP TABLE scratch;
  PRAGMA incremental_vacuum;`;

/** Writes nothing to a file that is damaged, newer or already up to date. */
export async function migrate(db: SqlDatabase): Promise<void> {
  const [{ user_version: version }] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);
  await db.execAsync(SETTINGS);
  if (version === MIGRATIONS.length) return;
  if (version === 0) await db.execAsync(FIRST_LAUNCH);
  await createTransactor(db).write(() =>
    db.execAsync(`${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`),
  );
}
