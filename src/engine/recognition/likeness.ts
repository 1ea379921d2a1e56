import type { Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';
import { fitPolygon } from './fitPolygon';
import { gapToLoop, meanOf, turnsRound } from './paths';

// Everything here has been made round (see `toRound`), so lengths are in radii.

/**
 * By the number of corners: how far the loop may `miss` on average, and any point `stray`. The `handicap` evens out
 * the comparison, since free sides fit anything a little better than it deserves.
 */
const ALLOWANCES: Record<number, { miss: number; stray: number; handicap: number }> = {
  0: { miss: 0.105, stray: 0.7, handicap: 1.4 },
  3: { miss: 0.13, stray: 1.1, handicap: 1 },
  4: { miss: 0.1, stray: 0.95, handicap: 1.8 },
};
const SLIGHTEST_CORNER_DEGREES = 40;
const SHORTEST_SIDE = 0.8;
const DENT = { degrees: 25, span: 2 };
const MOST_DENTS = 2;
/** This many points on each side of where the ends meet are ragged in any figure. */
const SEAM = 4;

/** How many times the loop turns sharply against its own direction, as a cloud does. */
function dentsIn(loop: readonly Point[]): number {
  'worklet';
  const turns = turnsRound(loop, DENT.span).slice(SEAM, -SEAM);
  const direction = Math.sign(meanOf(turns));
  const dented = turns.map((turn) => turn * direction < -DENT.degrees);
  return dented.filter((isDent, i) => isDent && !dented[i + 1]).length;
}

/** Not so for a triangle that passes as four-sided by a bent side or a blunt corner. */
function isWellFormed(corners: readonly Point[]): boolean {
  'worklet';
  const turns = turnsRound(corners, 1);
  return corners.every(
    (corner, i) =>
      turns[i] * Math.sign(turns[0]) >= SLIGHTEST_CORNER_DEGREES &&
      distanceBetween(corner, corners[(i + 1) % corners.length]) >= SHORTEST_SIDE,
  );
}

function gapTo(corners: readonly Point[], point: Point): number {
  'worklet';
  return corners.length > 0 ? gapToLoop(point, corners) : Math.abs(Math.hypot(point.x, point.y) - 1);
}

/** Three corners, four, or none for a circle. Null when the loop, or the whole `path` with its tails, fits nothing. */
export function likeliestCorners(loop: readonly Point[], path: readonly Point[]): Point[] | null {
  'worklet';
  if (dentsIn(loop) > MOST_DENTS) return null;
  const fits = [[], fitPolygon(loop, 3), fitPolygon(loop, 4)].filter(isWellFormed).map((corners) => ({
    corners,
    allowed: ALLOWANCES[corners.length],
    miss: Math.sqrt(meanOf(loop.map((point) => gapTo(corners, point) ** 2))),
  }));
  const [best] = fits
    .filter(({ miss, allowed }) => miss <= Math.min(allowed.miss, fits[0].miss))
    .sort((a, b) => a.miss * a.allowed.handicap - b.miss * b.allowed.handicap);
  return best && path.every((point) => gapTo(best.corners, point) <= best.allowed.stray) ? best.corners : null;
}
