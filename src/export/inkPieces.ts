import { isText, kindOf, radiusAt, type BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { boundsOfPoints, inflate, intersectionOf } from '@/utils/geometry';
import { sizeOf } from './framing';

/** Anything up to this many units across is never cut by a page's edge. */
export const PIECE_SIZE = 200;

const TOLERANCE = 1;

function* cellsOf(box: Bounds) {
  for (let minY = box.minY; minY < box.maxY; minY += PIECE_SIZE) {
    for (let minX = box.minX; minX < box.maxX; minX += PIECE_SIZE) {
      yield intersectionOf(box, { minX, minY, maxX: minX + PIECE_SIZE, maxY: minY + PIECE_SIZE });
    }
  }
}

function* piecesAlong(item: BoardItem) {
  const reach = radiusAt(item.width, 1) + TOLERANCE;
  const halfPiece = PIECE_SIZE / 2 - reach;
  const pieceAround = (run: number[]) => intersectionOf(item, inflate(boundsOfPoints(run), reach));
  for (const { points } of kindOf(item).outline(item, TOLERANCE)) {
    let run = points.slice(0, 2);
    let runLength = 0;
    for (let i = 2; i < points.length; i += 2) {
      const dx = points[i] - points[i - 2];
      const dy = points[i + 1] - points[i - 1];
      const length = Math.hypot(dx, dy);
      const steps = Math.ceil(length / halfPiece);
      for (let step = 1; step <= steps; step++) {
        run.push(points[i - 2] + (dx * step) / steps, points[i - 1] + (dy * step) / steps);
        runLength += length / steps;
        if (runLength < halfPiece) continue;
        yield pieceAround(run);
        run = run.slice(-2);
        runLength = 0;
      }
    }
    yield pieceAround(run);
  }
}

/** Small boxes that cover what an item paints, and not the empty inside of a large shape or beside a long line. */
export function inkPiecesOf(item: BoardItem): Iterable<Bounds> {
  const { width, height } = sizeOf(item);
  if (width <= PIECE_SIZE && height <= PIECE_SIZE) return [item];
  return isText(item) ? cellsOf(item) : piecesAlong(item);
}
