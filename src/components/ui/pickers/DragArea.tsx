import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { I18nManager, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import type { Point, Size } from '@/types';
import { clamp } from '@/utils/geometry';
import { useFlingGuard } from './useFlingGuard';

/** Positions run from 0 to 1 across and down. */
type DragHandlers = { onMove: (at: Point) => void; onRelease: (at: Point) => void };

// Apart from the hook call, where Babel would turn these callbacks into worklets.
function dragWithin(size: Size, { onMove, onRelease }: DragHandlers) {
  const reportTo = (handle: (at: Point) => void) => (event: GestureTouchEvent) => {
    const [{ x, y }] = event.changedTouches;
    handle({ x: clamp(x / size.width, 0, 1), y: clamp(y / size.height, 0, 1) });
  };
  return {
    disableReanimated: true,
    minDistance: 0,
    onTouchesDown: reportTo(onMove),
    onTouchesMove: reportTo(onMove),
    onTouchesUp: reportTo(onRelease),
  };
}

type DragAreaProps = ViewProps & DragHandlers & { children: ReactNode };

export function DragArea({ onMove, onRelease, children, ...rest }: DragAreaProps) {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const gesture = usePanGesture(dragWithin(size, { onMove, onRelease }));
  const view = useRef<ComponentRef<typeof View>>(null);
  useFlingGuard(view);
  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={view}
        collapsable={false}
        style={I18nManager.isRTL && { direction: 'ltr' }}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        {...rest}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
