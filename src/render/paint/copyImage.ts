import { BlendMode, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

/** Replaces the canvas's pixels with the image's, which is many times as quick as blending them. */
export function copyImage(canvas: SkCanvas, image: SkImage): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.Src);
  canvas.drawImage(image, 0, 0, paint);
  paint.dispose();
}
