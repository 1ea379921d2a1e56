import { useMemo } from 'react';
import { useNotebook } from '@/providers/NotebookProvider';
import { useOutput } from '@/providers/OutputProvider';
import { usePalette } from '@/theme';
import type { ThumbnailContext } from './thumbnails';

export function useThumbnailContext(): ThumbnailContext {
  const notebook = useNotebook();
  const { thumbnailStore: store } = useOutput();
  const { scheme } = usePalette();
  return useMemo(() => ({ notebook, store, scheme }), [notebook, store, scheme]);
}
