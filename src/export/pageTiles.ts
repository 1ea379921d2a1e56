import type { BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { unionOf } from '@/utils/geometry';
import { sizeOf } from './framing';
import { inkPiecesOf, PIECE_SIZE } from './inkPieces';

export const TILE_SIZE = 2000;
export const PAGE_LIMIT = 200;

/** Each group starts at the first piece that is left and takes those that start within a tile of it. */
function groupAlong(pieces: Bounds[], edge: 'minX' | 'minY') {
  const groups: Bounds[][] = [];
  let end = -Infinity;
  for (const piece of pieces.sort((a, b) => a[edge] - b[edge])) {
    if (piece[edge] >= end) {
      groups.push([]);
      end = piece[edge] + TILE_SIZE;
    }
    groups[groups.length - 1].push(piece);
  }
  return groups;
}

function outgrowsLimit(item: BoardItem) {
  const { width, height } = sizeOf(item);
  return Math.max(width, height) > PAGE_LIMIT * (TILE_SIZE + PIECE_SIZE);
}

/**
 * The ink of each page, in reading order, or null past the page limit. Tiles start where the ink does, so none is
 * empty, and a page keeps whole the letters that start on it.
 */
export function tilePages(items: readonly BoardItem[]): Bounds[] | null {
  if (items.some(outgrowsLimit)) return null;
  const pieces = items.flatMap((item) => [...inkPiecesOf(item)]);
  const tiles = groupAlong(pieces, 'minY').flatMap((row) => groupAlong(row, 'minX'));
  return tiles.length > PAGE_LIMIT ? null : tiles.flatMap((tile) => unionOf(tile) ?? []);
}
