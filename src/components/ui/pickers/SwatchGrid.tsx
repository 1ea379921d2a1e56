import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { toggleState } from '../primitives/toggleState';
import { Touchable } from '../primitives/Touchable';

/** The narrowest window in which eight swatches each get a 48 dp target. */
const EIGHT_ACROSS_FROM = 388;

type SwatchGridProps = {
  swatches: readonly { name: string; color: string }[];
  chosen: string;
  renderDot: (color: string, size: number) => ReactNode;
  onPick: (color: string) => void;
};

export function SwatchGrid({ swatches, chosen, renderDot, onPick }: SwatchGridProps) {
  // Just short of an eighth: a phone adds the shares up in floats, and would wrap the last.
  const columns = useWindowDimensions().width >= EIGHT_ACROSS_FROM ? 'w-[12.499%]' : 'w-1/4';
  return (
    <View className="-mx-[18px] flex-row flex-wrap">
      {swatches.map(({ name, color }) => (
        <Touchable
          key={name}
          aria-label={name}
          onPress={() => onPick(color)}
          className={`h-12 items-center justify-center rounded-full ${columns}`}
          {...toggleState(color === chosen)}
        >
          {color === chosen && <View className="absolute h-11 w-11 rounded-full border-2 border-primary" />}
          {renderDot(color, 38)}
        </Touchable>
      ))}
    </View>
  );
}
