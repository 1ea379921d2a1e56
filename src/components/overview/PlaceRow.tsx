import { View } from 'react-native';
import { AppText, IconButton, MenuButton, Touchable } from '@/components/ui';
import type { PictureSource } from '@/hooks/overview';
import type { Point } from '@/types';
import { shieldTap } from '@/utils/taps';
import { Picture } from './Picture';

type PlaceRowProps = {
  name: string;
  picture: PictureSource;
  index: number;
  count: number;
  onPress: () => void;
  onMove: (from: number, to: number) => void;
  onMenu: (at: Point) => void;
};

export function PlaceRow({ name, picture, index, count, onPress, onMove, onMenu }: PlaceRowProps) {
  function moveBy(rows: number) {
    // A second tap would move the neighbour back.
    shieldTap();
    onMove(index, index + rows);
  }

  return (
    <View className="flex-row items-center">
      <Touchable
        aria-label={`${name}, place ${index + 1}`}
        onPress={onPress}
        onMenu={onMenu}
        className="flex-1 flex-row items-center gap-3 rounded-card p-1"
      >
        <Picture source={picture} className="h-14 w-14 overflow-hidden rounded-xl border border-outline-variant p-1" />
        <AppText variant="action" numberOfLines={2} className="flex-1">
          {name}
        </AppText>
      </Touchable>
      <IconButton label={`Move ${name} up`} icon="up" disabled={index === 0} onPress={() => moveBy(-1)} />
      <IconButton label={`Move ${name} down`} icon="down" disabled={index === count - 1} onPress={() => moveBy(1)} />
      <MenuButton label={`Options for ${name}`} onMenu={onMenu} />
    </View>
  );
}
