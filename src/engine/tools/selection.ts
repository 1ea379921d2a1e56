import { kindOf, restyleItem, shiftBy, type BoardItem, type Restyle } from '@/model';
import type { Bounds } from '@/types';
import { extentOf } from '../geometry/handles';
import type { ToolContext } from './toolContext';

// In screen pixels.
const COPY_OFFSET = 24;

/** The selected items, bottom first, kept current through edits, undo and redo. */
export function createSelection({ document, display, stamp }: ToolContext, onChange: () => void) {
  let items: readonly BoardItem[] = [];
  let extent: Bounds | null = null;

  function set(next: readonly BoardItem[]) {
    if (items.length === 0 && next.length === 0) return;
    items = next;
    extent = extentOf(next);
    display.select(next);
    onChange();
  }

  document.subscribe(() => set(items.flatMap((item) => document.scene.get(item.id) ?? [])));

  return {
    items: () => items,
    extent: () => extent,
    set,
    remove: () => document.commit({ before: items, after: [] }),

    duplicate(zoom: number): void {
      const offset = shiftBy(COPY_OFFSET / zoom, COPY_OFFSET / zoom);
      const { createdAt } = stamp();
      const copies = items.map((item, order) => ({ ...kindOf(item).place(item, offset), ...stamp(order), createdAt }));
      document.commit({ before: [], after: copies });
      set(copies);
    },

    restyle(style: Restyle): void {
      const restyled = items.map((item) => restyleItem(item, style));
      const differs = (_: BoardItem, index: number) => restyled[index] !== items[index];
      document.commit({ before: items.filter(differs), after: restyled.filter(differs) });
    },
  };
}
