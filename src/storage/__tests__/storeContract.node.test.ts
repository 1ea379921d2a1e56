import { completeNote } from '@/model/notes';
import { searchWords } from '@/utils/text';
import { StoreWriteError } from '../errors';
import { allRows, openTestNotebook, STORE_KINDS } from './support/notebooks';
import { adding, block, board, folder, idsOf, label, note, stroke, strokes } from './support/records';

const NO_NOTES = { ids: [], folderIds: [] };

describe.each(STORE_KINDS)('the %s store', (kind) => {
  let store;
  let failWrites;
  beforeEach(async () => ({ store, failWrites } = await openTestNotebook(kind)));

  const save = (...notes) => store.saveNotes(notes.map(completeNote));
  const listed = (folderId = null, unfiled = false) =>
    allRows((after) => store.listNotes({ folderId, unfiled, after }, NO_NOTES));
  const erase = async (kind, id, spared = []) => {
    while (await store.erase({ kind, id }, spared));
  };
  const found = async (query) => {
    const search = { words: searchWords(query), limit: 10 };
    const [notes, boards] = [await store.searchNotes(search, NO_NOTES), await store.searchBoards(search, [])];
    return [...idsOf(notes), ...boards.map((match) => `${match.board.id}/${idsOf(match.texts)}`)];
  };

  test('lists pinned notes by when they were pinned, then the rest by when they changed', async () => {
    await save(
      note('old', { updatedAt: 1 }),
      note('new', { updatedAt: 9 }),
      note('pinnedFirst', { pinned: true, pinnedAt: 2, updatedAt: 8 }),
      note('pinnedLast', { pinned: true, pinnedAt: 3, updatedAt: 1 }),
    );
    expect(idsOf(await listed())).toEqual(['pinnedLast', 'pinnedFirst', 'new', 'old']);
  });

  test('pages by 50 without losing or repeating rows that share a time', async () => {
    const ids = Array.from({ length: 100 }, (_, index) => `r${index}`);
    await save(...ids.map((id, index) => note(id, index < 60 ? { pinned: true, pinnedAt: 5 } : {})));
    for (const id of ids) await store.saveBoard(board(id));
    const first = await store.listNotes({ folderId: null, after: null }, NO_NOTES);
    expect(first.rows).toHaveLength(50);
    expect((await store.listNotes({ folderId: null, after: first.next }, NO_NOTES)).next).toBeNull();
    expect(idsOf(await listed()).sort()).toEqual([...ids].sort());
    expect(idsOf(await allRows((after) => store.listBoards(after, [])))).toEqual([...ids].sort().reverse());
  });

  test('a row carries the preview and the check counts', async () => {
    const checks = [true, true, false].map((checked, index) => block(`step ${index}`, { type: 'check', checked }));
    await save(note('list', { body: checks }));
    expect(await listed()).toMatchObject([{ preview: 'step 0\nstep 1\nstep 2', checkDone: 2, checkTotal: 3 }]);
  });

  test.each([
    ['deleting', ['c', 'b', 'a']],
    ['erasing', ['c', 'b']],
  ])('%s a folder leaves %j unfiled', async (way, left) => {
    await store.saveFolder(folder('work'));
    await save(note('a', { folderId: 'work' }), note('b', { folderId: 'work' }), note('c'));
    expect(await store.listFolders([])).toMatchObject([{ id: 'work', noteCount: 2 }]);
    expect(idsOf(await listed('work'))).toEqual(['b', 'a']);
    expect(idsOf(await listed(null, true))).toEqual(['c']);
    await (way === 'deleting' ? store.deleteFolder('work') : erase('folder', 'work', ['b']));
    expect(await store.listFolders([])).toEqual([]);
    expect(await listed()).toMatchObject(left.map((id) => ({ id, folderId: null })));
    expect(await found('about')).toEqual(left);
  });

  test('renaming a folder or a board keeps what is in it', async () => {
    await store.saveFolder(folder('f'));
    await save(note('n', { folderId: 'f' }));
    await store.saveBoard(board('b'));
    await store.saveItems('b', adding(stroke('s')));
    await store.saveFolder(folder('f', { name: 'Renamed' }));
    await store.saveBoard(board('b', { title: 'Renamed' }));
    expect(await store.listFolders([])).toMatchObject([{ name: 'Renamed', noteCount: 1 }]);
    expect((await store.loadItems('b')).items).toEqual([stroke('s')]);
  });

  test('a note saved into a folder that is gone is unfiled', async () => {
    await save(note('n', { folderId: 'gone' }));
    expect(await listed()).toMatchObject([{ id: 'n', folderId: null }]);
  });

  test.each([0, 1, 2000, 4001])('a board of %i items loads whole', async (count) => {
    await store.saveBoard(board('b'));
    await store.saveItems('b', adding(strokes(count)));
    const { items, unreadable } = await store.loadItems('b');
    expect([[...items].sort((a, b) => a.z - b.z), unreadable]).toEqual([strokes(count), 0]);
  });

  test('a duplicate shares nothing with its source', async () => {
    await store.saveBoard(board('a'));
    await store.saveItems('a', adding(stroke('s'), label('t', 'Roadmap')));
    await store.duplicateBoard('a', board('b'));
    await store.saveItems('b', { put: [], removedIds: ['s'] });
    expect((await store.loadItems('a')).items).toHaveLength(2);
    await erase('board', 'a');
    expect((await store.loadItems('a')).items).toEqual([]);
    expect((await store.loadItems('b')).items).toEqual([label('t', 'Roadmap')]);
    expect(await found('road')).toEqual(['b/t']);
  });

  test('text with a NUL, half a surrogate pair or SQL in it comes back as it went in', async () => {
    const text = "\ufeffa\0b\ud83d c\udc00 '); DROP TABLE notes; -- \\u0000 tail";
    await store.saveFolder(folder('f', { name: text }));
    await save(note('n', { title: text, body: [block(text)] }));
    await store.saveBoard(board('b', { title: text }));
    await store.saveItems('b', adding(label('t', text)));
    expect(await store.listFolders([])).toMatchObject([{ name: text }]);
    expect((await store.getNotes(['n'])).get('n')).toMatchObject({ title: text, plainText: text });
    expect(await store.getBoard('b')).toMatchObject({ title: text });
    expect(await store.loadTexts('b')).toEqual([{ id: 't', z: 0, text }]);
    expect(await found('tail')).toEqual(['n', 'b/t']);
    expect(await found('a\0b\ud83d')).toEqual(['n', 'b/t']);
  });

  test('search ignores case and accents in any script, and wildcards match only themselves', async () => {
    const titles = {
      ru: 'ВСЕОБЩАЯ',
      fr: 'Déclaration universelle',
      under: 'a_b',
      all: '100%',
      slash: 'x\\y',
      ten: '1000',
    };
    await save(...Object.entries(titles).map(([id, title]) => note(id, { title, body: [] })));
    const queries = ['всеобщая', 'DECLARATION universelle', '_', '100%', '\\'];
    expect(await Promise.all(queries.map(found))).toEqual([['ru'], ['fr'], ['under'], ['all'], ['slash']]);
  });

  test('search finds a board once, by its title or its text, and never by its ink', async () => {
    await store.saveBoard(board('b', { title: 'Plan' }));
    await store.saveItems('b', adding(stroke('s'), label('t2', 'Road two'), label('t1', 'Road one')));
    expect([await found('road'), await found('plan'), await found(''), await found('stroke')]).toEqual([
      ['b/t1,t2'],
      ['b/'],
      ['b/'],
      [],
    ]);
  });

  test('a failed write throws the typed error and stores nothing', async () => {
    failWrites(true);
    await expect(store.saveNote(completeNote(note('n')))).rejects.toBeInstanceOf(StoreWriteError);
    await expect(store.saveBoard(board('b'))).rejects.toBeInstanceOf(StoreWriteError);
    failWrites(false);
    expect(await found('')).toEqual([]);
  });

  test('a transaction that throws leaves nothing behind', async () => {
    const work = async () => {
      await save(note('n'));
      await store.saveBoard(board('b'));
      throw new Error('stopped');
    };
    await expect(store.transaction(work)).rejects.toThrow('stopped');
    expect(await found('')).toEqual([]);
  });
});
