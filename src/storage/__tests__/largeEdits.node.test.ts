import * as fc from 'fast-check';
import { expectSound, withScratchFiles } from './support/files';
import { recordKills, SPILL_AT_ONCE } from './support/kills';
import { itemsOn, openTestNotebook, settled, withQuietClock } from './support/notebooks';
import { adding, board, endOn, idsOf, label, note, removing, shape, stroke, strokes } from './support/records';

const ITEMS = strokes(2500);

withQuietClock();
const newFile = withScratchFiles();

let file, notebook, store, sqlite, db, relaunch;
beforeEach(async () => {
  ({ notebook, store, sqlite, db, relaunch } = await openTestNotebook('sql', (file = newFile())));
  notebook.createBoard(board('b'));
  notebook.saveItems('b', adding(ITEMS));
  await notebook.flush();
  notebook.beginSitting('b');
});

const widened = (width, items = ITEMS) => adding(items.map((item) => ({ ...item, width })));

/** How many items have each width, as in "2500×2". */
function tally({ items }) {
  const groups = Object.entries(Object.groupBy(items, ({ width }) => width));
  return groups.map(([width, { length }]) => `${length}×${width}`).join(' ');
}

/** Runs `act` just as the store is first asked to do `step`. */
function during(step, act) {
  const doStep = store[step];
  return jest.spyOn(store, step).mockImplementationOnce((...args) => {
    act();
    return doStep(...args);
  });
}

/** What the next launch finds after each kill, without repeats. */
async function statesAfter(kills) {
  const states = new Set();
  for (const copy of kills) {
    const next = await openTestNotebook('sql', copy);
    const state = tally(await next.store.loadItems('b'));
    states.add(state);
    const versions = await Promise.all((await next.notebook.listVersions('b')).map(next.notebook.loadVersion));
    expect(versions.map(tally)).toEqual(state === '2500×2' ? [] : ['2500×2']);
    expect((await next.store.loadBatches()).size).toBe(0);
    expectSound(next.sqlite);
  }
  return [...states];
}

test('a stroke drawn meanwhile is saved first, and a kill at any step leaves all of a large edit or none', async () => {
  sqlite.exec(SPILL_AT_ONCE);
  const kills = recordKills(db, file, newFile, (sql) => /COMMIT|INTO board_items/.test(sql));
  during('logBatch', () => notebook.saveItems('b', widened(1, [stroke('meanwhile')])));
  notebook.saveItems('b', widened(9));
  await notebook.flush();
  expect(await statesAfter(kills)).toEqual(['2500×2', '1×1 2500×2', '1×1 2500×9']);
});

test.each([
  ['erasing one of its items', removing('s7'), '2499×9'],
  ['attaching an arrow to one of them', adding(shape('arrow', 'arrow', { to: endOn('s7') })), '1×2 2500×9'],
])('%s is never saved ahead of a large edit', async (_, writes, end) => {
  const kills = recordKills(db, file, newFile, (sql) => sql === 'COMMIT');
  during('logBatch', () => notebook.saveItems('b', writes));
  during('applyBatch', () => kills.push('applying'));
  notebook.saveItems('b', widened(9));
  await notebook.flush();
  expect(await statesAfter(kills.slice(0, kills.indexOf('applying')))).toEqual(['2500×2', '2500×9', end]);
});

test('an edit that builds on a large one in the same breath is saved with it', async () => {
  const kills = recordKills(db, file, newFile, (sql) => sql === 'COMMIT');
  notebook.saveItems('b', widened(9));
  notebook.saveItems('b', removing('s7'));
  await notebook.flush();
  expect(await statesAfter(kills)).toEqual(['2500×2', '2499×9']);
});

test('on a slow thread a large edit pauses often, takes in what is edited meanwhile, and a stroke never waits', async () => {
  let clock = 0;
  let pauses = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (clock += 10));
  jest.spyOn(globalThis, 'requestIdleCallback').mockImplementation((resume) => {
    if (pauses < 40) notebook.saveItems('b', removing(`s${2499 - 60 * pauses}`));
    pauses++;
    resume();
  });
  notebook.saveItems('b', widened(1, [stroke('alone')]));
  await notebook.flush();
  expect(pauses).toBe(0);
  notebook.saveItems('b', widened(9));
  await notebook.flush();
  expect(tally(await store.loadItems('b'))).toBe('1×1 2460×9');
});

