import { View } from 'react-native';

import { AppText, Button, Icon } from '@/components/ui';
import { KEPT_DAYS } from '@/constants';
import { useToday } from '@/hooks/shell';
import type { DeletedRecord } from '@/types';
import { countOf } from '@/utils/format';
import { daysSince } from '@/utils/time';

const KINDS = { note: { noun: 'Note', icon: 'notes' }, board: { noun: 'Board', icon: 'boards' } } as const;

type Props = { record: DeletedRecord; onRestore: () => void; onErase: () => void };

export function DeletedRow({ record, onRestore, onErase }: Props) {
  const { noun, icon } = KINDS[record.kind];
  const daysLeft = KEPT_DAYS - daysSince(record.deletedAt, useToday());

  return (
    <View
      role="group"
      aria-label={record.title}
      className="ml-6 mr-3 flex-row flex-wrap items-center border-b border-outline-variant"
    >
      <View className="grow basis-72 flex-row items-center gap-4 pt-3 sm:pb-3">
        <Icon name={icon} color="primary" />
        <View className="flex-1">
          <AppText variant="title" numberOfLines={2}>
            {record.title}
          </AppText>
          <AppText variant="caption" tone="onSurfaceVariant">
            {noun} · {daysLeft > 0 ? `${countOf(daysLeft, 'day')} left` : 'goes today'}
          </AppText>
        </View>
      </View>
      <View className="ml-[22px] shrink flex-row flex-wrap">
        <Button label="Restore" kind="text" onPress={onRestore} />
        <Button label="Delete for good" kind="danger" onPress={onErase} />
      </View>
    </View>
  );
}
