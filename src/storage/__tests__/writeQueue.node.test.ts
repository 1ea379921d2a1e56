import * as fc from 'fast-check';
import { anyBoard, anyFolder, anyItem, anyNote, anyText, idFrom } from './support/arbitraries';
import {
  allRows,
  backUp,
  contentsOf,
  openTestNotebook,
  restore,
  settled,
  STORE_KINDS,
  withQuietClock,
} from './support/notebooks';
import { adding, block, board, folder, idsOf, note, stroke } from './support/records';

withQuietClock();

describe.each(STORE_KINDS)('the write queue over the %s store', (kind) => {
  let notebook, store, failWrites, relaunch;
  beforeEach(async () => {
    ({ notebook, store, failWrites, relaunch } = await openTestNotebook(kind));
    notebook.createBoard(board('b'));
    await notebook.flush();
  });

  const storedItems = async () => idsOf((await (await relaunch()).loadItems('b')).items);

  test('a stroke is written with no time passing', async () => {
    notebook.saveItems('b', adding(stroke('s')));
    expect(await storedItems()).toEqual(['s']);
  });

  test('strokes that end during a write wait for it, and then go together', async () => {
    const { saveItems } = store;
    const { promise: diskIsFree, resolve: freeDisk } = Promise.withResolvers();
    const writes = jest
      .spyOn(store, 'saveItems')
      .mockImplementation((...args) => diskIsFree.then(() => saveItems(...args)));
    for (const id of ['first', 'second', 'third']) {
      notebook.saveItems('b', adding(stroke(id)));
      await settled();
    }
    expect(writes).toHaveBeenCalledTimes(1);
    freeDisk();
    await settled();
    expect(writes.mock.calls.map(([, { put }]) => idsOf(put))).toEqual([['first'], ['second', 'third']]);
  });

  test('typing is saved 800 ms after the last keystroke', async () => {
    notebook.saveNote(note('n', { title: 'L' }), 'typing');
    await jest.advanceTimersByTimeAsync(500);
    notebook.saveNote(note('n', { title: 'Lab' }), 'typing');
    await jest.advanceTimersByTimeAsync(799);
    expect(await (await relaunch()).getNote('n')).toBeNull();
    await jest.advanceTimersByTimeAsync(1);
    expect(await (await relaunch()).getNote('n')).toMatchObject({ title: 'Lab' });
  });

  test('typing with no pause is never more than 2 s ahead of the disk', async () => {
    for (let length = 1; length <= 60; length++) {
      notebook.saveNote(note('n', { title: 'x'.repeat(length) }), 'typing');
      await jest.advanceTimersByTimeAsync(100);
      expect(length - ((await (await relaunch()).getNote('n'))?.title.length ?? 0)).toBeLessThan(20);
    }
  });

  test('an empty note is never stored, and one that is emptied goes until it is typed in again', async () => {
    const empty = note('n', { title: ' ', body: [block('')] });
    for (const draft of [empty, note('n'), empty, note('n')]) {
      notebook.saveNote(draft, 'now');
      await notebook.flush();
      expect((await contentsOf(await relaunch())).notes).toHaveLength(draft === empty ? 0 : 1);
    }
  });

  test('a failed write raises the flag, stays readable and is retried on the next change', async () => {
    const flags = [];
    notebook.subscribe('saving', () => flags.push(notebook.hasSaveFailed()));
    failWrites(true);
    notebook.saveItems('b', adding(stroke('s')));
    await jest.advanceTimersByTimeAsync(500);
    expect([flags, idsOf((await notebook.loadItems('b')).items), await storedItems()]).toEqual([[true], ['s'], []]);
    await expect(notebook.duplicateBoard('b', board('copy'))).rejects.toThrow('Free some space');

    failWrites(false);
    notebook.saveNote(note('n'), 'now');
    await jest.advanceTimersByTimeAsync(0);
    expect([flags, await storedItems()]).toEqual([[true, false], ['s']]);
  });

  test('a failed write is logged once with its cause, and retried until it works though nothing more is edited', async () => {
    failWrites(true);
    notebook.saveItems('b', adding(stroke('s')));
    await jest.advanceTimersByTimeAsync(60_000);
    expect(notebook.hasSaveFailed()).toBe(true);
    expect(console.warn.mock.calls.map(String)).toEqual([expect.stringMatching(/switched off|readonly/)]);

    failWrites(false);
    await jest.advanceTimersByTimeAsync(3000);
    expect([notebook.hasSaveFailed(), await storedItems()]).toEqual([false, ['s']]);
  });

  test('a stroke undone while it is being written does not come back', async () => {
    const { saveItems } = store;
    jest.spyOn(store, 'saveItems').mockImplementationOnce((...args) => {
      notebook.saveItems('b', { put: [stroke('later')], removedIds: ['s'] });
      return saveItems(...args);
    });
    notebook.saveItems('b', adding(stroke('s')));
    await jest.advanceTimersByTimeAsync(1000);
    expect(await storedItems()).toEqual(['later']);
  });

  test('what is typed while a note is being written is saved after it', async () => {
    const { saveNote } = store;
    jest.spyOn(store, 'saveNote').mockImplementationOnce((written) => {
      notebook.saveNote(note('n', { title: 'Lab' }), 'typing');
      return saveNote(written);
    });
    notebook.saveNote(note('n', { title: 'La' }), 'now');
    await jest.advanceTimersByTimeAsync(800);
    expect(await (await relaunch()).getNote('n')).toMatchObject({ title: 'Lab' });
  });

  test('a note waits for a new folder that could not be written, and so stays in it', async () => {
    jest.spyOn(store, 'saveFolder').mockRejectedValueOnce(new Error('full'));
    notebook.saveFolder(folder('f'));
    notebook.saveNote(note('n', { folderId: 'f' }), 'now');
    await jest.advanceTimersByTimeAsync(3000);
    expect(await (await relaunch()).getNote('n')).toMatchObject({ folderId: 'f' });
  });

  test('a restore is refused while an unsaved edit could overwrite what it brings', async () => {
    notebook.saveNote(note('n'), 'now');
    const { text } = await backUp(notebook);
    jest.spyOn(store, 'saveNote').mockRejectedValue(new Error('full'));
    notebook.saveNote(note('n', { title: 'Spoilt' }), 'now');
    await expect(restore(notebook, text)).rejects.toThrow('Free some space');
  });

  test('moving the view neither reorders the list nor reloads it', async () => {
    const listener = jest.fn();
    notebook.subscribe('boards', listener);
    notebook.updateBoard('b', { viewX: 0.1 + 0.2, viewY: -1e7, zoom: 8 });
    await jest.advanceTimersByTimeAsync(500);
    expect(await (await relaunch()).getBoard('b')).toEqual(board('b', { viewX: 0.1 + 0.2, viewY: -1e7, zoom: 8 }));
    expect(listener).not.toHaveBeenCalled();
  });

  test('an edit that arrives after its board has gone for good is dropped', async () => {
    await notebook.deleteBoard('b');
    await notebook.emptyDeleted();
    notebook.saveItems('b', adding(stroke('s')));
    expect(await notebook.flush()).toBe(true);
    expect([await notebook.getBoard('b'), await storedItems()]).toEqual([null, []]);
  });

  test('a duplicate includes strokes that were still queued', async () => {
    notebook.saveItems('b', adding(stroke('s')));
    await notebook.duplicateBoard('b', board('copy'));
    expect((await (await relaunch()).loadItems('copy')).items).toEqual([stroke('s')]);
  });

  test('a note moved out of a folder survives the folder, even if the move could not be written', async () => {
    notebook.saveFolder(folder('f'));
    notebook.saveNote(note('n', { folderId: 'f' }), 'now');
    await notebook.flush();
    jest.spyOn(store, 'saveNote').mockRejectedValue(new Error('full'));
    notebook.saveNote(note('n'), 'now');
    await notebook.deleteFolder('f', 'delete');
    await notebook.emptyDeleted();
    expect(await (await relaunch()).getNote('n')).toMatchObject({ folderId: null });
  });

  test('unsaved notes take their place among the pages of stored ones', async () => {
    for (let time = 0; time < 240; time += 2) notebook.saveNote(note(`n${time}`, { updatedAt: time }), 'now');
    await notebook.flush();
    failWrites(true);
    for (let time = 1; time < 240; time += 2) notebook.saveNote(note(`n${time}`, { updatedAt: time }), 'now');
    const rows = await allRows((after) => notebook.listNotes({ folderId: null, after }));
    expect(rows.map(({ updatedAt }) => updatedAt)).toEqual(Array.from({ length: 240 }, (_, index) => 239 - index));
    const results = await notebook.search('about', 100);
    expect([results.notes.length, results.notes[0].id, results.truncated]).toEqual([100, 'n239', true]);
  });
});

