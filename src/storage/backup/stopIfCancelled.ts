import type { BackupJob } from '@/types/notebook';

/** React Native's signals have no `throwIfAborted`. */
export function stopIfCancelled({ signal }: BackupJob): void {
  if (signal.aborted) throw new Error('Cancelled.');
}
