import { isConnectorKind, snapToGrid, type ShapeKind } from '@/model';
import type { Frame, Point } from '@/types';

const SQUARE_SLACK = 0.1;
const ANGLE_STEP = Math.PI / 4;
const ANGLE_SLACK = (4 * Math.PI) / 180;

/** The offset from `from` to `to`, turned onto a multiple of 45° when it is close to one. */
export function snappedOffset(from: Point, to: Point): { w: number; h: number } {
  const w = to.x - from.x;
  const h = to.y - from.y;
  const angle = Math.atan2(h, w);
  const nearest = Math.round(angle / ANGLE_STEP) * ANGLE_STEP;
  const heading = Math.abs(angle - nearest) <= ANGLE_SLACK ? nearest : angle;
  const length = Math.hypot(w, h);
  return { w: snapToGrid(length * Math.cos(heading)) + 0, h: snapToGrid(length * Math.sin(heading)) + 0 };
}

/** The frame of a shape dragged in any direction, with near-squares made square. */
export function draggedFrame(kind: ShapeKind, from: Point, to: Point): Frame {
  if (isConnectorKind(kind)) return { x: snapToGrid(from.x), y: snapToGrid(from.y), ...snappedOffset(from, to) };
  let w = snapToGrid(Math.abs(to.x - from.x));
  let h = snapToGrid(Math.abs(to.y - from.y));
  if (Math.abs(w - h) <= Math.max(w, h) * SQUARE_SLACK) w = h = Math.max(w, h);
  return {
    x: snapToGrid(to.x < from.x ? from.x - w : from.x),
    y: snapToGrid(to.y < from.y ? from.y - h : from.y),
    w,
    h,
  };
}
