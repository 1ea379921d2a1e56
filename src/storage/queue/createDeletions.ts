import { KEPT_DAYS } from '@/constants';
import type { NoteDraft, RecordRef } from '@/types';
import { DAY_MS } from '@/utils/time';
import type { Deletion } from '../Store';
import type { UnsavedEdits } from './UnsavedEdits';

/** As a time of deletion, this makes a record due to be erased. */
export const FOR_GOOD = 0;

/** What was deleted or replaced before this time is no longer kept. */
export const keptSince = (): number => Math.max(FOR_GOOD + 1, Date.now() - KEPT_DAYS * DAY_MS);

const keyOf = ({ kind, id }: RecordRef) => `${kind}:${id}`;

export type Deletions = ReturnType<typeof createDeletions>;

/** Which records are deleted. All the marks are held in memory, whether or not they are on disk yet. */
export function createDeletions({ deletions: unsaved }: UnsavedEdits) {
  const marks = new Map<string, Deletion>();

  const timeOf = (record: RecordRef) => marks.get(keyOf(record))?.deletedAt ?? null;
  const isDue = (record: RecordRef) => (timeOf(record) ?? Infinity) < keptSince();
  const all = () => [...marks.values()];

  return {
    all,
    timeOf,
    isDue,
    has: (record: RecordRef) => marks.has(keyOf(record)),
    idsOf: (kind: RecordRef['kind']) => all().flatMap((mark) => (mark.kind === kind ? mark.id : [])),

    /** A note is deleted by its own mark or by its folder's. */
    timeOfNote: ({ id, folderId }: Pick<NoteDraft, 'id' | 'folderId'>) =>
      timeOf({ kind: 'note', id }) ?? (folderId === null ? null : timeOf({ kind: 'folder', id: folderId })),

    /** A null time brings the record back. */
    set({ kind, id }: RecordRef, deletedAt: number | null): void {
      const mark = { kind, id, deletedAt };
      unsaved.set(keyOf(mark), mark);
      if (deletedAt === null) marks.delete(keyOf(mark));
      else marks.set(keyOf(mark), mark);
    },

    load(stored: readonly Deletion[]): void {
      for (const mark of stored) if (!unsaved.has(keyOf(mark))) marks.set(keyOf(mark), mark);
    },

    /** For a record that has been erased. */
    forget(record: RecordRef): void {
      marks.delete(keyOf(record));
      unsaved.delete(keyOf(record));
    },
  };
}
