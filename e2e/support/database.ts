import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { Device } from './device';

// expo-sqlite keeps each of its files in the browser's private file system behind a header that starts with its name.
const HEADER_BYTES = 4096;
const DATABASE = 'notebook.db';

function storedFiles({ profile }: Device) {
  return readdirSync(path.join(profile, 'Default', 'File System'), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && /^\d{8}$/.test(entry.name))
    .map((entry) => {
      const file = path.join(entry.parentPath, entry.name);
      const bytes = readFileSync(file);
      const name = path.basename(bytes.toString('utf8', 0, Math.max(0, bytes.indexOf(0))));
      return { file, name, header: bytes.subarray(0, HEADER_BYTES), contents: bytes.subarray(HEADER_BYTES) };
    })
    .filter(({ name }) => name.startsWith(DATABASE));
}

export const readDatabaseBytes = (device: Device) =>
  storedFiles(device).find(({ name }) => name === DATABASE)!.contents;

/** SQLite marks its journal from the moment it starts changing the database file until the write commits. */
export const isHalfWritten = (device: Device) =>
  storedFiles(device).some(({ name, contents }) => name !== DATABASE && contents.toString('hex', 0, 4) === 'd9d505f9');

/** The files in which the app keeps things (database, journal, caches, preferences) that hold the text, in any case. */
export function filesHolding({ profile }: Device, text: string) {
  return readdirSync(path.join(profile, 'Default'), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && /File System|CacheStorage|Local Storage/.test(entry.parentPath))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((file) => readFileSync(file, 'latin1').toLowerCase().includes(text));
}

/** Empties the journal too, since it belongs to the old file. */
export function replaceDatabase(device: Device, bytes: Buffer) {
  for (const { file, name, header } of storedFiles(device)) {
    writeFileSync(file, name === DATABASE ? Buffer.concat([header, bytes]) : header);
  }
}

/** Opens a copy of a stopped device's database and journal, so an interrupted write is rolled back in the copy only. */
export function inspectDatabase<Result>(device: Device, read: (db: DatabaseSync, file: string) => Result) {
  const folder = mkdtempSync(path.join(tmpdir(), 'notebook-database-'));
  for (const { name, contents } of storedFiles(device)) writeFileSync(path.join(folder, name), contents);
  const file = path.join(folder, DATABASE);
  const db = new DatabaseSync(file);
  try {
    return read(db, file);
  } finally {
    db.close();
    rmSync(folder, { recursive: true });
  }
}

/** Runs SQL on a stopped device's database. */
export function alterDatabase(device: Device, sql: string) {
  inspectDatabase(device, (db, file) => {
    db.exec(sql);
    replaceDatabase(device, readFileSync(file));
  });
}

export const valueOf = (db: DatabaseSync, sql: string) => Object.values(db.prepare(sql).get() ?? {})[0];

export const count = (db: DatabaseSync, rows: string) => Number(valueOf(db, `SELECT count(*) FROM ${rows}`));
