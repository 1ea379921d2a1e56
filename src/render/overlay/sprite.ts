import type { SkImage } from '@shopify/react-native-skia';
import type { BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { inflate, intersectionOf, overlaps, unionOf } from '@/utils/geometry';
import { paintInBatches } from '../paint/paintInBatches';
import { EDGE_BLEED, type PaintView } from '../paint/view';

/** Items painted once, to be carried about as one image. */
export type Sprite = { readonly image: SkImage; readonly area: Bounds; readonly scale: number };

const MOST_PIXELS = 4e6;
const LONGEST_SIDE = 4096;

/** Covers the part of the items that a drag across the screen could bring into view. */
export function* paintSprite(items: readonly BoardItem[], view: PaintView): Generator<void, Sprite | null> {
  const screenSpan = Math.max(view.area.maxX - view.area.minX, view.area.maxY - view.area.minY);
  const reach = inflate(view.area, screenSpan);
  const near = items.filter((item) => overlaps(item, reach));
  const all = unionOf(near);
  if (!all) return null;

  const { minX, minY, maxX, maxY } = intersectionOf(inflate(all, EDGE_BLEED / view.scale), reach);
  const [across, down] = [maxX - minX, maxY - minY];
  const scale = Math.min(view.scale, Math.sqrt(MOST_PIXELS / (across * down)), LONGEST_SIDE / Math.max(across, down));
  const size = { width: Math.ceil(across * scale), height: Math.ceil(down * scale) };
  const area = { minX, minY, maxX: minX + size.width / scale, maxY: minY + size.height / scale };
  const image = yield* paintInBatches(near, { area, scale, paper: view.paper }, { size });
  return image && { image, area, scale };
}
