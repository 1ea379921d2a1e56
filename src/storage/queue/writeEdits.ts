import type { NoteDraft } from '@/types';
import { completeNote, isEmptyNote } from '@/model/notes';
import type { Store } from '../Store';
import { removeBoard } from './removeBoard';
import { editedBoard, toItemWrites, type BoardEdit, type UnsavedEdits } from './UnsavedEdits';

const isRemoval = (note: NoteDraft | null): boolean => note === null || isEmptyNote(note);

/** Forgets an edit that is on disk, unless a newer one took its place meanwhile. */
function forget<Edit>(edits: Map<string, Edit>, id: string, written: Edit): void {
  if (edits.get(id) === written) edits.delete(id);
}

async function writeBoard(store: Store, id: string, edit: BoardEdit): Promise<void> {
  // Taken in one go, before anything is awaited, so that a gesture is never written in part.
  const written = new Map(edit.items);
  await store.transaction(async () => {
    const board = await editedBoard(store, id, edit);
    if (!board) return;
    await store.saveBoard(board);
    await store.saveItems(id, toItemWrites(written));
  });
  written.forEach((item, itemId) => forget(edit.items, itemId, item));
}

/**
 * Writes each record's edits in a transaction of its own and resolves to whether all were written. Deletions go
 * first, because on a full disk they make room for the rest, and one failure does not hold up the others.
 */
export async function writeEdits(store: Store, edits: UnsavedEdits): Promise<boolean> {
  let complete = true;

  async function drain<Edit>(queue: Map<string, Edit>, write: (id: string, edit: Edit) => Promise<void> | false) {
    for (const id of [...queue.keys()]) {
      const edit = queue.get(id);
      const writing = edit !== undefined && write(id, edit);
      if (!writing) continue;
      await writing.then(
        () => forget(queue, id, edit),
        () => (complete = false),
      );
    }
  }

  // A note with an unsaved edit may have been moved out of a folder that is being deleted.
  const editedNoteIds = () => [...edits.notes].filter(([, note]) => note).map(([id]) => id);
  const awaitsFolder = ({ folderId }: NoteDraft) => folderId !== null && edits.folders.has(folderId);

  await drain(edits.boards, (id, edit) => edit === null && removeBoard(store, id));
  await drain(edits.deletedFolders, (id, mode) => store.deleteFolder(id, mode, editedNoteIds()));
  await drain(edits.notes, (id, note) => isRemoval(note) && store.deleteNote(id));
  await drain(edits.folders, (_, folder) => store.saveFolder(folder));
  await drain(
    edits.notes,
    (_, note) => !!note && !isRemoval(note) && !awaitsFolder(note) && store.saveNote(completeNote(note)),
  );
  await drain(edits.boards, (id, edit) => edit !== null && writeBoard(store, id, edit));
  return complete;
}
