import { DamagedNoteError } from '../errors';
import type { Notebook } from '../Notebook';
import type { WriteQueue } from '../queue/createWriteQueue';

export function notesOf({ edits, deletions, view, timers, inTurn, saveNow, announce }: WriteQueue) {
  return {
    listNotes: (page) => inTurn(() => view.listNotes(page)),

    async getNote(id) {
      const note = (await inTurn(() => view.getNotes([id]))).get(id);
      if (note === null) throw new DamagedNoteError();
      return note ?? null;
    },

    saveNote(note, when) {
      edits.notes.set(note.id, note);
      if (when === 'now') return void saveNow('notes', 'folders');
      timers.afterKeystroke();
      announce('notes');
    },

    deleteNote(id) {
      deletions.set({ kind: 'note', id }, Date.now());
      return saveNow('notes', 'folders', 'deleted');
    },
  } satisfies Partial<Notebook>;
}
