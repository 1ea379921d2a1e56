import { BlendMode } from '@shopify/react-native-skia';
import type { Bounds } from '@/types';
import { intersectionOf, overlaps } from '@/utils/geometry';
import type { PaintView } from '../../paint/view';
import type { Recording } from '../recording.web';
import { placeInView, type Laying, type Sheet } from '../sheet';
import type { CelImage } from './bitmaps';

/** A cel on whole pixels of the screen, with the parts of it that no opaque one hides. */
export type PlacedCel = { readonly image: CelImage; readonly laying: Laying; readonly box: Bounds; parts: Bounds[] };

function without(part: Bounds, cover: Bounds): Bounds[] {
  if (!overlaps(part, cover)) return [part];
  const hidden = intersectionOf(part, cover);
  return [
    { ...part, maxY: hidden.minY },
    { ...part, minY: hidden.maxY },
    { ...hidden, minX: part.minX, maxX: hidden.minX },
    { ...hidden, minX: hidden.maxX, maxX: part.maxX },
  ].filter(({ minX, minY, maxX, maxY }) => minX < maxX && minY < maxY);
}

/** What shows of the sheets, bottom first. Without a GPU, each stretched pixel is too dear to draw twice. */
export function placeCels(sheets: readonly Sheet<Recording>[], view: PaintView, screen: Bounds): PlacedCel[] {
  let placed: PlacedCel[] = [];
  for (const { anchor, recording } of sheets) {
    const { x: left, y: top, stretch } = placeInView(anchor, view);
    const { cels, laying } = recording;
    const added = cels.flatMap(({ image, x, y, side }) => {
      const [minX, maxX] = [x, x + side].map((edge) => Math.round(left + edge * stretch));
      const [minY, maxY] = [y, y + side].map((edge) => Math.round(top + edge * stretch));
      const box = { minX, minY, maxX, maxY };
      return overlaps(box, screen) ? { image, laying, box, parts: [intersectionOf(box, screen)] } : [];
    });
    for (const { box } of laying.blend === BlendMode.Src ? added : []) {
      for (const cel of placed) if (overlaps(cel.box, box)) cel.parts = cel.parts.flatMap((part) => without(part, box));
    }
    placed = placed.filter(({ parts }) => parts.length > 0).concat(added);
  }
  return placed;
}
