import type { SkImage } from '@shopify/react-native-skia';
import { imageDataOf, recycle } from './imageData';

export type CelImage = SkImage | ImageData;

const MOST_SPARES = 24;

/** The browser's copies of the images on screen. Those that leave it hand their canvases on. */
export function createBitmaps() {
  const inUse = new Map<CelImage, { readonly canvas: OffscreenCanvas; readonly spares: OffscreenCanvas[] }>();
  const sparesByKind: Record<string, OffscreenCanvas[]> = {};

  return {
    of(image: CelImage, isOpaque: boolean): OffscreenCanvas {
      const known = inUse.get(image);
      if (known) return known.canvas;
      const data = image instanceof ImageData ? image : imageDataOf(image, isOpaque);
      const spares = (sparesByKind[`${data.width} ${isOpaque}`] ??= []);
      const canvas = spares.pop() ?? new OffscreenCanvas(data.width, data.height);
      canvas.getContext('2d', { alpha: !isOpaque })?.putImageData(data, 0, 0);
      if (data !== image && !isOpaque) recycle(data);
      inUse.set(image, { canvas, spares });
      return canvas;
    },

    release(image: CelImage): void {
      const known = inUse.get(image);
      if (known && known.spares.length < MOST_SPARES) known.spares.push(known.canvas);
      inUse.delete(image);
    },
  };
}
