import { PointerType } from 'react-native-gesture-handler';

/** Phones report one pointer type for a whole gesture, which says nothing about the touches that join it. */
export function isStylusTouch(pointerType: PointerType, isFirst: boolean): boolean {
  'worklet';
  return isFirst && pointerType === PointerType.STYLUS;
}
