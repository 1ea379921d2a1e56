import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Bounds } from '@/types';

type ClearAreaProps = { onLayout: (clear: Bounds) => void; children: ReactNode };

/** The part of the screen between the controls. Touches fall through it to the canvas. */
export function ClearArea({ onLayout, children }: ClearAreaProps) {
  const { left, right } = useSafeAreaInsets();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { x, y, width, height } = layout;
    if (width > 0) onLayout({ minX: x, minY: y, maxX: x + width, maxY: y + height });
  }

  return (
    <View
      pointerEvents="box-none"
      className="flex-1"
      style={{ marginLeft: left, marginRight: right }}
      onLayout={handleLayout}
    >
      {children}
    </View>
  );
}
