import { kindOf, type BoardItem, type Polyline, type Sweep } from '@/model';
import { boundsOfPoints, distanceBetween } from '@/utils/geometry';
import { pointAt } from '../recognition/paths';
import { bendAt, sharpenAt } from '../touch/corners';
import { cutLine } from './cutLine';

// In canvas units: a sixth of a pixel at 800%.
const TRACE_TOLERANCE = 0.02;
/** In degrees times units. A traced curve's own steps stay below it. */
const SMOOTH_BEND = 25;
const LARGEST_BLOB = 6;
const SPECK_SHARE_OF_RADIUS = 0.25;

/** Samples whose curve is the traced line itself, wherever they are later cut. */
function asSamples({ points, pressures }: Polyline): Polyline {
  const samples = { points: [...points], pressures: pressures && [...pressures] };
  const stepTo = (i: number) => distanceBetween(pointAt(points, i - 1), pointAt(points, i));
  for (let i = points.length / 2 - 2; i > 0; i--) {
    if (Math.abs(bendAt(points, i)) * Math.min(stepTo(i), stepTo(i + 1)) > SMOOTH_BEND) sharpenAt(samples, i);
  }
  return samples;
}

function spanOf({ points }: Polyline): number {
  const { minX, minY, maxX, maxY } = boundsOfPoints(points);
  return Math.hypot(maxX - minX, maxY - minY);
}

/**
 * The strokes that are left of an item when the sweep is cut out of it, or null if it stays as it is. Only lines
 * can be cut, so whatever has a text or a fill is spared.
 */
export function remainsOf(item: BoardItem, sweep: Sweep): Polyline[] | null {
  const kind = kindOf(item);
  if (kind.text(item) || kind.fill(item, sweep.radius)) return null;
  const lines = kind.outline(item, TRACE_TOLERANCE).map(asSamples);
  const cuts = lines.map((line) => cutLine(line, item.width, sweep));
  if (cuts.every((runs) => runs === null)) return null;
  const speck = Math.max(Math.min(item.width, LARGEST_BLOB), sweep.radius * SPECK_SHARE_OF_RADIUS);
  return cuts.flatMap((runs, i) => runs?.filter((run) => spanOf(run) > speck) ?? lines[i]);
}
