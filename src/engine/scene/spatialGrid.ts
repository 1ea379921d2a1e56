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

  function cellOf(item: Item): Item[] {
    const extent = Math.max(item.maxX - item.minX, item.maxY - item.minY);
    let depth = 0;
    let cellSize = SMALLEST_CELL;
    for (; cellSize < extent; cellSize *= GROWTH) depth++;
    const { rows } = (layers[depth] ??= { cellSize, rows: new Map() });
    const rowIndex = Math.floor(item.minY / cellSize);
    const columnIndex = Math.floor(item.minX / cellSize);
    let row = rows.get(rowIndex);
    if (!row) rows.set(rowIndex, (row = new Map()));
    let cell = row.get(columnIndex);
    if (!cell) row.set(columnIndex, (cell = []));
    return cell;
  }

  return {
    insert(item: Item): void {
      cellOf(item).push(item);
    },

    remove(item: Item): void {
      const cell = cellOf(item);
      cell.splice(cell.indexOf(item), 1);
    },

    /** Visits the items that overlap `area` until `visit` returns true. */
    some(area: Bounds, visit: (item: Item) => boolean): boolean {
      const visitCell = (cell: Item[]) => cell.some((item) => overlaps(item, area) && visit(item));
      return layers.some(({ cellSize, rows }) => {
        const index = (coordinate: number) => Math.floor(coordinate / cellSize);
        return someInRange(rows, index(area.minY) - 1, index(area.maxY), (row) =>
          someInRange(row, index(area.minX) - 1, index(area.maxX), visitCell),
        );
      });
    },
  };
}
