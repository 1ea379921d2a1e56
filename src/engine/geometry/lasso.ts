import { isConnector, kindOf, type BoardItem } from '@/model';
import { boundsOfPoints, centerOf, loopHolds } from '@/utils/geometry';
import type { Scene } from '../scene/scene';
import { mapLasso } from './lassoMap';

const COARSE_TOLERANCE = 0.5;
const LASSO_PROBES = 9;
const LASSO_MAJORITY = 0.6;

/** A text has no line, so the middles of its box's sides stand for it. */
function mainLineOf(item: BoardItem): readonly number[] {
  // A label parts the outline of an arrow in two.
  if (isConnector(item)) return [item.x, item.y, item.x + item.w, item.y + item.h];
  const [line] = kindOf(item).outline(item, COARSE_TOLERANCE);
  if (line) return line.points;
  const box = kindOf(item).extent(item);
  const { x, y } = centerOf(box);
  return [box.maxX, y, x, box.maxY, box.minX, y, x, box.minY, box.maxX, y];
}

export function liesMostlyIn(loop: readonly number[], item: BoardItem): boolean {
  const points = mainLineOf(item);
  const last = points.length / 2 - 1;
  let inside = 0;
  for (let probe = 0; probe < LASSO_PROBES; probe++) {
    const position = (probe / (LASSO_PROBES - 1)) * last;
    const a = 2 * Math.floor(position);
    const b = 2 * Math.ceil(position);
    const t = position % 1;
    if (loopHolds(loop, points[a] + (points[b] - points[a]) * t, points[a + 1] + (points[b + 1] - points[a + 1]) * t))
      inside++;
  }
  return inside / LASSO_PROBES >= LASSO_MAJORITY;
}

/** Items that lie mostly inside the loop, bottom first. */
export function itemsInLasso(scene: Scene, loop: readonly number[]): BoardItem[] {
  const holdsBox = mapLasso(loop);
  return scene.query(boundsOfPoints(loop)).filter((item) => holdsBox(item) ?? liesMostlyIn(loop, item));
}
