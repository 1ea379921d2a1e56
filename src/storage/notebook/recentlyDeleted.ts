import { shownTitle } from '@/model/notes';
import type { DeletedRecord, RecordRef } from '@/types';
import type { Notebook } from '../Notebook';
import { inListOrder } from '../paging';
import { FOR_GOOD, keptSince } from '../queue/createDeletions';
import type { WriteQueue } from '../queue/createWriteQueue';
import { editedBoard } from '../queue/UnsavedEdits';

export function recentlyDeletedOf(queue: WriteQueue, tidy: () => Promise<void>) {
  const { store, edits, deletions, view, inTurn, saveNow } = queue;

  async function list(): Promise<DeletedRecord[]> {
    const records = (await view.listDeletedNotes()).map((note): DeletedRecord => {
      const title = shownTitle(note.title, note.preview);
      return { kind: 'note', id: note.id, title, deletedAt: deletions.timeOfNote(note) ?? FOR_GOOD };
    });
    for (const { kind, id, deletedAt } of deletions.all()) {
      const board = kind === 'board' && (await editedBoard(store, edits, id));
      if (board) records.push({ kind, id, title: board.title, deletedAt: deletedAt ?? FOR_GOOD });
    }
    const kept = records.filter(({ deletedAt }) => deletedAt >= keptSince());
    return inListOrder(kept, ({ id, deletedAt }) => [0, deletedAt, id]);
  }

  /** A deleted folder has no row of its own in the list, so it goes with the last of its notes. */
  async function erase(choose: () => readonly RecordRef[]): Promise<void> {
    await inTurn(async () => {
      const notes = await view.listDeletedNotes();
      const isDeleted = (record: RecordRef) =>
        deletions.has(record) || (record.kind === 'note' && notes.some(({ id }) => id === record.id));
      for (const record of choose().filter(isDeleted)) deletions.set(record, FOR_GOOD);
      const inUse = new Set(notes.flatMap((note) => (deletions.timeOfNote(note) === FOR_GOOD ? [] : note.folderId)));
      for (const id of deletions.idsOf('folder')) if (!inUse.has(id)) deletions.set({ kind: 'folder', id }, FOR_GOOD);
    });
    await saveNow('deleted', 'erased');
    await tidy();
  }

  return {
    listDeleted: () => inTurn(list),
    deleteForGood: (record) => erase(() => [record]),
    emptyDeleted: () => erase(deletions.all),
  } satisfies Partial<Notebook>;
}
