import { useMemo } from 'react';
import { usePanGesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { feedLoop, type FrameLoopRef } from '@/hooks/board';
import { isStylusTouch } from './isStylusTouch';

/** One gesture's raw touches: the built-in pan and pinch lose the start of a movement. */
export function useTouchGesture(loop: FrameLoopRef) {
  const config = useMemo(() => {
    const press = ({ stylusData }: { stylusData?: { pressure: number } }) => {
      'worklet';
      if (stylusData) feedLoop(loop, { type: 'pressure', value: stylusData.pressure });
    };
    return {
      minDistance: 0,
      maxPointers: 20,
      onBegin: press,
      onUpdate: press,
      onTouchesDown: (event: GestureTouchEvent) => {
        'worklet';
        // Should a lift ever go unreported, its touch must not count as a finger for ever.
        if (event.allTouches.length === event.changedTouches.length) feedLoop(loop, { type: 'release' });
        const isStylus = isStylusTouch(event);
        for (const { id, x, y } of event.changedTouches) feedLoop(loop, { type: 'down', id, at: { x, y }, isStylus });
      },
      onTouchesMove: (event: GestureTouchEvent) => {
        'worklet';
        for (const { id, x, y } of event.changedTouches) feedLoop(loop, { type: 'move', id, at: { x, y } });
      },
      onTouchesUp: (event: GestureTouchEvent) => {
        'worklet';
        for (const { id, x, y } of event.changedTouches) feedLoop(loop, { type: 'up', id, at: { x, y } });
      },
      onTouchesCancel: () => {
        'worklet';
        feedLoop(loop, { type: 'cancel' });
      },
    };
  }, [loop]);
  return usePanGesture(config);
}