test('whatever writes fail, a notebook reads the same as one whose writes all succeed', async () => {
  const anyEdit = fc.oneof(
    fc.tuple(fc.constant('saveFolder'), anyFolder),
    fc.tuple(fc.constant('deleteFolder'), idFrom('f'), fc.constantFrom('unfile', 'delete')),
    fc.tuple(fc.constant('saveNote'), anyNote, idFrom('f')),
    fc.tuple(fc.constant('deleteNote'), idFrom('n')),
    fc.tuple(fc.constant('createBoard'), anyBoard),
    fc.tuple(fc.constant('updateBoard'), idFrom('b'), fc.record({ title: anyText })),
    fc.tuple(fc.constant('deleteBoard'), idFrom('b')),
    fc.tuple(fc.constantFrom('restoreDeleted', 'deleteForGood'), fc.nat(3)),
    fc.tuple(
      fc.constant('saveItems'),
      idFrom('b'),
      fc.record({ put: fc.array(anyItem), removedIds: fc.array(idFrom('i')) }),
    ),
  );
  const readAll = async (notebook) => [
    await contentsOf(notebook),
    await notebook.listNotes({ folderId: 'f0', after: null }),
    await notebook.listDeleted(),
    ...(await Promise.all(['', 'e', '%', 'Я', 'a e'].map((query) => notebook.search(query, 3)))),
  ];

  const steps = fc.array(fc.tuple(anyEdit, fc.boolean()), { minLength: 10, maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const [flaky, steady] = [await openTestNotebook('sql'), await openTestNotebook('memory')];
      // As in the app, a board or a folder never takes the id of a deleted one.
      const spent = new Set();
      for (const [[method, choice, detail], failing] of script) {
        const deleted = await steady.notebook.listDeleted();
        const subject = typeof choice === 'number' ? deleted[choice % deleted.length] : choice;
        if (!subject) continue;
        if (['createBoard', 'saveFolder'].includes(method) && spent.has(subject.id)) continue;
        spent.add(method === 'createBoard' ? subject.id : method.startsWith('delete') && subject);
        const folderId = idsOf(await steady.notebook.listFolders()).find((id) => id === detail) ?? null;
        const args = method === 'saveNote' ? [{ ...subject, folderId }, 'now'] : [subject, detail];
        flaky.failWrites(failing);
        for (const { notebook } of [flaky, steady]) await Promise.all([notebook[method](...args), notebook.flush()]);
        expect(await readAll(flaky.notebook)).toEqual(await readAll(steady.notebook));
      }
      flaky.failWrites(false);
      expect(await flaky.notebook.flush()).toBe(true);
      expect(await readAll(await flaky.relaunch())).toEqual(await readAll(steady.notebook));
    }),
    { numRuns: 40, endOnFailure: true },
  );
}, 60_000);
