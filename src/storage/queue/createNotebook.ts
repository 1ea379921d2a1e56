import type { NotebookTopic } from '@/types';
import { restoreBackup } from '../backup/restoreBackup';
import { writeBackup } from '../backup/writeBackup';
import { DamagedNoteError, StoreWriteError } from '../errors';
import type { Notebook } from '../Notebook';
import type { BoardChanges } from '../Store';
import type { WriteQueue } from './createWriteQueue';
import { searchNotebook } from './searchNotebook';
import type { BoardEdit } from './UnsavedEdits';

const VIEW_FIELDS = ['viewX', 'viewY', 'zoom'];

export function createNotebook(queue: WriteQueue): Notebook {
  const { store, edits, view, timers, inTurn, flush, announce, subscribe, hasSaveFailed } = queue;

  async function saveNow(...topics: NotebookTopic[]): Promise<void> {
    const saving = flush();
    announce(...topics);
    await saving;
  }

  async function deleteNow(...topics: NotebookTopic[]): Promise<void> {
    await saveNow(...topics);
    void inTurn(store.shrink);
    // Space handed back to the system may be what a failed write needed.
    if (hasSaveFailed()) await flush();
  }

  /** Null for a deleted board, whose late edits are dropped. */
  function editBoard(id: string, changes: BoardChanges): BoardEdit | null {
    const earlier = edits.boards.get(id);
    if (earlier === null) return null;
    const edit = { created: null, items: new Map(), ...earlier, changes: { ...earlier?.changes, ...changes } };
    edits.boards.set(id, edit);
    return edit;
  }

  return {
    listNotes: (page) => inTurn(() => view.listNotes(page)),
    listFolders: () => inTurn(view.listFolders),
    listBoards: (after) => inTurn(() => view.listBoards(after)),
    getBoard: (id) => inTurn(() => view.getBoard(id)),
    loadItems: (boardId) => inTurn(() => view.loadItems(boardId)),
    search: (query, limit) => inTurn(() => searchNotebook(view, query, limit)),
    bytesUsed: () => inTurn(store.bytesUsed),
    writeBackup: (stage, job) => inTurn(() => writeBackup(view, stage, job)),
    flush,
    subscribe,
    hasSaveFailed,

    async getNote(id) {
      const note = (await inTurn(() => view.getNotes([id]))).get(id);
      if (note === null) throw new DamagedNoteError();
      return note ?? null;
    },

    saveNote(note, when) {
      edits.notes.set(note.id, note);
      if (when === 'now') return void saveNow('notes', 'folders');
      timers.afterKeystroke();
      announce('notes');
    },

    deleteNote(id) {
      edits.notes.set(id, null);
      return deleteNow('notes', 'folders');
    },

    saveFolder(folder) {
      edits.folders.set(folder.id, folder);
      void saveNow('folders');
    },

    deleteFolder(id, mode) {
      edits.folders.delete(id);
      edits.deletedFolders.set(id, mode);
      for (const [noteId, note] of edits.notes) {
        if (note?.folderId === id) edits.notes.set(noteId, mode === 'delete' ? null : { ...note, folderId: null });
      }
      return deleteNow('notes', 'folders');
    },

    createBoard(board) {
      edits.boards.set(board.id, { created: board, changes: {}, items: new Map() });
      void saveNow('boards');
    },

    updateBoard(id, changes) {
      editBoard(id, changes);
      if (Object.keys(changes).every((field) => VIEW_FIELDS.includes(field))) timers.afterBoardEdit();
      else void saveNow('boards');
    },

    async duplicateBoard(id, copy) {
      if (!(await flush()) && edits.boards.has(id)) throw new StoreWriteError('The board has unsaved edits.');
      await inTurn(() => store.duplicateBoard(id, copy));
      announce('boards');
    },

    deleteBoard(id) {
      edits.boards.set(id, null);
      return deleteNow('boards');
    },

    async restoreBackup(file, job) {
      if (!(await flush())) throw new StoreWriteError('There are unsaved edits.');
      const report = await inTurn(() => restoreBackup(store, file, job));
      void inTurn(store.shrink);
      announce('notes', 'folders', 'boards');
      return report;
    },

    saveItems(boardId, { put, removedIds }) {
      const edit = editBoard(boardId, { updatedAt: Date.now() });
      if (!edit) return;
      for (const id of removedIds) edit.items.set(id, null);
      for (const item of put) edit.items.set(item.id, item);
      timers.afterBoardEdit();
      announce('boards');
    },
  };
}
