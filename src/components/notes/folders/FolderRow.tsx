import { View } from 'react-native';

import { AppText, Icon, IconButton } from '@/components/ui';
import type { FolderSummary } from '@/types';
import { countOf } from '@/utils/format';

type Props = { folder: FolderSummary; onRename: () => void; onDelete: () => void };

export function FolderRow({ folder, onRename, onDelete }: Props) {
  return (
    <View className="ml-6 mr-3 flex-row items-center border-b border-outline-variant py-2">
      <Icon name="folder" color="primary" />
      <View className="flex-1 pl-4">
        <AppText variant="title" numberOfLines={2}>
          {folder.name}
        </AppText>
        <AppText variant="caption" tone="onSurfaceVariant">
          {countOf(folder.noteCount, 'note')}
        </AppText>
      </View>
      <IconButton label={`Rename ${folder.name}`} icon="rename" onPress={onRename} />
      <IconButton label={`Delete ${folder.name}`} icon="trash" onPress={onDelete} />
    </View>
  );
}
