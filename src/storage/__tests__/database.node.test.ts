import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { DamagedNoteError, NewerDatabaseError } from '../errors';
import { openSqlStore } from '../sql/openSqlStore';
import { connect } from './support/connect';
import { expectSound, withScratchFiles } from './support/files';
import { backUp, contentsOf, openTestNotebook, restore, withQuietClock } from './support/notebooks';
import { adding, block, board, idsOf, label, note, stroke, strokes } from './support/records';

withQuietClock();
const newFile = withScratchFiles();
let file;
beforeEach(() => (file = newFile()));

async function withBoard(items) {
  const opened = await openTestNotebook('sql', file);
  opened.notebook.createBoard(board('b'));
  opened.notebook.saveItems('b', adding(items));
  await opened.notebook.flush();
  return opened;
}

describe('opening', () => {
  test('a file that is not a database is refused and left alone', async () => {
    const bytes = Buffer.alloc(20_000, 'not a database');
    writeFileSync(file, bytes);
    await expect(openTestNotebook('sql', file)).rejects.toThrow('not a database');
    expect(readFileSync(file).equals(bytes)).toBe(true);
  });

  test('a database from a newer version is refused and left alone', async () => {
    (await withBoard(strokes(3))).sqlite.exec('PRAGMA user_version = 999');
    const bytes = readFileSync(file);
    await expect(openSqlStore(connect(file))).rejects.toBeInstanceOf(NewerDatabaseError);
    expect(readFileSync(file).equals(bytes)).toBe(true);
  });
});

describe('damage', () => {
  test.each([
    ['cut short', 'substr(fields, 1, 30)'],
    ['empty', "''"],
    ['two values', "'1,2'"],
    ['three values', '\'1,"x",2\''],
    ['bytes', "x'00ff00'"],
    ['an unknown kind', "json_set(fields, '$[0]', 'star')"],
    ['missing bounds', "json_set(fields, '$[5]', null)"],
    ['a bad colour', "json_set(fields, '$[2]', 'red')"],
    ['bad points', "json_set(fields, '$[10]', '?')"],
    ['bad pressures', "json_set(fields, '$[11]', '1 2')"],
  ])('an item that is %s is counted, kept and copied, and its board still works', async (_, damage) => {
    const { notebook, sqlite } = await withBoard(strokes(3));
    sqlite.exec(`UPDATE board_items SET fields = ${damage} WHERE id = 's1'`);
    const damaged = () => sqlite.prepare("SELECT hex(fields) AS hex FROM board_items WHERE id = 's1'").all();
    const [before] = damaged();

    notebook.saveItems('b', { put: [stroke('new')], removedIds: ['s0'] });
    await notebook.duplicateBoard('b', board('copy'));
    const { items, unreadable } = await notebook.loadItems('b');
    expect([idsOf(items).sort(), unreadable]).toEqual([['new', 's2'], 1]);
    expect(damaged()).toEqual([before, before]);
    expect((await backUp(notebook)).report.damaged).toBe(2);
  });

  test.each(['[{"type":', '[{"type":"table"}]'])(
    'a note whose body is %s is listed, reported and kept',
    async (body) => {
      const { notebook, sqlite } = await openTestNotebook();
      for (const id of ['good', 'bad']) notebook.saveNote(note(id), 'now');
      await notebook.flush();
      const { text } = await backUp(notebook);
      sqlite.prepare("UPDATE notes SET body = ? WHERE id = 'bad'").run(body);

      expect(idsOf((await notebook.listNotes({ folderId: null, after: null })).rows)).toEqual(['good', 'bad']);
      expect(idsOf((await notebook.search('about', 100)).notes)).toEqual(['good', 'bad']);
      await expect(notebook.getNote('bad')).rejects.toBeInstanceOf(DamagedNoteError);
      expect((await backUp(notebook)).report).toMatchObject({ written: { notes: 1 }, damaged: 1 });
      expect(await restore(notebook, text)).toMatchObject({ copies: 1, skipped: 1 });
      expect(sqlite.prepare("SELECT body FROM notes WHERE id = 'bad'").get().body).toBe(body);
    },
  );
});

