import { distanceBetween } from '@/utils/geometry';
import { pointAt, turnAt } from '../recognition/paths';

type Samples = { readonly points: number[]; readonly pressures: number[] | null };

// In degrees.
const CORNER_TURN = { min: 55, max: 125 };
const SQUARE_TURN = 75;
/** The stroke counts as straight beside a corner while it turns by less than this share of it. */
const STRAIGHT_SHARE = 0.2;
// In screen pixels. Shorter steps swell too little to show, and no loop is drawn in strides.
const SHORTEST_STEP = 4;
const STRIDE = 32;

/** The turn at a sample in degrees; none at either end. */
export function bendAt(points: readonly number[], index: number): number {
  'worklet';
  if (index < 1 || index > points.length / 2 - 2) return 0;
  return turnAt(pointAt(points, index - 1), pointAt(points, index), pointAt(points, index + 1));
}

/** The curve through a stroke's samples has a corner wherever one is repeated. */
export function sharpenAt({ points, pressures }: Samples, index: number): void {
  'worklet';
  points.splice(2 * index, 0, points[2 * index], points[2 * index + 1]);
  pressures?.splice(index, 0, pressures[index]);
}

/** Where two straight runs meet at this sample, or between it and the one before, keeps the curve from swelling. */
export function keepCorner(samples: Samples, index: number, zoom: number): void {
  'worklet';
  if (index < 1) return;
  const { points } = samples;
  const [earlier, before, here, after] = [-2, -1, 0, 1].map((offset) => bendAt(points, index + offset));
  const steps = [-1, 1].map((side) => distanceBetween(pointAt(points, index), pointAt(points, index + side)) * zoom);
  if (Math.max(...steps) < SHORTEST_STEP) return;
  const isCorner = (turn: number, lead: number) =>
    turn >= CORNER_TURN.min &&
    turn <= CORNER_TURN.max &&
    Math.max(Math.abs(lead), Math.abs(after)) <= turn * STRAIGHT_SHARE;

  if (isCorner(Math.abs(here), before) || (Math.abs(here) >= SQUARE_TURN && Math.min(...steps) >= STRIDE)) {
    sharpenAt(samples, index);
  } else if (index > 1 && isCorner(Math.abs(before + here), earlier)) {
    sharpenAt(samples, index);
    sharpenAt(samples, index - 1);
  }
}
