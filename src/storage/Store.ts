import type { BoardItem, ItemWrites, LoadedItems } from '@/model';
import type {
  Board,
  BoardVersion,
  Bounds,
  Folder,
  FolderSummary,
  Note,
  NotePageRequest,
  NoteSummary,
  Page,
  RecordRef,
} from '@/types';

export type BoardChanges = Partial<Omit<Board, 'id' | 'createdAt'>>;

export type BoardText = { readonly id: string; readonly z: number; readonly text: string };

export type BoardMatch = { readonly board: Board; readonly texts: readonly BoardText[] };

/** `words` are folded. With none, every note and board matches, and no text on a board. */
export type Search = { readonly words: readonly string[]; readonly limit: number };

/** These notes, and all that are in these folders. */
export type NoteSet = { readonly ids: readonly string[]; readonly folderIds: readonly string[] };

/** Marks a record as deleted, and leaves its rows as they are. A null time takes the mark away. */
export type Deletion = RecordRef & { readonly deletedAt: number | null };

/**
 * What is on disk. Each write is one transaction and rejects with a `StoreWriteError`. Calls must not overlap: the
 * notebook makes them one at a time. Long work comes in steps, each of which resolves to whether there may be more.
 */
export type Store = {
  listNotes(page: NotePageRequest, except: NoteSet): Promise<Page<NoteSummary>>;
  summarizeNotes(notes: NoteSet): Promise<readonly NoteSummary[]>;
  /** Leaves out ids that are not stored; a damaged note maps to null. */
  getNotes(ids: readonly string[]): Promise<ReadonlyMap<string, Note | null>>;
  /** Newest first. A damaged note has an empty body and its preview as plain text. */
  searchNotes(search: Search, except: NoteSet): Promise<readonly Note[]>;
  /** A note whose folder is gone is stored unfiled. */
  saveNote(note: Note): Promise<void>;
  saveNotes(notes: readonly Note[]): Promise<void>;
  deleteNote(id: string): Promise<void>;

  listFolders(uncountedNoteIds: readonly string[]): Promise<readonly FolderSummary[]>;
  saveFolder(folder: Folder): Promise<void>;
  /** Leaves its notes unfiled. */
  deleteFolder(id: string): Promise<void>;

  listBoards(after: string | null, exceptIds: readonly string[]): Promise<Page<Board>>;
  getBoard(id: string): Promise<Board | null>;
  /** Newest first. */
  searchBoards(search: Search, exceptIds: readonly string[]): Promise<readonly BoardMatch[]>;
  saveBoard(board: Board): Promise<void>;
  duplicateBoard(id: string, copy: Board): Promise<void>;

  loadItems(boardId: string): Promise<LoadedItems>;
  glimpseItems(boardId: string, area: Bounds): Promise<readonly BoardItem[] | null>;
  /** Leaves out those that are missing or damaged. */
  getItems(boardId: string, ids: readonly string[]): Promise<readonly BoardItem[]>;
  countItems(boardId: string): Promise<number>;
  loadTexts(boardId: string): Promise<readonly BoardText[]>;
  /** What it replaces goes to the board's newest version, if there is one. */
  saveItems(boardId: string, writes: ItemWrites): Promise<void>;

  /** Sets aside one batch of a large edit. The edit counts as made once its last batch is in. */
  logBatch(boardId: string, writes: ItemWrites, isLast: boolean): Promise<void>;
  /** A step: saves the oldest batch of a finished edit, and takes it from the log. */
  applyBatch(boardId: string): Promise<boolean>;
  dropUnfinishedBatches(boardId: string): Promise<void>;
  /** For each board in the log, the batches of its finished edits, oldest first. */
  loadBatches(): Promise<ReadonlyMap<string, readonly ItemWrites[]>>;

  /** Makes the board as it now is a version, without copying it, and lets go of those past the limit. */
  keepVersion(boardId: string, replacedAt: number): Promise<void>;
  /** Newest first, without blank ones or a newest one that the board still equals. */
  listVersions(boardId: string): Promise<readonly BoardVersion[]>;
  /** What takes the stored board back to the version, in order. Rejects if the version is gone. */
  loadReversal(version: BoardVersion): Promise<readonly ItemWrites[]>;
  copyVersion(version: BoardVersion, copy: Board): Promise<void>;
  dropVersions(boardId: string): Promise<void>;
  /** A step: removes versions that were let go of, or replaced before this time. */
  sweepVersions(before: number): Promise<boolean>;

  listDeletions(): Promise<readonly Deletion[]>;
  saveDeletions(deletions: readonly Deletion[]): Promise<void>;
  /** A step: removes a record, what it holds and its mark. A folder's spared notes are unfiled. */
  erase(record: RecordRef, sparedNoteIds: readonly string[]): Promise<boolean>;

  /** A step: hands free space back to the system. */
  shrink(): Promise<boolean>;
  /** Clears the files of what erased records and dropped versions have left in them. */
  scrub(): Promise<void>;
  bytesUsed(): Promise<number>;
  /** Among the notes and boards that have no mark of deletion. */
  oldestChangeSince(time: number): Promise<number | null>;

  /** Joins the writes that `work` makes into one transaction. */
  transaction<Result>(work: () => Promise<Result>): Promise<Result>;
};
