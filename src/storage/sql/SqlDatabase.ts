export type SqlValue = string | number | null;

/** The part of an expo-sqlite connection that the store uses. */
export type SqlDatabase = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ readonly changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
};

/** The one number that a query gives, or 0 for none. */
export async function numberFrom(db: SqlDatabase, query: string, params: SqlValue[] = []): Promise<number> {
  const [{ answer }] = await db.getAllAsync<{ answer: number | null }>(`SELECT (${query}) AS answer`, params);
  return answer ?? 0;
}
