import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { DatabaseSync } from 'node:sqlite';
import type { Page } from '@playwright/test';
import { control } from './support/control';
import { inspectDatabase, isHalfWritten, valueOf } from './support/database';
import { line } from './support/paths';
import { backupText, chooseBackup, seed, type Seed } from './support/seed';
import { expect, test } from './support/test';
import { createTouch } from './support/touch';

/** Calls `done` as the app takes each edit, and may be cut off anywhere. */
type Work = (done: () => void) => Promise<void>;

type Scenario = {
  seed: Seed;
  route: string;
  /** The kill comes up to this long after the work starts. */
  windowMs: number;
  /** How much of the latest work may be lost. */
  graceMs: number;
  prepare(page: Page): Promise<Work>;
  /** Fails on a half-applied edit, and gives the number of whole ones. */
  countEdits(db: DatabaseSync): number;
};

const times = <Value>(length: number, make: (index: number) => Value) => Array.from({ length }, (_, at) => make(at));
const count = (db: DatabaseSync, rows: string) => Number(valueOf(db, `SELECT count(*) FROM ${rows}`));
// Work that is lost only now and then must not pass on a second try.
test.describe.configure({ retries: 0 });

const paragraph = (text: string) => ({
  type: 'paragraph',
  checked: false,
  spans: [{ text, bold: false, italic: false, underline: false }],
});
const scribbles = (length: number) => times(length, (at) => ({ points: times(120, (step) => (at % 300) + step) }));

/** 0 if nothing of the edit is there and 1 if all of it is. */
function allOrNothing(found: number[], before: number[], after: number[]) {
  expect([before, after]).toContainEqual(found);
  return Number(found.join() === after.join());
}

const rowY = (row: number) => 150 + row * 45;
const SENTENCE = 'the quick brown fox jumps over the lazy dog '.repeat(4);

const SCENARIOS: Record<string, Scenario> = {
  drawing: {
    seed: { boards: [{}] },
    route: '/board/board-0',
    windowMs: 5000,
    graceMs: 1000,
    async prepare(page) {
      await page.getByLabel('Board canvas, 0 items').waitFor();
      const touch = await createTouch(page);
      return async (done) => {
        for (let at = 0; ; at++) {
          await touch.stroke(line({ x: 60, y: 150 + at * 8 }, { x: 200, y: 170 + at * 8 }, 4));
          done();
          await sleep(200);
        }
      };
    },
    countEdits: (db) => count(db, 'board_items'),
  },

  erasing: {
    seed: {
      boards: [
        {
          items: times(50, (at) => ({
            points: [0, 10].flatMap((dy) => [80 + (at % 5) * 40, rowY(Math.floor(at / 5)) + dy - 5]),
          })),
        },
      ],
    },
    route: '/board/board-0',
    windowMs: 5000,
    graceMs: 1000,
    async prepare(page) {
      await page.getByLabel('Board canvas, 50 items').waitFor();
      await control(page, 'Eraser').click();
      const touch = await createTouch(page);
      return async (done) => {
        for (let row = 0; row < 10; row++) {
          await touch.stroke(line({ x: 50, y: rowY(row) }, { x: 280, y: rowY(row) }, 6));
          done();
          await sleep(200);
        }
      };
    },
    countEdits(db) {
      const erased = 50 - count(db, 'board_items');
      expect(erased % 5, 'each sweep takes five strokes').toBe(0);
      return erased / 5;
    },
  },

  typing: {
    seed: { notes: [{ title: 'Diary' }] },
    route: '/note/note-0',
    windowMs: 6000,
    graceMs: 2000,
    async prepare(page) {
      await page.getByRole('textbox', { name: 'Note text' }).click();
      return async (done) => {
        for (const key of SENTENCE) {
          await page.keyboard.type(key);
          done();
          await sleep(60);
        }
      };
    },
    countEdits(db) {
      const body = JSON.parse(String(valueOf(db, 'SELECT body FROM notes')));
      const text = body.flatMap(({ spans }) => spans.map((span) => span.text)).join('');
      expect(text).toBe(SENTENCE.slice(0, text.length));
      expect(valueOf(db, 'SELECT searchText FROM note_search')).toBe(`diary\n${text}`);
      return text.length;
    },
  },

  'deleting a folder': {
    seed: {
      folders: [{ name: 'Work' }],
      notes: times(3000, () => ({ folderId: 'folder-0', body: [paragraph(SENTENCE.repeat(6))] })),
    },
    route: '/folders',
    windowMs: 400,
    graceMs: Infinity,
    async prepare(page) {
      await control(page, /^Delete Work/).click();
      const confirm = control(page, /^Delete .*notes/);
      await confirm.hover();
      return () => confirm.click({ force: true });
    },
    countEdits: (db) =>
      allOrNothing([count(db, 'folders'), count(db, 'notes'), count(db, 'note_search')], [1, 3000, 3000], [0, 0, 0]),
  },

  duplicating: {
    seed: { boards: [{ title: 'Term', items: scribbles(15_000) }] },
    route: '/boards',
    windowMs: 600,
    graceMs: Infinity,
    async prepare(page) {
      await control(page, /^Term/).click({ button: 'right' });
      const duplicate = page.getByRole('menuitem', { name: 'Duplicate' });
      await duplicate.hover();
      return () => duplicate.click({ force: true });
    },
    countEdits: (db) => allOrNothing([count(db, 'boards'), count(db, 'board_items')], [1, 15_000], [2, 30_000]),
  },

  restoring: {
    seed: { notes: [{ id: 'mine', title: 'Mine' }] },
    route: '/',
    windowMs: 2500,
    graceMs: Infinity,
    async prepare(page) {
      const notes = times(500, () => ({ body: [paragraph(SENTENCE)] }));
      await chooseBackup(page, backupText({ notes, boards: [{ items: scribbles(20_000) }] }));
      return async () => {};
    },
    countEdits: (db) => allOrNothing([count(db, 'notes'), count(db, 'board_items')], [1, 0], [501, 20_000]),
  },
};

