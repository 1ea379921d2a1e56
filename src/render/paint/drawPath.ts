import { Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import type { PathPen } from './linePaths';

/** Draws the path that `trace` makes with the pen. */
export function drawPath(canvas: SkCanvas, paint: SkPaint, trace: (pen: PathPen) => void): void {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  trace(builder);
  const path = builder.detach();
  canvas.drawPath(path, paint);
  path.dispose();
  builder.dispose();
}
