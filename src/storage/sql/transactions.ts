import { StoreWriteError } from '../errors';
import type { SqlDatabase } from './SqlDatabase';

const refuse = (cause: unknown): never => {
  throw new StoreWriteError(cause);
};

/** expo-sqlite's own helpers either let calls interleave or open a second connection without foreign keys. */
export function createTransactor(db: SqlDatabase) {
  let open = false;

  async function transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (open) return work();
    open = true;
    try {
      await db.execAsync('BEGIN IMMEDIATE').catch(refuse);
      const result = await work();
      await db.execAsync('COMMIT').catch(refuse);
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and a second rollback fails.
      await db.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    } finally {
      open = false;
    }
  }

  const write = (statements: () => Promise<unknown>): Promise<void> =>
    transaction(async () => {
      await statements().catch(refuse);
    });

  return { transaction, write };
}

export type Write = ReturnType<typeof createTransactor>['write'];
