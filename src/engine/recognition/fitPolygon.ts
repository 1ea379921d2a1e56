import type { Point } from '@/types';
import { axesOfPoints, type Axes } from './axes';
import { triangleArea } from './paths';

const ROUNDS = 4;
/** This share of a side, at each end, belongs to a corner that the hand may have rounded. */
const CORNER_SHARE = 0.15;

/** The places round the loop of the corners that enclose the most, found by moving each in turn. */
function widestCorners(loop: readonly Point[], sides: number): number[] {
  'worklet';
  const count = loop.length;
  const reaches = loop.map(({ x, y }) => Math.hypot(x, y));
  const farthest = reaches.indexOf(Math.max(...reaches));
  const corners = Array.from({ length: sides }, (_, i) => (farthest + Math.round((i * count) / sides)) % count);
  for (let turn = 1; turn <= ROUNDS * sides; turn++) {
    const before = corners[(turn - 1) % sides];
    const after = corners[(turn + 1) % sides];
    let largest = 0;
    for (let i = (before + 1) % count; i !== after; i = (i + 1) % count) {
      const area = Math.abs(triangleArea(loop[before], loop[i], loop[after]));
      if (area > largest) corners[turn % sides] = i;
      largest = Math.max(largest, area);
    }
  }
  return corners;
}

function crossingOf(a: Axes, b: Axes): Point {
  'worklet';
  const aside = (b.center.x - a.center.x) * Math.sin(b.angle) - (b.center.y - a.center.y) * Math.cos(b.angle);
  const along = aside / Math.sin(b.angle - a.angle);
  return { x: a.center.x + along * Math.cos(a.angle), y: a.center.y + along * Math.sin(a.angle) };
}

/** The corners of the polygon whose sides run along a loop that goes round the origin. */
export function fitPolygon(loop: readonly Point[], sides: number): Point[] {
  'worklet';
  const twice = [...loop, ...loop];
  const lines = widestCorners(loop, sides).map((from, i, corners) => {
    const span = (corners[(i + 1) % sides] - from + loop.length) % loop.length;
    const skipped = Math.floor(span * CORNER_SHARE);
    return axesOfPoints(twice.slice(from + skipped, from + span - skipped + 1));
  });
  return lines.map((line, i) => crossingOf(line, lines[(i + 1) % sides]));
}
