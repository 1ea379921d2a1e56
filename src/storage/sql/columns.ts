import { parseJson } from '../parseJson';

/** People's text is stored as JSON, because SQLite cuts at a NUL and replaces half a surrogate pair. */
export const toJsonColumn = (value: unknown): string => JSON.stringify(value);

/** A damaged title is shown as it is stored. */
export function fromTextColumn(column: string): string {
  const text = parseJson(column);
  return typeof text === 'string' ? text : String(column);
}

/** Its parameter comes from `containing`. */
export const HOLDS_WORD = "searchText LIKE ? ESCAPE '\\'";

export const containing = (word: string): string => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/** Matches the ids in one JSON array parameter. */
export const IN_IDS = 'IN (SELECT value FROM json_each(?))';

/** Updates in place: `INSERT OR REPLACE` would delete the row first, and its children with it. */
export function updatingOnConflict(columns: string): string {
  const assignments = columns.split(', ').map((column) => `${column} = excluded.${column}`);
  return `ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`;
}
