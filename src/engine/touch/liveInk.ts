import { snapToGrid, type InkTool } from '@/model';
import type { Ink, Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';
import { keepCorner } from './corners';

export type InkStyle = Ink & { readonly tool: InkTool; readonly width: number };

/** A stroke being drawn. It only ever changes at its end. */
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
};

// In screen pixels.
const SAMPLE_SPACING = 2;
// Enough to take out jitter, too little to shrink the loops of small handwriting.
const LARGEST_SMOOTHING = 0.3;

/** This many points at the end may still move. */
export const UNSETTLED_POINTS = 4;

export function startInk(serial: number, style: InkStyle, at: Point, zoom: number): LiveInk {
  'worklet';
  const points = [snapToGrid(at.x), snapToGrid(at.y)];
  return { serial, style, zoom, points, pressures: null, hasTip: false, previous: null };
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
function dropTip({ points, pressures, previous }: LiveInk, next: Point): void {
  'worklet';
  const tip = lastOf(points);
  points.length -= 2;
  pressures?.pop();
  if (!previous) return;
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
  ink.hasTip = gap > 0 && gap < SAMPLE_SPACING;
  if (gap === 0) return;
  if (!ink.hasTip) smoothNewestSample(ink, next);
  points.push(next.x, next.y);
  pressures?.push(pressure);
  if (!ink.hasTip) keepCorner(ink, points.length / 2 - 3, ink.zoom);
}

/** Pressure is reported just after the position it belongs to. */
export function pressInk(ink: LiveInk, pressure: number): void {
  'worklet';
  if (ink.style.tool !== 'pen') return;
  ink.pressures ??= new Array<number>(ink.points.length / 2).fill(snapToGrid(pressure));
  const last = ink.pressures.length - 1;
  ink.pressures[last] = snapToGrid(last ? (ink.pressures[last - 1] + 2 * pressure) / 3 : pressure);
}

/** The last turn has no sample after it to wait for. */
export function finishInk(ink: LiveInk): void {
  'worklet';
  keepCorner(ink, ink.points.length / 2 - (ink.hasTip ? 3 : 2), ink.zoom);
}
