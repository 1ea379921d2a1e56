import { snapToGrid, type InkTool } from '@/model';
import type { Ink, Point } from '@/types';
import { distanceBetween, squaredDistanceToSegment } from '@/utils/geometry';

export type InkStyle = Ink & { readonly tool: InkTool; readonly width: number };

/** A stroke being drawn. At every moment `points` is exactly what lifting would commit. */
export type LiveInk = {
  readonly serial: number;
  readonly style: InkStyle;
  readonly zoom: number;
  points: number[];
  pressures: number[] | null;
  /** The last point follows the finger and is not yet a sample. */
  hasTip: boolean;
  /** The sample before the newest, as it was before smoothing. */
  previous: Point | null;
  isStraight: boolean;
};

// In screen pixels.
const SAMPLE_SPACING = 2;
// Enough to take out jitter, too little to shrink the loops of small handwriting.
const LARGEST_SMOOTHING = 0.3;
const SHORTEST_STRAIGHT = 56;

const STRAIGHT_SWAY = 0.07;
const STRAIGHT_DETOUR = 1.12;

/** This many points at the end may still move. */
export const UNSETTLED_POINTS = 3;

export function startInk(serial: number, style: InkStyle, at: Point, zoom: number): LiveInk {
  'worklet';
  const points = [snapToGrid(at.x), snapToGrid(at.y)];
  return { serial, style, zoom, points, pressures: null, hasTip: false, previous: null, isStraight: false };
}

function lastOf(points: readonly number[]): Point {
  'worklet';
  return { x: points[points.length - 2], y: points[points.length - 1] };
}

function smoothNewestSample(ink: LiveInk, next: Point): void {
  'worklet';
  const { points, previous } = ink;
  const { x, y } = lastOf(points);
  ink.previous = { x, y };
  if (!previous) return;
  const dx = (previous.x + next.x) / 4 - x / 2;
  const dy = (previous.y + next.y) / 4 - y / 2;
  const share = Math.min(1, LARGEST_SMOOTHING / (Math.hypot(dx, dy) * ink.zoom));
  points.splice(-2, 2, snapToGrid(x + dx * share), snapToGrid(y + dy * share));
}

/** Where the pen turns back between two samples, the newest moves out to the turn, so small letters keep their height. */
function dropTip({ points, pressures, previous, isStraight }: LiveInk, next: Point): void {
  'worklet';
  const tip = lastOf(points);
  points.length -= 2;
  pressures?.pop();
  if (!previous || isStraight) return;
  const newest = lastOf(points);
  const isTurningBack = distanceBetween(newest, next) < distanceBetween(newest, tip);
  const isFartherOut = distanceBetween(previous, tip) > distanceBetween(previous, newest);
  if (isTurningBack && isFartherOut) points.splice(-2, 2, tip.x, tip.y);
}

export function extendInk(ink: LiveInk, to: Point): void {
  'worklet';
  const { points, pressures } = ink;
  const pressure = pressures?.[pressures.length - 1] ?? 0;
  const next = { x: snapToGrid(to.x), y: snapToGrid(to.y) };
  if (ink.hasTip) dropTip(ink, next);
  const gap = distanceBetween(lastOf(points), next) * ink.zoom;
  ink.hasTip = gap > 0 && (gap < SAMPLE_SPACING || ink.isStraight);
  if (gap === 0) return;
  if (!ink.hasTip) smoothNewestSample(ink, next);
  points.push(next.x, next.y);
  pressures?.push(pressure);
}

/** Pressure is reported just after the position it belongs to. */
export function pressInk(ink: LiveInk, pressure: number): void {
  'worklet';
  if (ink.isStraight || ink.style.tool !== 'pen') return;
  ink.pressures ??= new Array<number>(ink.points.length / 2).fill(snapToGrid(pressure));
  const last = ink.pressures.length - 1;
  ink.pressures[last] = snapToGrid(last ? (ink.pressures[last - 1] + 2 * pressure) / 3 : pressure);
}

/** A long, nearly straight stroke as a line whose end follows the finger. */
export function straightened(ink: LiveInk): LiveInk | null {
  'worklet';
  const { points } = ink;
  const ax = points[0];
  const ay = points[1];
  const { x: bx, y: by } = lastOf(points);
  const chord = Math.hypot(bx - ax, by - ay);
  if (ink.isStraight || chord * ink.zoom < SHORTEST_STRAIGHT) return null;
  let length = 0;
  for (let i = 2; i < points.length; i += 2) {
    length += Math.hypot(points[i] - points[i - 2], points[i + 1] - points[i - 1]);
    const sway = Math.sqrt(squaredDistanceToSegment(points[i], points[i + 1], ax, ay, bx, by));
    if (sway > chord * STRAIGHT_SWAY || length > chord * STRAIGHT_DETOUR) return null;
  }
  return { ...ink, points: [ax, ay, bx, by], pressures: null, hasTip: true, isStraight: true };
}
