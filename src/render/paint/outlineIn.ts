import { isStroke, kindOf, radiusAt, type BoardItem, type Polyline } from '@/model';
import type { Bounds } from '@/types';
import { boundsOfPoints, inflate, overlaps } from '@/utils/geometry';
import { CURVE_TOLERANCE, EDGE_BLEED, type PaintView } from './view';

const LONG = { characters: 600, pixels: 256 };
// In numbers, two to a point. All that is kept takes about 8 MB at most.
const STRETCH = 32;
const MOST_KEPT = 700_000;

type Traced = { readonly scale: number; readonly line: Polyline; readonly stretches: readonly Bounds[] };

let kept = new WeakMap<BoardItem, Traced>();
let keptNumbers = 0;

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
  keptNumbers += line.points.length - (known?.line.points.length ?? 0);
  if (keptNumbers > MOST_KEPT) {
    kept = new WeakMap();
    keptNumbers = line.points.length;
  }
  const fresh = { scale, line, stretches };
  kept.set(item, fresh);
  return fresh;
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
