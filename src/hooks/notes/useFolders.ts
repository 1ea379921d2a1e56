import { useNotebookQuery } from '@/hooks/data';
import type { Notebook } from '@/storage';
import type { FolderSummary } from '@/types';

const NO_FOLDERS: readonly FolderSummary[] = [];
const readFolders = (notebook: Notebook) => notebook.listFolders();

export function useFolders() {
  const { data, ...status } = useNotebookQuery(['folders'], readFolders);
  return { folders: data ?? NO_FOLDERS, ...status };
}
