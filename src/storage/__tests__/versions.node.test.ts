import * as fc from 'fast-check';
import { anyItem, anyPlaces, idFrom } from './support/arbitraries';
import { expectSound, withScratchFiles } from './support/files';
import { recordKills, SPILL_AT_ONCE } from './support/kills';
import { backUp, byId, itemsOn, openTestNotebook, STORE_KINDS, withQuietClock } from './support/notebooks';
import { adding, board, idsOf, label, removing, stroke, strokes } from './support/records';

const [MINUTE, DAY] = [60_000, 86_400_000];

withQuietClock();
const newFile = withScratchFiles();

async function versionsOf(notebook) {
  const versions = await notebook.listVersions('b');
  return Promise.all(
    versions.map(async (version) => ({
      places: version.places,
      items: byId((await notebook.loadVersion(version)).items),
    })),
  );
}

async function sit(notebook, ...edits) {
  jest.advanceTimersByTime(MINUTE);
  notebook.beginSitting('b');
  for (const writes of edits) {
    notebook.saveItems('b', writes);
    await notebook.flush();
  }
}

async function withBoard(kind?, file?) {
  const opened = await openTestNotebook(kind, file);
  opened.notebook.createBoard(board('b'));
  await opened.notebook.flush();
  return opened;
}

describe.each(STORE_KINDS)('earlier versions in the %s store', (kind) => {
  let notebook, relaunch, failWrites;
  beforeEach(async () => ({ notebook, relaunch, failWrites } = await withBoard(kind)));

  const idsInVersions = async () => (await versionsOf(notebook)).map(({ items }) => idsOf(items));

  test('a blank board, a look round and a stray mark that is undone leave no version', async () => {
    await sit(notebook, adding(stroke('a')));
    await sit(notebook);
    notebook.updateBoard('b', { viewX: 50, title: 'Renamed' });
    await sit(notebook, adding(stroke('stray')), removing('stray'));
    expect(await idsInVersions()).toEqual([]);
    await sit(notebook, removing('a'));
    expect(await idsInVersions()).toEqual([['a']]);
  });

  test('the last ten sittings are kept, each with its times', async () => {
    for (let count = 0; count < 13; count++) await sit(notebook, adding(stroke(`s${count}`)));
    expect((await idsInVersions()).map(({ length }) => length)).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
    const [newest] = await notebook.listVersions('b');
    expect(newest).toMatchObject({ updatedAt: Date.now() - MINUTE, replacedAt: Date.now() });
  });

  test('a version goes after 30 days, and newer ones stay right', async () => {
    await sit(notebook, adding(stroke('a')));
    await sit(notebook, adding(stroke('b')));
    const [old] = await notebook.listVersions('b');
    jest.advanceTimersByTime(30 * DAY - MINUTE);
    await sit(notebook, removing('a'));
    expect(await idsInVersions()).toEqual([['a', 'b'], ['a']]);
    jest.advanceTimersByTime(1);
    expect(await idsInVersions()).toEqual([['a', 'b']]);
    notebook = await relaunch();
    await expect(notebook.loadVersion(old)).rejects.toThrow('no longer kept');
    expect(await idsInVersions()).toEqual([['a', 'b']]);
  });

  test('a break of over an hour begins a sitting on a board that stayed open', async () => {
    await sit(notebook, adding(stroke('a')));
    jest.advanceTimersByTime(61 * MINUTE);
    notebook.saveItems('b', removing('a'));
    expect(await idsInVersions()).toEqual([['a']]);
  });

  test('a copy has the version’s items and paper, is found by search, and leaves the board alone', async () => {
    await sit(notebook, adding(stroke('a'), label('t', 'Roadmap')));
    await sit(notebook, removing('t'), adding(stroke('b')));
    notebook.updateBoard('b', { pattern: 'ruled' });
    expect((await notebook.search('roadmap', 5)).boards).toEqual([]);
    expect((await backUp(notebook)).text).not.toContain('Roadmap');

    const [version] = await notebook.listVersions('b');
    await notebook.copyVersion(version, board('copy', { pattern: 'ruled' }));
    expect(await itemsOn(notebook, 'copy')).toEqual([stroke('a'), label('t', 'Roadmap')]);
    expect(await notebook.getBoard('copy')).toMatchObject({ pattern: 'dots' });
    expect(idsOf((await notebook.search('roadmap', 5)).boards)).toEqual(['copy']);
    expect([idsOf(await itemsOn(notebook, 'b')), await notebook.listVersions('copy')]).toEqual([['a', 'b'], []]);
  });

  test('clearing leaves none, and the next change keeps the board as it was then', async () => {
    await sit(notebook, adding(stroke('a')));
    await sit(notebook, adding(stroke('b')));
    await notebook.clearVersions('b');
    expect(await idsInVersions()).toEqual([]);
    notebook.saveItems('b', removing('a'));
    expect(await idsInVersions()).toEqual([['a', 'b']]);
  });

  test('a sitting whose first write fails still gets its version', async () => {
    await sit(notebook, adding(stroke('a')));
    failWrites(true);
    await sit(notebook, removing('a'));
    failWrites(false);
    expect(await idsInVersions()).toEqual([['a']]);
  });

  test('wiping a large board can be taken back, through a later sitting', async () => {
    await sit(notebook, adding(strokes(2100)));
    await sit(notebook, removing(idsOf(strokes(2100))));
    await sit(notebook, adding(stroke('new')));
    expect(await versionsOf(notebook)).toEqual([{ places: [], items: byId(strokes(2100)) }]);
  });
});

