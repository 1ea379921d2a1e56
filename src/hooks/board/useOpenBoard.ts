import { useEffect, useState } from 'react';
import { createDocument, writesFor, type BoardDocument } from '@/engine';
import { useNotebook } from '@/providers/NotebookProvider';
import { useToast } from '@/providers/ToastProvider';
import { readBoardItems } from '@/session';
import type { Board } from '@/types';
import { countOf } from '@/utils/format';

type Opened = {
  readonly board: Board | null;
  /** Null while the items are being read. */
  readonly document: BoardDocument | null;
  readonly problem: 'missing' | 'failed' | null;
};

/** Reads a board, and from then on queues every change to it for saving. */
export function useOpenBoard(id: string) {
  const notebook = useNotebook();
  const toast = useToast();
  const [opened, setOpened] = useState<Opened>({ board: null, document: null, problem: null });

  useEffect(() => {
    let isOpen = true;
    const show = (changes: Partial<Opened>) => isOpen && setOpened((current) => ({ ...current, ...changes }));

    async function open() {
      // The editor and its canvas mount while the items are still being read.
      const shown = notebook.getBoard(id).then((board) => show({ board, problem: board ? null : 'missing' }));
      const [{ items, unreadable }] = await Promise.all([readBoardItems(notebook, id), shown]);
      if (!isOpen) return;
      const document = createDocument(items);
      // Never unsubscribed: the last stroke can arrive after the screen has gone.
      document.subscribe((swap, cause) => cause !== 'measuring' && notebook.saveItems(id, writesFor(swap)));
      show({ document });
      if (unreadable > 0) toast(`${countOf(unreadable, 'item')} couldn't be read and will be left as stored`);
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
