import { useState } from 'react';
import { View } from 'react-native';
import { AppText, IconButton, Slider } from '@/components/ui';
import { FONT_SIZE_RANGE, QUICK_SIZES, WIDTH_RANGE } from '@/constants';
import type { ShownStyle } from '@/engine';
import type { Restyle } from '@/model';
import { SizeGlyph } from './SizeGlyph';

type SizeDrawerProps = { shown: ShownStyle; onRestyle: (style: Restyle) => void };

export function SizeDrawer({ shown, onRestyle }: SizeDrawerProps) {
  const [dragged, setDragged] = useState<number | null>(null);
  const size = dragged ?? Math.round(shown.size);
  const isText = shown.sizeOf === 'text';

  function commit(next: number) {
    setDragged(null);
    onRestyle(isText ? { fontSize: next } : { width: next });
  }

  return (
    <>
      {Object.entries(QUICK_SIZES[shown.sizeOf]).map(([label, quick]) => (
        <IconButton key={label} label={label} selected={quick === size} onPress={() => commit(quick)}>
          <SizeGlyph size={quick} isText={isText} />
        </IconButton>
      ))}
      <View className="w-40 pl-1">
        <Slider
          label={isText ? 'Text size' : 'Width'}
          value={size}
          range={isText ? FONT_SIZE_RANGE : WIDTH_RANGE}
          onChange={setDragged}
          onCommit={commit}
        />
      </View>
      <AppText aria-hidden variant="detail" allowFontScaling={false} className="w-8 text-center">
        {size}
      </AppText>
    </>
  );
}
