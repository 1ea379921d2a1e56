import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  GestureDetector,
  GestureStateManager,
  usePanGesture,
  useSimultaneousGestures,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { feedLoop, type FrameLoopRef } from '@/session';
import { evenedPressure, NORMAL_PRESSURE } from './pressure';
import { hearMain, hearPressure, hearProbe, stopWaiting, type Outlets, type Report, type Sorting } from './sortTouches';

type TouchAreaProps = { loop: FrameLoopRef; children: ReactElement };

const NORMAL = Platform.OS === 'ios' ? NORMAL_PRESSURE.applePencil : NORMAL_PRESSURE.android;

/** A pan that only passes on its raw touches: the built-in pan and pinch lose the start of a movement. */
function rawTouches(sorting: SharedValue<Sorting>, outlets: Outlets, isProbe: boolean) {
  const hear = (report: Report) => {
    'worklet';
    if (isProbe) hearProbe(sorting.get(), outlets, report);
    else hearMain(sorting.get(), outlets, report);
  };
  return {
    minDistance: 0,
    maxPointers: 20,
    onTouchesDown: ({ changedTouches: touches, allTouches, handlerTag: tag }: GestureTouchEvent) => {
      'worklet';
      hear({ type: 'down', touches, tag, areAlone: allTouches.length === touches.length });
      requestAnimationFrame(() => stopWaiting(sorting.get(), outlets));
    },
    onTouchesMove: (event: GestureTouchEvent) => {
      'worklet';
      hear({ type: 'move', touches: event.changedTouches });
    },
    onTouchesUp: (event: GestureTouchEvent) => {
      'worklet';
      hear({ type: 'up', touches: event.changedTouches });
    },
    onTouchesCancel: () => {
      'worklet';
      hear({ type: 'cancel' });
    },
  };
}

function configsFor(loop: FrameLoopRef, sorting: SharedValue<Sorting>) {
  const outlets: Outlets = {
    feed: (input) => {
      'worklet';
      feedLoop(loop, input);
    },
    dismiss: GestureStateManager.fail,
  };
  const press = ({ stylusData }: { stylusData?: { pressure: number } }) => {
    'worklet';
    hearPressure(sorting.get(), outlets, stylusData ? evenedPressure(stylusData.pressure, NORMAL) : undefined);
  };
  return {
    main: rawTouches(sorting, outlets, false),
    probe: { ...rawTouches(sorting, outlets, true), onBegin: press, onUpdate: press },
  };
}

/** Feeds the touches on its child to the frame loop, on the UI thread. */
export function TouchArea({ loop, children }: TouchAreaProps) {
  const sorting = useSharedValue<Sorting>({ waiting: [], probe: null });
  const { main, probe } = useMemo(() => configsFor(loop, sorting), [loop, sorting]);
  const gesture = useSimultaneousGestures(usePanGesture(main), usePanGesture(probe));
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
