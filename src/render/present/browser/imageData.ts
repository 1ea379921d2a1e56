import { AlphaType, ColorType, type SkImage, type SkRect } from '@shopify/react-native-skia';

function unpremultiplied(pixel: number): number {
  const alpha = pixel >>> 24;
  if (alpha === 255) return pixel;
  const channel = (shift: number) => Math.min(255, Math.round((((pixel >>> shift) & 255) * 255) / alpha)) << shift;
  return (alpha << 24) | channel(16) | channel(8) | channel(0);
}

/**
 * A part of Skia's premultiplied pixels in the browser's straight form, or null if it is blank. Passing over the blank
 * pixels makes this many times as quick as Skia's own conversion.
 */
export function cutOut(pixels: Int32Array, rowLength: number, { x, y, width, height }: SkRect): ImageData | null {
  const columns = Math.min(width, rowLength - x);
  const rows = Math.min(height, pixels.length / rowLength - y);
  let cut: Int32Array<ArrayBuffer> | undefined;
  for (let row = 0; row < rows; row++) {
    const start = (y + row) * rowLength + x;
    for (let column = 0; column < columns; column++) {
      const pixel = pixels[start + column];
      if (pixel !== 0) (cut ??= new Int32Array(width * height))[row * width + column] = unpremultiplied(pixel);
    }
  }
  return cut ? new ImageData(new Uint8ClampedArray(cut.buffer), width) : null;
}

export function imageDataOf(image: SkImage, isOpaque: boolean): ImageData {
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  const bytes = image.readPixels(0, 0, { ...whole, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul });
  const buffer = bytes?.buffer as ArrayBuffer | undefined;
  if (buffer && isOpaque) return new ImageData(new Uint8ClampedArray(buffer), whole.width);
  return (buffer && cutOut(new Int32Array(buffer), whole.width, whole)) ?? new ImageData(whole.width, whole.height);
}
