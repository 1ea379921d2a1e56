import type { DatabaseSync } from 'node:sqlite';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, type Page } from '@playwright/test';
import { expectItems } from './board';
import { control } from './control';
import { count, valueOf } from './database';
import { line } from './paths';
import { expectThumbnails, openRecentlyDeleted, readyToEmpty, removeBoard } from './removing';
import { backupText, pickBackup, type Seed } from './seed';
import { createTouch } from './touch';

/** Calls `done` as the app takes each edit, and may be cut off anywhere. */
type Work = (done: () => void) => Promise<void>;

type Scenario = {
  seed: Seed;
  route: string;
  /** The seeded moment is up to this long after the work starts. */
  windowMs: number;
  /** For work made of small edits: how soon after each its write must begin. */
  writeWithinMs?: number;
  prepare(page: Page): Promise<Work>;
  /** Fails on a half-applied edit, and gives the number of whole ones. */
  countEdits(db: DatabaseSync): number;
  /** How many items the board must show at the next launch. */
  itemsAfter?(edits: number): number;
};

export const times = <Value>(length: number, make: (index: number) => Value) =>
  Array.from({ length }, (_, at) => make(at));
export const paragraph = (text: string) => ({
  type: 'paragraph',
  checked: false,
  spans: [{ text, bold: false, italic: false, underline: false }],
});
const LARGE = 6000;
const scribbles = (length: number) => times(length, (at) => ({ points: times(40, (step) => 5 * at + step) }));

/** 0 if nothing of the edit is there and 1 if all of it is. */
function allOrNothing(found: number[], before: number[], after: number[]) {
  expect([before, after]).toContainEqual(found);
  return Number(found.join() === after.join());
}

const rowY = (row: number) => 150 + row * 45;
export const SENTENCE = 'the quick brown fox jumps over the lazy dog '.repeat(4);

export const SCENARIOS: Record<string, Scenario> = {
  drawing: {
    seed: { boards: [{}] },
    route: '/board/board-0',
    windowMs: 1000,
    writeWithinMs: 100,
    async prepare(page) {
      await expectItems(page, 0);
      const touch = await createTouch(page);
      return async (done) => {
        for (let at = 0; at < 50; at++) {
          await touch.stroke(line({ x: 60, y: 150 + at * 8 }, { x: 200, y: 170 + at * 8 }, 4));
          done();
          await sleep(100);
        }
      };
    },
    countEdits: (db) => count(db, 'board_items'),
    itemsAfter: (edits) => edits,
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
    windowMs: 1000,
    writeWithinMs: 100,
    async prepare(page) {
      await expectItems(page, 50);
      await control(page, 'Eraser').click();
      const touch = await createTouch(page);
      return async (done) => {
        for (let row = 0; row < 10; row++) {
          await touch.stroke(line({ x: 50, y: rowY(row) }, { x: 280, y: rowY(row) }, 6));
          done();
          await sleep(100);
        }
      };
    },
    countEdits(db) {
      const erased = 50 - count(db, 'board_items');
      expect(erased % 5, 'each sweep takes five strokes').toBe(0);
      expect(count(db, 'version_items'), 'the earlier version has what was erased').toBe(erased);
      return erased / 5;
    },
    itemsAfter: (edits) => 50 - 5 * edits,
  },

  typing: {
    seed: { notes: [{ title: 'Diary' }] },
    route: '/note/note-0',
    windowMs: 1000,
    writeWithinMs: 2000,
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
      notes: times(300, () => ({ folderId: 'folder-0', body: [paragraph(SENTENCE.repeat(6))] })),
    },
    route: '/folders',
    windowMs: 100,
    async prepare(page) {
      await control(page, /^Delete Work/).click();
      const confirm = control(page, /^Delete .*notes/);
      await confirm.click({ trial: true });
      return () => confirm.click({ force: true });
    },
    countEdits: (db) => allOrNothing([count(db, 'deletions'), count(db, 'notes')], [0, 300], [1, 300]),
  },

  'wiping a large board': {
    seed: { boards: [{ items: scribbles(LARGE) }] },
    route: '/board/board-0',
    windowMs: 300,
    async prepare(page) {
      await expectItems(page, LARGE);
      await page.keyboard.press('Control+a');
      await control(page, 'Delete').waitFor();
      await page.keyboard.press('Delete');
      return async () => {};
    },
    countEdits(db) {
      const left = count(db, 'board_items');
      const isLogged = count(db, 'batch_log WHERE isLast') > 0;
      const toGo = isLogged ? Number(valueOf(db, 'SELECT sum(json_array_length(batch)) FROM batch_log')) : 0;
      return allOrNothing([left - toGo, left + count(db, 'version_items')], [LARGE, LARGE], [0, LARGE]);
    },
    itemsAfter: (edits) => LARGE * (1 - edits),
  },

  'emptying Recently deleted': {
    seed: { boards: [{ title: 'Term', items: scribbles(LARGE) }] },
    route: '/boards',
    windowMs: 400,
    async prepare(page) {
      await expectThumbnails(page, 1);
      await removeBoard(page, /^Term/);
      await openRecentlyDeleted(page);
      return readyToEmpty(page);
    },
    countEdits(db) {
      const isKept = count(db, 'boards') > count(db, 'deletions WHERE deletedAt = 0');
      if (isKept) expect(count(db, 'board_items')).toBe(LARGE);
      return Number(!isKept);
    },
  },

  duplicating: {
    seed: { boards: [{ title: 'Term', items: scribbles(LARGE) }] },
    route: '/boards',
    windowMs: 200,
    async prepare(page) {
      await control(page, /^Term/).click({ button: 'right' });
      const duplicate = page.getByRole('menuitem', { name: 'Duplicate' });
      await duplicate.click({ trial: true });
      return () => duplicate.click({ force: true });
    },
    countEdits: (db) => allOrNothing([count(db, 'boards'), count(db, 'board_items')], [1, LARGE], [2, 2 * LARGE]),
  },

  restoring: {
    seed: { notes: [{ id: 'mine', title: 'Mine' }] },
    route: '/settings',
    windowMs: 800,
    async prepare(page) {
      const notes = times(500, () => ({ body: [paragraph(SENTENCE)] }));
      await pickBackup(page, backupText({ notes, boards: [{ items: scribbles(LARGE) }] }));
      return async () => {};
    },
    countEdits: (db) => allOrNothing([count(db, 'notes'), count(db, 'board_items')], [1, 0], [501, LARGE]),
  },
};
