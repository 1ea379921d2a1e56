import { useCallback } from 'react';
import { useOutput } from '@/providers/OutputProvider';
import type { Notebook } from '@/types';
import { useNotebookQuery } from './useNotebookQuery';

/** In bytes: the database and the thumbnails. */
export function useStorageUsed() {
  const { thumbnailStore } = useOutput();
  const read = useCallback(
    async (notebook: Notebook) => (await notebook.bytesUsed()) + (await thumbnailStore.bytesUsed()),
    [thumbnailStore],
  );
  return useNotebookQuery(['notes', 'boards', 'saving'], read);
}
