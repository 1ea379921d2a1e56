import { kindOf, isSameItem, shiftBy, type BoardItem, type Restyle } from '@/model';
import type { Bounds } from '@/types';
import { extentOf, selectionMarks } from '../geometry/handles';
import { putting, removing } from '../scene/change';
import type { ToolContext } from './toolContext';

// In screen pixels.
const COPY_OFFSET = 24;

/** The selected items, bottom first, kept current through edits, undo and redo. */
export function createSelection({ document, display, stamp, measure }: ToolContext, onChange: () => void) {
  let items: readonly BoardItem[] = [];
  let extent: Bounds | null = null;

  function set(next: readonly BoardItem[]) {
    if (items.length === 0 && next.length === 0) return;
    items = next;
    extent = extentOf(next);
    display.select(next, (zoom) => (extent ? selectionMarks(items, extent, zoom) : []));
    onChange();
  }

  document.subscribe(() => set(items.flatMap((item) => document.scene.get(item.id) ?? [])));

  return {
    items: () => items,
    extent: () => extent,
    set,
    remove: () => document.commit(removing(items)),

    duplicate(zoom: number): void {
      const offset = shiftBy(COPY_OFFSET / zoom, COPY_OFFSET / zoom);
      const { createdAt } = stamp();
      const copies = items.map((item, order) => ({ ...kindOf(item).place(item, offset), ...stamp(order), createdAt }));
      document.commit(putting(copies));
      set(copies);
    },

    restyle(style: Restyle): void {
      const restyled = items.map((item) => kindOf(item).restyle(item, style, measure));
      document.commit(putting(restyled.filter((item, index) => !isSameItem(item, items[index]))));
    },
  };
}
