import type { Bounds, Point } from '@/types';
import { squaredDistanceToSegment } from './scalars';

// A loop is a flat list of x, y pairs.

/** Clockwise from the top left, and back to it. */
export function loopAround({ minX, minY, maxX, maxY }: Bounds): number[] {
  return [minX, minY, maxX, minY, maxX, maxY, minX, maxY, minX, minY];
}

export function loopHolds(loop: readonly number[], x: number, y: number): boolean {
  let winding = 0;
  for (let i = 0, j = loop.length - 2; i < loop.length; j = i, i += 2) {
    const ay = loop[j + 1];
    const by = loop[i + 1];
    if (ay > y === by > y) continue;
    if (x < loop[j] + ((y - ay) / (by - ay)) * (loop[i] - loop[j])) winding += by > ay ? 1 : -1;
  }
  return winding !== 0;
}

export function distanceToLoop(loop: readonly number[], { x, y }: Point): number {
  let least = Infinity;
  for (let i = 2; i < loop.length; i += 2) {
    least = Math.min(least, squaredDistanceToSegment(x, y, loop[i - 2], loop[i - 1], loop[i], loop[i + 1]));
  }
  return Math.sqrt(least);
}

/** Where a ray from inside leaves the loop for good, as a share of the way from `from` to `through`. */
export function exitFromLoop(loop: readonly number[], from: Point, through: Point): number {
  const dx = through.x - from.x;
  const dy = through.y - from.y;
  const aside = (i: number) => dx * (loop[i + 1] - from.y) - dy * (loop[i] - from.x);
  const along = (i: number) => (dx * (loop[i] - from.x) + dy * (loop[i + 1] - from.y)) / (dx * dx + dy * dy);
  let exit = 0;
  for (let i = 2; i < loop.length; i += 2) {
    const before = aside(i - 2);
    const after = aside(i);
    if (before * after > 0 || before === after) continue;
    exit = Math.max(exit, along(i - 2) + ((along(i) - along(i - 2)) * before) / (before - after));
  }
  return exit;
}
