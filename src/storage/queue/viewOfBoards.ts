import type { Board, Bounds } from '@/types';
import { toItemWrites, withEdits } from '../itemEdits';
import { matchBoard, textsOf } from '../matching';
import { inListOrder, mergePage, recencyKey } from '../paging';
import type { Search, Store } from '../Store';
import type { Deletions } from './createDeletions';
import { editedBoard, itemEditsOf, type UnsavedEdits } from './UnsavedEdits';

/** Reads boards as they will be once the unsaved edits are written. */
export function viewOfBoards(store: Store, edits: UnsavedEdits, deletions: Deletions) {
  const editedIds = () => [...new Set([...edits.boards.keys(), ...edits.backlogs.keys()])];
  const getBoard = async (id: string) => (deletions.has({ kind: 'board', id }) ? null : editedBoard(store, edits, id));

  async function getBoards(ids: readonly string[]): Promise<Board[]> {
    const boards = [];
    for (const id of ids) boards.push(await getBoard(id));
    return boards.filter((board) => board !== null);
  }

  async function loadTexts(boardId: string) {
    const stored = await store.loadTexts(boardId);
    return itemEditsOf(edits, boardId).reduce(
      (texts, items) => [...texts.filter(({ id }) => !items.has(id)), ...textsOf(toItemWrites(items).put)],
      stored,
    );
  }

  return {
    getBoard,

    async listBoards(after: string | null) {
      const ids = editedIds();
      const stored = await store.listBoards(after, [...ids, ...deletions.idsOf('board')]);
      return mergePage(stored, await getBoards(ids), recencyKey, after);
    },

    async loadItems(boardId: string) {
      const stored = await store.loadItems(boardId);
      return itemEditsOf(edits, boardId).reduce(withEdits, stored);
    },

    glimpseItems: async (boardId: string, area: Bounds) =>
      itemEditsOf(edits, boardId).some(({ size }) => size > 0) ? null : store.glimpseItems(boardId, area),

    async searchBoards(search: Search) {
      const ids = editedIds();
      const matches = [...(await store.searchBoards(search, [...ids, ...deletions.idsOf('board')]))];
      for (const board of await getBoards(ids)) {
        const match = matchBoard(board, await loadTexts(board.id), search);
        if (match) matches.push(match);
      }
      return inListOrder(matches, ({ board }) => recencyKey(board)).slice(0, search.limit);
    },
  };
}
