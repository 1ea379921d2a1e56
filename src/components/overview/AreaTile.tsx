import { View } from 'react-native';
import { PaperCard } from '@/components/ui';
import type { PictureSource } from '@/hooks/overview';
import { NumberTag } from './NumberTag';
import { Picture } from './Picture';

type AreaTileProps = { number: number; picture: PictureSource; onPress: () => void };

export function AreaTile({ number, picture, onPress }: AreaTileProps) {
  const label = `Area ${number}`;
  return (
    <View className="p-1">
      <PaperCard id={label} label={label} onPress={onPress} className="">
        <Picture source={picture} className="min-h-12 p-2" style={{ aspectRatio: 5 / 4 }} />
        <NumberTag number={number} style={{ right: 4, bottom: 4 }} />
      </PaperCard>
    </View>
  );
}
