import { useCallback } from 'react';

import { usePagedRows } from '@/hooks/data';
import type { Notebook } from '@/storage';

export function useNoteRows(folderId: string | null) {
  const readPage = useCallback(
    (notebook: Notebook, after: string | null) => notebook.listNotes({ folderId, after }),
    [folderId],
  );
  return usePagedRows('notes', readPage);
}
