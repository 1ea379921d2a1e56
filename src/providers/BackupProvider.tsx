import { createContext, use, type ReactNode } from 'react';
import { pickBackupFile } from '@/platform/backupFiles';

const BackupContext = createContext(pickBackupFile);

type BackupProviderProps = { children: ReactNode };

export function BackupProvider({ children }: BackupProviderProps) {
  return <BackupContext value={pickBackupFile}>{children}</BackupContext>;
}

export function useBackupPicker() {
  return use(BackupContext);
}
