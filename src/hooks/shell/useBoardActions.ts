import { TITLE_LIMIT } from '@/constants';
import { useThumbnailRemoval } from '@/hooks/export';
import { blankBoard } from '@/model/boards';
import { device } from '@/platform/device';
import { useNotebook } from '@/providers/NotebookProvider';
import { useToast } from '@/providers/ToastProvider';
import type { Board } from '@/types';
import { datedTitle } from '@/utils/format';
import { cutText } from '@/utils/text';

const COPY_SUFFIX = ' copy';

/** What the list does to whole boards. */
export function useBoardActions() {
  const notebook = useNotebook();
  const toast = useToast();
  const removeThumbnail = useThumbnailRemoval();

  function freshFields() {
    const now = Date.now();
    return { id: device.newId(), thumbnailPath: null, createdAt: now, updatedAt: now };
  }

  return {
    create(): Board {
      const now = Date.now();
      const board = blankBoard(device.newId(), datedTitle('Board', now), now);
      notebook.createBoard(board);
      return board;
    },
    rename(board: Board, title: string) {
      if (title !== board.title) notebook.updateBoard(board.id, { title, updatedAt: Date.now() });
    },
    duplicate(board: Board) {
      const title = cutText(board.title, TITLE_LIMIT - COPY_SUFFIX.length) + COPY_SUFFIX;
      notebook.duplicateBoard(board.id, { ...board, ...freshFields(), title }).then(
        () => toast('Board duplicated'),
        () => toast("Couldn't duplicate — free some space"),
      );
    },
    remove(board: Board) {
      void notebook.deleteBoard(board.id);
      removeThumbnail(board.id);
    },
  };
}
