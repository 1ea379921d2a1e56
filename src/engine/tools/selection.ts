import type { BoardItem, Bounds } from '@/types';
import { withBounds } from '@/utils/items';
import { extentOf } from '../geometry/handles';
import { placeItem, shiftBy, withFontSize } from '../geometry/placement';
import type { ToolContext } from './toolContext';

// In screen pixels.
const COPY_OFFSET = 24;

export type Restyle = { readonly color: string } | { readonly width: number } | { readonly fontSize: number };

/** The same item when the style changes nothing in it. */
export function restyleItem(item: BoardItem, style: Restyle): BoardItem {
  if ('color' in style) return item.color === style.color ? item : { ...item, ...style };
  if ('width' in style)
    return item.kind === 'text' || item.width === style.width ? item : withBounds({ ...item, ...style });
  return item.kind !== 'text' || item.fontSize === style.fontSize ? item : withFontSize(item, style.fontSize);
}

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
      const copies = items.map((item, order) => ({ ...placeItem(item, offset), ...stamp(order), createdAt }));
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
