import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { chooseFromMenu, expectItems, INK, openNewBoard } from './support/board';
import { tapConnection } from './support/connection';
import { control } from './support/control';
import {
  alterDatabase,
  filesHolding,
  inspectDatabase,
  readDatabaseBytes,
  replaceDatabase,
  valueOf,
} from './support/database';
import type { Device } from './support/device';
import { openExport, savePng } from './support/exports';
import { times } from './support/killScenarios';
import { line } from './support/paths';
import { expectThumbnails, openRecentlyDeleted, readyToEmpty, removeBoard } from './support/removing';
import { seed, type Seed } from './support/seed';
import { expect, test } from './support/test';
import { createTouch } from './support/touch';

const VERSION_1 = path.join(__dirname, '../src/storage/__tests__/fixtures/version1.db');
const SECRET = 'marmalade';
const TEXT = { kind: 'text', x: 0, w: 80, h: 28, fontSize: 20 };

const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const banner = (page: Page) => page.getByText(/Couldn.t save — free some space/);
const strokeAt = (y: number) => line({ x: 60, y }, { x: 260, y: y + 20 }, 4);
const marks = (length: number) => times(length, (at) => ({ points: [40, 150 + at, 90, 160 + at] }));
const stored = (device: Device, sql: string) => inspectDatabase(device, (db) => valueOf(db, sql));

async function prepare(device: Device, records: Seed) {
  await seed(await device.launch('about:blank'), records, 'about:blank');
  await device.quit();
}

test('a version 1 notebook is upgraded whole, and what it had deleted is cleared from the files', async ({
  device,
}) => {
  await (await device.launch()).getByText('No notes yet').waitFor();
  await device.quit();
  replaceDatabase(device, await readFile(VERSION_1));
  alterDatabase(
    device,
    `UPDATE notes SET preview = replace(hex(zeroblob(9000)), '00', '${SECRET} ') WHERE id = 'n2';
     DELETE FROM notes WHERE id = 'n2'`,
  );
  expect(filesHolding(device, SECRET)).toHaveLength(1);

  const page = await device.launch('/board/b1');
  await expectItems(page, 7);
  await expect(() => expect(filesHolding(device, SECRET)).toEqual([])).toPass();
});

test('Delete for good leaves no trace in the database, its journal or the thumbnails', async ({ device }) => {
  const page = await device.launch('about:blank');
  const texts = (word: string) =>
    times(300, (at) => ({
      id: `t${(at * 7919) % 1000}`,
      ...TEXT,
      y: 900 * at,
      text: `${word} `.repeat(1 + (at % 70)),
    }));
  const boards = [SECRET, 'toast'].map((title) => ({ title, items: texts(title) }));
  await seed(page, { boards }, '/');
  await control(page, 'New note').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(SECRET);
  await chooseFromMenu(page, 'Delete');
  await control(page, 'Delete').click();
  await tab(page, 'Boards').click();
  const thumbnails = () => page.evaluate(async () => (await (await caches.open('thumbnails')).keys()).length);
  await expectThumbnails(page, 2);
  await removeBoard(page, new RegExp(`^${SECRET}`));
  await openRecentlyDeleted(page);
  const empty = await readyToEmpty(page);
  await expect(() => expect(filesHolding(device, SECRET)).not.toEqual([])).toPass();

  await empty();
  await expect(() => expect(filesHolding(device, SECRET)).toEqual([])).toPass();
  await expect.poll(thumbnails).toBe(1);
  await device.quit();
  expect(stored(device, 'SELECT count(*) FROM board_items')).toBe(300);
});

test('a database that will not open gets an error with Retry, and is left alone', async ({ device }) => {
  await prepare(device, { notes: [{ title: 'Thesis' }] });
  const sound = readDatabaseBytes(device);
  const damaged = Buffer.from(sound).fill('x', 0, 100);
  replaceDatabase(device, damaged);

  const page = await device.launch();
  await control(page, 'Retry').click();
  await expect(control(page, 'Retry')).toBeVisible();
  await expect(page.getByText('No notes yet')).toHaveCount(0);
  await device.quit();
  expect(readDatabaseBytes(device).equals(damaged)).toBe(true);

  replaceDatabase(device, sound);
  await expect(control(await device.launch(), /^Thesis/)).toBeVisible();
});

test('a database from a newer version gets an error and is left alone', async ({ device }) => {
  await prepare(device, { notes: [{ title: 'Thesis' }] });
  alterDatabase(device, 'PRAGMA user_version = 999');
  const newer = readDatabaseBytes(device);
  await expect((await device.launch()).getByText(/newer version/i).first()).toBeVisible();
  await device.quit();
  expect(readDatabaseBytes(device).equals(newer)).toBe(true);
});