test('a sitting that adds a stroke to a large board does not copy the board', async () => {
  const { notebook, sqlite } = await withBoard();
  await sit(notebook, adding(strokes(3000)));
  const changes = () => sqlite.prepare('SELECT total_changes() AS rows').get().rows;
  const before = changes();
  await sit(notebook, adding(stroke('one')));
  expect(changes() - before).toBe(4);
});

test('a list’s versions are rebuilt from one reading of the board, however it changes meanwhile', async () => {
  const { notebook, store } = await withBoard();
  for (const id of ['a', 'b', 'c']) await sit(notebook, adding(stroke(id)));
  const readings = jest.spyOn(store, 'loadItems');
  const [newer, older] = await notebook.listVersions('b');
  await notebook.loadVersion(older);
  await sit(notebook, removing('a'), adding(stroke('d')));
  expect(idsOf(byId((await notebook.loadVersion(newer)).items))).toEqual(['a', 'b']);
  expect(readings).toHaveBeenCalledTimes(1);
});

test('through random sittings and kills, each version is the board as it was then', async () => {
  const anyEdit = fc.oneof(
    {
      weight: 5,
      arbitrary: fc.record({
        put: fc.array(anyItem, { maxLength: 2 }),
        removedIds: fc.array(idFrom('i'), { maxLength: 2 }),
      }),
    },
    { weight: 1, arbitrary: fc.record({ places: anyPlaces }) },
  );
  const anySitting = fc.record({
    edits: fc.array(anyEdit, { minLength: 1, maxLength: 3 }),
    killAfter: fc.option(fc.nat(9), { freq: 2 }),
  });
  const stateOf = async (notebook) => ({
    places: (await notebook.getBoard('b')).places,
    items: await itemsOn(notebook, 'b'),
  });
  const after = (state, { places = state.places, put = [], removedIds = [] }) => {
    const kept = [...state.items.filter(({ id }) => !removedIds.includes(id)), ...put];
    return { places, items: byId(new Map(kept.map((item) => [item.id, item])).values()) };
  };

  await fc.assert(
    fc.asyncProperty(fc.array(anySitting, { minLength: 14, maxLength: 20 }), async (sittings) => {
      let file = newFile();
      let { notebook, db } = await withBoard('sql', file);
      let state = await stateOf(notebook);
      const expected = [];

      for (const { edits, killAfter } of sittings) {
        const atStart = state;
        await sit(notebook);
        for (const edit of edits) {
          let countdown = killAfter;
          const isKilled = killAfter !== null && edit === edits.at(-1);
          const kills = isKilled ? recordKills(db, file, newFile, () => countdown-- === 0) : [];
          db.sqlite.exec(SPILL_AT_ONCE);
          if (edit.places) notebook.updateBoard('b', edit);
          else notebook.saveItems('b', edit);
          await notebook.flush();
          if (kills.length > 0) {
            db.sqlite.close();
            ({ notebook, db } = await openTestNotebook('sql', (file = kills[0])));
            expectSound(db.sqlite);
          }
          const allowed = [after(state, edit), ...kills.map(() => state)];
          state = await stateOf(notebook);
          expect(allowed).toContainEqual(state);
        }
        if (atStart.items.length > 0 && JSON.stringify(atStart) !== JSON.stringify(state)) expected.unshift(atStart);
        expect(await versionsOf(notebook)).toEqual(expected.slice(0, 10));
      }

      for (const [index, version] of (await notebook.listVersions('b')).entries()) {
        await notebook.copyVersion(version, board(`copy${index}`));
        expect(await itemsOn(notebook, `copy${index}`)).toEqual(expected[index].items);
      }
    }),
    { numRuns: 8, endOnFailure: true },
  );
});
