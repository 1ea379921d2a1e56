import type { Bounds, UnboundedItem } from '@/types';
import { boundsOfFrame, boundsOfPoints, inflate } from '../geometry';
import { centerLinesOf } from './centerLines';
import { snapToGrid } from './packing';
import { radiusAt } from './strokeCurve';

const TOLERANCE = 0.05;
const SLACK = 0.25;

function paintedBounds(item: UnboundedItem): Bounds {
  // Accents, descenders and slanted glyphs hang outside the measured box.
  if (item.kind === 'text') return inflate(boundsOfFrame(item), item.fontSize / 2);
  const [line, head] = centerLinesOf(item, TOLERANCE);
  const radius = line.pressures
    ? radiusAt(
        item.width,
        line.pressures.reduce((a, b) => Math.max(a, b)),
      )
    : item.width / 2;
  return inflate(boundsOfPoints(head ? [...line.points, ...head.points] : line.points), radius + SLACK);
}

/** The item with the bounds of everything it paints, on the same grid as its points. */
export function withBounds<Item extends UnboundedItem>(item: Item): Item & Bounds {
  const { minX, minY, maxX, maxY } = paintedBounds(item);
  return { ...item, minX: snapToGrid(minX), minY: snapToGrid(minY), maxX: snapToGrid(maxX), maxY: snapToGrid(maxY) };
}
