import { useRemembered } from '@/hooks/shell/useRemembered';
import { timeSchema } from '@/model';

const lastBackupSchema = timeSchema.nullable().catch(null);

/** When a backup last left the app on this device, or null for never; and a way to set that. */
export const useLastBackup = () => useRemembered('lastBackupAt', lastBackupSchema);
