import { WHOLE_CANVAS } from '@/constants';
import { createDocument, putting, removing, writesFor, type BoardDocument, type Scene } from '@/engine';
import { isSameItem, type BoardItem } from '@/model';
import type { Notebook } from '@/storage';
import type { Bounds } from '@/types';
import { overlaps } from '@/utils/geometry';
import { createTurns } from '@/utils/tasks';
import { inSlices, measuredAfresh, readBoardItems } from './readBoardItems';

type Request = {
  readonly boardId: string;
  /** What the first view's tiles will show. */
  readonly area: Bounds;
  /** Called once. A large board is not whole yet. */
  onShow(document: BoardDocument): void;
};

// A board that is opened again at once must be read after the strokes that waited for its last opening.
const inTurn = createTurns();

const allAround = ({ minX, minY, maxX, maxY }: Bounds) =>
  [{ maxX: minX }, { maxY: minY }, { minX: maxX }, { minY: maxY }].map((side) => ({ ...WHOLE_CANVAS, ...side }));

/** Makes the scene hold just these items, and says whether `area` is as it was. */
async function fillScene(scene: Scene, items: readonly BoardItem[], area: Bounds): Promise<boolean> {
  const unmatched = new Map(scene.items().map((item) => [item.id, item]));
  let isUnchanged = true;
  await inSlices(items, (batch) => {
    scene.apply(putting(batch));
    for (const item of batch.filter((each) => overlaps(each, area))) {
      const glimpsed = unmatched.get(item.id);
      if (glimpsed && isSameItem(glimpsed, item)) unmatched.delete(item.id);
      else isUnchanged = false;
    }
  });
  scene.apply(removing([...unmatched.values()].filter((glimpsed) => scene.get(glimpsed.id) === glimpsed)));
  return isUnchanged && unmatched.size === 0;
}

async function open(notebook: Notebook, { boardId, area, onShow }: Request) {
  notebook.beginSitting(boardId);
  const glimpse = await notebook.glimpseItems(boardId, area);
  const document = createDocument(glimpse ? await measuredAfresh(glimpse) : [], 'glimpse');
  // Never unsubscribed: the last stroke can arrive after the screen has gone.
  document.subscribe((swap, cause) => cause !== 'measuring' && notebook.saveItems(boardId, writesFor(swap)));
  if (glimpse) onShow(document);

  const { items, unreadable } = await readBoardItems(notebook, boardId);
  const isViewUnchanged = await fillScene(document.scene, items, area);
  document.complete({ before: [], after: [], filledIn: isViewUnchanged ? allAround(area) : [WHOLE_CANVAS] });
  if (!glimpse) onShow(document);
  return { unreadable };
}

/** Reads a board, what lies in view first, and from then on queues every change to it for saving. */
export const openBoardDocument = (notebook: Notebook, request: Request) => inTurn(() => open(notebook, request));
