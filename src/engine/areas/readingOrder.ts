import type { Bounds } from '@/types';

/** Rows from the top, each from the left. A row takes whatever starts before its first end, plus `slack`. */
export function inReadingOrder<Box extends Bounds>(boxes: readonly Box[], slack = 0): Box[] {
  const rows: Box[][] = [];
  let rowEnd = -Infinity;
  for (const box of [...boxes].sort((a, b) => a.minY - b.minY || a.minX - b.minX)) {
    if (box.minY >= rowEnd) {
      rows.push([]);
      rowEnd = Infinity;
    }
    rows[rows.length - 1].push(box);
    rowEnd = Math.min(rowEnd, box.maxY + slack);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.minX - b.minX || a.minY - b.minY));
}
