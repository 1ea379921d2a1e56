import type { ItemWrites, LoadedItems } from '@/model';
import type {
  BackupFile,
  BackupJob,
  BackupReport,
  Board,
  Folder,
  FolderDeleteMode,
  FolderSummary,
  Note,
  NotebookTopic,
  NoteDraft,
  NotePageRequest,
  NoteSummary,
  Page,
  RestoreReport,
  SearchResults,
} from '@/types';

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
