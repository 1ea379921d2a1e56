import { useMemo } from 'react';
import { useNotebook } from '@/providers/NotebookProvider';
import { thumbnailStore as store } from '@/platform/thumbnails';
import { usePalette } from '@/theme';
import type { ThumbnailContext } from './thumbnails';

export function useThumbnailContext(): ThumbnailContext {
  const notebook = useNotebook();
  const { scheme } = usePalette();
  return useMemo(() => ({ notebook, store, scheme }), [notebook, scheme]);
}
