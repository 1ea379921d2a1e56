import { Dialog, ProgressBar, SettingGroup, PreferenceLine } from '@/components/ui';
import { useBackup, useStorageUsed } from '@/hooks/data';
import { useLastBackup } from '@/hooks/backup/useLastBackup';
import { useOpenOnce } from '@/hooks/shell';
import { formatBytes, formatDate } from '@/utils/format';

const JOB_TITLES = { backup: 'Backing up', restore: 'Restoring' };

export function StorageSettings() {
  const { data: bytes, failed } = useStorageUsed();
  const { job, result, backUp, restore, cancel, dismiss } = useBackup();
  const [lastBackupAt] = useLastBackup();
  const openOnce = useOpenOnce();
  const whileUnknown = failed ? 'Unknown' : '';

  return (
    <>
      <SettingGroup title="Storage">
        <PreferenceLine
          icon="storage"
          label="Storage used"
          value={bytes === undefined ? whileUnknown : formatBytes(bytes)}
        />
        <PreferenceLine
          icon="history"
          label="Last backup"
          value={lastBackupAt === null ? 'Never' : formatDate(lastBackupAt)}
        />
        <PreferenceLine icon="download" label="Back up to a file" onPress={backUp} />
        <PreferenceLine icon="upload" label="Restore from a file" onPress={restore} />
        <PreferenceLine icon="trash" label="Recently deleted" onPress={() => openOnce(() => '/deleted')} />
      </SettingGroup>
      {job && !result && (
        <Dialog open title={JOB_TITLES[job.kind]} actions={[]} onClose={cancel}>
          <ProgressBar label={JOB_TITLES[job.kind]} fraction={job.fraction} />
        </Dialog>
      )}
      {result && (
        <Dialog
          open
          title={result.title}
          message={result.message}
          actions={result.action ? [result.action] : []}
          closeLabel={result.action ? 'Cancel' : 'OK'}
          onClose={dismiss}
        />
      )}
    </>
  );
}