test('a second tab is told so, and opens once the first is closed', async ({ page, context }) => {
  await seed(page, { notes: [{ title: 'Thesis' }] });
  await control(page, /^Thesis/).waitFor();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(/another tab/i).first()).toBeVisible();
  await page.close();
  await control(second, 'Retry').click();
  await expect(control(second, /^Thesis/)).toBeVisible();
});

test('a damaged item or note is reported, spares the rest and is not overwritten', async ({ device }) => {
  await prepare(device, { notes: [{ title: 'Sound' }, { title: 'Torn' }], boards: [{ items: marks(3) }] });
  alterDatabase(
    device,
    "UPDATE board_items SET fields = '[\"str' WHERE id = 'item-1'; UPDATE notes SET body = '[{' WHERE id = 'note-1'",
  );

  const page = await device.launch('/board/board-0');
  await expect(page.getByText(/1 item.*(could|couldn.t|can.t)/i)).toBeVisible();
  await expectItems(page, 2);
  await (await createTouch(page)).stroke(strokeAt(300));
  await expectItems(page, 3);
  await control(page, 'Back').click();
  await tab(page, 'Notes').click();
  await expect(control(page, /^Sound/)).toBeVisible();
  await control(page, /^Torn/).click();
  await expect(page.getByText(/(could|couldn.t|can.t).*(open|read)/i).first()).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await device.quit();

  expect(stored(device, 'SELECT count(*) FROM board_items')).toBe(4);
  expect(stored(device, "SELECT fields FROM board_items WHERE id = 'item-1'")).toBe('["str');
  expect(stored(device, "SELECT body FROM notes WHERE id = 'note-1'")).toBe('[{');
});

test.describe('a full disk', () => {
  const ESSAY = 'photosynthesis '.repeat(4000);

  async function writeEssay(page: Page) {
    await control(page, 'New note').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Essay');
    await page.getByRole('textbox', { name: 'Note text' }).click();
    await page.keyboard.insertText(ESSAY);
    await expect(banner(page)).toBeVisible();
    await control(page, 'Back').click();
  }

  const storedEssay = (device: Device) => stored(device, `SELECT body ->> '$[0].spans[0].text' FROM notes`);

  test('at max_page_count the banner stays, work can be reopened and backed up, and is written once there is room', async ({
    device,
  }) => {
    const page = await device.launch('about:blank');
    const { exec } = await tapConnection(page);
    await page.goto('/');
    await page.getByText('No notes yet').waitFor();
    await exec('PRAGMA max_page_count = 1');
    await writeEssay(page);

    await tab(page, 'Settings').click();
    await expect(banner(page)).toBeVisible();
    const download = page.waitForEvent('download');
    await control(page, 'Back up to a file').click();
    expect(await readFile(await (await download).path(), 'utf8')).toContain(ESSAY);
    await control(page, 'OK').click();

    await tab(page, 'Notes').click();
    await control(page, /^Essay/).click();
    await expect(page.getByRole('textbox', { name: 'Note text' })).toContainText(ESSAY);
    await exec('PRAGMA max_page_count = 100000');
    await expect(banner(page)).toBeHidden();
    await device.kill();
    expect(storedEssay(device)).toBe(ESSAY);
  });

  test('an unsaved board can be reopened and exported as a picture', async ({ page, touch }) => {
    const { exec } = await tapConnection(page);
    await openNewBoard(page);
    await exec('PRAGMA query_only = true');
    await touch.stroke(strokeAt(300));
    await expect(banner(page)).toBeVisible();

    await control(page, 'Back').click();
    await control(page, /^Board/).click();
    await expectItems(page, 1);
    await openExport(page, 'Export PNG');
    expect((await savePng(page)).count(INK)).toBeGreaterThan(300);
    await expect(banner(page)).toBeVisible();
  });

  test('out of browser quota, deleting a board for good makes room for what is queued, and leaves no trace', async ({
    device,
    origin,
  }) => {
    await prepare(device, { boards: [{ title: `Old ${SECRET}`, items: marks(15_000) }] });
    const page = await device.launch('about:blank');
    const browser = await page.context().newCDPSession(page);
    await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
    await page.goto('/');
    await writeEssay(page);

    await tab(page, 'Boards').click();
    await removeBoard(page, /^Old/);
    await control(page, 'Make room').click();
    const empty = await readyToEmpty(page);
    await empty();
    await expect(banner(page)).toBeHidden();
    await expect(() => expect(filesHolding(device, SECRET)).toEqual([])).toPass();
    await device.kill();
    expect([storedEssay(device), stored(device, 'PRAGMA integrity_check')]).toEqual([ESSAY, 'ok']);
  });
});
