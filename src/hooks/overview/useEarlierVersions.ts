import { useRouter } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { thumbnailDrawing } from '@/export';
import { paperFor } from '@/model/ink';
import { useNotebook } from '@/providers/NotebookProvider';
import { useToast } from '@/providers/ToastProvider';
import { measuredAfresh } from '@/session/readBoardItems';
import type { Notebook } from '@/storage';
import { usePalette } from '@/theme';
import type { Board, BoardVersion, Paper } from '@/types';
import { useNotebookQuery } from '../data';
import { useBoardActions } from '../shell';
import type { PictureSource } from './usePicture';

const pictureOf = (notebook: Notebook, version: BoardVersion, paper: Paper): PictureSource => ({
  paper,
  async draw() {
    const { items } = await notebook.loadVersion(version);
    return thumbnailDrawing(await measuredAfresh(items), paper);
  },
});

/** A board's earlier versions, newest first, each with its picture. `rows` is undefined until they are read. */
export function useEarlierVersions(board: Board) {
  const notebook = useNotebook();
  const router = useRouter();
  const toast = useToast();
  const { scheme } = usePalette();
  const { copyVersion } = useBoardActions();
  const [opening, setOpening] = useState<{ versionId: number; copyId?: string } | null>(null);

  const read = useCallback(
    async (from: Notebook) =>
      (await from.listVersions(board.id)).map((version) => ({
        version,
        picture: pictureOf(from, version, paperFor(version.background, scheme)),
      })),
    [board.id, scheme],
  );
  const { data: rows, failed, reload } = useNotebookQuery(['versions'], read);

  // In an effect, so that someone who has left meanwhile is not pulled into the copy.
  useEffect(() => {
    if (!opening?.copyId) return;
    router.replace({ pathname: '/board/[id]', params: { id: opening.copyId } });
    toast('Opened as a new board');
  }, [opening, router, toast]);

  async function open(version: BoardVersion) {
    if (opening) return;
    setOpening({ versionId: version.id });
    try {
      // The stored board has the view as it is now.
      const copy = await copyVersion((await notebook.getBoard(board.id)) ?? board, version);
      setOpening({ versionId: version.id, copyId: copy.id });
    } catch {
      setOpening(null);
      toast("Couldn't open this version — free some space");
    }
  }

  function clear() {
    notebook.clearVersions(board.id).catch(() => toast("Couldn't clear the earlier versions"));
  }

  return { rows, failed, reload, openingId: opening?.versionId, open, clear };
}
