import { exportableBoard, exportableNote, type Exportable, type ExportFormat } from '@/export';
import { textsIn, type BoardItem } from '@/model';
import { loadFontsFor } from '@/render/text';
import type { Notebook } from '@/storage';
import type { BoardBackground } from '@/types';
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

export type ExportRequest = (BoardRequest | NoteRequest) & { readonly format: ExportFormat };

export type ExportSource = {
  readonly whole: Exportable;
  readonly selection: Exportable | null;
  readonly background: BoardBackground;
  readonly unreadable: number;
};

async function readBoard(notebook: Notebook, request: BoardRequest): Promise<ExportSource | null> {
  const board = await notebook.getBoard(request.boardId);
  if (!board) return null;
  const { items, unreadable } = request.items
    ? { items: request.items, unreadable: 0 }
    : await readBoardItems(notebook, board.id);
  // Text typed a moment ago may still be waiting for its font.
  await loadFontsFor(textsIn(items));
  const whole = exportableBoard(board.title, items);
  const selection = exportableBoard(board.title, request.selection ?? []);
  return whole && { whole, selection, background: board.background, unreadable };
}

async function readNote(notebook: Notebook, { noteId }: NoteRequest): Promise<ExportSource | null> {
  const note = await notebook.getNote(noteId);
  if (!note || isEmptyNote(note)) return null;
  const whole = await exportableNote(shownTitle(note.title, note.plainText), note);
  return { whole, selection: null, background: 'white', unreadable: 0 };
}

/** Null when there is nothing to export. Edits that could not be saved are exported too. */
export async function readExportSource(notebook: Notebook, request: ExportRequest) {
  await notebook.flush();
  return request.kind === 'board' ? readBoard(notebook, request) : readNote(notebook, request);
}
