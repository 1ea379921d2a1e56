import { completeNote, isEmptyNote } from '@/model/notes';
import type { NoteDraft } from '@/types';
import { toItemWrites } from '../itemEdits';
import type { Store } from '../Store';
import { editedBoard, type UnsavedEdits } from './UnsavedEdits';

const isRemoval = (note: NoteDraft | null): boolean => note === null || isEmptyNote(note);

/** Forgets an edit that is on disk, unless a newer one took its place meanwhile. */
function forget<Edit>(edits: Map<string, Edit>, id: string, written: Edit): void {
  if (edits.get(id) === written) edits.delete(id);
}

export async function writeBoard(store: Store, edits: UnsavedEdits, id: string): Promise<void> {
  const edit = edits.boards.get(id);
  if (!edit) return;
  // Taken in one go, before anything is awaited, so that a gesture is never written in part.
  const written = new Map(edit.items);
  // Rows that hold part of a large edit are no state to go back to.
  const sitting = edits.backlogs.get(id)?.taken.length ? undefined : edits.sittings.get(id);
  await store.transaction(async () => {
    const board = await editedBoard(store, edits, id);
    if (!board) return;
    if (sitting && !sitting.hasVersion) await store.keepVersion(id, sitting.firstEditAt);
    await store.saveBoard(board);
    await store.saveItems(id, toItemWrites(written));
  });
  if (sitting) sitting.hasVersion = true;
  written.forEach((item, itemId) => forget(edit.items, itemId, item));
  forget(edits.boards, id, edit);
}

async function writeDeletions(store: Store, { deletions }: UnsavedEdits): Promise<void> {
  const written = new Map(deletions);
  if (written.size > 0) await store.saveDeletions([...written.values()]);
  written.forEach((mark, key) => forget(deletions, key, mark));
}

/**
 * Writes each record's edits in a transaction of its own, and resolves to the errors. Removals go first, because on a
 * full disk they make room for the rest, and one failure does not hold up the others.
 */
export async function writeEdits(store: Store, edits: UnsavedEdits): Promise<unknown[]> {
  const errors: unknown[] = [];
  const collect = (error: unknown) => errors.push(error);

  async function drain<Edit>(queue: Map<string, Edit>, write: (id: string, edit: Edit) => Promise<void> | false) {
    for (const id of [...queue.keys()]) {
      const edit = queue.get(id);
      const writing = edit !== undefined && write(id, edit);
      if (writing) await writing.then(() => forget(queue, id, edit), collect);
    }
  }

  const awaitsFolder = ({ folderId }: NoteDraft) => folderId !== null && edits.folders.has(folderId);

  await writeDeletions(store, edits).catch(collect);
  await drain(edits.notes, (id, note) => isRemoval(note) && store.deleteNote(id));
  await drain(edits.folders, (id, folder) => (folder ? store.saveFolder(folder) : store.deleteFolder(id)));
  await drain(
    edits.notes,
    (_, note) => !!note && !isRemoval(note) && !awaitsFolder(note) && store.saveNote(completeNote(note)),
  );
  for (const id of [...edits.boards.keys()]) await writeBoard(store, edits, id).catch(collect);
  return errors;
}
