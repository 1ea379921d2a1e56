import { device } from '@/platform/device';
import { useNotebook } from '@/providers/NotebookProvider';
import { useToast } from '@/providers/ToastProvider';
import type { Folder, FolderDeleteMode } from '@/types';

export function useFolderActions(folders: readonly Folder[]) {
  const notebook = useNotebook();
  const toast = useToast();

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

  function remove(id: string, mode: FolderDeleteMode) {
    void notebook.deleteFolder(id, mode);
    toast('Folder deleted', { label: 'Undo', onPress: () => void notebook.restoreDeleted({ kind: 'folder', id }) });
  }

  return { create, rename, remove };
}
