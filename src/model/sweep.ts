import type { Frame, Point } from '@/types';
import { boundsOfFrame, containsPoint, loopAround, squaredDistanceToSegment } from '@/utils/geometry';
import { radiusAt, type Polyline } from './strokes/strokeCurve';

/** A disc of `radius` units swept from one point to another. */
export type Sweep = { readonly from: Point; readonly to: Point; readonly radius: number };

/** How closely to trace a curve before testing it against the sweep. */
export const toleranceFor = ({ radius }: Sweep) => radius * 0.05;

export function lineMeets({ points, pressures }: Polyline, width: number, { from, to, radius }: Sweep): boolean {
  const side = (x: number, y: number) => (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);
  for (let i = 0; i < points.length; i += 2) {
    const reach = (radius + (pressures ? radiusAt(width, pressures[i / 2]) : width / 2)) ** 2;
    const x = points[i];
    const y = points[i + 1];
    if (squaredDistanceToSegment(x, y, from.x, from.y, to.x, to.y) <= reach) return true;
    if (i === 0) continue;
    const px = points[i - 2];
    const py = points[i - 1];
    if (squaredDistanceToSegment(from.x, from.y, px, py, x, y) <= reach) return true;
    if (squaredDistanceToSegment(to.x, to.y, px, py, x, y) <= reach) return true;
    const fromSide = (x - px) * (from.y - py) - (y - py) * (from.x - px);
    const toSide = (x - px) * (to.y - py) - (y - py) * (to.x - px);
    if (fromSide * toSide < 0 && side(px, py) * side(x, y) < 0) return true;
  }
  return false;
}

export function frameMeets(frame: Frame, sweep: Sweep): boolean {
  const box = boundsOfFrame(frame);
  return containsPoint(box, sweep.to) || lineMeets({ points: loopAround(box), pressures: null }, 0, sweep);
}
