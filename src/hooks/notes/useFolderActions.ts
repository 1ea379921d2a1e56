import { device } from '@/platform/device';
import { useNotebook } from '@/providers/NotebookProvider';
import type { Folder } from '@/types';

export function useFolderActions(folders: readonly Folder[]) {
  const notebook = useNotebook();

  /** Returns the new folder's id. */
  function create(name: string) {
    const id = device.newId();
    const now = Date.now();
    const sortIndex = folders.reduce((next, folder) => Math.max(next, folder.sortIndex + 1), 0);
    notebook.saveFolder({ id, name, createdAt: now, updatedAt: now, sortIndex });
    return id;
  }

  function rename({ id, createdAt, sortIndex }: Folder, name: string) {
    notebook.saveFolder({ id, name, createdAt, updatedAt: Date.now(), sortIndex });
  }

  return { create, rename, remove: notebook.deleteFolder };
}
