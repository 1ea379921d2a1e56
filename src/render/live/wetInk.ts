import { BlendMode, type SkCanvas, type SkImage, type SkSurface } from '@shopify/react-native-skia';
import { UNSETTLED_POINTS, type LiveInk } from '@/engine';
import type { Bounds } from '@/types';
import { boundsOfPoints, inflate, intersectionOf, overlaps } from '@/utils/geometry';
import { radiusAt, traceCurve } from '@/utils/items';
import { createPaint, paintLines, type Brush } from '../paint/brush';
import { createSurface } from '../paint/createSurface';
import { CURVE_TOLERANCE, EDGE_BLEED, pixelRect, touchedPixels, type PaintView } from '../paint/view';

/** A stroke that the tiles do not show yet. Its older part is baked into an image, so a frame costs the same at any length. */
export type WetInk = {
  readonly ink: LiveInk;
  readonly brush: Brush;
  readonly view: PaintView;
  baked: { readonly surface: SkSurface; image: SkImage | null; bounds: Bounds | null; upTo: number } | null;
};

const BAKE_EVERY = 48;

export function dropBaked(wet: WetInk): void {
  'worklet';
  wet.baked?.image?.dispose();
  wet.baked?.surface.dispose();
  wet.baked = null;
}

/** Paints the points `from` to `to` and gives their bounds. */
function paintPart(canvas: SkCanvas, wet: WetInk, brush: Brush, from: number, to: number): Bounds {
  'worklet';
  const { ink, view } = wet;
  const line = traceCurve(ink, CURVE_TOLERANCE / view.scale, from, to);
  const paint = createPaint(brush);
  paintLines(canvas, [line], ink.style.width, paint, view);
  paint.dispose();
  return inflate(boundsOfPoints(line.points), radiusAt(ink.style.width, 1));
}

function solidBrush({ color }: Brush): Brush {
  'worklet';
  return { color, alpha: 1, blend: BlendMode.SrcOver };
}

function screenPixels(bounds: Bounds, view: PaintView) {
  'worklet';
  return touchedPixels(intersectionOf(bounds, inflate(view.area, -(EDGE_BLEED + 1) / view.scale)), view);
}

function bakeUpTo(wet: WetInk, upTo: number): void {
  'worklet';
  const { view } = wet;
  if (!wet.baked) {
    const { width, height } = pixelRect(view.area, view);
    const surface = createSurface(Math.ceil(width), Math.ceil(height));
    if (!surface) return;
    wet.baked = { surface, image: null, bounds: null, upTo: 0 };
  }
  const { baked } = wet;
  const part = paintPart(baked.surface.getCanvas(), wet, solidBrush(wet.brush), baked.upTo, upTo);
  const all = baked.bounds ?? part;
  baked.bounds = boundsOfPoints([all.minX, all.minY, all.maxX, all.maxY, part.minX, part.minY, part.maxX, part.maxY]);
  baked.upTo = upTo;
  baked.image?.dispose();
  baked.image = overlaps(baked.bounds, view.area)
    ? baked.surface.makeImageSnapshot(screenPixels(baked.bounds, view))
    : null;
}

export function drawWetInk(canvas: SkCanvas, wet: WetInk): void {
  'worklet';
  const last = wet.ink.points.length / 2 - 1;
  if (wet.ink.isStraight) dropBaked(wet);
  if (last - UNSETTLED_POINTS - (wet.baked?.upTo ?? 0) >= BAKE_EVERY) bakeUpTo(wet, last - UNSETTLED_POINTS);
  const { baked, brush } = wet;
  if (!baked?.image || !baked.bounds) {
    paintPart(canvas, wet, brush, baked?.upTo ?? 0, last);
    return;
  }

  // Both parts go solid into one layer, so a translucent ink has no darker patch where they meet.
  const layer = brush.alpha < 1 ? createPaint(brush) : null;
  if (layer) canvas.saveLayer(layer);
  const { x, y } = screenPixels(baked.bounds, wet.view);
  canvas.drawImage(baked.image, x, y);
  paintPart(canvas, wet, solidBrush(brush), baked.upTo, last);
  if (layer) canvas.restore();
  layer?.dispose();
}
