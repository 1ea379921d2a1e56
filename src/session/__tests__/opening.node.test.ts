import { putting } from '@/engine';
import { openTestNotebook } from '@/storage/__tests__/support/notebooks';
import { adding, board, idsOf, stroke, strokes } from '@/storage/__tests__/support/records';
import { overlaps } from '@/utils/geometry';
import { openBoardDocument } from '../openBoardDocument';

const LARGE = strokes(5200);
const VIEW = { minX: 100, minY: -50, maxX: 400, maxY: 50 };

async function notebookWith(items) {
  const opened = await openTestNotebook();
  opened.notebook.createBoard(board('b'));
  opened.notebook.saveItems('b', adding(items));
  await opened.notebook.flush();
  return opened;
}

/** Resolves once the board is whole, with what it was like when first shown. */
async function open(notebook, whenShown = () => {}, area = VIEW) {
  let first;
  const repainted = [];
  function onShow(document) {
    first = { document, wasWhole: document.isWhole(), ids: idsOf(document.scene.items()).sort() };
    document.subscribe(({ filledIn = [] }) => repainted.push(...filledIn));
    whenShown(document);
  }
  const { unreadable } = await openBoardDocument(notebook, { boardId: 'b', area, onShow });
  return { ...first, unreadable, isRepainted: (place) => repainted.some((box) => overlaps(box, place)) };
}

const drawWhenWhole = (document) =>
  document.whenWhole(() => document.commit(putting([stroke('early', [0, 0, 9, 9], { z: document.scene.nextZ() })])));

test('a small board is whole when it is first shown', async () => {
  const { notebook } = await notebookWith(strokes(600));
  const { wasWhole, ids } = await open(notebook);
  expect([wasWhole, ids.length]).toEqual([true, 600]);
});

test('a large board shows its view first, and reading the rest is no edit', async () => {
  const { notebook } = await notebookWith(LARGE);
  const saveItems = jest.spyOn(notebook, 'saveItems');
  const { document, wasWhole, ids, isRepainted } = await open(notebook);

  expect(wasWhole).toBe(false);
  expect(ids).toEqual(idsOf(LARGE.filter((item) => overlaps(item, VIEW))).sort());
  expect([document.isWhole(), document.scene.size(), document.canUndo()]).toEqual([true, LARGE.length, false]);
  expect([VIEW, LARGE[0], LARGE[900]].map(isRepainted)).toEqual([false, true, true]);
  expect(saveItems).not.toHaveBeenCalled();
});

test('a view of everything does not wait for everything', async () => {
  const { notebook } = await notebookWith(LARGE);
  const { ids, document, isRepainted } = await open(notebook, undefined, { ...VIEW, minX: -100, maxX: 9000 });
  expect(ids.length).toBeLessThan(0.6 * LARGE.length);
  expect([document.scene.size(), isRepainted(VIEW)]).toEqual([LARGE.length, true]);
});

test('a stroke drawn while a board opens lies on top, and is there when the board is opened again at once', async () => {
  const { notebook } = await notebookWith(LARGE);
  const [, { document }] = await Promise.all([open(notebook, drawWhenWhole), open(notebook)]);
  expect(document.scene.get('early').z).toBe(LARGE.length);
});

test('an item that is removed after the view was read does not stay on the board', async () => {
  const { notebook } = await notebookWith(LARGE);
  const remove = () => notebook.saveItems('b', { put: [], removedIds: ['s200'] });
  const { document, ids, isRepainted } = await open(notebook, remove);
  expect(isRepainted(VIEW)).toBe(true);
  expect(ids).toContain('s200');
  expect([document.scene.get('s200'), document.scene.size()]).toEqual([undefined, LARGE.length - 1]);
});

test('a damaged row keeps neither the view nor the rest of a large board from opening', async () => {
  const { notebook, sqlite } = await notebookWith(LARGE);
  sqlite.exec(`UPDATE board_items SET fields = '["stro' WHERE id = 's200'`);
  const { document, ids, unreadable } = await open(notebook);
  expect(ids).toContain('s201');
  expect([unreadable, document.scene.size()]).toEqual([1, LARGE.length - 1]);
});
