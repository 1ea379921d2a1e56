import { useMemo } from 'react';
import { State, usePanGesture, type GestureTouchEvent, type PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { feedLoop, type FrameLoopRef } from '@/session';
import { eventTime, isStylusTouch, waypointsTo } from './pointerDetails';

type PanEvent = { pointerType: PointerType; stylusData?: { pressure: number } };

function land(loop: FrameLoopRef, { allTouches, changedTouches }: GestureTouchEvent, pointerType: PointerType) {
  'worklet';
  changedTouches.forEach(({ id, x, y }, index) => {
    const isFirst = index === 0 && allTouches.length === changedTouches.length;
    feedLoop(loop, {
      type: 'down',
      id,
      at: { x, y },
      isFirst,
      isStylus: isStylusTouch(pointerType, isFirst),
      time: eventTime(),
    });
  });
}

function press(loop: FrameLoopRef, { stylusData }: PanEvent) {
  'worklet';
  if (stylusData) feedLoop(loop, { type: 'pressure', value: stylusData.pressure });
}

/** One gesture's raw touches: the built-in pan and pinch lose the start of a movement. */
export function useTouchGesture(loop: FrameLoopRef) {
  const unlanded = useSharedValue<GestureTouchEvent | null>(null);
  const config = useMemo(
    () => ({
      minDistance: 0,
      maxPointers: 20,
      onTouchesDown: (event: GestureTouchEvent) => {
        'worklet';
        // Until the gesture has begun, Android still reports the pointer type of the one before.
        if (event.state === State.UNDETERMINED) unlanded.set(event);
        else land(loop, event, event.pointerType);
      },
      onBegin: (event: PanEvent) => {
        'worklet';
        const touches = unlanded.get();
        unlanded.set(null);
        if (touches) land(loop, touches, event.pointerType);
        press(loop, event);
      },
      onUpdate: (event: PanEvent) => {
        'worklet';
        press(loop, event);
      },
      onTouchesMove: (event: GestureTouchEvent) => {
        'worklet';
        for (const { id, x, y } of event.changedTouches) {
          feedLoop(loop, { type: 'move', id, at: { x, y }, via: waypointsTo({ x, y }), time: eventTime() });
        }
      },
      onTouchesUp: (event: GestureTouchEvent) => {
        'worklet';
        for (const { id, x, y } of event.changedTouches)
          feedLoop(loop, { type: 'up', id, at: { x, y }, time: eventTime() });
      },
      onTouchesCancel: () => {
        'worklet';
        feedLoop(loop, { type: 'cancel', time: eventTime() });
      },
    }),
    [loop, unlanded],
  );
  return usePanGesture(config);
}
