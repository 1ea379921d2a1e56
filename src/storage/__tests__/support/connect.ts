import { DatabaseSync } from 'node:sqlite';
import type { SqlDatabase } from '../../sql/SqlDatabase';

/** Real SQLite behind expo-sqlite's method names. */
export function connect(file = ':memory:'): SqlDatabase & { sqlite: DatabaseSync } {
  const sqlite = new DatabaseSync(file, { enableForeignKeyConstraints: false });
  // No test cuts the power, so none needs to wait for the disk.
  sqlite.exec('PRAGMA synchronous = OFF');
  return {
    sqlite,
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, params) => sqlite.prepare(sql).run(...params),
    getAllAsync: async (sql, params) =>
      sqlite
        .prepare(sql)
        .all(...params)
        .map((row) => ({ ...row }) as never),
  };
}
