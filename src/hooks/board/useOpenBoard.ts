import { useEffect, useState } from 'react';
import { Dimensions } from 'react-native';
import { fromStoredView, visibleArea, type BoardDocument } from '@/engine';
import { useNotebook } from '@/providers/NotebookProvider';
import { useToast } from '@/providers/ToastProvider';
import { openBoardDocument } from '@/session';
import type { Board } from '@/types';
import { countOf } from '@/utils/format';
import { inflate } from '@/utils/geometry';

// In screen pixels: how far the tiles at the screen's edges may reach past it.
const TILE_OVERHANG = 132;

type Opened = {
  readonly board: Board | null;
  /** Null until there is something to show. */
  readonly document: BoardDocument | null;
  readonly problem: 'missing' | 'failed' | null;
};

export function useOpenBoard(id: string) {
  const notebook = useNotebook();
  const toast = useToast();
  const [opened, setOpened] = useState<Opened>({ board: null, document: null, problem: null });

  useEffect(() => {
    let isOpen = true;
    const show = (changes: Partial<Opened>) => isOpen && setOpened((current) => ({ ...current, ...changes }));

    async function open() {
      const board = await notebook.getBoard(id);
      // The editor and its canvas mount while the items are still being read.
      show({ board, problem: board ? null : 'missing' });
      if (!board || !isOpen) return;
      const window = Dimensions.get('window');
      const area = inflate(visibleArea(fromStoredView(board, window), window), TILE_OVERHANG / board.zoom);
      const onShow = (document: BoardDocument) => show({ document });
      const { unreadable } = await openBoardDocument(notebook, { boardId: id, area, onShow });
      if (isOpen && unreadable > 0) toast(`${countOf(unreadable, 'item')} couldn't be read and will be left as stored`);
    }

    open().catch(() => show({ problem: 'failed' }));
    return () => {
      isOpen = false;
      void notebook.flush();
    };
  }, [notebook, id, toast]);

  function update(changes: Partial<Omit<Board, 'id' | 'createdAt'>>) {
    if (Object.entries(changes).every(([field, value]) => opened.board?.[field as keyof Board] === value)) return;
    notebook.updateBoard(id, { ...changes, updatedAt: Date.now() });
    setOpened((current) => ({ ...current, board: current.board && { ...current.board, ...changes } }));
  }

  return { ...opened, update };
}
