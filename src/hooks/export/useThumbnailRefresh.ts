import { useCallback } from 'react';
import type { BoardItem } from '@/model';
import { renewThumbnail } from './thumbnails';
import { useThumbnailContext } from './useThumbnailContext';

/** Redraws a board's thumbnail from items that are already in memory. If that fails, the list draws it later. */
export function useThumbnailRefresh() {
  const context = useThumbnailContext();
  return useCallback(
    (boardId: string, items: readonly BoardItem[]) => {
      renewThumbnail(context, boardId, new AbortController().signal, items).catch(() => {});
    },
    [context],
  );
}
