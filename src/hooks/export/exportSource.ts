import { exportableBoard, exportableNote, type Exportable, type ExportFormat } from '@/export';
import { textsIn, type BoardItem } from '@/model';
import { loadFontsBriefly, loadFontsFor } from '@/render/text';
import type { Notebook } from '@/storage';
import type { BoardBackground, PaperPattern } from '@/types';
import { isEmptyNote, shownTitle } from '@/model/notes';
import { readBoardItems } from '@/session';

type BoardRequest = {
  readonly kind: 'board';
  readonly boardId: string;
  /** The open editor's items, which saves reading them again. */
  readonly items?: readonly BoardItem[];
  readonly selection?: readonly BoardItem[];
};

type NoteRequest = { readonly kind: 'note'; readonly noteId: string };

/** Without a format, the sheet opens on the one last used. */
export type ExportRequest = (BoardRequest | NoteRequest) & { readonly format?: ExportFormat };

export type ExportSource = {
  readonly whole: Exportable;
  readonly selection: Exportable | null;
  readonly background: BoardBackground;
  readonly pattern: PaperPattern;
  readonly unreadable: number;
  /** The formats in which some letters would be boxes, because the web app could not fetch their font. */
  readonly lacksFontIn: readonly ExportFormat[];
};

async function readBoard(notebook: Notebook, request: BoardRequest): Promise<ExportSource | null> {
  const board = await notebook.getBoard(request.boardId);
  if (!board) return null;
  const { items, unreadable } = request.items
    ? { items: request.items, unreadable: 0 }
    : await readBoardItems(notebook, board.id);
  // Text typed a moment ago may still be waiting for its font.
  const hasFonts = await loadFontsFor(textsIn(items));
  const whole = exportableBoard(board.title, items, board.places);
  const selection = exportableBoard(board.title, request.selection ?? []);
  const { background, pattern } = board;
  return whole && { whole, selection, background, pattern, unreadable, lacksFontIn: hasFonts ? [] : whole.formats };
}

async function readNote(notebook: Notebook, { noteId }: NoteRequest): Promise<ExportSource | null> {
  const note = await notebook.getNote(noteId);
  if (!note || isEmptyNote(note)) return null;
  const whole = await exportableNote(shownTitle(note.title, note.plainText), note);
  const lacksFontIn = (await loadFontsBriefly([note.title, note.plainText])) ? [] : (['png'] as const);
  return { whole, selection: null, background: 'white', pattern: 'plain', unreadable: 0, lacksFontIn };
}

/** Null when there is nothing to export. Edits that are not saved yet are exported too. */
export function readExportSource(notebook: Notebook, request: ExportRequest) {
  return request.kind === 'board' ? readBoard(notebook, request) : readNote(notebook, request);
}
