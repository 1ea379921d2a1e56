import { PointerType } from 'react-native-gesture-handler';
import type { Waypoint } from '@/engine';
import type { Point } from '@/types';

/** Phones report one pointer type for a whole gesture, which says nothing about the touches that join it. */
export function isStylusTouch(pointerType: PointerType, isFirst: boolean): boolean {
  'worklet';
  return isFirst && pointerType === PointerType.STYLUS;
}

/** On phones the gesture handler passes on no samples from between two frames. */
export function waypointsTo(_at: Point): Waypoint[] {
  'worklet';
  return [];
}

/** On phones the gesture handler passes on no event's time. */
export function eventTime(): number | undefined {
  'worklet';
  return undefined;
}
