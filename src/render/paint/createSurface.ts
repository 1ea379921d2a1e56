import { Skia, type SkSurface } from '@shopify/react-native-skia';

/** A CPU surface, whose snapshots any thread may draw. Null when there is no memory for it. */
export function createSurface(width: number, height: number): SkSurface | null {
  'worklet';
  return Skia.Surface.Make(width, height);
}
