import { isStroke, kindOf, radiusAt, type BoardItem, type Polyline } from '@/model';
import type { Bounds } from '@/types';
import { boundsOfPoints, inflate, overlaps } from '@/utils/geometry';
import { createItemCache } from './itemCache';
import { CURVE_TOLERANCE, EDGE_BLEED, type PaintView } from './view';

const LONG = { characters: 600, pixels: 256 };
// In numbers, two to a point.
const STRETCH = 32;

type Traced = { readonly scale: number; readonly line: Polyline; readonly stretches: readonly Bounds[] };

const kept = createItemCache<Traced>();

/** Whether many tiles would each trace the whole of it. */
export const isLongStroke = (item: BoardItem, scale: number) =>
  isStroke(item) &&
  item.points.length > LONG.characters &&
  Math.max(item.maxX - item.minX, item.maxY - item.minY) * scale > LONG.pixels;

function traced(item: BoardItem, scale: number): Traced {
  const known = kept.get(item);
  if (known?.scale === scale) return known;
  const [line] = kindOf(item).outline(item, CURVE_TOLERANCE / scale);
  const stretches = boundsOfStretches(line.points, STRETCH);
  return kept.keep(item, { scale, line, stretches }, line.points.length + (line.pressures?.length ?? 0));
}

/** A box for each `step` numbers of a line, which reaches to the first point of the next. */
export function boundsOfStretches(points: readonly number[], step: number): Bounds[] {
  const boxes: Bounds[] = [];
  for (let i = 0; i < points.length; i += step) boxes.push(boundsOfPoints(points.slice(i, i + step + 2)));
  return boxes;
}

/** An item's lines, at least as far as they show in the view. A long stroke is traced once for all its tiles. */
export function outlineIn(item: BoardItem, { area, scale }: PaintView): Polyline[] {
  if (!isLongStroke(item, scale)) return kindOf(item).outline(item, CURVE_TOLERANCE / scale);
  const { line, stretches } = traced(item, scale);
  const reach = inflate(area, radiusAt(item.width, 1) + (EDGE_BLEED + 1) / scale);
  const isNear = (stretch: Bounds) => overlaps(stretch, reach);
  const first = stretches.findIndex(isNear);
  if (first < 0) return [];
  // A part would have a mean pressure of its own.
  if (line.pressures) return [line];
  const end = (stretches.findLastIndex(isNear) + 1) * STRETCH + 2;
  return [{ points: line.points.slice(first * STRETCH, end), pressures: null }];
}
