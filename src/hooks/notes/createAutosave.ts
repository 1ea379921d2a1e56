import type { Notebook } from '@/storage';
import type { NoteDraft } from '@/types';
import type { EditKind } from '@/model/richText';

/** Hands each change of an open note to the notebook, which stores no empty note, and removes an emptied one. */
export function createAutosave(notebook: Notebook, opened: NoteDraft) {
  let draft = opened;
  let isStopped = false;

  return {
    current: () => draft,

    change(changes: Partial<NoteDraft>, when: EditKind) {
      // An input can still report the end of a composition while the screen closes.
      if (isStopped) return;
      draft = { ...draft, ...changes };
      notebook.saveNote(draft, when);
    },

    stop: () => void (isStopped = true),
  };
}
