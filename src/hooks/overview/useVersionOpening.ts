import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useNotebook } from '@/providers/NotebookProvider';
import { useToast } from '@/providers/ToastProvider';
import type { Board, BoardVersion } from '@/types';
import { useBoardActions } from '../boards';

/** Copies an earlier version to a new board and goes there. `opening` is the one being copied. */
export function useVersionOpening(board: Board) {
  const notebook = useNotebook();
  const router = useRouter();
  const toast = useToast();
  const { copyVersion } = useBoardActions();
  const [opening, setOpening] = useState<BoardVersion | null>(null);

  // The stored board has the view as it is now.
  const copy = useEffectEvent(async (version: BoardVersion) =>
    copyVersion((await notebook.getBoard(board.id)) ?? board, version),
  );

  useEffect(() => {
    if (!opening) return;
    let isWaiting = true;
    copy(opening).then(
      ({ id }) => {
        if (isWaiting) router.replace({ pathname: '/board/[id]', params: { id } });
        toast('This version is now a new board');
      },
      () => {
        setOpening(null);
        toast("Couldn't open this version — free some space");
      },
    );
    return () => void (isWaiting = false);
  }, [opening, router, toast]);

  return { opening, open: (version: BoardVersion) => setOpening((first) => first ?? version) };
}
