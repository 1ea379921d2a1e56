import { File, FileMode } from 'expo-file-system';
import type { BackupFile } from '@/types/notebook';

const CHUNK_BYTES = 128 * 1024;

/** Null when the picker is dismissed. Any type is offered, because neither system has one for JSON Lines. */
export async function pickBackupFile(): Promise<BackupFile | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (!file) return null;
  return {
    size: file.size,
    async *chunks() {
      const handle = file.open(FileMode.ReadOnly);
      try {
        for (let bytes; (bytes = await handle.readBytes(CHUNK_BYTES)).length > 0;) yield bytes;
      } finally {
        handle.close();
      }
    },
  };
}
