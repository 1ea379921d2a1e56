import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { expectItems, INK, openNewBoard } from './support/board';
import { control } from './support/control';
import { alterDatabase, inspectDatabase, readDatabaseBytes, valueOf, writeDatabaseBytes } from './support/database';
import type { Device } from './support/device';
import { openExport, savePng } from './support/exports';
import { line } from './support/paths';
import { seed, type Seed } from './support/seed';
import { expect, test } from './support/test';
import { createTouch } from './support/touch';

const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const banner = (page: Page) => page.getByText(/Couldn.t save — free some space/);
const strokeAt = (y: number) => line({ x: 60, y }, { x: 260, y: y + 20 }, 4);
const marks = (length: number) => Array.from({ length }, (_, at) => ({ points: [40, 150 + at, 90, 160 + at] }));
const stored = (device: Device, sql: string) => inspectDatabase(device, (db) => valueOf(db, sql));

async function prepare(device: Device, records: Seed) {
  const page = await device.launch();
  await seed(page, records);
  await tab(page, 'Boards').waitFor();
  await device.quit();
}

test('a stroke every 300 ms for 10 s, then a kill, loses at most the last second', async ({ device }) => {
  await prepare(device, { boards: [{}] });
  const page = await device.launch('/board/board-0');
  await expectItems(page, 0);
  const touch = await createTouch(page);
  const liftedAt: number[] = [];
  for (const start = Date.now(); Date.now() < start + 10_000;) {
    await Promise.all([
      touch.stroke(strokeAt(120 + liftedAt.length * 12)).then(() => liftedAt.push(Date.now())),
      sleep(300),
    ]);
  }
  const due = liftedAt.filter((time) => time < Date.now() - 1000).length;
  await device.kill();

  const kept = Number(stored(device, 'SELECT count(*) FROM board_items'));
  expect(due).toBeGreaterThan(5);
  expect(kept).toBeGreaterThanOrEqual(due);
  await expectItems(await device.launch('/board/board-0'), kept);
});

test('a database that will not open gets an error with Retry, and is left alone', async ({ device }) => {
  await prepare(device, { notes: [{ title: 'Thesis' }] });
  const sound = readDatabaseBytes(device);
  const damaged = Buffer.from(sound).fill('x', 0, 100);
  writeDatabaseBytes(device, damaged);

  const page = await device.launch();
  await control(page, 'Retry').click();
  await expect(control(page, 'Retry')).toBeVisible();
  await expect(page.getByText('No notes yet')).toHaveCount(0);
  await device.quit();
  expect(readDatabaseBytes(device).equals(damaged)).toBe(true);

  writeDatabaseBytes(device, sound);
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

  /** Sends SQL down the app's own connection, as expo-sqlite's page side does. */
  async function tapConnection(page: Page) {
    await page.addInitScript(() => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message) {
        if (message.type === 'open') {
          const exec = (source) => this.postMessage({ type: 'exec', id: -1, data: { ...message.data, source } });
          Object.assign(window, { exec });
        }
        postMessage.call(this, message);
      };
    });
    return (sql: string) => page.evaluate(`exec(${JSON.stringify(sql)})`);
  }

  test('at max_page_count the banner stays, work can be reopened and exported, and is written later', async ({
    device,
  }) => {
    const page = await device.launch();
    const exec = await tapConnection(page);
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
    await control(page, 'Pin').click();
    await expect(banner(page)).toBeHidden();
    await device.kill();
    expect(storedEssay(device)).toBe(ESSAY);
  });

  test('an unsaved board can be reopened and exported as a picture', async ({ page, touch }) => {
    const exec = await tapConnection(page);
    await openNewBoard(page);
    await exec('PRAGMA max_page_count = 1');
    await control(page, 'Text').click();
    await touch.tap({ x: 40, y: 200 });
    await page.getByRole('textbox').fill('росток '.repeat(280));
    await control(page, 'Done').click();
    await control(page, 'Select').click();
    await touch.tap({ x: 195, y: 400 });
    for (let copy = 0; copy < 12; copy++) await control(page, 'Duplicate').click();
    await expect(banner(page)).toBeVisible();

    await control(page, 'Back').click();
    await control(page, /^Board/).click();
    await expectItems(page, 13);
    await openExport(page, 'Export PNG');
    expect((await savePng(page)).count(INK)).toBeGreaterThan(100_000);
    await expect(banner(page)).toBeVisible();
  });

  test('out of browser quota, deleting a board makes room for what is queued', async ({ device, origin }) => {
    await prepare(device, { boards: [{ title: 'Old term', items: marks(30_000) }] });
    const page = await device.launch('about:blank');
    const browser = await page.context().newCDPSession(page);
    await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
    await page.goto('/');
    await writeEssay(page);

    await tab(page, 'Boards').click();
    await control(page, /^Old term/).click({ button: 'right' });
    await page.getByRole('menuitem', { name: 'Delete' }).click();
    await control(page, 'Delete').click();
    await expect(banner(page)).toBeHidden();
    await device.kill();
    expect([storedEssay(device), stored(device, 'PRAGMA integrity_check')]).toEqual([ESSAY, 'ok']);
  });
});
