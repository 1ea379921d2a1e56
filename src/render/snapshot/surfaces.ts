import { AlphaType, ColorType, type SkImage, type SkSurface } from '@shopify/react-native-skia';
import { createSurface } from '../paint/createSurface';

export class OutOfMemoryError extends Error {}

export function makeSurface(width: number, height: number) {
  const surface = createSurface(width, height);
  if (!surface) throw new OutOfMemoryError(`No memory for ${width} × ${height} pixels`);
  return surface;
}

export function withSnapshot<Result>(surface: SkSurface, read: (image: SkImage) => Result) {
  const image = surface.makeImageSnapshot();
  try {
    return read(image);
  } finally {
    image.dispose();
  }
}

// Whatever their types say, Skia's encoders answer null when they cannot allocate.
function encode<Png>(surface: SkSurface, encoder: (image: SkImage) => Png | null) {
  const png = withSnapshot(surface, encoder);
  if (!png) throw new OutOfMemoryError('No memory to encode the image');
  return png;
}

export const pngBytesOf = (surface: SkSurface) => encode(surface, (image) => image.encodeToBytes());

export const dataUriOf = (surface: SkSurface) =>
  `data:image/png;base64,${encode(surface, (image) => image.encodeToBase64())}`;

/** Red, green, blue and alpha for each pixel. Premultiplied bytes are simply copied. */
export function bytesOf(surface: SkSurface, alphaType: AlphaType) {
  const format = { width: surface.width(), height: surface.height(), colorType: ColorType.RGBA_8888, alphaType };
  const pixels = surface.getCanvas().readPixels(0, 0, format);
  if (!pixels) throw new OutOfMemoryError('No memory to read the image');
  return pixels.buffer as ArrayBuffer;
}
