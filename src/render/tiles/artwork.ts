import type { SkCanvas } from '@shopify/react-native-skia';
import type { BoardItem } from '@/model';
import type { Bounds } from '@/types';
import type { Work } from '@/utils/tasks';
import { splitIntoBatches } from '../paint/batches';
import type { PaintView } from '../paint/view';
import type { Laying } from '../present/sheet';

/** The items to show in an area, bottom first. */
export type ItemSource = (area: Bounds) => readonly BoardItem[];

/** What a layer of tiles shows. */
export type Artwork = {
  readonly itemsIn: ItemSource;
  itemCount(): number;
  /** False only where there is nothing to paint. */
  hasItemIn(area: Bounds): boolean;
  paint(canvas: SkCanvas, items: readonly BoardItem[], view: PaintView): void;
  /** How many pixels past an item's bounds `paint` can reach. */
  readonly bleed: number;
  /** How it lies over other layers, if it has no paper of its own. */
  readonly sheer?: Laying;
};

export function* paintInBatches(
  canvas: SkCanvas,
  items: readonly BoardItem[],
  view: PaintView,
  { paint }: Artwork,
): Work {
  for (const batch of splitIntoBatches(items, view)) {
    yield;
    paint(canvas, batch, view);
  }
}
