import { useEffect, useState } from 'react';

import { useNotebook } from '@/providers/NotebookProvider';
import type { NoteDraft } from '@/types';

type Outcome = { status: 'loading' | 'missing' | 'unreadable' } | { status: 'ready'; note: NoteDraft };

function blankNote(id: string, folderId: string | null): NoteDraft {
  const now = Date.now();
  return { id, title: '', folderId, pinned: false, pinnedAt: null, body: [], createdAt: now, updatedAt: now };
}

/** Reads a note once, for editing. A new one starts blank in `folderId`, unless a reloaded page already stored it. */
export function useStoredNote(id: string, isNew: boolean, folderId: string | null): Outcome {
  const notebook = useNotebook();
  const [answer, setAnswer] = useState<{ id: string; outcome: Outcome } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    notebook
      .getNote(id)
      .then((stored) => stored ?? (isNew ? blankNote(id, folderId) : null))
      .then(
        (note): Outcome => (note ? { status: 'ready', note } : { status: 'missing' }),
        (): Outcome => ({ status: 'unreadable' }),
      )
      .then((outcome) => isCurrent && setAnswer({ id, outcome }));
    return () => {
      isCurrent = false;
    };
  }, [notebook, id, isNew, folderId]);

  return answer?.id === id ? answer.outcome : { status: 'loading' };
}
