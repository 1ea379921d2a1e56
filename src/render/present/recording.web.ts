import { BlendMode } from '@shopify/react-native-skia';
import { createSurface } from '../paint/createSurface.web';
import type { CelImage } from './browser/bitmaps';
import { cutOut, recycle } from './browser/imageData';
import type { Drawing } from './recording';
import type { Cel, Laying } from './sheet';

export type Recording = { readonly cels: readonly Cel<CelImage>[]; readonly laying: Laying };

const PIECE_PIXELS = 128;

export const recordCels = (cels: readonly Cel[], laying: Laying): Recording => ({ cels, laying });

/** Marks are mostly empty space, so only the pieces that hold something go to the browser. */
export function recordDrawing({ size, draw, mayTouch }: Drawing): Recording {
  const [width, height] = [size.width, size.height].map((length) => Math.ceil(length / PIECE_PIXELS) * PIECE_PIXELS);
  const cels: Cel<ImageData>[] = [];
  const surface = createSurface(width, height);
  if (surface) {
    draw(surface.getCanvas());
    const pixels = surface.pixels();
    for (let y = 0; y < height; y += PIECE_PIXELS) {
      for (let x = 0; x < width; x += PIECE_PIXELS) {
        if (!mayTouch({ minX: x, minY: y, maxX: x + PIECE_PIXELS, maxY: y + PIECE_PIXELS })) continue;
        const image = cutOut(pixels, width, y * width + x, PIECE_PIXELS);
        if (image) cels.push({ image, x, y, side: PIECE_PIXELS });
      }
    }
    surface.dispose();
  }
  return { cels, laying: { alpha: 1, blend: BlendMode.SrcOver } };
}

export function disposeRecording({ cels }: Recording): void {
  for (const { image } of cels) if (image instanceof ImageData) recycle(image);
}
