/** Nothing of the write was stored. SQLite on the web does not say why, so a full disk is not told apart. */
export class StoreWriteError extends Error {
  constructor(cause: unknown) {
    super('There may be no room on this device. Free some space and try again.', { cause });
  }
}

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`The database is at version ${version}, which this release does not know.`);
  }
}

export class DamagedNoteError extends Error {
  constructor() {
    super('This note is damaged and cannot be read.');
  }
}

export class BackupFileError extends Error {
  constructor(line: number, cause: string) {
    super(`Line ${line}: ${cause}`);
  }
}
