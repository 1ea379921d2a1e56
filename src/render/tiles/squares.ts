import type { Bounds } from '@/types';
import { unionOf } from '@/utils/geometry';

export type Square = { readonly column: number; readonly row: number; readonly area: Bounds };

// A share of a square, far less than a pixel, by which rounding may take an edge past it.
const SLIVER = 1e-4;
const PATCHES_ACROSS = 12;
export const MOST_PATCHES = PATCHES_ACROSS ** 2;

/** The first and last column and row of the squares that cover `area`. */
export function squareRange({ minX, minY, maxX, maxY }: Bounds, side: number): number[] {
  return [minX / side + SLIVER, minY / side + SLIVER, maxX / side - SLIVER, maxY / side - SLIVER].map(Math.floor);
}

export function squaresOver(area: Bounds, side: number): Square[] {
  const [firstColumn, firstRow, lastColumn, lastRow] = squareRange(area, side);
  const squares: Square[] = [];
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const square = { minX: column * side, minY: row * side, maxX: (column + 1) * side, maxY: (row + 1) * side };
      squares.push({ column, row, area: square });
    }
  }
  return squares;
}

/** A few boxes that together cover these, however many they are. */
export function patchesOver(boxes: readonly Bounds[]): readonly Bounds[] {
  const all = boxes.length > MOST_PATCHES && unionOf(boxes);
  if (!all) return boxes;
  const { minX, minY } = all;
  const side = (Math.max(all.maxX - minX, all.maxY - minY) + 1) / PATCHES_ACROSS;
  const groups = Array.from({ length: MOST_PATCHES }, (): Bounds[] => []);
  for (let i = 0; i < boxes.length; i++) {
    const box = boxes[i];
    groups[(((box.minY - minY) / side) | 0) * PATCHES_ACROSS + (((box.minX - minX) / side) | 0)].push(box);
  }
  return groups.flatMap((group) => unionOf(group) ?? []);
}
