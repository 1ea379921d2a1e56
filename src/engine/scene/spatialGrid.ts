import type { Bounds } from '@/types';
import { overlaps } from '@/utils/geometry';

const SMALLEST_CELL = 128;
const GROWTH = 8;

type Layer<Item> = { readonly cellSize: number; readonly rows: Map<number, Map<number, Item[]>> };

// Walks whichever is shorter, the range or the map, so a vast empty area costs nothing.
function someInRange<Value>(map: Map<number, Value>, from: number, to: number, visit: (value: Value) => boolean) {
  if (to - from >= map.size) {
    for (const [key, value] of map) if (key >= from && key <= to && visit(value)) return true;
    return false;
  }
  for (let key = from; key <= to; key++) {
    const value = map.get(key);
    if (value && visit(value)) return true;
  }
  return false;
}

/** Files each item once, by its top left corner, in the finest layer whose cells are at least its size. */
export function createSpatialGrid<Item extends Bounds>() {
  const layers: Layer<Item>[] = [];

  function cellOf({ minX, minY, maxX, maxY }: Item): Item[] {
    let depth = 0;
    let cellSize = SMALLEST_CELL;
    for (; cellSize < maxX - minX || cellSize < maxY - minY; cellSize *= GROWTH) depth++;
    const { rows } = (layers[depth] ??= { cellSize, rows: new Map() });
    const rowIndex = Math.floor(minY / cellSize);
    const columnIndex = Math.floor(minX / cellSize);
    let row = rows.get(rowIndex);
    if (!row) rows.set(rowIndex, (row = new Map()));
    let cell = row.get(columnIndex);
    if (!cell) row.set(columnIndex, (cell = []));
    return cell;
  }

  /** Visits the cells whose items may overlap `area` until `visit` returns true. */
  function someCell(area: Bounds, visit: (cell: Item[]) => boolean): boolean {
    return layers.some(({ cellSize, rows }) => {
      const index = (coordinate: number) => Math.floor(coordinate / cellSize);
      return someInRange(rows, index(area.minY) - 1, index(area.maxY), (row) =>
        someInRange(row, index(area.minX) - 1, index(area.maxX), visit),
      );
    });
  }

  return {
    insert(items: readonly Item[]): void {
      for (let index = 0; index < items.length; index++) cellOf(items[index]).push(items[index]);
    },

    /** Goes through each cell once, however many of the items are piled in it. */
    remove(items: readonly Item[]): void {
      const gone = new Set(items);
      new Set(items.map(cellOf)).forEach((cell) => {
        let kept = 0;
        for (const item of cell) if (!gone.has(item)) cell[kept++] = item;
        cell.length = kept;
      });
    },

    clear(): void {
      layers.length = 0;
    },

    some: (area: Bounds, test: (item: Item) => boolean) =>
      someCell(area, (cell) => cell.some((item) => overlaps(item, area) && test(item))),

    overlapping(area: Bounds): Item[] {
      const { minX, minY, maxX, maxY } = area;
      const found: Item[] = [];
      someCell(area, (cell) => {
        for (let index = 0; index < cell.length; index++) {
          const item = cell[index];
          // Spelled out: a far view asks this of every item, and without a JIT the call costs more than the test.
          if (item.maxX > minX && item.maxY > minY && item.minX < maxX && item.minY < maxY) found.push(item);
        }
        return false;
      });
      return found;
    },
  };
}
