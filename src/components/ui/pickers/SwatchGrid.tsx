import { View } from 'react-native';
import { InkDot } from '../primitives/InkDot';
import { toggleState } from '../primitives/toggleState';
import { Touchable } from '../primitives/Touchable';

type SwatchGridProps = {
  swatches: readonly { name: string; color: string }[];
  chosen: string;
  shownAs: (color: string) => string;
  onPick: (color: string) => void;
};

export function SwatchGrid({ swatches, chosen, shownAs, onPick }: SwatchGridProps) {
  return (
    <View className="-mx-1.5 flex-row flex-wrap">
      {swatches.map(({ name, color }) => (
        <Touchable
          key={name}
          aria-label={name}
          onPress={() => onPick(color)}
          className="h-12 w-[12.5%] min-w-12 grow-0 items-center justify-center rounded-full"
          {...toggleState(color === chosen)}
        >
          {color === chosen && <View className="absolute h-11 w-11 rounded-full border-2 border-primary" />}
          <InkDot color={shownAs(color)} size={34} />
        </Touchable>
      ))}
    </View>
  );
}
