import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export function openDatabase(): Promise<SQLiteDatabase> {
  return openDatabaseAsync('notebook.db');
}
