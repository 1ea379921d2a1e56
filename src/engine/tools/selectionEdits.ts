import { isSameItem, kindOf, type BoardItem, type Restyle } from '@/model';
import type { Point } from '@/types';
import { centerOf, distanceBetween } from '@/utils/geometry';
import { copiesOf } from '../diagram/copies';
import { extentOf } from '../geometry/handles';
import { putting, removing } from '../scene/change';
import type { Selection } from './selection';
import type { ToolContext } from './toolContext';

// In screen pixels.
const COPY_OFFSET = 24;

/** What can be done to the selection, each in one step. */
export function createSelectionEdits({ document, stamp, measure, view, clipboard }: ToolContext, selection: Selection) {
  const { scene } = document;

  function editEach(edit: (item: BoardItem, order: number) => BoardItem) {
    const items = selection.items();
    document.commit(putting(items.map(edit).filter((item, index) => !isSameItem(item, items[index]))));
  }

  function addCopies(items: readonly BoardItem[], by: Point) {
    const copies = copiesOf(items, by, stamp);
    document.commit(putting(copies));
    selection.set(copies);
  }

  function copy() {
    if (selection.current()) clipboard.items = selection.items();
  }

  const remove = () => document.commit(removing(selection.items()));

  return {
    copy,
    remove,
    restyle: (style: Restyle) => editEach((item) => kindOf(item).restyle(item, style, measure)),

    cut(): void {
      copy();
      remove();
    },

    duplicate(): void {
      const step = COPY_OFFSET / view().zoom;
      addCopies(selection.items(), { x: step, y: step });
    },

    /** In the middle of the view, stepping aside from an earlier paste rather than hiding it. */
    paste(): void {
      const extent = extentOf(clipboard.items);
      if (!extent) return;
      const { area, zoom } = view();
      const step = COPY_OFFSET / zoom;
      const first = centerOf(clipboard.items[0]);
      const by = { x: centerOf(area).x - centerOf(extent).x, y: centerOf(area).y - centerOf(extent).y };
      const isTaken = ({ x, y }: Point) =>
        scene
          .query({ minX: x - 1, minY: y - 1, maxX: x + 1, maxY: y + 1 })
          .some((item) => distanceBetween(centerOf(item), { x, y }) < step / 8);
      for (; isTaken({ x: first.x + by.x, y: first.y + by.y }); by.x += step) by.y += step;
      addCopies(clipboard.items, by);
    },

    bringToFront(): void {
      const top = scene.nextZ();
      editEach((item, order) => ({ ...item, z: top + order }));
    },

    sendToBack(): void {
      const bottom = scene.items().reduce((least, { z }) => Math.min(least, z), 0) - selection.items().length;
      editEach((item, order) => ({ ...item, z: bottom + order }));
    },
  };
}
