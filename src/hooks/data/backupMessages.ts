import type { BackupReport, RecordCounts, RestoreReport } from '@/types/notebook';
import { countOf } from '@/utils/format';

function listCounts({ notes, boards, folders }: RecordCounts): string {
  const parts = Object.entries({ note: notes, board: boards, folder: folders })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => countOf(count, noun));
  return parts.join(', ').replace(/, (?!.*, )/, ' and ');
}

export function describeRestore({ added, copies, skipped }: RestoreReport, hasSettings: boolean): string {
  const additions = listCounts(added);
  if (!additions && hasSettings) return 'Your settings are back. Nothing else was missing.';
  if (!additions) return skipped > 0 ? 'Everything in this backup was already here.' : 'This backup is empty.';
  const sentences = [`Added ${additions}.`];
  if (copies > 0) sentences.push(`${copies} differed from yours and came as ${copies === 1 ? 'a copy' : 'copies'}.`);
  if (skipped > 0) sentences.push(`Skipped ${skipped} that you already had.`);
  if (hasSettings) sentences.push('Your settings came too.');
  return sentences.join(' ');
}

export function describeBackup({ written, damaged }: BackupReport): string {
  const contents = `It holds ${listCounts(written) || 'nothing yet'}. Keep it somewhere other than this device.`;
  return damaged > 0 ? `${contents} Left out because of damage: ${countOf(damaged, 'item')}.` : contents;
}
