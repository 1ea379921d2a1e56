import { useCallback, useState } from 'react';
import { thumbnailDrawing } from '@/export';
import { paperFor } from '@/model/ink';
import { useNotebook } from '@/providers/NotebookProvider';
import { useToast } from '@/providers/ToastProvider';
import { measuredAfresh } from '@/session/readBoardItems';
import type { Notebook } from '@/storage';
import { usePalette } from '@/theme';
import { useNotebookQuery } from '../data';

/** A board's earlier versions, newest first. A version's items are counted when they are read for its picture. */
export function useEarlierVersions(boardId: string) {
  const notebook = useNotebook();
  const toast = useToast();
  const { scheme } = usePalette();
  const [itemCounts, setItemCounts] = useState<Partial<Record<number, number>>>({});

  const read = useCallback(
    async (from: Notebook) =>
      (await from.listVersions(boardId)).map((version) => {
        const paper = paperFor(version.background, scheme);
        async function draw() {
          const { items } = await from.loadVersion(version);
          setItemCounts((counts) => ({ ...counts, [version.id]: items.length }));
          return thumbnailDrawing(await measuredAfresh(items), paper);
        }
        return { version, picture: { paper, draw } };
      }),
    [boardId, scheme],
  );
  const { data: rows, failed, reload } = useNotebookQuery(['versions'], read);

  function clear() {
    notebook.clearVersions(boardId).catch(() => toast("Couldn't clear the earlier versions"));
  }

  return { rows, itemCounts, failed, reload, clear };
}
