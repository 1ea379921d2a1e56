import type { Point } from '@/types';
import { meanOf, middleOf, triangleArea } from './paths';

/** An ellipse. `angle` is that of its long radius, in radians. */
export type Axes = { readonly center: Point; readonly angle: number; readonly long: number; readonly short: number };

function axesFrom(center: Point, xx: number, xy: number, yy: number): Axes {
  'worklet';
  const mean = (xx + yy) / 2;
  const excess = Math.hypot((xx - yy) / 2, xy);
  const angle = Math.atan2(2 * xy, xx - yy) / 2;
  return { center, angle, long: 2 * Math.sqrt(mean + excess), short: 2 * Math.sqrt(mean - excess) };
}

/** The long axis is the straight line that passes closest to the points. */
export function axesOfPoints(points: readonly Point[]): Axes {
  'worklet';
  const center = middleOf(points);
  const moment = (a: 'x' | 'y', b: 'x' | 'y') => meanOf(points.map((p) => (p[a] - center[a]) * (p[b] - center[b])));
  return axesFrom(center, moment('x', 'x'), moment('x', 'y'), moment('y', 'y'));
}

/** The ellipse whose area is spread as the loop's is. Its radii are NaN for a loop with no proper inside. */
export function axesOfLoop(loop: readonly Point[]): Axes {
  'worklet';
  // Sums over the triangles that each edge makes with the first point. Far out, absolute places would lose digits.
  const [origin] = loop;
  const near = loop.map(({ x, y }) => ({ x: x - origin.x, y: y - origin.y }));
  const total = (term: (p: Point, q: Point) => number) =>
    near.slice(1).reduce((sum, q, i) => sum + triangleArea(near[0], near[i], q) * term(near[i], q), 0);
  const area = total(() => 1);
  const mean = { x: total((p, q) => p.x + q.x) / 3 / area, y: total((p, q) => p.y + q.y) / 3 / area };
  const moment = (a: 'x' | 'y', b: 'x' | 'y') =>
    total((p, q) => p[a] * p[b] + q[a] * q[b] + (p[a] + q[a]) * (p[b] + q[b])) / 12 / area - mean[a] * mean[b];
  const center = { x: origin.x + mean.x, y: origin.y + mean.y };
  return axesFrom(center, moment('x', 'x'), moment('x', 'y'), moment('y', 'y'));
}

/** Maps the ellipse onto the unit circle. There every box is a square and every triangle has equal sides. */
export function toRound({ center, angle, long, short }: Axes, point: Point): Point {
  'worklet';
  const [x, y, cos, sin] = [point.x - center.x, point.y - center.y, Math.cos(angle), Math.sin(angle)];
  return { x: (x * cos + y * sin) / long, y: (y * cos - x * sin) / short };
}

export function fromRound({ center, angle, long, short }: Axes, point: Point): Point {
  'worklet';
  const [x, y, cos, sin] = [point.x * long, point.y * short, Math.cos(angle), Math.sin(angle)];
  return { x: center.x + x * cos - y * sin, y: center.y + x * sin + y * cos };
}
