import { PointerType, type GestureTouchEvent } from 'react-native-gesture-handler';

export function isStylusTouch(event: GestureTouchEvent): boolean {
  'worklet';
  return event.pointerType === PointerType.STYLUS;
}
