export type { Board, BoardBackground, BoardVersion, Ink, Paper, PaperPattern, PaperTone, Place } from './board';
export type { Bounds, Camera, Frame, Point, Range, Size } from './geometry';
export type { Folder, Note, NoteDraft, NoteSummary, RichBlock, Span } from './note';
export type {
  BackupFile,
  BackupJob,
  BackupReport,
  DeletedRecord,
  FolderDeleteMode,
  FolderSummary,
  NotebookTopic,
  NotePageRequest,
  Page,
  RecordCounts,
  RecordRef,
  RestoreReport,
  SearchHit,
  SearchResults,
  TextHit,
} from './notebook';
export type { CarriedPreferences, Preferences, ThemeChoice } from './settings';
