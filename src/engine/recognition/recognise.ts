import type { Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';
import { axesOfLoop, fromRound, toRound } from './axes';
import { closedLoop } from './closedLoop';
import { ellipseFigure, fourSidedFigure, lineFigure, polygonFigure, type Figure } from './figures';
import { likeliestCorners } from './likeness';
import { gapToLoop, lengthOf, pointAt, resampled } from './paths';

// In screen pixels. Anything smaller is taken for a letter.
const SHORTEST_LINE = 56;
const SMALLEST_FIGURE = { long: 48, short: 16 };
const TREMOR = 4;

const LINE_SWAY = 0.07;
const LINE_DETOUR = 1.12;
const SAMPLES = 72;

function withoutTremor(points: readonly number[], tremor: number): Point[] {
  'worklet';
  const path = [pointAt(points, 0)];
  for (let i = 1; i < points.length / 2; i++) {
    const point = pointAt(points, i);
    if (2 * i + 2 === points.length || distanceBetween(path[path.length - 1], point) >= tremor) path.push(point);
  }
  return path;
}

function asLine(path: readonly Point[], zoom: number): Figure | null {
  'worklet';
  const ends = [path[0], path[path.length - 1]];
  const chord = lengthOf(ends);
  if (chord * zoom < SHORTEST_LINE || lengthOf(path) > chord * LINE_DETOUR) return null;
  return path.every((point) => gapToLoop(point, ends) <= chord * LINE_SWAY) ? lineFigure(ends[0], ends[1]) : null;
}

function asClosedFigure(path: readonly Point[], zoom: number): Figure | null {
  'worklet';
  if (lengthOf(path) * zoom < SMALLEST_FIGURE.long) return null;
  const even = resampled(path, SAMPLES);
  const loop = closedLoop(even);
  if (!loop) return null;
  const axes = axesOfLoop(loop);
  if (!(2 * axes.long * zoom >= SMALLEST_FIGURE.long && 2 * axes.short * zoom >= SMALLEST_FIGURE.short)) return null;
  const [roundLoop, roundPath] = [loop, even].map((points) => points.map((point) => toRound(axes, point)));
  const corners = likeliestCorners(roundLoop, roundPath)?.map((corner) => fromRound(axes, corner));
  if (!corners) return null;
  if (corners.length === 0) return ellipseFigure(axes);
  return corners.length === 3 ? polygonFigure('triangle', corners, null) : fourSidedFigure(corners);
}

/** The tidy figure that a stroke drawn at this zoom resembles, if any. */
export function recognise(points: readonly number[], zoom: number): Figure | null {
  'worklet';
  const path = withoutTremor(points, TREMOR / zoom);
  return asLine(path, zoom) ?? asClosedFigure(path, zoom);
}
