import { useEffect, useState } from 'react';

import { useNotebook } from '@/providers/NotebookProvider';
import type { NoteDraft } from '@/types';
import { plainTextOf, shownTitle } from '@/model/notes';
import { createSpanEditor, type EditKind } from '@/model/richText';

import { createAutosave } from './createAutosave';
import { usePinToggle } from './usePinToggle';

type Details = Omit<NoteDraft, 'body'>;

/** The body lives in `editor`, outside React state, so that a keystroke renders only its own field. */
export function useOpenNote(opened: NoteDraft) {
  const notebook = useNotebook();
  const pinToggled = usePinToggle();
  const [details, setDetails] = useState<Details>(opened);
  const [autosave] = useState(() => createAutosave(notebook, opened));
  const [editor] = useState(() =>
    createSpanEditor(opened.body, (body, when) => autosave.change({ body, updatedAt: Date.now() }, when)),
  );

  useEffect(() => () => void notebook.flush(), [notebook]);

  function change(changes: Partial<Details>, when: EditKind) {
    autosave.change(changes, when);
    setDetails(autosave.current());
  }

  return {
    details,
    editor,
    rename: (title: string) => change({ title, updatedAt: Date.now() }, 'typing'),
    move: (folderId: string | null) => change({ folderId }, 'now'),
    togglePin: () => change(pinToggled(details), 'now'),
    remove: autosave.remove,
    currentTitle: () => details.title.trim() || shownTitle('', plainTextOf(autosave.current().body)),
  };
}
