import { createDocument, putting, removing, writesFor, type BoardDocument } from '@/engine';
import type { Notebook } from '@/storage';
import type { Bounds } from '@/types';
import { createTurns } from '@/utils/tasks';
import { inSlices, measuredAfresh, readBoardItems } from './readBoardItems';

type Request = {
  readonly boardId: string;
  /** What the first view will show. */
  readonly area: Bounds;
  /** Called once. A large board is not whole yet. */
  onShow(document: BoardDocument): void;
};

// A board that is opened again at once must be read after the strokes that waited for its last opening.
const inTurn = createTurns();

async function open(notebook: Notebook, { boardId, area, onShow }: Request) {
  notebook.beginSitting(boardId);
  const glimpse = await notebook.glimpseItems(boardId, area);
  const document = createDocument(glimpse ? await measuredAfresh(glimpse) : [], 'glimpse');
  // Never unsubscribed: the last stroke can arrive after the screen has gone.
  document.subscribe((swap, cause) => cause !== 'measuring' && notebook.saveItems(boardId, writesFor(swap)));
  if (glimpse) onShow(document);

  const { items, unreadable } = await readBoardItems(notebook, boardId);
  const goneSince = new Map(removing(glimpse ?? []));
  await inSlices(items, (batch) => {
    document.scene.apply(putting(batch));
    batch.forEach(({ id }) => goneSince.delete(id));
  });
  document.scene.apply(goneSince);
  document.complete({ before: glimpse ?? [], after: items });
  if (!glimpse) onShow(document);
  return { unreadable };
}

/** Reads a board, what lies in view first, and from then on queues every change to it for saving. */
export const openBoardDocument = (notebook: Notebook, request: Request) => inTurn(() => open(notebook, request));
