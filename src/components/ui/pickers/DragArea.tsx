import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import type { Point } from '@/types';
import { clamp } from '@/utils/geometry';

/** Positions run from 0 to 1 across and down. */
type DragAreaProps = ViewProps & { onMove: (at: Point) => void; onRelease: (at: Point) => void; children: ReactNode };

export function DragArea({ onMove, onRelease, children, ...rest }: DragAreaProps) {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const positionOf = ({ changedTouches: [{ x, y }] }: GestureTouchEvent) => ({
    x: clamp(x / size.width, 0, 1),
    y: clamp(y / size.height, 0, 1),
  });
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onTouchesDown: (event) => onMove(positionOf(event)),
    onTouchesMove: (event) => onMove(positionOf(event)),
    onTouchesUp: (event) => onRelease(positionOf(event)),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} {...rest}>
        {children}
      </View>
    </GestureDetector>
  );
}
