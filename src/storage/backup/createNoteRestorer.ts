import { completeNote, isEmptyNote, shownTitle } from '@/model/notes';
import type { Note, NoteDraft } from '@/types';
import { inBatches } from '../itemEdits';
import { copyId, copyTitle } from './copies';
import type { FolderRestorer } from './createFolderRestorer';
import type { Restoring } from './Restoring';

function asCopy(note: Note, attempt: number): Note {
  if (attempt === 0) return note;
  return { ...note, id: copyId(note.id, attempt), title: copyTitle(shownTitle(note.title, note.plainText)) };
}

/** Pins, folders and dates do not make a note another note. Both bodies came through the schema, so keys line up. */
const isSameNote = (ours: Note, theirs: Note, titleAsCopy: string): boolean =>
  [theirs.title, titleAsCopy].includes(ours.title) && JSON.stringify(ours.body) === JSON.stringify(theirs.body);

export function createNoteRestorer({ store, deletions, signal, report, revived }: Restoring, folders: FolderRestorer) {
  const waiting: Note[] = [];

  /** Adds the notes whose id is free at this attempt, and returns those whose id holds something else. */
  async function place(notes: readonly Note[], attempt: number): Promise<Note[]> {
    const held = new Map(await store.getNotes(notes.map(({ id }) => copyId(id, attempt))));
    const added: Note[] = [];
    const displaced: Note[] = [];
    for (const note of notes) {
      const wanted = asCopy(note, attempt);
      const holder = held.get(wanted.id);
      if (holder === undefined) {
        const filed = { ...wanted, folderId: await folders.localIdOf(note.folderId) };
        held.set(filed.id, filed);
        added.push(filed);
        arrive(filed);
      } else if (!holder || !isSameNote(holder, note, wanted.title)) displaced.push(note);
      else if (deletions.timeOfNote(holder) === null) report.skipped += 1;
      else arrive(holder);
    }
    await store.saveNotes(added);
    if (attempt > 0) report.copies += added.length;
    return displaced;
  }

  function arrive(note: Note): void {
    report.added.notes += 1;
    if (deletions.timeOfNote(note) !== null) revived.push({ kind: 'note', id: note.id });
  }

  return {
    addNote(note: NoteDraft): void {
      if (isEmptyNote(note)) return;
      waiting.push(completeNote(note));
      folders.markFilled(note.folderId);
    },

    async writeWaiting(): Promise<void> {
      for (let notes of inBatches(waiting.splice(0))) {
        signal.throwIfAborted();
        for (let attempt = 0; notes.length > 0; attempt++) notes = await place(notes, attempt);
      }
    },
  };
}
