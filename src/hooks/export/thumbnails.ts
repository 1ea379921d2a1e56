import { thumbnailDrawing } from '@/export';
import { kindOf, textsIn, type BoardItem } from '@/model';
import type { ThumbnailStore } from '@/platform/thumbnails';
import { renderPng } from '@/render/snapshot';
import { loadFontsBriefly } from '@/render/text';
import type { Notebook } from '@/storage';
import type { Board } from '@/types';
import { paperFor } from '@/model/ink';
import { readBoardItems } from '@/session';
import { BACKGROUND_SLICE_MS, createTurns, partition, runInSlices } from '@/utils/tasks';

export type ThumbnailContext = {
  readonly notebook: Notebook;
  readonly store: ThumbnailStore;
  readonly scheme: 'light' | 'dark';
};

/** One at a time, so that a screen of large boards is never in memory at once. */
const inTurn = createTurns();

// A restored board's id can be any text.
const folderOf = (boardId: string) => boardId.replace(/[^a-z0-9-]/g, (unit) => `_${unit.charCodeAt(0).toString(16)}_`);
const boardIdOf = (folder: string) => folder.replace(/_(\w+?)_/g, (_, code) => String.fromCharCode(parseInt(code, 16)));

/** The path names what the image shows, so one that is out of date is known without opening it. */
export function wantedPath(board: Board, scheme: ThumbnailContext['scheme']) {
  return `${folderOf(board.id)}/${board.updatedAt}.${paperFor(board.background, scheme)}.png`;
}

/** The board's stored image, even of an earlier state, as long as it is on the right paper. */
export async function storedThumbnail({ store, scheme }: ThumbnailContext, board: Board) {
  const [folder, file] = board.thumbnailPath?.split('/') ?? [];
  const suits = folder === folderOf(board.id) && file.endsWith(`.${paperFor(board.background, scheme)}.png`);
  return suits ? store.locate(folder, file) : null;
}

/** Draws the board's thumbnail unless it is up to date. Without `items` they are read from the notebook. */
export function renewThumbnail(
  context: ThumbnailContext,
  boardId: string,
  signal: AbortSignal,
  items?: readonly BoardItem[],
) {
  const { notebook, store, scheme } = context;
  // Read now, so that `items` are never stored under the time of a later edit.
  const boardOfItems = items && notebook.getBoard(boardId);
  boardOfItems?.catch(() => {});

  return inTurn(async () => {
    signal.throwIfAborted();
    const board = await (boardOfItems ?? notebook.getBoard(boardId));
    if (!board) return null;
    const path = wantedPath(board, scheme);
    const current = board.thumbnailPath === path && (await storedThumbnail(context, board));
    if (current) return current;

    const shown = items ?? (await readBoardItems(notebook, boardId)).items;
    const drawing = thumbnailDrawing(shown, paperFor(board.background, scheme));
    const job = { signal, sliceMs: BACKGROUND_SLICE_MS };
    const [written] = await runInSlices(
      partition(shown, (item) => kindOf(item).writing !== null),
      job,
    );
    // One with boxes for letters is stored under a name that is never up to date, so it is drawn again.
    const storedPath = (await loadFontsBriefly(textsIn(written))) ? path : path.replace('/', '/draft-');
    const [folder, file] = storedPath.split('/');
    await store.replace(folder, file, await renderPng(drawing, job));
    notebook.updateBoard(boardId, { thumbnailPath: storedPath });
    return store.locate(folder, file);
  });
}

/** Waits its turn, so an image that is being drawn for the board goes too. */
export function removeThumbnail(store: ThumbnailStore, boardId: string) {
  return inTurn(() => store.remove(folderOf(boardId)));
}

/** For those left behind when the app was stopped between deleting a board and removing its thumbnail. */
export function removeOrphanThumbnails(notebook: Notebook, store: ThumbnailStore) {
  return inTurn(async () => {
    for (const folder of await store.folders()) {
      if (!(await notebook.getBoard(boardIdOf(folder)))) await store.remove(folder);
    }
  });
}
