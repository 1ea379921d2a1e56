import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { BoardItem } from '@/model';
import type { Size } from '@/types';
import { splitIntoBatches } from './batches';
import { createSurface } from './createSurface';
import { paintItems } from './paintItems';
import type { PaintView } from './view';

/** Work that pauses every few milliseconds. `return` abandons it and frees what it holds. */
export type Job = Generator<void, void>;

type Ground = { readonly size: Size; before?(canvas: SkCanvas): void; after?(canvas: SkCanvas): void };

/** Null when there is no memory for the image. */
export function* paintInBatches(
  items: readonly BoardItem[],
  view: PaintView,
  ground: Ground,
): Generator<void, SkImage | null> {
  const surface = createSurface(ground.size.width, ground.size.height);
  if (!surface) return null;
  try {
    const canvas = surface.getCanvas();
    ground.before?.(canvas);
    for (const batch of splitIntoBatches(items)) {
      paintItems(canvas, batch, view);
      yield;
    }
    ground.after?.(canvas);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
