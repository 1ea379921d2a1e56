import { useCallback } from 'react';
import { thumbnailStore } from '@/platform/thumbnails';
import type { Notebook } from '@/storage';
import { useNotebookQuery } from './useNotebookQuery';

/** In bytes: the database and the thumbnails. */
export function useStorageUsed() {
  const read = useCallback(
    async (notebook: Notebook) => (await notebook.bytesUsed()) + (await thumbnailStore.bytesUsed()),
    [],
  );
  return useNotebookQuery(['notes', 'boards', 'saving'], read);
}
