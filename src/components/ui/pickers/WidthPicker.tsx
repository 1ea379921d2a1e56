import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { WIDTH_RANGE } from '@/constants';
import { AppText } from '../primitives/AppText';
import { IconButton } from '../primitives/IconButton';
import { Slider } from './Slider';

type WidthPickerProps = {
  value: number;
  color: string;
  onCommit: (value: number) => void;
};

export function WidthPicker({ value, color, onCommit }: WidthPickerProps) {
  const [dragged, setDragged] = useState<number | null>(null);
  const size = dragged ?? value;

  function commit(next: number) {
    setDragged(null);
    onCommit(next);
  }

  return (
    <>
      <View
        aria-hidden
        className="my-2 h-32 items-center justify-center overflow-hidden rounded-card border border-outline-variant bg-surface-container-lowest"
      >
        <Svg width={260} height={100}>
          <Path
            d="M28 62C70 8 100 22 130 50s60 42 102-12"
            fill="none"
            stroke={color}
            strokeWidth={size}
            strokeLinecap="round"
          />
        </Svg>
        <AppText variant="title" className="absolute right-3 top-2">
          {size}
        </AppText>
      </View>
      <View className="-mx-3 flex-row items-center">
        <IconButton
          label="Smaller"
          icon="minus"
          disabled={size <= WIDTH_RANGE.min}
          onPress={() => commit(Math.max(WIDTH_RANGE.min, size - 1))}
        />
        <View className="flex-1">
          <Slider label="Width" value={size} range={WIDTH_RANGE} onChange={setDragged} onCommit={commit} />
        </View>
        <IconButton
          label="Larger"
          icon="plus"
          disabled={size >= WIDTH_RANGE.max}
          onPress={() => commit(Math.min(WIDTH_RANGE.max, size + 1))}
        />
      </View>
    </>
  );
}
