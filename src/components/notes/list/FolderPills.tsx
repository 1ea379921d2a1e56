import { View } from 'react-native';

import { IconButton, Pill, PillRow } from '@/components/ui';
import type { Shelf } from '@/hooks/notes';

type Props = { shelves: readonly Shelf[]; chosenKey: string; onChoose: (key: string) => void; onManage: () => void };

export function FolderPills({ shelves, chosenKey, onChoose, onManage }: Props) {
  return (
    <View className="flex-row items-center pr-2">
      <View className="flex-1">
        <PillRow>
          {shelves.map(({ key, name }) => (
            <Pill key={key} label={name} selected={key === chosenKey} onPress={() => onChoose(key)} />
          ))}
        </PillRow>
      </View>
      <IconButton label="Manage folders" icon="moreHorizontal" onPress={onManage} />
    </View>
  );
}
