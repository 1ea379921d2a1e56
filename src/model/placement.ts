import type { Bounds, Frame, Point, Range } from '@/types';
import { clamp } from '@/utils/geometry';
import { snapToGrid } from './strokes/packing';

/** Scales by `factor` about `pivot`, then moves by `shift`. */
export type Placement = { readonly pivot: Point; readonly factor: number; readonly shift: Point };

export function shiftBy(dx: number, dy: number): Placement {
  return { pivot: { x: 0, y: 0 }, factor: 1, shift: { x: snapToGrid(dx), y: snapToGrid(dy) } };
}

export const placeX = (x: number, { pivot, factor, shift }: Placement) =>
  snapToGrid(pivot.x + (x - pivot.x) * factor + shift.x);
export const placeY = (y: number, { pivot, factor, shift }: Placement) =>
  snapToGrid(pivot.y + (y - pivot.y) * factor + shift.y);

export function placeBounds({ minX, minY, maxX, maxY }: Bounds, to: Placement): Bounds {
  return { minX: placeX(minX, to), minY: placeY(minY, to), maxX: placeX(maxX, to), maxY: placeY(maxY, to) };
}

export function placeFrame({ x, y, w, h }: Frame, to: Placement): Frame {
  return { x: placeX(x, to), y: placeY(y, to), w: snapToGrid(w * to.factor), h: snapToGrid(h * to.factor) };
}

export const factorsWithin = (size: number, { min, max }: Range): Range => ({ min: min / size, max: max / size });

/** A width or text size after the placement. */
export function scaleWithin(size: number, { factor }: Placement, { min, max }: Range): number {
  return factor === 1 ? size : clamp(Math.round(size * factor * 1e4) / 1e4, min, max);
}
