import { useEffect, useState } from 'react';

import { useNotebook } from '@/providers/NotebookProvider';
import type { NoteDraft } from '@/types';
import { isEmptyNote, plainTextOf, shownTitle } from '@/model/notes';
import { createSpanEditor } from '@/model/richText';

import { createAutosave } from './createAutosave';
import { useNoteActions } from './useNoteActions';
import { pinToggled } from './pinToggled';

type Details = Omit<NoteDraft, 'title' | 'body'>;

/** The body lives in `editor`, outside React state, so that a keystroke renders only its own field. */
export function useOpenNote(opened: NoteDraft) {
  const notebook = useNotebook();
  const actions = useNoteActions();
  const [details, setDetails] = useState<Details>(opened);
  const [autosave] = useState(() => createAutosave(notebook, opened));
  const [editor] = useState(() =>
    createSpanEditor(opened, (content, when) => autosave.change({ ...content, updatedAt: Date.now() }, when)),
  );

  useEffect(() => () => void notebook.flush(), [notebook]);

  function change(changes: Partial<Details>) {
    autosave.change(changes, 'now');
    setDetails(autosave.current());
  }

  return {
    details,
    editor,
    move: (folderId: string | null) => change({ folderId }),
    togglePin: () => change(pinToggled(details)),
    remove() {
      autosave.stop();
      actions.remove(opened);
    },
    isEmpty: () => isEmptyNote(autosave.current()),
    currentTitle: () => autosave.current().title.trim() || shownTitle('', plainTextOf(autosave.current().body)),
  };
}
