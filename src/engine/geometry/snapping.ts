import { snapToGrid } from '@/model';
import type { Frame, Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';

/** In screen pixels: anything shorter was a tap. */
export const SMALLEST_SHAPE = 6;

const SQUARE_SLACK = 0.1;
const ANGLE_STEP = Math.PI / 4;
const ANGLE_SLACK = (4 * Math.PI) / 180;

export function isNearlySquare(width: number, height: number): boolean {
  'worklet';
  return Math.abs(width - height) <= SQUARE_SLACK * Math.max(width, height);
}

/** The end of a line from `from` to `to`, turned onto a multiple of 45° when it is close to one. */
export function snappedEnd(from: Point, to: Point): Point {
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  const nearest = Math.round(angle / ANGLE_STEP) * ANGLE_STEP;
  if (Math.abs(angle - nearest) > ANGLE_SLACK) return to;
  const length = distanceBetween(from, to);
  return { x: from.x + length * Math.cos(nearest), y: from.y + length * Math.sin(nearest) };
}

/** A frame of this size with one corner at `from`, lying towards `to`. */
export function frameFrom(from: Point, to: Point, w: number, h: number): Frame {
  return {
    x: snapToGrid(to.x < from.x ? from.x - w : from.x),
    y: snapToGrid(to.y < from.y ? from.y - h : from.y),
    w,
    h,
  };
}

/** The frame of a closed shape dragged in any direction, with near-squares made square. */
export function draggedFrame(from: Point, to: Point): Frame {
  const w = snapToGrid(Math.abs(to.x - from.x));
  const h = snapToGrid(Math.abs(to.y - from.y));
  const side = Math.max(w, h);
  return isNearlySquare(w, h) ? frameFrom(from, to, side, side) : frameFrom(from, to, w, h);
}
