import { PAGE_ROWS } from '@/constants';
import type { Board, Folder, NotePageRequest, NoteSummary, Page } from '@/types';

/** Lists run from the greatest key to the least: pinned first, then by time, then by id. */
export type ListKey = readonly [pinned: number, time: number, id: string];

type KeyOf<Row> = (row: Row) => ListKey;

export const recencyKey = (row: Pick<Board, 'id' | 'updatedAt'>): ListKey => [0, row.updatedAt, row.id];

export const noteKey = (note: Omit<NoteSummary, 'preview'>): ListKey =>
  note.pinned ? [1, note.pinnedAt ?? note.updatedAt, note.id] : recencyKey(note);

export const isListedBy = ({ folderId, unfiled }: NotePageRequest, note: Pick<NoteSummary, 'folderId'>): boolean =>
  note.folderId === folderId || (folderId === null && !unfiled);

/** Without a cursor, a key that is above every row's. */
export const readCursor = (after: string | null): ListKey =>
  after === null ? [2, Number.MAX_SAFE_INTEGER, ''] : JSON.parse(after);

export const compareIds = (a: string, b: string): number => Number(a > b) - Number(a < b);

export const compareFolders = (a: Folder, b: Folder): number => a.sortIndex - b.sortIndex || compareIds(a.id, b.id);

const compareKeys = (a: ListKey, b: ListKey): number => b[0] - a[0] || b[1] - a[1] || compareIds(b[2], a[2]);

export function inListOrder<Row>(rows: readonly Row[], keyOf: KeyOf<Row>): Row[] {
  return [...rows].sort((a, b) => compareKeys(keyOf(a), keyOf(b)));
}

/** The rows that fall after one cursor and not after another. */
export function rowsBetween<Row>(rows: readonly Row[], keyOf: KeyOf<Row>, after: string | null, last: string | null) {
  const [from, to] = [readCursor(after), readCursor(last)];
  return rows.filter((row) => compareKeys(keyOf(row), from) > 0 && (!last || compareKeys(keyOf(row), to) <= 0));
}

/** `rows` are in list order, with at least one more than a page if the list goes on. */
export function toPage<Row>(rows: readonly Row[], keyOf: KeyOf<Row>): Page<Row> {
  const next = rows.length > PAGE_ROWS ? JSON.stringify(keyOf(rows[PAGE_ROWS - 1])) : null;
  return { rows: rows.slice(0, PAGE_ROWS), next };
}

/** Gives rows that are not stored yet their place in a stored page. */
export function mergePage<Row>(stored: Page<Row>, edited: Row[], keyOf: KeyOf<Row>, after: string | null) {
  const rows = inListOrder([...stored.rows, ...rowsBetween(edited, keyOf, after, stored.next)], keyOf);
  return { rows, next: stored.next };
}
