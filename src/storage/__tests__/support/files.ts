import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const fixture = (name) => path.join(__dirname, '../fixtures', name);

const partsOf = (file) => ['', '-journal'].filter((ending) => existsSync(file + ending));

/** Gives a function that names a new database file, in a folder that goes when the test ends. */
export function withScratchFiles() {
  let directory;
  let count = 0;
  beforeEach(() => (directory = mkdtempSync(path.join(tmpdir(), 'notebook-'))));
  afterEach(() => rmSync(directory, { recursive: true }));
  return () => path.join(directory, `${count++}.db`);
}

/** What a kill at this moment would leave: the database and its journal, without SQLite's cache. */
export function copyAsKilled(file, copy) {
  for (const ending of partsOf(file)) copyFileSync(file + ending, copy + ending);
  return copy;
}

export const filesHold = (file, text) =>
  partsOf(file).some((ending) =>
    readFileSync(file + ending, 'latin1')
      .toLowerCase()
      .includes(text),
  );

export function expectSound(sqlite) {
  expect(sqlite.prepare('PRAGMA integrity_check').get().integrity_check).toBe('ok');
  expect(sqlite.prepare('PRAGMA foreign_key_check').all()).toHaveLength(0);
}
