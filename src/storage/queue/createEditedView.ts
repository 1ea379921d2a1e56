import type { Board, Note, NoteSummary, Page } from '@/types';
import { completeNote, isEmptyNote, summarizeNote } from '@/model/notes';
import { matchBoard, noteSearchText, textsOf } from '../matching';
import { compareFolders, inListOrder, noteKey, recencyKey, rowsBetween, type ListKey } from '../paging';
import type { BoardMatch, Store } from '../Store';
import { editedBoard, toItemWrites, type UnsavedEdits } from './UnsavedEdits';

export type EditedView = Pick<Store, 'listNotes' | 'getNotes' | 'listBoards' | 'getBoard' | 'loadItems' | 'search'> & {
  listFolders(): ReturnType<Store['listFolders']>;
};

function mergePage<Row>(stored: Page<Row>, edited: Row[], keyOf: (row: Row) => ListKey, after: string | null) {
  const rows = inListOrder([...stored.rows, ...rowsBetween(edited, keyOf, after, stored.next)], keyOf);
  return { rows, next: stored.next };
}

/** Reads the store as it will be once the unsaved edits are written. */
export function createEditedView(store: Store, edits: UnsavedEdits): EditedView {
  function editedNotes(): Note[] {
    return [...edits.notes.values()].flatMap((note) => (note && !isEmptyNote(note) ? [completeNote(note)] : []));
  }

  /** A stored note, unless an edit replaces it or it goes with its folder. */
  function surviving<Row extends Note | NoteSummary>(note: Row): Row[] {
    const fate = note.folderId === null ? undefined : edits.deletedFolders.get(note.folderId);
    if (edits.notes.has(note.id) || fate === 'delete') return [];
    return [fate === 'unfile' ? { ...note, folderId: null } : note];
  }

  async function editedBoards(ids: readonly string[]): Promise<Board[]> {
    const boards = [];
    for (const id of ids) boards.push(await editedBoard(store, id, edits.boards.get(id)));
    return boards.filter((board) => board !== null);
  }

  async function matchEditedBoard(board: Board, needle: string): Promise<BoardMatch | null> {
    const stored = await store.loadTexts(board.id);
    const items = edits.boards.get(board.id)?.items ?? new Map();
    const texts = [...stored.filter(({ id }) => !items.has(id)), ...textsOf(toItemWrites(items).put)];
    return matchBoard(board, texts, needle);
  }

  return {
    async listNotes({ folderId, after }) {
      const { rows, next } = await store.listNotes({ folderId, after });
      const inFolder = (note: NoteSummary) => folderId === null || note.folderId === folderId;
      const stored = { rows: rows.flatMap(surviving).filter(inFolder), next };
      return mergePage(stored, editedNotes().map(summarizeNote).filter(inFolder), noteKey, after);
    },

    async getNotes(ids) {
      const notes = new Map<string, Note | null>();
      for (const [id, note] of await store.getNotes(ids)) {
        if (note) surviving(note).forEach((survivor) => notes.set(id, survivor));
        else if (!edits.notes.has(id)) notes.set(id, null);
      }
      for (const note of editedNotes()) if (ids.includes(note.id)) notes.set(note.id, note);
      return notes;
    },

    async listFolders() {
      const notes = editedNotes();
      const stored = new Map((await store.listFolders([...edits.notes.keys()])).map((row) => [row.id, row]));
      return [...new Map([...stored, ...edits.folders]).values()]
        .filter(({ id }) => !edits.deletedFolders.has(id))
        .map((folder) => ({
          ...folder,
          noteCount:
            (stored.get(folder.id)?.noteCount ?? 0) + notes.filter((note) => note.folderId === folder.id).length,
        }))
        .sort(compareFolders);
    },

    async listBoards(after) {
      const editedIds = [...edits.boards.keys()];
      const { rows, next } = await store.listBoards(after);
      const stored = { rows: rows.filter(({ id }) => !editedIds.includes(id)), next };
      return mergePage(stored, await editedBoards(editedIds), recencyKey, after);
    },

    getBoard: (id) => editedBoard(store, id, edits.boards.get(id)),

    async loadItems(boardId) {
      const stored = await store.loadItems(boardId);
      const edit = edits.boards.get(boardId);
      if (edit === null) return { items: [], unreadable: 0 };
      if (!edit?.items.size) return stored;
      const items = stored.items.filter(({ id }) => !edit.items.has(id)).concat(toItemWrites(edit.items).put);
      return { items, unreadable: stored.unreadable };
    },

    async search(needle, limit) {
      const editedIds = [...edits.boards.keys()];
      const stored = await store.search(needle, limit + edits.notes.size + editedIds.length);
      const notes = stored.notes.flatMap(surviving);
      notes.push(...editedNotes().filter((note) => noteSearchText(note).includes(needle)));
      const boards = stored.boards.filter(({ board }) => !editedIds.includes(board.id));
      for (const board of await editedBoards(editedIds)) {
        const match = await matchEditedBoard(board, needle);
        if (match) boards.push(match);
      }
      return {
        notes: inListOrder(notes, recencyKey).slice(0, limit),
        boards: inListOrder(boards, ({ board }) => recencyKey(board)).slice(0, limit),
      };
    },
  };
}
