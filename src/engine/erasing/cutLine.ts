import { radiusAt, type Polyline, type Sweep } from '@/model';
import { distanceBetween, squaredDistanceToSegment } from '@/utils/geometry';

type Sample = { readonly x: number; readonly y: number; readonly pressure: number };

/** How far the ink at a share of the way along a segment is from the sweep. It falls and then rises. */
type Clearance = (share: number) => number;

const SEARCH_STEPS = 32;

function sampleBetween(a: Sample, b: Sample, share: number): Sample {
  const mix = (from: number, to: number) => from + (to - from) * share;
  return { x: mix(a.x, b.x), y: mix(a.y, b.y), pressure: mix(a.pressure, b.pressure) };
}

function deepestShare(clearance: Clearance): number {
  let [low, high] = [0, 1];
  for (let step = 0; step < SEARCH_STEPS; step++) {
    const third = (high - low) / 3;
    if (clearance(low + third) < clearance(high - third)) high -= third;
    else low += third;
  }
  return low;
}

function edgeBetween(clearance: Clearance, clear: number, covered: number): number {
  for (let step = 0; step < SEARCH_STEPS; step++) {
    const middle = (clear + covered) / 2;
    if (clearance(middle) < 0) covered = middle;
    else clear = middle;
  }
  return clear;
}

/** The runs of a line `width` wide that the sweep leaves, or null if it misses. Their round ends just touch its edge. */
export function cutLine(
  { points, pressures }: Polyline,
  width: number,
  { from, to, radius }: Sweep,
): Polyline[] | null {
  const sampleAt = (i: number) => ({ x: points[2 * i], y: points[2 * i + 1], pressure: pressures?.[i] ?? 0.5 });
  const clearanceOf = ({ x, y, pressure }: Sample) =>
    Math.sqrt(squaredDistanceToSegment(x, y, from.x, from.y, to.x, to.y)) - radius - radiusAt(width, pressure);

  const samples = Array.from({ length: points.length / 2 }, (_, i) => sampleAt(i));
  const gaps = samples.map(clearanceOf);
  const runs: Sample[][] = [[]];

  function cutBefore(i: number) {
    const [a, b] = [samples[i - 1], samples[i]];
    const clearance = (share: number) => clearanceOf(sampleBetween(a, b, share));
    const covered = gaps[i - 1] < 0 ? 0 : gaps[i] < 0 ? 1 : deepestShare(clearance);
    if (Math.min(gaps[i - 1], gaps[i], clearance(covered)) >= 0) return;
    if (gaps[i - 1] >= 0) runs[runs.length - 1].push(sampleBetween(a, b, edgeBetween(clearance, 0, covered)));
    if (gaps[i] >= 0) runs.push([sampleBetween(a, b, edgeBetween(clearance, 1, covered))]);
  }

  function mayCrossEdge(i: number): boolean {
    if (gaps[i - 1] < 0 !== gaps[i] < 0) return true;
    return gaps[i] >= 0 && gaps[i - 1] + gaps[i] < distanceBetween(samples[i - 1], samples[i]);
  }

  samples.forEach((sample, i) => {
    if (i > 0 && mayCrossEdge(i)) cutBefore(i);
    if (gaps[i] >= 0) runs[runs.length - 1].push(sample);
  });

  if (runs.length === 1 && gaps.every((gap) => gap >= 0)) return null;
  return runs
    .filter((run) => run.length > 0)
    .map((run) => ({
      points: run.flatMap(({ x, y }) => [x, y]),
      pressures: pressures && run.map(({ pressure }) => pressure),
    }));
}
