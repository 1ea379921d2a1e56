import { useEffect, useRef, useState } from 'react';
import { useLastBackup } from '@/hooks/backup/useLastBackup';
import { choicesToAdopt } from '@/model/preferences';
import { pickBackupFile } from '@/platform/backupFiles';
import { output, type Destination, type StagedFile } from '@/platform/output';
import { useNotebook } from '@/providers/NotebookProvider';
import { usePreferences } from '@/providers/PreferencesProvider';
import type { BackupJob, BackupReport } from '@/types/notebook';
import { describeBackup, describeRestore } from './backupMessages';
import { useReminderPause } from './useBackupReminder';

type Progress = { readonly kind: 'backup' | 'restore'; readonly fraction: number | null };
type Result = {
  readonly title: string;
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
};

/** Each step renders the screen, which takes time from the work. */
const PROGRESS_STEP = 0.04;

function backupName(): string {
  const now = new Date();
  const day = [now.getFullYear(), now.getMonth() + 1, now.getDate()].map((part) => String(part).padStart(2, '0'));
  return `Notebook backup ${day.join('-')}`;
}

function describeFailure(kind: Progress['kind'], error: unknown): Result {
  if (kind === 'backup') return { title: "Couldn't back up", message: 'Free some space and try again.' };
  const cause = error instanceof Error ? error.message : 'The file could not be read.';
  return { title: "Couldn't restore", message: `${cause} Nothing was changed.` };
}

/** Runs one backup or restore at a time. Show `job` modally, because the notebook is busy until it ends. */
export function useBackup() {
  const notebook = useNotebook();
  const { preferences, setPreferences } = usePreferences();
  const [, setLastBackupAt] = useLastBackup();
  const [, pauseReminder] = useReminderPause();
  const [job, setJob] = useState<Progress | null>(null);
  const [result, setResult] = useState<Result | null>(null);
  const running = useRef<AbortController | null>(null);

  useEffect(() => () => running.current?.abort(), []);

  async function run(kind: Progress['kind'], work: (job: BackupJob) => Promise<void>) {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    setResult(null);
    setJob({ kind, fraction: null });
    let shown = -Infinity;
    function onProgress(fraction: number) {
      if (!signal.aborted && fraction >= shown + PROGRESS_STEP) setJob({ kind, fraction: (shown = fraction) });
    }
    await work({ signal, onProgress }).catch((error: unknown) => {
      if (!signal.aborted) setResult(describeFailure(kind, error));
    });
    if (!signal.aborted) end();
  }

  function end() {
    running.current = null;
    setJob(null);
  }

  /** Answers at once. The notebook stops at its next step. */
  function cancel() {
    running.current?.abort();
    end();
  }

  async function deliver(file: StagedFile, report: BackupReport, destination: Destination) {
    const delivery = await file.deliver(destination).catch(() => null);
    if (delivery === 'dismissed') return;
    if (delivery) {
      setLastBackupAt(Date.now());
      return setResult({
        title: delivery === 'saved' ? 'Backup saved' : 'Backup made',
        message: describeBackup(report),
      });
    }
    const share = { label: 'Share', onPress: () => void deliver(file, report, 'share') };
    const canShare = destination === 'save' && output.destinationsFor('jsonl').includes('share');
    const message = canShare ? 'You can share the file instead.' : 'Please try again.';
    setResult({ title: "Couldn't save the backup", message, action: canShare ? share : undefined });
  }

  const backUp = () =>
    run('backup', async (backupJob) => {
      const { file, report } = await notebook.writeBackup(
        (chunks) => output.stageFile({ name: backupName(), type: 'jsonl' }, chunks),
        backupJob,
        preferences,
      );
      if (!backupJob.signal.aborted) await deliver(file, report, 'save');
    });

  async function restore() {
    const file = await pickBackupFile();
    if (!file) return;
    await run('restore', async (restoreJob) => {
      const report = await notebook.restoreBackup(file, restoreJob);
      pauseReminder(Date.now());
      const adopted = report.preferences ? choicesToAdopt(preferences, report.preferences) : {};
      const hasSettings = Object.keys(adopted).length > 0;
      if (hasSettings) setPreferences(adopted);
      setResult({ title: 'Restored', message: describeRestore(report, hasSettings) });
    });
  }

  return { job, result, backUp, restore, cancel, dismiss: () => setResult(null) };
}
