import type { Point } from '@/types';
import { fitPolygon } from './fitPolygon';
import { gapToLoop, meanOf, turnsRound } from './paths';

// Everything here has been made round (see `toRound`), so lengths are in radii.
const LARGEST_MISS = 0.095;
const FARTHEST_STRAY = 0.7;
/** By the number of corners. Four free sides fit anything a little better than it deserves. */
const HANDICAPS: Record<number, number> = { 0: 1.4, 3: 1, 4: 1.8 };
const SLIGHTEST_CORNER_DEGREES = 45;
const DENT = { degrees: 25, span: 2 };
/** The place where the ends meet can make this many. */
const MOST_DENTS = 2;

/** How many times the loop turns sharply against its own direction, as a cloud does. */
function dentsIn(loop: readonly Point[]): number {
  'worklet';
  const turns = turnsRound(loop, DENT.span);
  const direction = Math.sign(meanOf(turns));
  const dented = turns.map((turn) => turn * direction < -DENT.degrees);
  return dented.filter((isDent, i) => isDent && !dented[(i + 1) % loop.length]).length;
}

function hasTrueCorners(corners: readonly Point[]): boolean {
  'worklet';
  return turnsRound(corners, 1).every((turn) => Math.abs(turn) >= SLIGHTEST_CORNER_DEGREES);
}

function gapTo(corners: readonly Point[], point: Point): number {
  'worklet';
  return corners.length > 0 ? gapToLoop(point, corners) : Math.abs(Math.hypot(point.x, point.y) - 1);
}

/** Three corners, four, or none for a circle. Null when the loop, or the whole `path` with its tails, fits nothing. */
export function likeliestCorners(loop: readonly Point[], path: readonly Point[]): Point[] | null {
  'worklet';
  if (dentsIn(loop) > MOST_DENTS) return null;
  const fits = [[], fitPolygon(loop, 3), fitPolygon(loop, 4)].filter(hasTrueCorners).map((corners) => {
    const miss = Math.sqrt(meanOf(loop.map((point) => gapTo(corners, point) ** 2)));
    return { corners, miss, rank: miss * HANDICAPS[corners.length] };
  });
  const [best] = fits.filter(({ miss }) => miss <= LARGEST_MISS).sort((a, b) => a.rank - b.rank);
  return best && path.every((point) => gapTo(best.corners, point) <= FARTHEST_STRAY) ? best.corners : null;
}