test('other work gets its turn after one batch, and reads show the whole edit while it is half applied', async () => {
  let reading;
  const batches = during('applyBatch', () => {
    notebook.saveNote(note('n'), 'now');
    const reads = [notebook.loadItems('b'), notebook.search('roadmap', 5), notebook.getNote('n')];
    reading = Promise.all(reads).then((answers) => [...answers, batches.mock.calls.length]);
  });
  notebook.saveItems('b', widened(9, [...ITEMS, label('zz', 'Roadmap')]));
  await notebook.flush();
  const [loaded, found, saved, batchesBegun] = await reading;
  expect([tally(loaded), idsOf(found.boards), saved.id]).toEqual(['2501×9', ['b'], 'n']);
  expect(batchesBegun).toBeLessThanOrEqual(2);
});

test('a launch that has no room to finish a large edit still shows all of it', async () => {
  const { applyBatch } = store;
  jest.spyOn(store, 'applyBatch').mockRejectedValue(new Error('full')).mockImplementationOnce(applyBatch);
  notebook.saveItems('b', widened(9));
  expect(await notebook.flush()).toBe(false);
  const next = await relaunch();
  expect([tally(await store.loadItems('b')), tally(await next.loadItems('b'))]).toEqual(['1500×2 1000×9', '2500×9']);
  await expect(next.duplicateBoard('b', board('copy'))).rejects.toThrow('Free some space');
});

test('a large edit that does not fit leaves the room to small ones, and is written once there is more', async () => {
  sqlite.exec('PRAGMA incremental_vacuum');
  sqlite.exec(`PRAGMA max_page_count = ${sqlite.prepare('PRAGMA page_count').get().page_count + 10}`);
  notebook.saveItems('b', widened(9));
  expect(await notebook.flush()).toBe(false);
  notebook.saveItems(
    'b',
    widened(
      1,
      strokes(600).map((item) => ({ ...item, id: `new-${item.id}` })),
    ),
  );
  await settled();
  expect([notebook.hasSaveFailed(), tally(await store.loadItems('b'))]).toEqual([true, '600×1 2500×2']);

  sqlite.exec('PRAGMA max_page_count = 100000');
  await jest.advanceTimersByTimeAsync(3000);
  expect([notebook.hasSaveFailed(), tally(await store.loadItems('b'))]).toEqual([false, '600×1 2500×9']);
});

test('work shows as going on from its first second to its end', async () => {
  const { promise: diskIsFree, resolve: freeDisk } = Promise.withResolvers();
  jest.spyOn(store, 'applyBatch').mockImplementationOnce(() => diskIsFree);
  const flags = [];
  notebook.subscribe('saving', () => flags.push(notebook.isBusy()));
  notebook.saveItems('b', widened(9));
  await jest.advanceTimersByTimeAsync(999);
  expect(flags).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  freeDisk(true);
  await settled();
  expect(flags).toEqual([true, false]);
});

test('large and small edits that overlap in any way, with writes failing among them, end as they were made', () => {
  const anyEdit = fc.record({
    from: fc.constantFrom(0, 700, 1300),
    count: fc.constantFrom(1, 1, 1100),
    isRemoval: fc.boolean(),
    pause: fc.nat(200),
    fails: fc.boolean(),
  });
  const expected = new Map(ITEMS.map(({ id, width }) => [id, width]));
  const widthsIn = async (source) => (await itemsOn(source, 'b')).map(({ id, width }) => [id, width]).sort();
  let width = 2;

  return fc.assert(
    fc.asyncProperty(fc.array(anyEdit, { minLength: 4, maxLength: 8 }), async (edits) => {
      for (const { from, count, isRemoval, pause, fails } of edits) {
        const chosen = ITEMS.slice(from, from + count);
        width += 0.125;
        if (fails) jest.spyOn(db, 'runAsync').mockRejectedValueOnce(new Error('full'));
        notebook.saveItems('b', isRemoval ? removing(idsOf(chosen)) : widened(width, chosen));
        for (const { id } of chosen) {
          if (isRemoval) expected.delete(id);
          else expected.set(id, width);
        }
        for (let tick = 0; tick < pause; tick++) await null;
      }
      expect(String(await widthsIn(notebook))).toBe(String([...expected].sort()));
      while (!(await notebook.flush()));
      expect(String(await widthsIn(store))).toBe(String([...expected].sort()));
    }),
    { numRuns: 15, endOnFailure: true },
  );
});
