import { useState } from 'react';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FONT_SIZE_RANGE, WIDTH_RANGE } from '@/constants';
import { TYPEFACES } from '@/theme';
import { AppText } from '../primitives/AppText';
import { IconButton } from '../primitives/IconButton';
import { Slider } from './Slider';

export type SizePickerProps = {
  kind: 'width' | 'text';
  value: number;
  color: string;
  onCommit: (value: number) => void;
};

export function SizePicker({ kind, value, color, onCommit }: SizePickerProps) {
  const [dragged, setDragged] = useState<number | null>(null);
  const size = dragged ?? value;
  const isText = kind === 'text';
  const range = isText ? FONT_SIZE_RANGE : WIDTH_RANGE;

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
        {isText ? (
          <Text allowFontScaling={false} style={{ color, fontFamily: TYPEFACES.board, fontSize: size }}>
            Aa
          </Text>
        ) : (
          <Svg width={260} height={100}>
            <Path
              d="M28 62C70 8 100 22 130 50s60 42 102-12"
              fill="none"
              stroke={color}
              strokeWidth={size}
              strokeLinecap="round"
            />
          </Svg>
        )}
        <AppText variant="title" className="absolute right-3 top-2">
          {size}
        </AppText>
      </View>
      <View className="-mx-3 flex-row items-center">
        <IconButton
          label="Smaller"
          icon="minus"
          disabled={size <= range.min}
          onPress={() => commit(Math.max(range.min, size - 1))}
        />
        <View className="flex-1">
          <Slider
            label={isText ? 'Text size' : 'Width'}
            value={size}
            range={range}
            onChange={setDragged}
            onCommit={commit}
          />
        </View>
        <IconButton
          label="Larger"
          icon="plus"
          disabled={size >= range.max}
          onPress={() => commit(Math.min(range.max, size + 1))}
        />
      </View>
    </>
  );
}
