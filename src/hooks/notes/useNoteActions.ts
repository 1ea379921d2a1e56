import { useNotebook } from '@/providers/NotebookProvider';
import { useToast } from '@/providers/ToastProvider';
import type { NoteDraft, NoteSummary } from '@/types';

import { pinToggled } from './pinToggled';

/** What the list can do to a note without opening it. Neither pinning nor moving counts as an edit for its date. */
export function useNoteActions() {
  const notebook = useNotebook();
  const toast = useToast();

  function change(id: string, changes: Partial<NoteDraft>) {
    notebook.getNote(id).then(
      (note) => note && notebook.saveNote({ ...note, ...changes }, 'now'),
      () => toast("This note can't be read, so it was left as it is"),
    );
  }

  return {
    togglePin: (note: NoteSummary) => change(note.id, pinToggled(note)),
    move: (note: NoteSummary, folderId: string | null) => change(note.id, { folderId }),
    remove({ id }: { id: string }) {
      void notebook.deleteNote(id);
      toast('Note deleted', { label: 'Undo', onPress: () => void notebook.restoreDeleted({ kind: 'note', id }) });
    },
  };
}