const names = Object.keys(SCENARIOS);
const SEED = process.env.TEST_SEED ?? '7';
const moments = times(
  Number(process.env.KILL_RUNS ?? names.length),
  (run) => createHash('sha256').update(`${SEED}/${run}`).digest().readUInt16BE() / 0xffff,
);

moments.forEach((moment, run) => {
  const name = names[run % names.length];
  const scenario = SCENARIOS[name];
  const afterMs = Math.round(moment * scenario.windowMs);

  test(`kill ${run + 1}: ${afterMs} ms into ${name}, the database is sound and holds whole edits`, async ({
    device,
  }) => {
    const page = await device.launch();
    await seed(page, scenario.seed, scenario.route);
    const work = await scenario.prepare(page);
    const doneAt: number[] = [];
    let killedAt = Infinity;
    const working = work(() => doneAt.push(Date.now())).catch((error) => {
      if (killedAt === Infinity) throw error;
    });
    await sleep(afterMs);
    killedAt = Date.now();
    await device.kill();
    await working;

    const soundEdits = (db: DatabaseSync) => {
      expect(valueOf(db, 'PRAGMA integrity_check')).toBe('ok');
      expect(valueOf(db, 'PRAGMA foreign_key_check')).toBeUndefined();
      return scenario.countEdits(db);
    };
    const edits = inspectDatabase(device, soundEdits);
    expect(edits).toBeGreaterThanOrEqual(doneAt.filter((time) => time < killedAt - scenario.graceMs).length);

    // The app's own SQLite must come to the same state from the same files.
    await (await device.launch()).getByRole('tab', { name: 'Boards' }).waitFor();
    await device.quit();
    expect(inspectDatabase(device, soundEdits)).toBe(edits);
  });
});

// A random moment seldom falls inside a commit. A restore larger than SQLite's cache writes to the file as it goes.
test('a kill while the database file is half written is rolled back at the next launch', async ({ device }) => {
  const page = await device.launch();
  await seed(page, { notes: [{ id: 'mine', title: 'Mine' }] });
  await chooseBackup(page, backupText({ notes: times(30_000, () => ({ body: [paragraph(SENTENCE.repeat(6))] })) }));
  await expect.poll(() => isHalfWritten(device), { intervals: [50], timeout: 60_000 }).toBe(true);
  await device.kill();
  expect(isHalfWritten(device)).toBe(true);

  await expect(control(await device.launch(), /^Mine/)).toBeVisible();
  await device.quit();
  expect(isHalfWritten(device)).toBe(false);
  expect(inspectDatabase(device, (db) => [valueOf(db, 'PRAGMA integrity_check'), count(db, 'notes')])).toEqual([
    'ok',
    1,
  ]);
});
