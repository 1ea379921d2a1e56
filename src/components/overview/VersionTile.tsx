import { View } from 'react-native';
import { AppText, PaperCard, ProgressBar } from '@/components/ui';
import type { PictureSource } from '@/hooks/overview';
import type { BoardVersion } from '@/types';
import { formatMoment } from '@/utils/format';
import { Picture } from './Picture';

type VersionTileProps = { version: BoardVersion; picture: PictureSource; isOpening: boolean; onPress: () => void };

export function VersionTile({ version, picture, isOpening, onPress }: VersionTileProps) {
  const moment = formatMoment(version.updatedAt);
  return (
    <PaperCard id={String(version.id)} label={`Version of ${moment}`} onPress={onPress} className="">
      <Picture source={picture} className="border-b border-outline-variant" style={{ aspectRatio: 4 / 3 }} />
      <View className="flex-row items-center gap-1 px-3 pb-2 pt-2.5">
        <AppText variant="action" className="flex-1">
          {moment}
        </AppText>
        {isOpening && <ProgressBar label="Opening this version" fraction={null} />}
      </View>
    </PaperCard>
  );
}
