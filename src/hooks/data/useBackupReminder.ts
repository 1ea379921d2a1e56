import { useCallback } from 'react';
import { useLastBackup } from '@/hooks/backup/useLastBackup';
import { useRemembered } from '@/hooks/shell/useRemembered';
import { useToday } from '@/hooks/shell/useToday';
import { timeSchema } from '@/model';
import type { Notebook } from '@/storage';
import { daysSince } from '@/utils/time';
import { useNotebookQuery } from './useNotebookQuery';

const DUE_AFTER_DAYS = 30;
const pauseSchema = timeSchema.catch(0);

/** When the reminder was last put off for 30 days, by dismissing it or by a restore; and a way to set that. */
export const useReminderPause = () => useRemembered('backupReminderPausedAt', pauseSchema);

/** Due when some work has gone 30 days without a backup. */
export function useBackupReminder() {
  const today = useToday();
  const backedUpAt = useLastBackup()[0] ?? 0;
  const [pausedAt, setPausedAt] = useReminderPause();
  const read = useCallback((notebook: Notebook) => notebook.oldestChangeSince(backedUpAt), [backedUpAt]);
  const changedAt = useNotebookQuery(['deleted'], read).data ?? 0;

  const isDue = changedAt > backedUpAt && daysSince(Math.max(changedAt, pausedAt), today) >= DUE_AFTER_DAYS;
  return { isDue, dismiss: () => setPausedAt(Date.now()) };
}
