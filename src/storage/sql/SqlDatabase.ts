export type SqlValue = string | number | null;

/** The part of an expo-sqlite connection that the store uses. */
export type SqlDatabase = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
};
