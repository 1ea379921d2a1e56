import type { Bounds } from '@/types';
import { boundsOfFrame, boundsOfPoints, inflate } from '@/utils/geometry';
import { snapToGrid } from '../strokes/packing';
import type { TextBlock } from './ItemKind';

/** How closely a curve is traced to find its bounds. */
export const BOUNDS_TOLERANCE = 0.05;
const SLACK = 0.25;

export const boundsOfLine = (points: readonly number[], radius: number) =>
  inflate(boundsOfPoints(points), radius + SLACK);

/** Accents, descenders and slanted glyphs hang outside the measured box. */
export const boundsOfGlyphs = (block: TextBlock) => inflate(boundsOfFrame(block), block.fontSize / 2);

/** Bounds lie on the same grid as points. */
export function boundedBy<Fields>(item: Fields, { minX, minY, maxX, maxY }: Bounds): Fields & Bounds {
  return { ...item, minX: snapToGrid(minX), minY: snapToGrid(minY), maxX: snapToGrid(maxX), maxY: snapToGrid(maxY) };
}
