import type { Bounds } from '@/types';

/** The box round the pieces of ink whose middles lie in one cell. Patches that were joined share a root. */
export type Patch = {
  readonly column: number;
  readonly row: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
  weight: number;
  parent: Patch | null;
};

/** A piece is at most a cell wide, so ink within one cell's width of it is filed at most this many cells away. */
const REACH = 2;

export function rootOf(patch: Patch): Patch {
  let root = patch;
  for (; root.parent; root = root.parent) root.parent = root.parent.parent ?? root.parent;
  return root;
}

/** Returns `first`. */
export function joinPatches(first: Patch, second: Patch): Patch {
  const root = rootOf(first);
  const other = rootOf(second);
  if (root !== other) other.parent = root;
  return first;
}

/** Gathers ink into cells of `gap` units, so that thousands of strokes are compared as a few patches. */
export function createInkGrid(gap: number) {
  const rows = new Map<number, Map<number, Patch>>();
  const patches: Patch[] = [];

  return {
    patches,

    add({ minX, minY, maxX, maxY }: Bounds): Patch {
      const column = Math.floor((minX + maxX) / 2 / gap);
      const row = Math.floor((minY + maxY) / 2 / gap);
      let columns = rows.get(row);
      if (!columns) rows.set(row, (columns = new Map()));
      let patch = columns.get(column);
      if (!patch) {
        columns.set(column, (patch = { column, row, minX, minY, maxX, maxY, weight: 0, parent: null }));
        patches.push(patch);
      }
      if (minX < patch.minX) patch.minX = minX;
      if (minY < patch.minY) patch.minY = minY;
      if (maxX > patch.maxX) patch.maxX = maxX;
      if (maxY > patch.maxY) patch.maxY = maxY;
      return patch;
    },

    /** Whether every cell under the box, but for its rim, holds at least this weight. */
    isFilledUnder({ minX, minY, maxX, maxY }: Bounds, weight: number): boolean {
      const inX = Math.min(gap, maxX - minX) / 2;
      const inY = Math.min(gap, maxY - minY) / 2;
      for (let row = Math.floor((minY + inY) / gap); row * gap <= maxY - inY; row++) {
        const columns = rows.get(row);
        for (let column = Math.floor((minX + inX) / gap); column * gap <= maxX - inX; column++) {
          if ((columns?.get(column)?.weight ?? 0) < weight) return false;
        }
      }
      return true;
    },

    /** Joins a patch to those after it that are less than the gap away. */
    joinNeighbours(a: Patch): void {
      for (let down = 0; down <= REACH; down++) {
        const columns = rows.get(a.row + down);
        for (let across = down === 0 ? 1 : -REACH; columns && across <= REACH; across++) {
          const b = columns.get(a.column + across);
          if (b && Math.max(b.minX - a.maxX, a.minX - b.maxX, b.minY - a.maxY, a.minY - b.maxY) < gap)
            joinPatches(a, b);
        }
      }
    },
  };
}
