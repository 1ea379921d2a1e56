import type { BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { unionOf } from '@/utils/geometry';
import { createSpatialGrid } from './spatialGrid';

/** `before` leaves the scene and `after` enters it; an id in both is an update. */
export type Change = { readonly before: readonly BoardItem[]; readonly after: readonly BoardItem[] };

export type Scene = ReturnType<typeof createScene>;

// A restored file may repeat a z; the id keeps the order the same in every tile.
const byDepth = (a: BoardItem, b: BoardItem) => a.z - b.z || (a.id < b.id ? -1 : 1);

export function createScene(initial: readonly BoardItem[]) {
  const byId = new Map<string, BoardItem>();
  const grid = createSpatialGrid<BoardItem>();
  let nextZ = 0;

  function add(item: BoardItem) {
    byId.set(item.id, item);
    grid.insert(item);
    if (item.z >= nextZ) nextZ = item.z + 1;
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

    apply({ before, after }: Change): void {
      for (const item of before) {
        grid.remove(item);
        byId.delete(item.id);
      }
      after.forEach(add);
    },
  };
}
