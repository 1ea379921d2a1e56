import { AlphaType } from '@shopify/react-native-skia';
import { bytesOf, OutOfMemoryError } from './surfaces';
import type { Drawing, PngCanvas } from './types';

function readDataUri(blob: Blob) {
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The browser's encoder is five times as quick as CanvasKit's, and its memory, unlike WebAssembly's, is given back. */
export function createPngCanvas({ size: { width, height }, background }: Drawing): PngCanvas {
  const isOpaque = background !== null;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: !isOpaque, willReadFrequently: true });
  if (!context) throw new OutOfMemoryError(`No memory for ${width} × ${height} pixels`);

  const encode = () =>
    canvas.convertToBlob().catch((cause: unknown) => {
      throw new OutOfMemoryError('No memory to encode the image', { cause });
    });

  return {
    place(band, top) {
      const bytes = bytesOf(band, isOpaque ? AlphaType.Premul : AlphaType.Unpremul);
      context.putImageData(new ImageData(new Uint8ClampedArray(bytes), width), 0, top);
    },
    toBytes: async () => new Uint8Array(await (await encode()).arrayBuffer()),
    toDataUri: async () => readDataUri(await encode()),
    dispose() {
      canvas.width = 0;
    },
  };
}
