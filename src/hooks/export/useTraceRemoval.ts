import { useEffect } from 'react';
import { output } from '@/platform/output';
import { thumbnailStore } from '@/platform/thumbnails';
import { useNotebook } from '@/providers/NotebookProvider';
import { removeOrphanThumbnails } from './thumbnails';

// What cannot be removed now is tried again the next time.
function clearStaged() {
  try {
    output.clearStaged();
  } catch {}
}

/** Temporary exports go at launch. They go too, with any leftover thumbnail, whenever something is deleted for good. */
export function useTraceRemoval() {
  const notebook = useNotebook();
  useEffect(() => {
    clearStaged();
    return notebook.subscribe('erased', () => {
      clearStaged();
      removeOrphanThumbnails(notebook, thumbnailStore).catch(() => {});
    });
  }, [notebook]);
}
