import type { SkImage, SkPaint } from '@shopify/react-native-skia';
import type { Polyline } from '@/model';
import { squaredDistanceToSegment } from '@/utils/geometry';
import { paintLines } from '../paint/brush';
import { copyImage } from '../paint/copyImage';
import { createSurface } from '../paint/createSurface';
import { EDGE_BLEED, type PaintView } from '../paint/view';

export const PATCH_PIXELS = 128;

/** A square of the screen that a live stroke has reached. `withTail` is `baked` plus the part still moving. */
export type Patch = { readonly x: number; readonly y: number; baked: SkImage | null; withTail: SkImage | null };

export type Patches = Map<number, Patch>;

/** The patches on screen that a line `reach` units to each side can touch, made where they are new. */
export function patchesUnder(patches: Patches, { points }: Polyline, reach: number, view: PaintView): Patch[] {
  'worklet';
  const { area, scale } = view;
  const span = PATCH_PIXELS / scale;
  const margin = reach + EDGE_BLEED / scale;
  const columns = Math.ceil((area.maxX - area.minX) / span);
  const rows = Math.ceil((area.maxY - area.minY) / span);
  const touched = new Set<Patch>();
  for (let i = 0; i < points.length; i += 2) {
    const ax = points[Math.max(0, i - 2)] - area.minX;
    const ay = points[Math.max(0, i - 2) + 1] - area.minY;
    const bx = points[i] - area.minX;
    const by = points[i + 1] - area.minY;
    const lastColumn = Math.min(columns - 1, (Math.max(ax, bx) + margin) / span);
    const lastRow = Math.min(rows - 1, (Math.max(ay, by) + margin) / span);
    for (let row = Math.max(0, Math.floor((Math.min(ay, by) - margin) / span)); row <= lastRow; row++) {
      for (let column = Math.max(0, Math.floor((Math.min(ax, bx) - margin) / span)); column <= lastColumn; column++) {
        const gap = squaredDistanceToSegment((column + 0.5) * span, (row + 0.5) * span, ax, ay, bx, by);
        if (gap > (margin + span * Math.SQRT1_2) ** 2) continue;
        const key = row * columns + column;
        const patch = patches.get(key) ?? {
          x: column * PATCH_PIXELS,
          y: row * PATCH_PIXELS,
          baked: null,
          withTail: null,
        };
        patches.set(key, patch);
        touched.add(patch);
      }
    }
  }
  return Array.from(touched);
}

/** The patch's baked ink with the line painted over it. */
export function paintOverPatch(
  patch: Patch,
  line: Polyline,
  width: number,
  paint: SkPaint,
  view: PaintView,
): SkImage | null {
  'worklet';
  const surface = createSurface(PATCH_PIXELS, PATCH_PIXELS);
  if (!surface) return null;
  const canvas = surface.getCanvas();
  if (patch.baked) copyImage(canvas, patch.baked);
  canvas.translate(-patch.x, -patch.y);
  paintLines(canvas, [line], width, paint, view);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}
