import { useWindowDimensions, View } from 'react-native';
import { InkDot } from '../primitives/InkDot';
import { toggleState } from '../primitives/toggleState';
import { Touchable } from '../primitives/Touchable';

/** The narrowest window in which eight swatches each get a 48 dp target. */
const EIGHT_ACROSS_FROM = 404;

type SwatchGridProps = {
  swatches: readonly { name: string; color: string }[];
  chosen: string;
  shownAs: (color: string) => string;
  onPick: (color: string) => void;
};

export function SwatchGrid({ swatches, chosen, shownAs, onPick }: SwatchGridProps) {
  const { width } = useWindowDimensions();
  const columns = width >= EIGHT_ACROSS_FROM ? 'w-[12.5%]' : 'w-[16.66%]';
  return (
    <View className="-mx-2.5 flex-row flex-wrap">
      {swatches.map(({ name, color }) => (
        <Touchable
          key={name}
          aria-label={name}
          onPress={() => onPick(color)}
          className={`h-12 items-center justify-center rounded-full ${columns}`}
          {...toggleState(color === chosen)}
        >
          {color === chosen && <View className="absolute h-11 w-11 rounded-full border-2 border-primary" />}
          <InkDot color={shownAs(color)} size={34} />
        </Touchable>
      ))}
    </View>
  );
}
