import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Board } from '@/types';
import { renewThumbnail, storedThumbnail, wantedPath } from './thumbnails';
import { useThumbnailContext } from './useThumbnailContext';

/** Lets a tile scroll past, or an editor close and hand over its items, before a board is read from disk. */
const SETTLE_MS = 500;

/** The board's picture for the current theme. A missing or outdated one is drawn while the list is in front. */
export function useThumbnail(board: Board) {
  const context = useThumbnailContext();
  const isFocused = useIsFocused();
  const [shown, setShown] = useState<{ boardId: string; uri: string | null } | null>(null);

  const { id, thumbnailPath } = board;
  const wanted = wantedPath(board, context.scheme);
  const findStored = useEffectEvent(() => storedThumbnail(context, board));

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    const { signal } = controller;
    const show = (uri: string | null) => signal.aborted || setShown({ boardId: id, uri });

    async function load() {
      const stored = await findStored();
      if (stored) show(stored);
      if (stored && thumbnailPath === wanted) return;
      await new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
      show(await renewThumbnail(context, id, signal));
    }
    // A tile without its picture still opens the board, and the next visit tries again.
    load().catch(() => {});
    return () => controller.abort();
  }, [context, id, isFocused, thumbnailPath, wanted]);

  return shown?.boardId === id ? shown.uri : null;
}
