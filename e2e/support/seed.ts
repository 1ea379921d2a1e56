import { expect, type Page } from '@playwright/test';

type Fields = Record<string, unknown>;
export type Seed = { folders?: Fields[]; notes?: Fields[]; boards?: (Fields & { items?: Fields[] })[] };

const CREATED_AT = Date.UTC(2025, 0, 15, 12);
const DATES = { createdAt: CREATED_AT, updatedAt: CREATED_AT };
const NOTE = { title: '', folderId: null, pinned: false, pinnedAt: null, body: [], ...DATES };
const BOARD = { title: 'Board', viewX: 0, viewY: 0, zoom: 1, background: 'theme', ...DATES };
const ITEM = { color: '#26201AFF', width: 2, createdAt: CREATED_AT };
const STROKE = { kind: 'stroke', tool: 'pen' };

/** A backup file. Fields left out get plain values; ids are `folder-0`, `note-0`, `board-0`, `item-0` and so on. */
export function backupText({ folders = [], notes = [], boards = [] }: Seed) {
  const records = [
    ...folders.map((folder, index) => ({ folder: { id: `folder-${index}`, sortIndex: index, ...DATES, ...folder } })),
    ...notes.map((note, index) => ({ note: { id: `note-${index}`, ...NOTE, ...note } })),
    ...boards.flatMap(({ items = [], ...fields }, index) => {
      const board = { id: `board-${index}`, ...BOARD, ...fields };
      const itemRecords = items.map((item, z) => ({
        item: { id: `item-${z}`, boardId: board.id, z, ...ITEM, ...(item.points ? STROKE : {}), ...item },
      }));
      return [{ board }, ...itemRecords];
    }),
  ];
  const lines = [{ format: 'notebook-backup', version: 1 }, ...records, { end: records.length }];
  return lines.map((line) => `${JSON.stringify(line)}\n`).join('');
}

/** Picks a file in Settings, which is open, as a person would. Does not wait for the outcome. */
export async function pickBackup(page: Page, contents: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a file' }).click();
  await (
    await chooser
  ).setFiles({ name: 'backup.jsonl', mimeType: 'application/jsonl', buffer: Buffer.from(contents) });
}

export async function chooseBackup(page: Page, contents: string | Buffer) {
  await page.goto('/settings');
  await pickBackup(page, contents);
}

/** Holds a restore part of the way through its file. The function that it gives lets it go on. */
export async function stallReadingAfterFirstChunk(page: Page) {
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    const released = new Promise((release) => Object.assign(window, { release }));
    let reads = 0;
    Blob.prototype.arrayBuffer = async function () {
      if (reads++ > 0) await released;
      return arrayBuffer.call(this);
    };
  });
  return () => page.evaluate('release()');
}

/** Restores the records through Settings, then opens `route`. */
export async function seed(page: Page, records: Seed, route = '/') {
  await chooseBackup(page, backupText(records));
  await expect(page.getByText(/^Restored/)).toBeVisible({ timeout: 60_000 });
  await page.goto(route);
}
