import { useCallback, useState } from 'react';

import { useNotebookQuery, usePagedRows } from '@/hooks/data';
import type { Notebook } from '@/storage';
import type { Folder, NotePageRequest } from '@/types';

/** What a chip lists. */
export type Shelf = Required<Omit<NotePageRequest, 'after'>> & { readonly key: string; readonly name: string };

const ALL: Shelf = { key: 'all', name: 'All', folderId: null, unfiled: false };
const UNFILED: Shelf = { key: 'unfiled', name: 'Unfiled', folderId: null, unfiled: true };
const shelfOf = ({ id, name }: Folder): Shelf => ({ key: `folder-${id}`, name, folderId: id, unfiled: false });

async function readHasUnfiled(notebook: Notebook) {
  const { rows, next } = await notebook.listNotes({ ...UNFILED, after: null });
  return rows.length > 0 || next !== null;
}

/** The chips, and the notes of the chosen one. */
export function useNoteRows(folders: readonly Folder[]) {
  const { data: hasUnfiled } = useNotebookQuery(['notes'], readHasUnfiled);
  const [chosenKey, choose] = useState(ALL.key);
  const shelves = [ALL, ...folders.map(shelfOf), ...(hasUnfiled && folders.length > 0 ? [UNFILED] : [])];

  // The chosen chip may have gone since, and should not be chosen again if it returns.
  const shelf = shelves.find(({ key }) => key === chosenKey) ?? ALL;
  if (shelf.key !== chosenKey) choose(shelf.key);

  const { folderId, unfiled } = shelf;
  const readPage = useCallback(
    (notebook: Notebook, after: string | null) => notebook.listNotes({ folderId, unfiled, after }),
    [folderId, unfiled],
  );
  return { ...usePagedRows('notes', readPage), shelves, shelf, choose };
}
