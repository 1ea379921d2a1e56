import type { BoardItem } from '@/model';
import type { Board, Folder, Note } from '@/types';
import { summarizeNote } from '@/model/notes';
import { StoreWriteError } from '../../errors';
import { matchBoard, noteSearchText, textsOf } from '../../matching';
import { compareFolders, compareIds, inListOrder, noteKey, recencyKey, rowsBetween, toPage } from '../../paging';
import type { Store } from '../../Store';

type Tables = {
  folders: Map<string, Folder>;
  notes: Map<string, Note>;
  boards: Map<string, Board>;
  items: Map<string, ReadonlyMap<string, BoardItem>>;
};

/** The store's interface over maps, with a switch that makes every write fail. */
export function createMemoryStore(): Store & { failWrites(failing: boolean): void } {
  let db: Tables = { folders: new Map(), notes: new Map(), boards: new Map(), items: new Map() };
  let failing = false;

  async function write(change: () => unknown) {
    if (failing) throw new StoreWriteError('Writes are switched off.');
    change();
  }

  const notes = () => [...db.notes.values()];
  const boards = () => inListOrder([...db.boards.values()], recencyKey);
  const itemsOf = (boardId: string) => [...(db.items.get(boardId)?.values() ?? [])];
  const saveNotes = (saved: readonly Note[]) =>
    write(() => {
      for (const note of saved) db.notes.set(note.id, { ...note, folderId: db.folders.get(note.folderId)?.id ?? null });
    });

  return {
    failWrites: (value) => void (failing = value),

    async listNotes({ folderId, after }) {
      const rows = notes().filter((note) => folderId === null || note.folderId === folderId);
      return toPage(inListOrder(rowsBetween(rows, noteKey, after, null), noteKey).map(summarizeNote), noteKey);
    },
    getNotes: async (ids) => new Map([...db.notes].filter(([id]) => ids.includes(id))),
    saveNotes,
    saveNote: (note) => saveNotes([note]),
    deleteNote: (id) => write(() => db.notes.delete(id)),

    listFolders: async (uncounted) =>
      [...db.folders.values()].sort(compareFolders).map((folder) => ({
        ...folder,
        noteCount: notes().filter((note) => note.folderId === folder.id && !uncounted.includes(note.id)).length,
      })),
    saveFolder: (folder) => write(() => db.folders.set(folder.id, folder)),
    deleteFolder: (id, mode, spared) =>
      write(() => {
        for (const note of notes().filter(({ folderId }) => folderId === id)) {
          if (mode === 'delete' && !spared.includes(note.id)) db.notes.delete(note.id);
          else db.notes.set(note.id, { ...note, folderId: null });
        }
        db.folders.delete(id);
      }),

    listBoards: async (after) => toPage(rowsBetween(boards(), recencyKey, after, null), recencyKey),
    getBoard: async (id) => db.boards.get(id) ?? null,
    saveBoard: (board) => write(() => db.boards.set(board.id, board)),
    duplicateBoard: (id, copy) =>
      write(() => {
        db.boards.set(copy.id, copy);
        db.items.set(copy.id, new Map(db.items.get(id)));
      }),
    deleteBoard: (id) =>
      write(() => {
        db.boards.delete(id);
        db.items.delete(id);
      }),

    loadItems: async (boardId) => ({ items: itemsOf(boardId), unreadable: 0 }),
    loadTexts: async (boardId) => textsOf(itemsOf(boardId)).sort((a, b) => compareIds(a.id, b.id)),
    saveItems: (boardId, { put, removedIds }) =>
      write(() => {
        const items = new Map(db.items.get(boardId));
        for (const id of removedIds) items.delete(id);
        for (const item of put) items.set(item.id, item);
        db.items.set(boardId, items);
      }),

    search: async (needle, limit) => ({
      notes: inListOrder(notes(), recencyKey)
        .filter((note) => noteSearchText(note).includes(needle))
        .slice(0, limit),
      boards: boards()
        .flatMap((board) => matchBoard(board, textsOf(itemsOf(board.id)), needle) ?? [])
        .slice(0, limit),
    }),
    shrink: async () => {},
    bytesUsed: async () => JSON.stringify([notes(), boards().map(({ id }) => itemsOf(id))]).length,

    async transaction(work) {
      const before = Object.entries(db).map(([name, table]) => [name, new Map(table as Map<string, unknown>)]);
      try {
        return await work();
      } catch (error) {
        db = Object.fromEntries(before);
        throw error;
      }
    },
  };
}
