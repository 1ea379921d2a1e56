import { TITLE_LIMIT } from '@/constants';
import { removeThumbnail } from '@/hooks/export';
import { blankBoard } from '@/model/boards';
import { device } from '@/platform/device';
import { thumbnailStore } from '@/platform/thumbnails';
import { useNotebook } from '@/providers/NotebookProvider';
import { useToast } from '@/providers/ToastProvider';
import type { Notebook } from '@/storage';
import type { Board, BoardVersion, Page } from '@/types';
import { copyTitle, formatMoment, freeTitle } from '@/utils/format';
import { createTurns } from '@/utils/tasks';

/** So that a copy knows the title of one that is still being written. */
const inTurn = createTurns();

async function readTitles(notebook: Notebook) {
  const titles = new Set<string>();
  let after: string | null = null;
  do {
    const { rows, next }: Page<Board> = await notebook.listBoards(after);
    rows.forEach((board) => titles.add(board.title));
    after = next;
  } while (after !== null);
  return titles;
}

/** What is done to whole boards. */
export function useBoardActions() {
  const notebook = useNotebook();
  const toast = useToast();

  /** Rejects when the copy cannot be written. */
  function makeCopy(board: Board, titleAmong: (taken: Set<string>) => string, write: (copy: Board) => Promise<void>) {
    return inTurn(async (): Promise<Board> => {
      const title = titleAmong(await readTitles(notebook));
      const now = Date.now();
      const copy = { ...board, id: device.newId(), title, thumbnailPath: null, createdAt: now, updatedAt: now };
      await write(copy);
      return copy;
    });
  }

  return {
    /** `recent` are the latest boards, among which any from the same minute will be. */
    create(recent: readonly Board[]): Board {
      const now = Date.now();
      const taken = new Set(recent.map((board) => board.title));
      const tagFor = (number: number) => (number > 1 ? ` (${number})` : '');
      const board = blankBoard(
        device.newId(),
        freeTitle(`Board ${formatMoment(now)}`, tagFor, taken, TITLE_LIMIT),
        now,
      );
      notebook.createBoard(board);
      return board;
    },

    rename(board: Board, title: string): Board {
      const changes = { title, updatedAt: Date.now() };
      notebook.updateBoard(board.id, changes);
      return { ...board, ...changes };
    },

    duplicate(board: Board) {
      return makeCopy(
        board,
        (taken) => copyTitle(board.title, taken, TITLE_LIMIT),
        (copy) => notebook.duplicateBoard(board.id, copy),
      );
    },

    copyVersion(board: Board, version: BoardVersion) {
      const tagFor = (number: number) => ` (${formatMoment(version.updatedAt)}${number > 1 ? `, ${number}` : ''})`;
      return makeCopy(
        board,
        (taken) => freeTitle(board.title, tagFor, taken, TITLE_LIMIT),
        (copy) => notebook.copyVersion(version, copy),
      );
    },

    remove({ id }: Board): void {
      void notebook.deleteBoard(id);
      // A restored board draws its thumbnail again.
      // One that cannot be removed now goes when the board is deleted for good.
      removeThumbnail(thumbnailStore, id).catch(() => {});
      toast('Board deleted', { label: 'Undo', onPress: () => void notebook.restoreDeleted({ kind: 'board', id }) });
    },
  };
}
