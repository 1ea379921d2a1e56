export { useBackup } from './useBackup';
export { useBackupReminder } from './useBackupReminder';
export { useDeleted } from './useDeleted';
export { useNotebookQuery } from './useNotebookQuery';
export { usePagedRows } from './usePagedRows';
export { useSaveFailed } from './useSaveFailed';
export { useStorageUsed } from './useStorageUsed';
