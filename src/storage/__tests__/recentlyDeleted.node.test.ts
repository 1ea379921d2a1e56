import { backUp, contentsOf, openTestNotebook, restore, STORE_KINDS, withQuietClock } from './support/notebooks';
import { adding, board, folder, idsOf, label, note, removing } from './support/records';

const DAY = 86_400_000;

withQuietClock();

describe.each(STORE_KINDS)('Recently deleted in the %s store', (kind) => {
  let notebook, store, relaunch, failWrites, everything;

  beforeEach(async () => {
    ({ notebook, store, relaunch, failWrites } = await openTestNotebook(kind));
    notebook.saveFolder(folder('work'));
    for (const id of ['a', 'b']) notebook.saveNote(note(id, { folderId: 'work', pinned: true, pinnedAt: 5 }), 'now');
    notebook.createBoard(board('plan'));
    notebook.saveItems('plan', adding(label('t', 'About time')));
    await notebook.flush();
    everything = await contentsOf(notebook);
  });

  const deletedIds = async () => idsOf(await notebook.listDeleted());
  const filing = async () => {
    const { folders, notes } = await contentsOf(await relaunch());
    return [folders.map(({ name, noteCount }) => `${name}: ${noteCount}`), idsOf(notes)];
  };

  test('what is deleted is in no list, count, search or backup, and comes back as it was', async () => {
    await notebook.deleteNote('a');
    jest.advanceTimersByTime(1);
    await notebook.deleteBoard('plan');
    notebook = await relaunch();

    expect(await notebook.listDeleted()).toEqual([
      { kind: 'board', id: 'plan', title: 'plan', deletedAt: Date.now() },
      { kind: 'note', id: 'a', title: 'a', deletedAt: Date.now() - 1 },
    ]);
    expect(await contentsOf(notebook)).toMatchObject({ folders: [{ noteCount: 1 }], notes: [{ id: 'b' }], boards: [] });
    expect([await notebook.getNote('a'), await notebook.getBoard('plan')]).toEqual([null, null]);
    for (const query of ['about', '']) {
      expect(await notebook.search(query, 5)).toMatchObject({ notes: [{ id: 'b' }], boards: [] });
    }
    expect((await backUp(notebook)).text).not.toMatch(/About (a|time)|plan/);

    for (const record of await notebook.listDeleted()) await notebook.restoreDeleted(record);
    notebook = await relaunch();
    expect([await contentsOf(notebook), await deletedIds()]).toEqual([everything, []]);
  });

  test('a restored board still has its earlier versions', async () => {
    notebook.beginSitting('plan');
    notebook.saveItems('plan', removing('t'));
    await notebook.deleteBoard('plan');
    notebook = await relaunch();
    await notebook.restoreDeleted({ kind: 'board', id: 'plan' });
    expect(await notebook.listVersions('plan')).toHaveLength(1);
  });

  test.each(['delete', 'unfile'])('a folder deleted with "%s" can be brought back with its notes', async (mode) => {
    await notebook.deleteFolder('work', mode);
    expect(await filing()).toEqual([[], mode === 'delete' ? [] : ['b', 'a']]);
    await notebook.restoreDeleted({ kind: 'folder', id: 'work' });
    expect(await contentsOf(await relaunch())).toEqual(everything);
  });

  test('a folder comes back without the note that was deleted before it', async () => {
    await notebook.deleteNote('a');
    await notebook.deleteFolder('work', 'delete');
    await notebook.restoreDeleted({ kind: 'folder', id: 'work' });
    expect([await filing(), await deletedIds()]).toEqual([[['work: 1'], ['b']], ['a']]);
  });

  test('one note brings its folder back, under a free name, and the other notes stay deleted', async () => {
    await notebook.deleteFolder('work', 'delete');
    notebook.saveFolder(folder('new', { name: 'WORK' }));
    await notebook.restoreDeleted({ kind: 'note', id: 'a' });
    expect([await filing(), await deletedIds()]).toEqual([[['WORK: 0', 'work 2: 1'], ['a']], ['b']]);
  });

  test('a deleted folder goes for good with the last of its notes', async () => {
    await notebook.deleteFolder('work', 'delete');
    await notebook.deleteForGood({ kind: 'note', id: 'a' });
    expect([await deletedIds(), idsOf(await store.listFolders([]))]).toEqual([['b'], ['work']]);
    await notebook.deleteForGood({ kind: 'note', id: 'b' });
    expect([(await store.getNotes(['a', 'b'])).size, await store.listFolders([])]).toEqual([0, []]);
  });

  test('Delete for good and Empty touch nothing that is not deleted, or has just been restored', async () => {
    const record = { kind: 'board', id: 'plan' };
    await notebook.deleteBoard('plan');
    await Promise.all([notebook.restoreDeleted(record), notebook.deleteForGood(record), notebook.emptyDeleted()]);
    expect(await contentsOf(await relaunch())).toEqual(everything);
  });

  test('a late Undo does not bring back part of a board that is going for good', async () => {
    const record = { kind: 'board', id: 'plan' };
    await notebook.deleteBoard('plan');
    await Promise.all([notebook.deleteForGood(record), notebook.restoreDeleted(record)]);
    expect([await notebook.getBoard('plan'), await store.countItems('plan')]).toEqual([null, 0]);
  });

  test('a record is kept for 30 days, and erased at the first launch after that', async () => {
    await notebook.deleteBoard('plan');
    jest.advanceTimersByTime(30 * DAY);
    notebook = await relaunch();
    expect(await deletedIds()).toEqual(['plan']);
    jest.advanceTimersByTime(1);
    expect(await deletedIds()).toEqual([]);
    await relaunch();
    expect([await store.getBoard('plan'), await store.listDeletions()]).toEqual([null, []]);
  });

  test('a note that could never be saved can be deleted and brought back', async () => {
    failWrites(true);
    notebook.saveNote(note('essay'), 'now');
    await notebook.deleteNote('essay');
    expect([await notebook.getNote('essay'), await deletedIds()]).toEqual([null, ['essay']]);
    await notebook.restoreDeleted({ kind: 'note', id: 'essay' });
    expect(await notebook.getNote('essay')).toMatchObject(note('essay'));
  });

  test('restoring a backup brings back what it holds from Recently deleted, without copies', async () => {
    const { text } = await backUp(notebook);
    await notebook.deleteFolder('work', 'delete');
    await notebook.deleteForGood({ kind: 'note', id: 'a' });
    await notebook.deleteBoard('plan');
    expect(await restore(notebook, text)).toMatchObject({ added: { notes: 2, boards: 1 }, copies: 0 });
    expect([await contentsOf(await relaunch()), await deletedIds()]).toEqual([everything, []]);
  });

  test('only work that is not deleted counts as waiting for a backup', async () => {
    expect([await notebook.oldestChangeSince(0), await notebook.oldestChangeSince(1000)]).toEqual([1000, Date.now()]);
    await notebook.deleteBoard('plan');
    await notebook.deleteFolder('work', 'delete');
    expect(await notebook.oldestChangeSince(0)).toBeNull();
  });
});
