export { useBackup } from './useBackup';
export { useNotebookQuery } from './useNotebookQuery';
export { usePagedRows } from './usePagedRows';
export { useSaveFailed } from './useSaveFailed';
export { useStorageUsed } from './useStorageUsed';
