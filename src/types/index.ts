export type {
  Board,
  BoardBackground,
  BoardItem,
  Frame,
  InkTool,
  ItemWrites,
  Paper,
  ShapeFields,
  ShapeItem,
  ShapeKind,
  StrokeFields,
  StrokeItem,
  TextFields,
  TextItem,
  UnboundedItem,
} from './board';
export type { Bounds, Camera, Point, Size } from './geometry';
export type { Folder, Note, NoteDraft, NoteSummary, RichBlock, Span } from './note';
export type {
  FolderDeleteMode,
  FolderSummary,
  LoadedItems,
  Notebook,
  NotebookTopic,
  NotePageRequest,
  Page,
  SearchHit,
  SearchResults,
} from './notebook';
export type { Preferences, ThemeChoice } from './settings';
