import { StoreWriteError } from '../errors';
import { addWrites } from '../itemEdits';
import type { Notebook } from '../Notebook';
import { joinBacklog } from '../queue/backlog';
import type { WriteQueue } from '../queue/createWriteQueue';
import type { BoardEdit } from '../queue/UnsavedEdits';
import type { BoardChanges } from '../Store';
import { extendSitting } from './earlierVersions';

const VIEW_FIELDS = ['viewX', 'viewY', 'zoom', 'viewSize'];
const VERSIONED_FIELDS = ['background', 'pattern', 'places'];

export function boardsOf(queue: WriteQueue) {
  const { store, edits, deletions, view, timers, status, inTurn, flush, saveNow, announce } = queue;

  function editBoard(id: string, changes: BoardChanges): BoardEdit {
    const earlier = edits.boards.get(id);
    const edit = { created: null, items: new Map(), ...earlier, changes: { ...earlier?.changes, ...changes } };
    edits.boards.set(id, edit);
    return edit;
  }

  return {
    listBoards: (after) => inTurn(() => view.listBoards(after)),
    getBoard: (id) => inTurn(() => view.getBoard(id)),
    loadItems: (boardId) => inTurn(() => view.loadItems(boardId)),
    glimpseItems: (boardId, area) => inTurn(() => view.glimpseItems(boardId, area)),

    createBoard(board) {
      edits.boards.set(board.id, { created: board, changes: {}, items: new Map() });
      void saveNow('boards');
    },

    updateBoard(id, changes) {
      const fields = Object.keys(changes);
      editBoard(id, changes);
      if (fields.some((field) => VERSIONED_FIELDS.includes(field))) extendSitting(edits, id);
      if (fields.every((field) => VIEW_FIELDS.includes(field))) timers.afterViewMove();
      else void saveNow('boards', 'versions');
    },

    saveItems(boardId, writes) {
      const { items } = editBoard(boardId, { updatedAt: Date.now() });
      extendSitting(edits, boardId);
      if (!joinBacklog(edits, boardId, writes)) addWrites(items, writes);
      void saveNow('boards', 'versions');
    },

    async duplicateBoard(id, copy) {
      const isUnsaved = !(await flush()) && (edits.boards.has(id) || edits.backlogs.has(id));
      if (isUnsaved) throw new StoreWriteError('The board has unsaved edits.');
      await status.watch(inTurn(() => store.duplicateBoard(id, copy)));
      announce('boards');
    },

    deleteBoard(id) {
      deletions.set({ kind: 'board', id }, Date.now());
      return saveNow('boards', 'deleted');
    },
  } satisfies Partial<Notebook>;
}
