import { AlphaType, ColorType } from '@shopify/react-native-skia';
import type { Size } from '@/types';
import { OutOfMemoryError } from './surfaces';
import type { PngCanvas } from './types';

// Every pixel is opaque, so the surface's premultiplied bytes are right as they are and are simply copied.
const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };

function readDataUri(blob: Blob) {
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The browser's encoder is five times as quick as CanvasKit's, and its memory, unlike WebAssembly's, is given back. */
export function createPngCanvas({ width, height }: Size): PngCanvas {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new OutOfMemoryError(`No memory for ${width} × ${height} pixels`);

  const encode = () =>
    canvas.convertToBlob().catch((cause: unknown) => {
      throw new OutOfMemoryError('No memory to encode the image', { cause });
    });

  return {
    place(band, top) {
      const pixels = band.getCanvas().readPixels(0, 0, { width, height: band.height(), ...PIXEL_FORMAT });
      if (!pixels) throw new OutOfMemoryError('No memory to read the image');
      context.putImageData(new ImageData(new Uint8ClampedArray(pixels.buffer as ArrayBuffer), width), 0, top);
    },
    toBytes: async () => new Uint8Array(await (await encode()).arrayBuffer()),
    toDataUri: async () => readDataUri(await encode()),
    dispose() {
      canvas.width = 0;
    },
  };
}
