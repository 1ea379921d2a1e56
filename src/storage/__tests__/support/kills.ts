import { copyAsKilled } from './files';

/** From now on, copies the files as a kill would leave them after each statement for which `isChosen` holds. */
export function recordKills(db, file, newFile, isChosen = (_sql: string) => true) {
  const copies: string[] = [];
  for (const method of ['execAsync', 'runAsync']) {
    const run = db[method];
    db[method] = async (sql, params) => {
      const result = await run(sql, params);
      if (isChosen(sql)) copies.push(copyAsKilled(file, newFile()));
      return result;
    };
  }
  return copies;
}

/** With hardly any cache, a transaction writes to the database file as it goes, so a kill finds it half written. */
export const SPILL_AT_ONCE = 'PRAGMA cache_size = 1';
