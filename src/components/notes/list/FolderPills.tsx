import { View } from 'react-native';

import { IconButton, Pill, PillRow } from '@/components/ui';
import type { Folder } from '@/types';

type Props = {
  folders: readonly Folder[];
  chosenId: string | null;
  onChoose: (folderId: string | null) => void;
  onManage: () => void;
};

export function FolderPills({ folders, chosenId, onChoose, onManage }: Props) {
  return (
    <View className="flex-row items-center pr-2">
      <View className="flex-1">
        <PillRow>
          <Pill label="All" selected={chosenId === null} onPress={() => onChoose(null)} />
          {folders.map(({ id, name }) => (
            <Pill key={id} label={name} selected={id === chosenId} onPress={() => onChoose(id)} />
          ))}
        </PillRow>
      </View>
      <IconButton label="Manage folders" icon="moreHorizontal" onPress={onManage} />
    </View>
  );
}
