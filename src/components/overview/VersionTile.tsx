import { View } from 'react-native';
import { AppText, PaperCard, ProgressBar } from '@/components/ui';
import type { PictureSource } from '@/hooks/overview';
import type { BoardVersion } from '@/types';
import { countOf, formatMoment } from '@/utils/format';
import { Picture } from './Picture';

type VersionTileProps = {
  version: BoardVersion;
  picture: PictureSource;
  itemCount?: number;
  isOpening: boolean;
  onPress: () => void;
};

export function VersionTile({ version, picture, itemCount, isOpening, onPress }: VersionTileProps) {
  const moment = formatMoment(version.updatedAt);
  return (
    <PaperCard id={String(version.id)} label={`Version of ${moment}`} onPress={onPress} className="">
      <Picture source={picture} className="border-b border-outline-variant" style={{ aspectRatio: 4 / 3 }} />
      <View className="flex-row items-center gap-1 px-3 pb-3 pt-2">
        <View className="flex-1">
          <AppText variant="action">{moment}</AppText>
          <AppText variant="caption" tone="onSurfaceVariant">
            {itemCount === undefined ? '…' : countOf(itemCount, 'item')}
          </AppText>
        </View>
        {isOpening && <ProgressBar label="Opening this version" fraction={null} />}
      </View>
    </PaperCard>
  );
}
