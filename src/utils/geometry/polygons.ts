import type { Bounds } from '@/types';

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