describe('a full disk', () => {
  // A long backup waits on a timer between its chunks.
  beforeEach(() => jest.useRealTimers());

  async function fillDisk() {
    const opened = await withBoard(strokes(3000));
    opened.sqlite.exec('PRAGMA incremental_vacuum; PRAGMA max_page_count = 1');
    opened.notebook.createBoard(board('new'));
    opened.notebook.saveItems('new', adding(strokes(1000), label('t', 'Roadmap')));
    opened.notebook.saveNote(note('n', { body: [block('long '.repeat(8000))] }), 'now');
    expect(await opened.notebook.flush()).toBe(false);
    return opened;
  }

  test('unsaved work can be reopened, found and backed up, and all is written once there is room', async () => {
    const { notebook, sqlite, relaunch } = await fillDisk();
    const unsaved = await contentsOf(notebook);
    expect(unsaved.boards.map(({ items }) => items.length).sort()).toEqual([1001, 3000]);
    expect((await (await relaunch()).loadItems('new')).items).toEqual([]);
    expect((await notebook.search('road', 100)).boards).toMatchObject([{ id: 'new', texts: [{ itemId: 't' }] }]);
    const elsewhere = await openTestNotebook();
    await restore(elsewhere.notebook, (await backUp(notebook)).text);
    expect(await contentsOf(elsewhere.notebook)).toEqual(unsaved);

    sqlite.exec('PRAGMA max_page_count = 100000');
    expect([await notebook.flush(), notebook.hasSaveFailed()]).toEqual([true, false]);
    expect(await contentsOf(await relaunch())).toEqual(unsaved);
    expectSound(sqlite);
  });

  test('a new notebook is small, but keeps a megabyte of journal for deleting with', async () => {
    (await openTestNotebook('sql', file)).sqlite.close();
    const { notebook } = await withBoard(strokes(1));
    expect(await notebook.bytesUsed()).toBeLessThan(2 ** 19);
    expect(statSync(`${file}-journal`).size).toBeGreaterThan(2 ** 20);
  });

  test('deleting a board for good makes room for the queued edits', async () => {
    const { notebook, relaunch } = await fillDisk();
    await notebook.deleteBoard('b');
    await notebook.emptyDeleted();
    expect(notebook.hasSaveFailed()).toBe(false);
    expect(await contentsOf(await relaunch())).toMatchObject({ notes: [{ id: 'n' }], boards: [{ id: 'new' }] });
  });

  test('a restore that runs out of room adds nothing', async () => {
    const { text } = await backUp((await withBoard(strokes(3000))).notebook);
    const { notebook, sqlite } = await openTestNotebook();
    sqlite.exec('PRAGMA max_page_count = 20');
    await expect(restore(notebook, text, { chunkBytes: 4096 })).rejects.toThrow('Free some space');
    expect((await contentsOf(notebook)).boards).toEqual([]);
  });
});

describe('work done', () => {
  test('one stroke writes its own row, one for the earlier version and its board’s date', async () => {
    const { notebook, sqlite } = await withBoard(strokes(1000));
    notebook.beginSitting('b');
    notebook.saveItems('b', adding(stroke('first')));
    await notebook.flush();
    const changes = () => sqlite.prepare('SELECT total_changes() AS rows').get().rows;
    const before = changes();
    notebook.saveItems('b', adding(stroke('one')));
    await notebook.flush();
    expect(changes() - before).toBe(3);
  });

  test('lists and search go by index: nothing is sorted whole and no stroke is read', async () => {
    const db = connect();
    const store = await openSqlStore(db);
    await store.saveBoard(board('b'));
    const reads = jest.spyOn(db, 'getAllAsync');
    const noNotes = { ids: [], folderIds: [] };
    await store.listNotes({ folderId: null, after: null }, noNotes);
    await store.listNotes({ folderId: 'f', after: null }, noNotes);
    await store.listBoards(null, []);
    await store.searchBoards({ words: ['b'], limit: 10 }, []);
    const plans = reads.mock.calls.map(([sql, params]) =>
      db.sqlite
        .prepare(`EXPLAIN QUERY PLAN ${sql}`)
        .all(...params)
        .map(({ detail }) => detail),
    );
    for (const plan of plans.slice(0, 3)) {
      expect(plan[0]).toMatch(/^SEARCH \w+ USING INDEX/);
      expect(plan.join()).not.toMatch(/TEMP B-TREE|SCAN (notes|boards)/);
    }
    const itemReads = plans.flat().filter((step) => step.includes('board_items'));
    expect(itemReads.filter((step) => !/COVERING INDEX board_texts|boardId=\? AND id=\?/.test(step))).toEqual([]);
    expect(itemReads.length).toBeGreaterThan(0);
  });

  test('deleting a board for good gives its space back', async () => {
    const { notebook } = await withBoard(strokes(10_000));
    const before = await notebook.bytesUsed();
    await notebook.deleteBoard('b');
    await notebook.emptyDeleted();
    expect(await notebook.bytesUsed()).toBeLessThan(before / 3);
  });
});
