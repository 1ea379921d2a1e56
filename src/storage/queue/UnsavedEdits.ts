import type { ItemWrites } from '@/model';
import type { Board, Folder, NoteDraft } from '@/types';
import { toItemEdits, type ItemEdits } from '../itemEdits';
import type { BoardChanges, Deletion, Store } from '../Store';

/** `created` is the whole board until its row exists. */
export type BoardEdit = { readonly created: Board | null; readonly changes: BoardChanges; readonly items: ItemEdits };

/** A board's large edits, and the edits that build on them, until all are in the board's own rows. */
export type Backlog = {
  /** Those that are in the log or on their way there, oldest first. */
  readonly taken: ItemEdits[];
  /** The ids of the newest of them that have yet to be logged, in batches. */
  unlogged: string[][];
  /** Oldest first, and just as they came: filing a large edit by id would hold up the gesture that made it. */
  readonly waiting: ItemWrites[];
};

/** `hasVersion` once the board, as it was before the sitting, has been kept. */
export type Sitting = { readonly firstEditAt: number; lastEditAt: number; hasVersion: boolean };

/** The latest unwritten state of each record, by id. Null removes a note or a folder. */
export type UnsavedEdits = {
  readonly deletions: Map<string, Deletion>;
  readonly folders: Map<string, Folder | null>;
  readonly notes: Map<string, NoteDraft | null>;
  readonly boards: Map<string, BoardEdit>;
  readonly backlogs: Map<string, Backlog>;
  readonly sittings: Map<string, Sitting>;
};

export const noEdits = (): UnsavedEdits => ({
  deletions: new Map(),
  folders: new Map(),
  notes: new Map(),
  boards: new Map(),
  backlogs: new Map(),
  sittings: new Map(),
});

/** The board as it will be once its edits are written. */
export async function editedBoard(store: Store, edits: UnsavedEdits, id: string): Promise<Board | null> {
  const edit = edits.boards.get(id);
  const board = edit?.created ?? (await store.getBoard(id));
  return board && { ...board, ...edit?.changes };
}

/** Each overrides those before it. A small edit that comes after a large one never shares an item with it. */
export function itemEditsOf(edits: UnsavedEdits, boardId: string): ItemEdits[] {
  const small = edits.boards.get(boardId)?.items ?? new Map();
  const backlog = edits.backlogs.get(boardId);
  return backlog ? [small, ...backlog.taken, toItemEdits(backlog.waiting)] : [small];
}
