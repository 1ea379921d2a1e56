import type { Folder } from './note';

/** `next` is an opaque key for the following page, or null on the last one. */
export type Page<Row> = { readonly rows: readonly Row[]; readonly next: string | null };

export type NotePageRequest = { readonly folderId: string | null; readonly after: string | null };

export type FolderSummary = Folder & { readonly noteCount: number };

export type FolderDeleteMode = 'unfile' | 'delete';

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
