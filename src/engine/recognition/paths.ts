import type { Point } from '@/types';
import { distanceBetween, squaredDistanceToSegment } from '@/utils/geometry';

export function meanOf(values: readonly number[]): number {
  'worklet';
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function middleOf(points: readonly Point[]): Point {
  'worklet';
  return { x: meanOf(points.map(({ x }) => x)), y: meanOf(points.map(({ y }) => y)) };
}

export function between(a: Point, b: Point, share: number): Point {
  'worklet';
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

/** From a flat list of x, y pairs. */
export function pointAt(points: readonly number[], index: number): Point {
  'worklet';
  return { x: points[2 * index], y: points[2 * index + 1] };
}

/** Signed by the direction in which the corners go round. */
export function triangleArea(a: Point, b: Point, c: Point): number {
  'worklet';
  return ((b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x)) / 2;
}

/** The signed angle in degrees by which the way from `a` to `c` turns at `b`. */
export function turnAt(a: Point, b: Point, c: Point): number {
  'worklet';
  // Adding zero keeps a repeated point, whose product may be -0, from counting as a half turn.
  const ahead = (b.x - a.x) * (c.x - b.x) + (b.y - a.y) * (c.y - b.y) + 0;
  return (Math.atan2(2 * triangleArea(a, b, c), ahead) * 180) / Math.PI;
}

/** The turn at each point of a loop, between the points `span` before and after it. */
export function turnsRound(loop: readonly Point[], span: number): number[] {
  'worklet';
  const { length } = loop;
  return loop.map((point, i) => turnAt(loop[(i + length - span) % length], point, loop[(i + span) % length]));
}

export function lengthOf(path: readonly Point[]): number {
  'worklet';
  return path.reduce((sum, point, i) => sum + distanceBetween(path[Math.max(0, i - 1)], point), 0);
}

/** `count` points at equal steps along the path, both ends included. */
export function resampled(path: readonly Point[], count: number): Point[] {
  'worklet';
  const step = lengthOf(path) / (count - 1);
  const even = [path[0]];
  let travelled = 0;
  for (let i = 1; i < path.length; i++) {
    const length = distanceBetween(path[i - 1], path[i]);
    while (even.length < count - 1 && even.length * step < travelled + length) {
      even.push(between(path[i - 1], path[i], (even.length * step - travelled) / length));
    }
    travelled += length;
  }
  return [...even, path[path.length - 1]];
}

export function gapToLoop({ x, y }: Point, loop: readonly Point[]): number {
  'worklet';
  let nearest = Infinity;
  for (let i = 0, j = loop.length - 1; i < loop.length; j = i++) {
    nearest = Math.min(nearest, squaredDistanceToSegment(x, y, loop[j].x, loop[j].y, loop[i].x, loop[i].y));
  }
  return Math.sqrt(nearest);
}
