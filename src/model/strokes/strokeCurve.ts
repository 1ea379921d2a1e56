/** A flat list of x, y pairs, with one pressure to a point when the width varies. */
export type Polyline = { readonly points: readonly number[]; readonly pressures: readonly number[] | null };

// The curve keeps a corner where the stroke turns by more than about 100°.
const CORNER_COSINE = -0.2;
// Caps the swing between far-apart samples, and so how far the curve can stray outside them.
const SWING_SHARE = 1 / 3;
const MOST_PIECES = 24;

/**
 * The smooth curve through a stroke's samples, as a polyline within about `tolerance` units of it. Painting, hit
 * testing and bounds all use this one shape. `from` and `to` pick a run of samples without changing its shape.
 */
export function traceCurve(
  samples: Polyline,
  tolerance: number,
  from = 0,
  to = samples.points.length / 2 - 1,
): Polyline {
  'worklet';
  const source = samples.points;
  const last = source.length / 2 - 1;
  const points = [source[2 * from], source[2 * from + 1]];
  const sourcePressures = samples.pressures;
  const pressures = sourcePressures && [sourcePressures[from]];
  // Over so short a run, a straight line is as good as the curve.
  const straightSquared = (7 * tolerance) ** 2;
  let keptX = points[0];
  let keptY = points[1];

  for (let i = from; i < to; i++) {
    const ax = source[2 * i];
    const ay = source[2 * i + 1];
    const bx = source[2 * i + 2];
    const by = source[2 * i + 3];
    const dx = bx - ax;
    const dy = by - ay;
    const squaredLength = dx * dx + dy * dy;

    if (squaredLength > straightSquared) {
      const length = Math.sqrt(squaredLength);
      if (ax !== keptX || ay !== keptY) {
        points.push(ax, ay);
        pressures?.push(sourcePressures![i]);
      }
      // How far each end's tangent leans off the chord, from the turn at that sample.
      let startLean = 0;
      let endLean = 0;
      for (let end = 0; end < 2; end++) {
        if (end ? i + 1 === last : i === 0) continue;
        const ex = end ? source[2 * i + 4] - bx : ax - source[2 * i - 2];
        const ey = end ? source[2 * i + 5] - by : ay - source[2 * i - 1];
        const other = Math.sqrt(ex * ex + ey * ey);
        const cosine = (dx * ex + dy * ey) / (length * other);
        if (!(cosine > CORNER_COSINE)) continue;
        // The tangent bisects the turn; a short neighbour bends a long segment only a little.
        const lean = ((dx * ey - dy * ex) / (length * other * (1 + cosine))) * Math.min(1, (3 * other) / length);
        if (end) endLean = Math.max(-1, Math.min(1, lean));
        else startLean = Math.max(-1, Math.min(1, lean));
      }
      // The first and last segments carry on the bend of their one neighbour.
      if (i === 0) startLean = -endLean;
      else if (i + 1 === last) endLean = -startLean;
      const swing = Math.max(Math.abs(startLean), Math.abs(endLean)) * length * SWING_SHARE;
      const pieces = Math.min(MOST_PIECES, Math.ceil(Math.sqrt(swing / tolerance)));
      for (let piece = 1; piece < pieces; piece++) {
        const t = piece / pieces;
        const aside = t * (1 - t) * (startLean * (1 - t) - endLean * t);
        points.push(ax + dx * t - dy * aside, ay + dy * t + dx * aside);
        pressures?.push(sourcePressures![i] * (1 - t) + sourcePressures![i + 1] * t);
      }
    } else if (i + 1 < to && (bx - keptX) * (bx - keptX) + (by - keptY) * (by - keptY) < straightSquared) {
      continue;
    }
    points.push(bx, by);
    pressures?.push(sourcePressures![i + 1]);
    keptX = bx;
    keptY = by;
  }
  return { points, pressures };
}

const LIGHTEST_SHARE = 0.4;
const HEAVIEST_SHARE = 1.6;

/** Half the painted width. Half pressure paints the nominal width. */
export function radiusAt(width: number, pressure: number): number {
  'worklet';
  return (width / 2) * (LIGHTEST_SHARE + (HEAVIEST_SHARE - LIGHTEST_SHARE) * pressure);
}
