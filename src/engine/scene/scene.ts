import type { BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { unionOf } from '@/utils/geometry';
import type { Change, Swap } from './change';
import { createSpatialGrid } from './spatialGrid';

export type Scene = ReturnType<typeof createScene>;

// A restored file may repeat a z; the id keeps the order the same in every tile.
export const byDepth = (a: BoardItem, b: BoardItem) => a.z - b.z || (a.id < b.id ? -1 : 1);

export function createScene(initial: readonly BoardItem[]) {
  const byId = new Map<string, BoardItem>();
  const grid = createSpatialGrid<BoardItem>();
  let nextZ = 0;

  function add(item: BoardItem) {
    byId.set(item.id, item);
    grid.insert(item);
    if (item.z >= nextZ) nextZ = item.z + 1;
  }

  function remove(item: BoardItem) {
    byId.delete(item.id);
    grid.remove(item);
  }

  initial.forEach(add);

  return {
    size: () => byId.size,
    get: (id: string) => byId.get(id),
    /** In no particular order. */
    items: () => [...byId.values()],
    bounds: () => unionOf(byId.values()),
    /** Above every item the scene has held, so undo can put any of them back in its place. */
    nextZ: () => nextZ,
    hasItemIn: (area: Bounds) => grid.some(area, () => true),

    /** Bottom first. */
    query(area: Bounds): BoardItem[] {
      const found: BoardItem[] = [];
      grid.some(area, (item) => {
        found.push(item);
        return false;
      });
      return found.sort(byDepth);
    },

    apply(change: Change): Swap {
      const before: BoardItem[] = [];
      const after: BoardItem[] = [];
      change.forEach((item, id) => {
        const held = byId.get(id) ?? null;
        if (held === item) return;
        if (held) {
          remove(held);
          before.push(held);
        }
        if (item) {
          add(item);
          after.push(item);
        }
      });
      return { before, after };
    },
  };
}
