import { copyFileSync, readFileSync } from 'node:fs';
import { openSqlStore } from '../sql/openSqlStore';
import { connect } from './support/connect';
import { expectSound, filesHold, fixture, withScratchFiles } from './support/files';
import { recordKills, SPILL_AT_ONCE } from './support/kills';
import { contentsOf, openTestNotebook, restore, withQuietClock } from './support/notebooks';
import { idsOf } from './support/records';

// The day after the version 2 fixture was made, so that nothing in it has expired.
withQuietClock(1_700_100_000_000);
const newFile = withScratchFiles();

function copyOf(name, sql = '') {
  const file = newFile();
  copyFileSync(fixture(name), file);
  const { sqlite } = connect(file);
  sqlite.exec(`PRAGMA journal_mode = PERSIST; ${sql}`);
  sqlite.close();
  return file;
}

async function expectSameAsBackup(notebook, name) {
  const restored = await openTestNotebook();
  await restore(restored.notebook, readFileSync(fixture(name)));
  // Bounds are worked out afresh on a restore, by this release's geometry.
  const comparable = async (source) => {
    const { boards, ...rest } = await contentsOf(source);
    const unbounded = (items) => items.map(({ minX, minY, maxX, maxY, ...fields }) => fields);
    return { ...rest, boards: boards.map((board) => ({ ...board, items: unbounded(board.items) })) };
  };
  expect(await comparable(notebook)).toEqual(await comparable(restored.notebook));
}

describe('version 1', () => {
  test('the database and the backup open whole, and hold the same', async () => {
    const { notebook } = await openTestNotebook('sql', copyOf('version1.db'));
    const kinds = ['stroke', 'stroke', 'rect', 'ellipse', 'line', 'arrow', 'text'];
    expect(await contentsOf(notebook)).toMatchObject({
      folders: [{ name: 'Ärzte', noteCount: 1 }],
      notes: [
        { title: 'Lab', pinned: true, plainText: 'Photosynthesis 🌱\nBuy slides\nWrite up', checkDone: 1 },
        { title: '', plainText: 'Всеобщая' },
      ],
      boards: [{ zoom: 2, viewSize: null, pattern: 'dots', places: [], items: kinds.map((kind) => ({ kind })) }],
    });
    await expectSameAsBackup(notebook, 'version1.jsonl');
  });

  test('search texts and check counts are worked out afresh, and damaged rows stay as they are', async () => {
    const file = copyOf(
      'version1.db',
      `UPDATE notes SET title = '"a–b"', checkTotal = 9 WHERE id = 'n1';
       UPDATE notes SET body = '[{' WHERE id = 'n2';
       UPDATE boards SET title = '"c—d"';
       UPDATE board_items SET fields = json_set(fields, '$[13]', 'e‘f') WHERE id = 'i6';
       UPDATE board_items SET fields = '["te', searchText = 'torn' WHERE id = 'i5'`,
    );
    const { notebook, sqlite } = await openTestNotebook('sql', file);
    expect(idsOf((await notebook.search('a-b', 5)).notes)).toEqual(['n1']);
    expect((await notebook.search("c-d e'f", 5)).boards).toMatchObject([{ texts: [{ itemId: 'i6' }] }]);
    const { rows } = await notebook.listNotes({ folderId: null, after: null });
    expect(rows).toMatchObject([{ checkTotal: 2 }, { preview: 'Всеобщая' }]);
    const torn = "SELECT body, fields FROM notes, board_items AS item WHERE notes.id = 'n2' AND item.id = 'i5'";
    expect({ ...sqlite.prepare(torn).get() }).toEqual({ body: '[{', fields: '["te' });
  });

  test('text that it deleted or overwrote is cleared from the files', async () => {
    const file = copyOf(
      'version1.db',
      `UPDATE notes SET preview = json_quote(replace(hex(zeroblob(9000)), '00', 'marmalade '));
       UPDATE notes SET preview = '""' WHERE id = 'n1';
       PRAGMA foreign_keys = ON;
       DELETE FROM notes WHERE id = 'n2'`,
    );
    expect([file, `${file}-journal`].map((part) => readFileSync(part).includes('marmalade'))).toEqual([true, true]);
    await openTestNotebook('sql', file);
    expect(filesHold(file, 'marmalade')).toBe(false);
  });

  /** Everything in the file, once SQLite has rolled back what was interrupted. */
  function dump(file) {
    const { sqlite } = connect(file);
    const tables = ['pragma_user_version', 'sqlite_schema', 'folders', 'notes', 'note_search', 'boards', 'board_items'];
    const rows = tables.map((table) => sqlite.prepare(`SELECT * FROM ${table}`).all());
    expectSound(sqlite);
    sqlite.close();
    return rows;
  }

  test('a kill at any point of the upgrade leaves it whole, and the next launch upgrades it', async () => {
    const file = copyOf('version1.db');
    const before = dump(file);
    const db = connect(file);
    const kills = recordKills(db, file, newFile, (sql) => {
      db.sqlite.exec(SPILL_AT_ONCE);
      return sql !== 'COMMIT';
    });
    await openSqlStore(db);
    expect(readFileSync(kills.at(-1)).equals(readFileSync(fixture('version1.db')))).toBe(false);
    for (const copy of kills) {
      expect(dump(copy)).toEqual(before);
      await expectSameAsBackup((await openTestNotebook('sql', copy)).notebook, 'version1.jsonl');
    }
  });

  test('an upgrade that runs out of room leaves it whole', async () => {
    const file = copyOf('version1.db');
    const before = dump(file);
    const db = connect(file);
    db.sqlite.exec('PRAGMA max_page_count = 1');
    await expect(openSqlStore(db)).rejects.toThrow('full');
    expect(dump(file)).toEqual(before);
  });
});

test('the version 2 database and backup open whole, and hold the same', async () => {
  const { notebook, store } = await openTestNotebook('sql', copyOf('version2.db'));
  await expectSameAsBackup(notebook, 'version2.jsonl');
  expect(idsOf(await store.getItems('b1', ['logged']))).toEqual(['logged']);
  expect((await notebook.listDeleted()).map(({ title }) => title).sort()).toEqual(['Draft', 'Filed', 'Sketch']);
  const [version] = await notebook.listVersions('b1');
  expect((await notebook.loadVersion(version)).items).toMatchObject([{ text: 'First thoughts' }]);
});
