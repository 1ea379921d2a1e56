import { isConnector, type Attachment, type BoardItem, type Connector } from '@/model';
import type { Bounds } from '@/types';
import { unionOf } from '@/utils/geometry';
import type { Change, Swap } from './change';
import { createSpatialGrid } from './spatialGrid';

export type Scene = ReturnType<typeof createScene>;

// A restored file may repeat a z; the id keeps the order the same in every tile.
export const byDepth = (a: BoardItem, b: BoardItem) => a.z - b.z || (a.id < b.id ? -1 : 1);

const NONE: readonly Connector[] = [];

/** Finds the lines and arrows whose ends name an item, whether or not that item is still there. */
function createAttachmentIndex() {
  const byTarget = new Map<string, Set<Connector>>();

  function attach(end: Attachment | null, connector: Connector) {
    if (end) byTarget.set(end.id, (byTarget.get(end.id) ?? new Set<Connector>()).add(connector));
  }

  function detach(end: Attachment | null, connector: Connector) {
    if (!end) return;
    const attached = byTarget.get(end.id);
    if (attached?.delete(connector) && attached.size === 0) byTarget.delete(end.id);
  }

  return {
    insert(connector: Connector): void {
      attach(connector.from, connector);
      attach(connector.to, connector);
    },

    remove(connector: Connector): void {
      detach(connector.from, connector);
      detach(connector.to, connector);
    },

    attachedTo(id: string): readonly Connector[] {
      const attached = byTarget.get(id);
      return attached ? [...attached] : NONE;
    },
  };
}

export function createScene(initial: readonly BoardItem[]) {
  const byId = new Map<string, BoardItem>();
  const grid = createSpatialGrid<BoardItem>();
  const attachments = createAttachmentIndex();
  let nextZ = 0;

  function add(item: BoardItem) {
    byId.set(item.id, item);
    grid.insert(item);
    if (isConnector(item)) attachments.insert(item);
    if (item.z >= nextZ) nextZ = item.z + 1;
  }

  function remove(item: BoardItem) {
    byId.delete(item.id);
    grid.remove(item);
    if (isConnector(item)) attachments.remove(item);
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
    /** The lines and arrows with an end that names this id, each once. */
    attachedTo: attachments.attachedTo,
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
