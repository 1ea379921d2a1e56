import type { RecordRef } from '@/types';
import { createTurns } from '@/utils/tasks';
import { FOR_GOOD, keptSince } from './createDeletions';
import { logFailure } from './createSaveStatus';
import { sharingRuns, type WriteQueue } from './createWriteQueue';

/**
 * Gives a function that erases what is due and clears the files of it, in steps between which other work has its
 * turn. It never rejects: what cannot be done now is taken up at its next run.
 */
export function createTidying({ store, edits, deletions, status, inTurn, flush, saveNow, announce }: WriteQueue) {
  async function repeat(step: () => Promise<boolean | void>): Promise<void> {
    try {
      while (await inTurn(step));
    } catch (error) {
      logFailure('Tidying the database failed:', error);
    }
  }

  function dropEditsOf({ kind, id }: RecordRef): void {
    if (kind === 'note') edits.notes.delete(id);
    if (kind === 'board') for (const queue of [edits.boards, edits.backlogs, edits.sittings]) queue.delete(id);
    if (kind === 'folder')
      edits.notes.forEach((note, noteId) => note?.folderId === id && edits.notes.set(noteId, null));
  }

  async function eraseSome(record: RecordRef): Promise<boolean> {
    dropEditsOf(record);
    // A note with an unsaved edit may have been moved out of the folder that is going.
    const editedNoteIds = [...edits.notes].flatMap(([id, note]) => (note ? id : []));
    const hasMore = await store.erase(record, editedNoteIds);
    if (!hasMore) deletions.forget(record);
    return hasMore;
  }

  async function tidy(): Promise<void> {
    await saveNow();
    const due = deletions.all().filter(deletions.isDue);
    const expired = due.filter(({ deletedAt }) => deletedAt !== FOR_GOOD);
    // A clock that is set back must not offer a half-erased board.
    for (const record of expired) deletions.set(record, FOR_GOOD);
    await saveNow();
    for (const record of due) await repeat(() => eraseSome(record));
    await repeat(() => store.sweepVersions(keptSince()));
    // Edits that did not fit get the freed room before the system does, and again after it.
    if (status.hasSaveFailed()) await flush();
    await repeat(store.shrink);
    await repeat(store.scrub);
    if (status.hasSaveFailed()) await flush();
    if (expired.length > 0) announce('erased');
  }

  return sharingRuns(createTurns(), () => status.watch(tidy()));
}
