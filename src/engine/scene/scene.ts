import { isConnector, type BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { unionOf } from '@/utils/geometry';
import { createAttachmentIndex } from './attachmentIndex';
import type { Edits, Swap } from './change';
import { createSpatialGrid } from './spatialGrid';

export type Scene = ReturnType<typeof createScene>;

// A restored file may repeat a z; the id keeps the order the same in every tile.
export const byDepth = (a: BoardItem, b: BoardItem) => a.z - b.z || (a.id < b.id ? -1 : 1);

export function createScene(initial: readonly BoardItem[]) {
  const byId = new Map<string, BoardItem>();
  const grid = createSpatialGrid<BoardItem>();
  const attachments = createAttachmentIndex();
  let nextZ = 0;
  let revision = 0;

  const items = () => Array.from(byId.values());

  function add(item: BoardItem) {
    byId.set(item.id, item);
    if (isConnector(item)) attachments.insert(item);
    if (item.z >= nextZ) nextZ = item.z + 1;
  }

  initial.forEach(add);
  grid.insert(initial);

  return {
    size: () => byId.size,
    get: (id: string) => byId.get(id),
    /** In no particular order. */
    items,
    bounds: () => unionOf(items()),
    /** Above every item the scene has held, so undo can put any of them back in its place. */
    nextZ: () => nextZ,
    /** Goes up with each change that has an effect. */
    revision: () => revision,
    /** The lines and arrows with an end that names this id, each once. */
    attachedTo: attachments.attachedTo,
    hasItemIn: (area: Bounds, test: (item: BoardItem) => boolean = () => true) => grid.some(area, test),
    /** Bottom first. */
    query: (area: Bounds) => grid.overlapping(area).sort(byDepth),

    apply(edits: Edits): Swap {
      const before: BoardItem[] = [];
      const after: BoardItem[] = [];
      edits.forEach((item, id) => {
        const held = byId.get(id) ?? null;
        if (held === item) return;
        if (held) {
          before.push(held);
          if (isConnector(held)) attachments.remove(held);
        }
        if (item) {
          after.push(item);
          add(item);
        } else byId.delete(id);
      });
      // Once most of the board has changed, filing what is left is quicker than finding what has gone.
      if (before.length > byId.size / 2) {
        grid.clear();
        grid.insert(items());
      } else {
        grid.remove(before);
        grid.insert(after);
      }
      if (before.length + after.length > 0) revision++;
      return { before, after };
    },
  };
}
