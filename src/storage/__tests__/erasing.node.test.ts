import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { expectSound, filesHold, withScratchFiles } from './support/files';
import { recordKills, SPILL_AT_ONCE } from './support/kills';
import { contentsOf, itemsOn, openTestNotebook, withQuietClock } from './support/notebooks';
import {
  adding,
  block,
  board,
  folder,
  idsOf,
  label,
  labelled,
  note,
  removing,
  shape,
  strokes,
} from './support/records';

const SECRET = 'marmalade';
const AREA = { minX: 0, minY: 0, maxX: 9, maxY: 9 };

withQuietClock();
const newFile = withScratchFiles();

let file, notebook, store, sqlite, db, relaunch;
beforeEach(async () => ({ notebook, store, sqlite, db, relaunch } = await openTestNotebook('sql', (file = newFile()))));

const scatteredId = (index) => createHash('md5').update(String(index)).digest('hex');
const saying = (word, index) => `${word} `.repeat(1 + ((index * 37) % 90));

/** Secret and other records grow side by side, so that SQLite moves their rows from page to page. */
async function writeSideBySide(rounds) {
  notebook.saveFolder(folder('f', { name: SECRET }));
  notebook.createBoard(board('secret', { title: SECRET, places: [{ id: 'p', name: SECRET, area: AREA }] }));
  for (const id of ['kept', 'too']) notebook.createBoard(board(id));
  for (let index = 0; index < rounds; index++) {
    if (index % 20 === 0) notebook.beginSitting('secret');
    notebook.saveItems('secret', adding(label(scatteredId(index % 70), saying(SECRET, index))));
    for (const id of ['kept', 'too']) notebook.saveItems(id, adding(label(scatteredId(index), saying('toast', index))));
    notebook.saveNote(note(`s${index % 70}`, { folderId: 'f', body: [block(saying(SECRET, index))] }), 'now');
    notebook.saveNote(note(`k${index % 50}`, { body: [block(saying('toast', index))] }), 'now');
    await notebook.flush();
  }
  await notebook.deleteFolder('f', 'delete');
  await notebook.deleteBoard('secret');
  expect(filesHold(file, SECRET)).toBe(true);
  return contentsOf(notebook);
}

/** Leaves no free page, and lets the file grow no further. */
function fillDisk() {
  sqlite.exec('PRAGMA incremental_vacuum; PRAGMA max_page_count = 1');
}

describe('gone means gone', () => {
  test.each([
    ['with room to spare', () => {}],
    ['on a full disk', fillDisk],
  ])('%s, Empty leaves no trace in the database or its journal, and tells the caches', async (_, prepare) => {
    const others = await writeSideBySide(150);
    const onErased = jest.fn();
    notebook.subscribe('erased', onErased);
    prepare();
    await notebook.emptyDeleted();
    expect(filesHold(file, SECRET)).toBe(false);
    expect(statSync(`${file}-journal`).size).toBeGreaterThan(2 ** 20);
    expect(onErased).toHaveBeenCalled();
    expect(await contentsOf(await relaunch())).toEqual(others);
    expectSound(sqlite);
  });

  test('no stale copy is left in the pages that deleted boards shared with others', async () => {
    const ids = Array.from({ length: 120 }, (_, index) => `b${index}`);
    for (const id of ids) notebook.createBoard(board(id));
    await notebook.flush();
    await store.transaction(async () => {
      for (let index = 0; index < 4800; index++) {
        const text = label(scatteredId(index), saying(index % 2 ? SECRET : 'toast', Math.floor(index / 7)));
        await store.saveItems(ids[index % ids.length], adding(text));
      }
    });
    await Promise.all(ids.filter((_, index) => index % 2).map((id) => notebook.deleteBoard(id)));
    await notebook.emptyDeleted();
    expect(filesHold(file, SECRET)).toBe(false);
  });

  test('text that was rubbed out goes when the board’s earlier versions are cleared', async () => {
    notebook.createBoard(board('b'));
    notebook.saveItems('b', adding(strokes(1500), shape('box', 'rect', labelled(SECRET))));
    await notebook.flush();
    notebook.beginSitting('b');
    notebook.saveItems('b', removing('box'));
    await notebook.flush();
    expect(filesHold(file, SECRET)).toBe(true);
    await notebook.clearVersions('b');
    expect([filesHold(file, SECRET), await store.countItems('b')]).toEqual([false, 1500]);
  });

  test('when the file cannot be rebuilt a note is still overwritten, and the next launch tries again', async () => {
    notebook.saveNote(note('n', { body: [block(`${SECRET} `.repeat(9000))] }), 'now');
    await notebook.deleteNote('n');
    const { execAsync } = db;
    const statements = jest.spyOn(db, 'execAsync');
    statements.mockImplementation((sql) => (/vacuum/i.test(sql) ? Promise.reject(new Error('full')) : execAsync(sql)));
    await notebook.emptyDeleted();
    expect(filesHold(file, SECRET)).toBe(false);

    statements.mockClear().mockImplementation(execAsync);
    await relaunch();
    await relaunch();
    expect(statements.mock.calls.filter(([sql]) => sql === 'VACUUM')).toHaveLength(1);
  });

  test('after a kill at any point of Empty, all is still there or the next launch finishes the job', async () => {
    const others = await writeSideBySide(8);
    const items = await itemsOn(notebook, 'secret');
    sqlite.exec(SPILL_AT_ONCE);
    const kills = recordKills(db, file, newFile);
    await notebook.emptyDeleted();

    const outcomes = new Set();
    for (const copy of kills) {
      const next = await openTestNotebook('sql', copy);
      const { length } = await next.notebook.listDeleted();
      outcomes.add(length);
      expect(await itemsOn(next.notebook, 'secret')).toEqual(length > 0 ? items : []);
      expect(filesHold(copy, SECRET)).toBe(length > 0);
      expect(await contentsOf(next.notebook)).toEqual(others);
      expectSound(next.sqlite);
    }
    expect([...outcomes]).toEqual([9, 0]);
  });
});

describe('on a full disk', () => {
  test('a long note, a folder of many notes and a board can be deleted', async () => {
    notebook.saveFolder(folder('f'));
    for (let index = 0; index < 300; index++) notebook.saveNote(note(`n${index}`, { folderId: 'f' }), 'now');
    notebook.saveNote(note('long', { body: [block('long '.repeat(50_000))] }), 'now');
    notebook.createBoard(board('b'));
    await notebook.flush();
    fillDisk();
    await Promise.all([notebook.deleteNote('long'), notebook.deleteFolder('f', 'delete'), notebook.deleteBoard('b')]);
    expect(await contentsOf(await relaunch())).toMatchObject({ folders: [], notes: [], boards: [] });
  });

  test('deleting goes on when the marks need a new page', async () => {
    const ids = Array.from({ length: 150 }, (_, index) => scatteredId(index).repeat(4));
    for (const id of ids) notebook.saveNote(note(id), 'now');
    await notebook.flush();
    fillDisk();
    for (const id of ids) await notebook.deleteNote(id);
    expect(idsOf(await (await relaunch()).listDeleted()).sort()).toEqual(ids.sort());
  });

  test('the banner goes when the note that did not fit is deleted for good', async () => {
    fillDisk();
    notebook.saveNote(note('essay', { body: [block('long '.repeat(50_000))] }), 'now');
    await notebook.deleteNote('essay');
    expect(notebook.hasSaveFailed()).toBe(true);
    await notebook.deleteForGood({ kind: 'note', id: 'essay' });
    expect(notebook.hasSaveFailed()).toBe(false);
  });
});
