import type { BoardItem, ItemWrites } from '@/model';
import type { Board, Folder, FolderDeleteMode, NoteDraft } from '@/types';
import type { BoardChanges, Store } from '../Store';

/** `created` is the whole board until its row exists. In `items`, null removes the item. */
export type BoardEdit = {
  readonly created: Board | null;
  readonly changes: BoardChanges;
  readonly items: Map<string, BoardItem | null>;
};

/** The latest unwritten state of each record, by id. Null deletes a note or a board. */
export type UnsavedEdits = {
  readonly folders: Map<string, Folder>;
  readonly deletedFolders: Map<string, FolderDeleteMode>;
  readonly notes: Map<string, NoteDraft | null>;
  readonly boards: Map<string, BoardEdit | null>;
};

export const noEdits = (): UnsavedEdits => ({
  folders: new Map(),
  deletedFolders: new Map(),
  notes: new Map(),
  boards: new Map(),
});

export function toItemWrites(items: BoardEdit['items']): ItemWrites {
  const put: BoardItem[] = [];
  const removedIds: string[] = [];
  items.forEach((item, id) => (item ? put.push(item) : removedIds.push(id)));
  return { put, removedIds };
}

/** The board as it will be once `edit` is written; null if it is deleted or never existed. */
export async function editedBoard(store: Store, id: string, edit: BoardEdit | null | undefined): Promise<Board | null> {
  if (edit === null) return null;
  const board = edit?.created ?? (await store.getBoard(id));
  return board && { ...board, ...edit?.changes };
}
