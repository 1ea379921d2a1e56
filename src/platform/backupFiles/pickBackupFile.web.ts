import type { BackupFile } from '@/types/notebook';

const CHUNK_BYTES = 1024 * 1024;

/** Null when the picker is dismissed. */
export async function pickBackupFile(): Promise<BackupFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const file = input.files?.item(0);
  if (!file) return null;
  return {
    size: file.size,
    async *chunks() {
      for (let start = 0; start < file.size; start += CHUNK_BYTES) {
        yield new Uint8Array(await file.slice(start, start + CHUNK_BYTES).arrayBuffer());
      }
    },
  };
}
