import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';

// By side. Fresh memory for every frame would cost more than filling it.
const spares: Record<number, Int32Array<ArrayBuffer>[] | undefined> = {};

/** Takes back what `cutOut` gave. */
export function recycle({ width, data }: ImageData): void {
  (spares[width] ??= []).push(new Int32Array(data.buffer));
}

const blankSquare = (side: number) => spares[side]?.pop()?.fill(0) ?? new Int32Array(side * side);
const asImageData = ({ buffer }: Int32Array<ArrayBuffer>, side: number) =>
  new ImageData(new Uint8ClampedArray(buffer), side);

function unpremultiplied(pixel: number): number {
  const alpha = pixel >>> 24;
  if (alpha === 0 || alpha === 255) return pixel;
  const gain = 255 / alpha;
  const red = (pixel & 255) * gain + 0.5;
  const green = ((pixel >> 8) & 255) * gain + 0.5;
  const blue = ((pixel >> 16) & 255) * gain + 0.5;
  return (alpha << 24) | (Math.min(255, blue) << 16) | (Math.min(255, green) << 8) | Math.min(255, red);
}

/**
 * A square of Skia's premultiplied pixels in the browser's straight form, or null if it is blank. Passing over the blank
 * pixels makes this many times as quick as Skia's own conversion.
 */
export function cutOut(pixels: Int32Array, rowLength: number, first: number, side: number): ImageData | null {
  let cut: Int32Array<ArrayBuffer> | undefined;
  for (let row = 0; row < side; row++) {
    for (let column = 0, at = first + row * rowLength; column < side; column += 4, at += 4) {
      if ((pixels[at] | pixels[at + 1] | pixels[at + 2] | pixels[at + 3]) === 0) continue;
      cut ??= blankSquare(side);
      for (let i = 0; i < 4; i++) cut[row * side + column + i] = unpremultiplied(pixels[at + i]);
    }
  }
  return cut ? asImageData(cut, side) : null;
}

export function imageDataOf(image: SkImage, isOpaque: boolean): ImageData {
  const side = image.width();
  const format = { width: side, height: side, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const buffer = image.readPixels(0, 0, format)?.buffer as ArrayBuffer | undefined;
  const pixels = buffer ? new Int32Array(buffer) : blankSquare(side);
  if (isOpaque) return asImageData(pixels, side);
  return cutOut(pixels, side, 0, side) ?? asImageData(blankSquare(side), side);
}
