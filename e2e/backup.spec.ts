import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { control } from './support/control';
import { line } from './support/paths';
import { backupText, chooseBackup, pickBackup, stallReadingAfterFirstChunk } from './support/seed';
import { expect, test } from './support/test';

const SAMPLE = path.join(__dirname, '../src/storage/__tests__/fixtures/version2.jsonl');
const recordsOf = (text: string) =>
  text
    .trimEnd()
    .split('\n')
    .map((record) => JSON.parse(record));

async function backUp(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Back up to a file' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^Notebook backup \d{4}-\d\d-\d\d\.jsonl$/);
  return readFile(await download.path(), 'utf8');
}

test('a restored file brings its settings, adds nothing a second time, and backs up to the same records', async ({
  page,
}) => {
  const sample = await readFile(SAMPLE, 'utf8');
  await chooseBackup(page, sample);
  await expect(page.getByText('Added 1 note, 1 board and 1 folder. Your settings came too.')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('data-scheme', 'dark');
  await control(page, 'OK').click();
  await pickBackup(page, sample);
  await expect(page.getByText('Everything in this backup was already here.')).toBeVisible();
  await control(page, 'OK').click();

  const lastBackup = page.getByText('Last backup').locator('..');
  await expect(lastBackup).toContainText('Never');
  expect(recordsOf(await backUp(page))).toEqual(recordsOf(sample));
  await control(page, 'OK').click();
  await expect(lastBackup).toContainText(/\d/);
});

test('work made with each tool moves to another device', async ({ page, touch, device }) => {
  await page.goto('/boards');
  await page.getByRole('button', { name: 'New board' }).click();
  await page.getByLabel('Board canvas, 0 items').waitFor();
  for (const [row, tool] of ['Highlighter', 'Pen', 'Shape'].entries()) {
    await page.getByRole('button', { name: tool, exact: true }).click();
    await touch.stroke(line({ x: 60, y: 150 + row * 90 }, { x: 260, y: 200 + row * 90 }, 8));
  }
  await page.getByRole('button', { name: 'Text', exact: true }).click();
  await touch.tap({ x: 80, y: 450 });
  await page.getByRole('textbox').fill('Roadmap');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByLabel('Board canvas, 4 items').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  const other = await device.launch();
  await chooseBackup(other, await backUp(page));
  await expect(other.getByText('Added 1 board.')).toBeVisible();
  await other.goto('/boards');
  await other.getByRole('button', { name: /^Board/ }).click();
  await expect(other.getByLabel('Board canvas, 4 items')).toBeVisible();
});

test('a cut-off file is refused with its line, and neither it nor a cancelled restore adds anything', async ({
  page,
}) => {
  await chooseBackup(page, (await readFile(SAMPLE)).subarray(0, -40));
  await expect(page.getByText(/Line 12: the file is cut off.*Nothing was changed/)).toBeVisible();
  await control(page, 'OK').click();

  const readOn = await stallReadingAfterFirstChunk(page);
  await pickBackup(page, backupText({ notes: Array(10_000).fill({ title: 'Note' }) }));
  await page.getByRole('progressbar').waitFor();
  await control(page, 'Cancel').click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await readOn();
  await page.getByRole('tab', { name: 'Notes' }).click();
  await expect(page.getByText('No notes yet')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('data-scheme', 'light');
});
