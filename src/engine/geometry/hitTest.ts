import type { BoardItem, Point } from '@/types';
import {
  boundsOfFrame,
  boundsOfPoints,
  containsBounds,
  containsPoint,
  inflate,
  squaredDistanceToSegment,
} from '@/utils/geometry';
import { centerLinesOf, radiusAt, type Polyline } from '@/utils/items';
import type { Scene } from '../scene/scene';

/** A disc of `radius` units swept from one point to another. */
export type Sweep = { readonly from: Point; readonly to: Point; readonly radius: number };

const TOLERANCE_SHARE = 0.05;
const COARSE_TOLERANCE = 0.5;
const LASSO_PROBES = 9;
const LASSO_MAJORITY = 0.6;

function lineMeets({ points, pressures }: Polyline, width: number, { from, to, radius }: Sweep): boolean {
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

function itemMeets(item: BoardItem, sweep: Sweep): boolean {
  const tolerance = sweep.radius * TOLERANCE_SHARE;
  if (item.kind !== 'text') return centerLinesOf(item, tolerance).some((line) => lineMeets(line, item.width, sweep));
  return (
    containsPoint(boundsOfFrame(item), sweep.to) ||
    lineMeets(centerLinesOf({ ...item, kind: 'rect' }, tolerance)[0], 0, sweep)
  );
}

/** Items whose paint the sweep touches, bottom first. A shape's empty inside does not count. */
export function itemsUnder(scene: Scene, sweep: Sweep): BoardItem[] {
  const { from, to, radius } = sweep;
  const area = inflate(boundsOfPoints([from.x, from.y, to.x, to.y]), radius);
  return scene.query(area).filter((item) => {
    // A fast diagonal sweep's box holds many items far from its line; rule those out before decoding them.
    const halfDiagonal = Math.hypot(item.maxX - item.minX, item.maxY - item.minY) / 2;
    const gap = squaredDistanceToSegment(
      (item.minX + item.maxX) / 2,
      (item.minY + item.maxY) / 2,
      from.x,
      from.y,
      to.x,
      to.y,
    );
    return gap <= (radius + halfDiagonal) ** 2 && itemMeets(item, sweep);
  });
}

function polygonHolds(polygon: readonly number[], x: number, y: number): boolean {
  let winding = 0;
  for (let i = 0, j = polygon.length - 2; i < polygon.length; j = i, i += 2) {
    const ay = polygon[j + 1];
    const by = polygon[i + 1];
    if (ay > y === by > y) continue;
    if (x < polygon[j] + ((y - ay) / (by - ay)) * (polygon[i] - polygon[j])) winding += by > ay ? 1 : -1;
  }
  return winding !== 0;
}

const mainLineOf = (item: BoardItem) =>
  centerLinesOf(item.kind === 'text' ? { ...item, kind: 'ellipse' } : item, COARSE_TOLERANCE)[0].points;

/** Items that lie mostly inside the loop, bottom first. */
export function itemsInLasso(scene: Scene, loop: readonly number[]): BoardItem[] {
  return scene.query(boundsOfPoints(loop)).filter((item) => {
    const points = mainLineOf(item);
    const last = points.length / 2 - 1;
    let inside = 0;
    for (let probe = 0; probe < LASSO_PROBES; probe++) {
      const position = (probe / (LASSO_PROBES - 1)) * last;
      const a = 2 * Math.floor(position);
      const b = 2 * Math.ceil(position);
      const t = position % 1;
      if (
        polygonHolds(loop, points[a] + (points[b] - points[a]) * t, points[a + 1] + (points[b + 1] - points[a + 1]) * t)
      )
        inside++;
    }
    return inside / LASSO_PROBES >= LASSO_MAJORITY;
  });
}

function smallestShapeAround(scene: Scene, at: Point, radius: number): BoardItem | undefined {
  return scene
    .query(inflate(boundsOfPoints([at.x, at.y]), radius))
    .filter((item) => (item.kind === 'rect' || item.kind === 'ellipse') && polygonHolds(mainLineOf(item), at.x, at.y))
    .sort((a, b) => a.maxX - a.minX - (b.maxX - b.minX))[0];
}

/** The topmost item at a tap or, from the empty inside of a box or ellipse, that shape with all it holds. */
export function itemsAtTap(scene: Scene, at: Point, radius: number): BoardItem[] {
  const within = (reach: number) => itemsUnder(scene, { from: at, to: at, radius: reach });
  const touched = within(radius / 4);
  if (touched.length > 0) return touched.slice(-1);
  const container = smallestShapeAround(scene, at, radius);
  if (!container) return within(radius).slice(-1);
  const held = scene
    .query(container)
    .filter((item) => containsBounds(container, item.kind === 'text' ? boundsOfFrame(item) : item));
  // In a small box every spot is near the outline or the label, so only its other ink draws a tap that missed.
  const missed = within(radius).filter((item) => item !== container && item.kind !== 'text' && held.includes(item));
  return missed.length > 0 ? missed.slice(-1) : held;
}
