import type { BoardItem, ItemWrites, LoadedItems } from '@/model';
import type {
  BackupFile,
  BackupJob,
  BackupReport,
  Board,
  BoardVersion,
  Bounds,
  CarriedPreferences,
  DeletedRecord,
  Folder,
  FolderDeleteMode,
  FolderSummary,
  Note,
  NotebookTopic,
  NoteDraft,
  NotePageRequest,
  NoteSummary,
  Page,
  RecordRef,
  RestoreReport,
  SearchResults,
} from '@/types';

/**
 * What screens read and write. Edits are queued and never throw: a failed write stays queued, raises the banner and
 * is retried on the next change and on a timer. Reads include queued edits, and leave out what is in Recently deleted.
 */
export type Notebook = {
  listNotes(page: NotePageRequest): Promise<Page<NoteSummary>>;
  /** Rejects when the stored note is damaged. */
  getNote(id: string): Promise<Note | null>;
  /** Typing is written 800 ms after the last keystroke and at least every 2 s. An empty note is removed. */
  saveNote(note: NoteDraft, when: 'typing' | 'now'): void;
  deleteNote(id: string): Promise<void>;

  listFolders(): Promise<readonly FolderSummary[]>;
  saveFolder(folder: Folder): void;
  /** With `delete`, the folder and its notes go to Recently deleted. */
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
  /** Some of a large board's items in `area`, only to be shown while it is read. Null when it is quick to read whole. */
  glimpseItems(boardId: string, area: Bounds): Promise<readonly BoardItem[] | null>;
  /** Starts the write at once. It is stored whole or not at all, and sets the board's `updatedAt`. */
  saveItems(boardId: string, writes: ItemWrites): void;

  /** For when a board opens: its next change keeps it, as it was until then, as a version. */
  beginSitting(boardId: string): void;
  /** Newest first. */
  listVersions(boardId: string): Promise<readonly BoardVersion[]>;
  loadVersion(version: BoardVersion): Promise<LoadedItems>;
  /** The copy takes the version's items, paper and places. Rejects when it cannot be written. */
  copyVersion(version: BoardVersion, copy: Board): Promise<void>;
  clearVersions(boardId: string): Promise<void>;

  /** Newest first. */
  listDeleted(): Promise<readonly DeletedRecord[]>;
  /** A folder comes back with the notes that went with it, and a note brings its folder back. */
  restoreDeleted(record: RecordRef): Promise<void>;
  /** Lists change at once. Resolves when the files have been cleared too. */
  deleteForGood(record: RecordRef): Promise<void>;
  emptyDeleted(): Promise<void>;

  /**
   * What holds every word of the query, newest first: up to `limit` notes, boards, and texts on each board. A blank
   * query gives a few of the most recent.
   */
  search(query: string, limit: number): Promise<SearchResults>;
  bytesUsed(): Promise<number>;
  /** The earliest known time, after this one, at which a stored note or board was made or changed. */
  oldestChangeSince(time: number): Promise<number | null>;

  /** Streams everything, queued edits included, to `stage`. */
  writeBackup<File>(
    stage: (chunks: AsyncIterable<string>) => Promise<File>,
    job: BackupJob,
    preferences?: CarriedPreferences,
  ): Promise<{ file: File; report: BackupReport }>;
  /** Only adds, and adds all or nothing. Rejects with a message that can be shown. */
  restoreBackup(file: BackupFile, job: BackupJob): Promise<RestoreReport>;

  /** Writes whatever is queued; resolves to whether all of it is on disk. */
  flush(): Promise<boolean>;
  /** True from a failed write until everything queued is on disk. The topic `saving` announces a change. */
  hasSaveFailed(): boolean;
  /** True while writing has gone on for over a second. The topic `saving` announces a change. */
  isBusy(): boolean;
  subscribe(topic: NotebookTopic, listener: () => void): () => void;
};
