import { isDeepStrictEqual } from 'node:util';
import { VERSION_LIMIT } from '@/constants';
import { summarizeNote } from '@/model/notes';
import { StoreWriteError } from '../../errors';
import { holdsAll, matchBoard, noteSearchText, textsOf } from '../../matching';
import { compareFolders, inListOrder, isListedBy, noteKey, recencyKey, rowsBetween, toPage } from '../../paging';
import type { Store } from '../../Store';

const TABLES = ['folders', 'notes', 'boards', 'items', 'batches', 'versions', 'deletions'];

const isIn = ({ ids, folderIds }, note) => ids.includes(note.id) || folderIds.includes(note.folderId);
const lookOf = ({ background, pattern, places }) => ({ background, pattern, places });

/** The store's interface over maps, with a switch that makes every write fail. Its versions are plain copies. */
export function createMemoryStore(): Store & { failWrites(failing: boolean): void } {
  let db = Object.fromEntries(TABLES.map((name) => [name, new Map()]));
  let failing = false;
  let versionCount = 0;

  async function write(change: () => unknown) {
    if (failing) throw new StoreWriteError('Writes are switched off.');
    change();
  }

  const notes = () => [...db.notes.values()];
  const notesBut = (except) => notes().filter((note) => !isIn(except, note));
  const boardsBut = (ids) => inListOrder([...db.boards.values()], recencyKey).filter(({ id }) => !ids.includes(id));
  const itemsOf = (boardId) => [...(db.items.get(boardId)?.values() ?? [])];
  const batchesOf = (boardId) => db.batches.get(boardId) ?? [];
  const finished = (batches) => batches.slice(0, batches.findLastIndex(({ isLast }) => isLast) + 1);

  function putNote(note) {
    db.notes.set(note.id, { ...note, folderId: db.folders.get(note.folderId)?.id ?? null });
  }

  function putBoard(board, items) {
    db.boards.set(board.id, board);
    db.items.set(board.id, items ?? new Map());
  }

  function putItems(boardId, { put, removedIds }) {
    const items = new Map(db.items.get(boardId));
    for (const id of removedIds) items.delete(id);
    for (const item of put) items.set(item.id, item);
    db.items.set(boardId, items);
  }

  function removeFolder(id) {
    db.folders.delete(id);
    notes().forEach(putNote);
  }

  function versionsOf(boardId) {
    const [newest, ...older] = db.versions.get(boardId) ?? [];
    if (!newest) return [];
    const now = [lookOf(db.boards.get(boardId)), db.items.get(boardId)];
    return isDeepStrictEqual([lookOf(newest), newest.items], now) ? older : [newest, ...older];
  }

  function itemsAt({ id, boardId }) {
    const version = db.versions.get(boardId)?.find((kept) => kept.id === id);
    if (!version) throw new Error('This version is no longer kept.');
    return version.items;
  }

  return {
    failWrites: (value) => void (failing = value),

    async listNotes(page, except) {
      const rows = notesBut(except).filter((note) => isListedBy(page, note));
      return toPage(inListOrder(rowsBetween(rows, noteKey, page.after, null), noteKey).map(summarizeNote), noteKey);
    },
    summarizeNotes: async (set) => notes().flatMap((note) => (isIn(set, note) ? summarizeNote(note) : [])),
    getNotes: async (ids) => new Map([...db.notes].filter(([id]) => ids.includes(id))),
    searchNotes: async (search, except) =>
      inListOrder(notesBut(except), recencyKey)
        .filter((note) => holdsAll(noteSearchText(note), search))
        .slice(0, search.limit),
    saveNotes: (saved) => write(() => saved.forEach(putNote)),
    saveNote: (note) => write(() => putNote(note)),
    deleteNote: (id) => write(() => db.notes.delete(id)),

    listFolders: async (uncounted) =>
      [...db.folders.values()].sort(compareFolders).map((folder) => ({
        ...folder,
        noteCount: notes().filter((note) => note.folderId === folder.id && !uncounted.includes(note.id)).length,
      })),
    saveFolder: (folder) => write(() => db.folders.set(folder.id, folder)),
    deleteFolder: (id) => write(() => removeFolder(id)),

    listBoards: async (after, except) => toPage(rowsBetween(boardsBut(except), recencyKey, after, null), recencyKey),
    getBoard: async (id) => db.boards.get(id) ?? null,
    searchBoards: async (search, except) =>
      boardsBut(except)
        .flatMap((board) => matchBoard(board, textsOf(itemsOf(board.id)), search) ?? [])
        .slice(0, search.limit),
    saveBoard: (board) => write(() => putBoard(board, db.items.get(board.id))),
    duplicateBoard: (id, copy) => write(() => putBoard(copy, db.items.get(id))),

    loadItems: async (boardId) => ({ items: itemsOf(boardId), unreadable: 0 }),
    glimpseItems: async () => null,
    getItems: async (boardId, ids) => ids.flatMap((id) => db.items.get(boardId)?.get(id) ?? []),
    countItems: async (boardId) => itemsOf(boardId).length,
    loadTexts: async (boardId) => textsOf(itemsOf(boardId)),
    saveItems: (boardId, writes) => write(() => putItems(boardId, writes)),

    logBatch: (boardId, writes, isLast) =>
      write(() => db.batches.set(boardId, [...batchesOf(boardId), { ...writes, isLast }])),
    async applyBatch(boardId) {
      const [oldest] = finished(batchesOf(boardId));
      if (!oldest) return false;
      await write(() => putItems(boardId, oldest));
      db.batches.set(boardId, batchesOf(boardId).slice(1));
      return true;
    },
    dropUnfinishedBatches: (boardId) => write(() => db.batches.set(boardId, finished(batchesOf(boardId)))),
    loadBatches: async () =>
      new Map([...db.batches].flatMap(([id, batches]) => (batches.length > 0 ? [[id, finished(batches)]] : []))),

    keepVersion: (boardId, replacedAt) =>
      write(() => {
        const board = db.boards.get(boardId);
        if (!board) return;
        const version = { id: ++versionCount, boardId, replacedAt, updatedAt: board.updatedAt, ...lookOf(board) };
        const all = [{ ...version, items: db.items.get(boardId) }, ...versionsOf(boardId)];
        const oldestId = all.filter(({ items }) => items.size > 0)[VERSION_LIMIT - 1]?.id ?? 0;
        const kept = all.filter(({ id }) => id >= oldestId);
        db.versions.set(boardId, kept);
      }),
    listVersions: async (id) => versionsOf(id).flatMap(({ items, ...version }) => (items.size > 0 ? version : [])),
    loadReversal: async (version) => [
      { put: [...itemsAt(version).values()], removedIds: [...db.items.get(version.boardId).keys()] },
    ],
    copyVersion: (version, copy) => write(() => putBoard(copy, itemsAt(version))),
    dropVersions: (boardId) => write(() => db.versions.delete(boardId)),
    async sweepVersions(before) {
      const isKept = ({ replacedAt }) => replacedAt >= before;
      db.versions.forEach((versions, boardId) => db.versions.set(boardId, versions.filter(isKept)));
      return false;
    },

    listDeletions: async () => [...db.deletions.values()].filter(({ deletedAt }) => deletedAt !== null),
    saveDeletions: (marks) => write(() => marks.forEach((mark) => db.deletions.set(mark.kind + mark.id, mark))),
    async erase({ kind, id }, spared) {
      await write(() => db.deletions.delete(kind + id));
      if (kind === 'note') db.notes.delete(id);
      if (kind === 'board') for (const table of [db.boards, db.items, db.batches, db.versions]) table.delete(id);
      if (kind === 'folder') {
        for (const note of notes()) if (note.folderId === id && !spared.includes(note.id)) db.notes.delete(note.id);
        removeFolder(id);
      }
      return false;
    },

    shrink: async () => false,
    scrub: async () => {},
    bytesUsed: async () => JSON.stringify([notes(), [...db.boards.keys()].map(itemsOf)]).length,

    async oldestChangeSince(time) {
      const isLive = (kind, id) => (db.deletions.get(kind + id)?.deletedAt ?? null) === null;
      const times = [
        ...notes().filter(({ id, folderId }) => isLive('note', id) && isLive('folder', folderId)),
        ...boardsBut([]).filter(({ id }) => isLive('board', id)),
      ].flatMap(({ createdAt, updatedAt }) => (updatedAt > time ? (createdAt > time ? createdAt : updatedAt) : []));
      return times.length > 0 ? Math.min(...times) : null;
    },

    async transaction(work) {
      const before = Object.entries(db).map(([name, table]) => [name, new Map(table)]);
      try {
        return await work();
      } catch (error) {
        db = Object.fromEntries(before);
        throw error;
      }
    },
  };
}
