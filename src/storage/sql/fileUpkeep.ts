import type { Store } from '../Store';
import { numberFrom, type SqlDatabase } from './SqlDatabase';

/** Large pages make fewer reads, which is what loading a board costs on the web. */
const PAGE_BYTES = 16384;
/** A header and 64 pages, each with its number and checksum. */
const JOURNAL_BYTES = 4096 + 64 * (PAGE_BYTES + 8);
/** SQLite rebuilds a file in memory. */
const LARGEST_REBUILD = 256 * 2 ** 20;
const STEP_SIZES = [1000, 100, 10];

// The journal file is kept, so that there is still room to record a deletion when the disk is full.
export const FILE_SETTINGS = `
  PRAGMA page_size = ${PAGE_BYTES};
  PRAGMA cache_size = -24000;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = PERSIST;
  PRAGMA journal_size_limit = ${JOURNAL_BYTES};`;

export const ASK_FOR_SCRUB = 'UPDATE upkeep SET needsScrub = 1';
export const RELEASE_SPARE_ROOM = "DELETE FROM reserve WHERE purpose = 'deletions'";

const RESERVES = { journal: JOURNAL_BYTES + PAGE_BYTES, deletions: 4 * PAGE_BYTES };
const FILL_RESERVE = `
  INSERT INTO reserve SELECT key, zeroblob(value) FROM json_each(?) WHERE key NOT IN (SELECT purpose FROM reserve)`;

/** Pages that are freed whole are left as they are, which spares both writing and journalling them. */
export async function withoutZeroing<Result>(db: SqlDatabase, remove: () => Promise<Result>): Promise<Result> {
  await db.execAsync('PRAGMA secure_delete = FAST');
  return remove().finally(() => db.execAsync('PRAGMA secure_delete = ON'));
}

/** On a full disk a step must fit the journal that is already there, so smaller and smaller ones are tried. */
export async function asMuchAsFits<Result>(db: SqlDatabase, step: (count: number) => Promise<Result>): Promise<Result> {
  for (const count of STEP_SIZES) {
    try {
      return await step(count);
    } catch {
      continue;
    }
  }
  return withoutZeroing(db, () => step(1));
}

export function fileUpkeep(db: SqlDatabase): Pick<Store, 'shrink' | 'scrub' | 'bytesUsed'> {
  const countFreePages = () => numberFrom(db, 'SELECT freelist_count FROM pragma_freelist_count');
  const bytesUsed = () =>
    numberFrom(
      db,
      `SELECT page_count * page_size - (SELECT total(length(zeros)) FROM reserve)
       FROM pragma_page_count, pragma_page_size`,
    );

  /** Changing the reserve copies its zeros over the whole journal. On a full disk that stops at the journal's end. */
  async function wipeJournal(): Promise<void> {
    for (const sql of ['BEGIN; UPDATE reserve SET zeros = randomblob(length(zeros))', 'ROLLBACK']) {
      await db.execAsync(sql).catch(() => undefined);
    }
  }

  return {
    bytesUsed,

    async shrink() {
      const before = await countFreePages();
      if (before > 0) await asMuchAsFits(db, (count) => db.execAsync(`PRAGMA incremental_vacuum(${count})`));
      return before > 0 && (await countFreePages()) < before;
    },

    async scrub() {
      const refill = await db.runAsync(FILL_RESERVE, [JSON.stringify(RESERVES)]).catch(() => null);
      const needsScrub = await numberFrom(db, 'SELECT needsScrub FROM upkeep');
      try {
        // Deleted rows are zeroed, but SQLite leaves stale copies behind when it moves rows between pages.
        if (needsScrub && (await bytesUsed()) <= LARGEST_REBUILD) await db.execAsync('VACUUM');
      } finally {
        if (needsScrub || refill?.changes) await wipeJournal();
      }
      if (needsScrub) await db.execAsync('UPDATE upkeep SET needsScrub = 0');
    },
  };
}
