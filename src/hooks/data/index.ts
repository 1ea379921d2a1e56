export { useBackup } from './useBackup';
export { useBackupReminder } from './useBackupReminder';
export { useDeleted } from './useDeleted';
export { useNotebookQuery } from './useNotebookQuery';
export { usePagedRows } from './usePagedRows';
export { useSaveStatus } from './useSaveStatus';
export { useStorageUsed } from './useStorageUsed';
