import type { ItemWrites, LoadedItems } from '@/model';
import type { Board, Folder, FolderDeleteMode, FolderSummary, Note, NotePageRequest, NoteSummary, Page } from '@/types';

export type BoardChanges = Partial<Omit<Board, 'id' | 'createdAt'>>;

export type BoardText = { readonly id: string; readonly text: string };

/** `text` is the board's first matching text item, if it has one. */
export type BoardMatch = { readonly board: Board; readonly text: BoardText | null };

/** Newest first. A damaged note has an empty body and its preview as plain text. */
export type Matches = { readonly notes: readonly Note[]; readonly boards: readonly BoardMatch[] };

/**
 * What is on disk. Each write is one transaction and rejects with a `StoreWriteError`. Calls must not overlap: the
 * notebook makes them one at a time.
 */
export type Store = {
  listNotes(page: NotePageRequest): Promise<Page<NoteSummary>>;
  /** Leaves out ids that are not stored; a damaged note maps to null. */
  getNotes(ids: readonly string[]): Promise<ReadonlyMap<string, Note | null>>;
  /** A note whose folder is gone is stored unfiled. */
  saveNote(note: Note): Promise<void>;
  saveNotes(notes: readonly Note[]): Promise<void>;
  deleteNote(id: string): Promise<void>;

  listFolders(uncountedNoteIds: readonly string[]): Promise<readonly FolderSummary[]>;
  saveFolder(folder: Folder): Promise<void>;
  /** Spared notes are unfiled in either mode. */
  deleteFolder(id: string, mode: FolderDeleteMode, sparedNoteIds: readonly string[]): Promise<void>;

  listBoards(after: string | null): Promise<Page<Board>>;
  getBoard(id: string): Promise<Board | null>;
  saveBoard(board: Board): Promise<void>;
  duplicateBoard(id: string, copy: Board): Promise<void>;
  deleteBoard(id: string): Promise<void>;

  loadItems(boardId: string): Promise<LoadedItems>;
  /** In id order. */
  loadTexts(boardId: string): Promise<readonly BoardText[]>;
  saveItems(boardId: string, writes: ItemWrites): Promise<void>;

  /** `needle` is a folded query; an empty one matches every note and board, and no text item. */
  search(needle: string, limit: number): Promise<Matches>;
  /** Hands the space of deleted records back to the system. Never rejects. */
  shrink(): Promise<void>;
  bytesUsed(): Promise<number>;

  /** Joins the writes that `work` makes into one transaction. */
  transaction<Result>(work: () => Promise<Result>): Promise<Result>;
};
