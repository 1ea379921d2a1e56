import type { Board, BoardItem, ItemWrites } from './board';
import type { Folder, Note, NoteDraft, NoteSummary } from './note';

/** `next` is an opaque key for the following page, or null on the last one. */
export type Page<Row> = { readonly rows: readonly Row[]; readonly next: string | null };

export type NotePageRequest = { readonly folderId: string | null; readonly after: string | null };

export type FolderSummary = Folder & { readonly noteCount: number };

export type FolderDeleteMode = 'unfile' | 'delete';

/** `unreadable` counts rows that could not be decoded; they stay in the database untouched. */
export type LoadedItems = { readonly items: readonly BoardItem[]; readonly unreadable: number };

/** `excerpt` is the text around the match, or the start of the text when only the title matched. */
export type SearchHit = {
  readonly id: string;
  readonly title: string;
  readonly excerpt: string;
  readonly updatedAt: number;
};

export type SearchResults = {
  readonly notes: readonly (SearchHit & { readonly preview: string })[];
  readonly boards: readonly (SearchHit & { readonly itemId: string | null })[];
  /** Whether older matches were left out. */
  readonly truncated: boolean;
};

/** A file a person chose. `size` is in bytes. */
export type BackupFile = { readonly size: number; chunks(): AsyncIterable<Uint8Array> };

/** Aborting `signal` rejects the job and changes nothing. */
export type BackupJob = { readonly signal: AbortSignal; onProgress(fraction: number): void };

export type RecordCounts = { folders: number; notes: number; boards: number };

/** `damaged` counts the notes and items that could not be read and were left out. */
export type BackupReport = { written: RecordCounts; damaged: number };

/** `copies` are among `added`: records that differ from the ones here. `skipped` ones were here already. */
export type RestoreReport = { added: RecordCounts; copies: number; skipped: number };

export type NotebookTopic = 'notes' | 'folders' | 'boards' | 'saving';

/**
 * What screens read and write. Edits are queued and never throw: a failed write stays queued, raises the banner and
 * is retried on the next change. Reads include queued edits.
 */
export type Notebook = {
  /** A null `folderId` lists every note. */
  listNotes(page: NotePageRequest): Promise<Page<NoteSummary>>;
  /** Rejects when the stored note is damaged. */
  getNote(id: string): Promise<Note | null>;
  /** Typing is written 800 ms after the last keystroke and at least every 2 s. An empty note is removed. */
  saveNote(note: NoteDraft, when: 'typing' | 'now'): void;
  deleteNote(id: string): Promise<void>;

  listFolders(): Promise<readonly FolderSummary[]>;
  saveFolder(folder: Folder): void;
  deleteFolder(id: string, mode: FolderDeleteMode): Promise<void>;

  listBoards(after: string | null): Promise<Page<Board>>;
  getBoard(id: string): Promise<Board | null>;
  createBoard(board: Board): void;
  /** Leaves `updatedAt`, and so the list's order, alone unless it is among the changes. */
  updateBoard(id: string, changes: Partial<Omit<Board, 'id' | 'createdAt'>>): void;
  /** Rejects when the copy cannot be written. */
  duplicateBoard(id: string, copy: Board): Promise<void>;
  deleteBoard(id: string): Promise<void>;

  /** In no particular order. */
  loadItems(boardId: string): Promise<LoadedItems>;
  /** Written 500 ms after the first unsaved edit, together with the board's `updatedAt`. */
  saveItems(boardId: string, writes: ItemWrites): void;

  /** Up to `limit` notes and as many boards, newest first. A blank query gives a few of the most recent. */
  search(query: string, limit: number): Promise<SearchResults>;
  bytesUsed(): Promise<number>;

  /** Streams everything, queued edits included, to `stage`. */
  writeBackup<File>(
    stage: (chunks: AsyncIterable<string>) => Promise<File>,
    job: BackupJob,
  ): Promise<{ file: File; report: BackupReport }>;
  /** Only adds, and adds all or nothing. Rejects with a message that can be shown. */
  restoreBackup(file: BackupFile, job: BackupJob): Promise<RestoreReport>;

  /** Writes whatever is queued; resolves to whether all of it is on disk. */
  flush(): Promise<boolean>;
  /** True from a failed write until everything queued is on disk. The topic `saving` announces a change. */
  hasSaveFailed(): boolean;
  subscribe(topic: NotebookTopic, listener: () => void): () => void;
};
