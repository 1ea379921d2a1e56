import { Dialog } from '@/components/ui';
import type { DeletedRecord } from '@/types';
import { countOf } from '@/utils/format';

const MOST_NAMED = 5;

function namesOf(records: readonly DeletedRecord[]): string {
  const names = records.slice(0, MOST_NAMED).map(({ title }) => `“${title}”`);
  if (records.length > MOST_NAMED) names.push(`${(records.length - MOST_NAMED).toLocaleString()} more`);
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

function countsOf(records: readonly DeletedRecord[]): string {
  if (records.length === 1) return `this ${records[0].kind}`;
  return ['note', 'board']
    .flatMap((noun) => {
      const { length } = records.filter(({ kind }) => kind === noun);
      return length > 0 ? countOf(length, noun) : [];
    })
    .join(' and ');
}

type Props = { records: readonly DeletedRecord[]; onErase: () => void; onClose: () => void };

export function EraseDialog({ records, onErase, onClose }: Props) {
  return (
    <Dialog
      open
      title={`Delete ${countsOf(records)} for good?`}
      message={`${namesOf(records)} can't be brought back afterwards.`}
      actions={[{ label: 'Delete for good', kind: 'danger', onPress: onErase }]}
      onClose={onClose}
    />
  );
}
