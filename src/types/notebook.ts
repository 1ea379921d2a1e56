import type { Folder } from './note';
import type { CarriedPreferences } from './settings';

/** `next` is an opaque key for the following page, or null on the last one. */
export type Page<Row> = { readonly rows: readonly Row[]; readonly next: string | null };

/** A null `folderId` asks for every note or, with `unfiled`, for those in no folder. */
export type NotePageRequest = {
  readonly folderId: string | null;
  readonly unfiled?: boolean;
  readonly after: string | null;
};

export type FolderSummary = Folder & { readonly noteCount: number };

export type FolderDeleteMode = 'unfile' | 'delete';

/** `excerpt` is the text around the match, or the start of the text when only the title matched. */
export type SearchHit = {
  readonly id: string;
  readonly title: string;
  readonly excerpt: string;
  readonly updatedAt: number;
};

/** A text or label on a board that matches. */
export type TextHit = { readonly itemId: string; readonly excerpt: string };

export type SearchResults = {
  /** `matchAt` is an offset in the note's plain text. */
  readonly notes: readonly (SearchHit & { readonly preview: string; readonly matchAt: number | null })[];
  readonly boards: readonly (Omit<SearchHit, 'excerpt'> & { readonly texts: readonly TextHit[] })[];
  /** Whether any matches were left out. */
  readonly truncated: boolean;
};

export type RecordRef = { readonly kind: 'note' | 'board' | 'folder'; readonly id: string };

/** A row of Recently deleted. */
export type DeletedRecord = {
  readonly kind: 'note' | 'board';
  readonly id: string;
  readonly title: string;
  readonly deletedAt: number;
};

/** A file a person chose. `size` is in bytes. */
export type BackupFile = { readonly size: number; chunks(): AsyncIterable<Uint8Array> };

/** Aborting `signal` rejects the job and changes nothing. */
export type BackupJob = { readonly signal: AbortSignal; onProgress(fraction: number): void };

export type RecordCounts = { folders: number; notes: number; boards: number };

/** `damaged` counts the notes and items that could not be read and were left out. */
export type BackupReport = { written: RecordCounts; damaged: number };

/** `copies` are among `added`: records that differ from the ones here. `skipped` ones were here already. */
export type RestoreReport = { added: RecordCounts; copies: number; skipped: number; preferences?: CarriedPreferences };

/** `erased` tells caches that something has gone for good. */
export type NotebookTopic = 'notes' | 'folders' | 'boards' | 'versions' | 'deleted' | 'erased' | 'saving';
