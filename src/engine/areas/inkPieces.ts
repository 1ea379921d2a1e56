import { kindOf, radiusAt, type BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { boundsOfFrame, inflate, intersectionOf } from '@/utils/geometry';

const TOLERANCE = 1;
// A vast item gets larger pieces, not more of them.
const MOST_STEPS = 4096;
const MOST_CUTS = 64;

function cutBox({ minX, minY, maxX, maxY }: Bounds, size: number): Bounds[] {
  const columns = Math.min(MOST_CUTS, Math.ceil((maxX - minX) / size) || 1);
  const rows = Math.min(MOST_CUTS, Math.ceil((maxY - minY) / size) || 1);
  const xAt = (column: number) => (column === columns ? maxX : minX + ((maxX - minX) * column) / columns);
  const yAt = (row: number) => (row === rows ? maxY : minY + ((maxY - minY) * row) / rows);
  return Array.from({ length: columns * rows }, (_, index) => {
    const column = index % columns;
    const row = Math.floor(index / columns);
    return { minX: xAt(column), minY: yAt(row), maxX: xAt(column + 1), maxY: yAt(row + 1) };
  });
}

function cutLine(points: readonly number[], size: number): Bounds[] {
  const spanTo = (i: number) => Math.max(Math.abs(points[i] - points[i - 2]), Math.abs(points[i + 1] - points[i - 1]));
  let length = 0;
  for (let i = 2; i < points.length; i += 2) length += spanTo(i);
  const side = Math.max(size, length / MOST_STEPS);

  let [x, y] = points;
  let piece = { minX: x, minY: y, maxX: x, maxY: y };
  const pieces = [piece];
  for (let i = 2; i < points.length; i += 2) {
    for (let stepsLeft = Math.ceil(spanTo(i) / side); stepsLeft > 0; stepsLeft--) {
      const nextX = x + (points[i] - x) / stepsLeft;
      const nextY = y + (points[i + 1] - y) / stepsLeft;
      if (Math.max(nextX - piece.minX, piece.maxX - nextX, nextY - piece.minY, piece.maxY - nextY) > side) {
        pieces.push((piece = { minX: x, minY: y, maxX: x, maxY: y }));
      }
      x = nextX;
      y = nextY;
      if (x < piece.minX) piece.minX = x;
      if (y < piece.minY) piece.minY = y;
      if (x > piece.maxX) piece.maxX = x;
      if (y > piece.maxY) piece.maxY = y;
    }
  }
  return pieces;
}

/**
 * Boxes of about `size` units at most that cover an item's lines and text, and not the inside of a large shape or the
 * blank beside a long line.
 */
export function inkPiecesOf(item: BoardItem, size: number): Bounds[] {
  if (item.maxX - item.minX <= size && item.maxY - item.minY <= size) return [item];
  const kind = kindOf(item);
  const painted = (box: Bounds, margin: number) => intersectionOf(item, inflate(box, margin));
  const reach = radiusAt(item.width, 1) + TOLERANCE;
  const lines = kind
    .outline(item, TOLERANCE)
    .flatMap(({ points }) => cutLine(points, Math.max(size / 2, size - 2 * reach)))
    .map((piece) => painted(piece, reach));
  const block = kind.text(item);
  return block ? [...lines, ...cutBox(painted(boundsOfFrame(block), block.fontSize / 2), size)] : lines;
}
