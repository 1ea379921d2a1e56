import { isConnector, isText, kindOf, type BoardItem } from '@/model';
import type { Bounds, Point } from '@/types';
import { centerOf, containsPoint, distanceBetween, inflate, loopAround, unionOf } from '@/utils/geometry';
import { endsOf } from '../diagram/routing';
import type { Mark } from '../tools/display';

// In screen pixels.
const BOX_GAP = 6;
const SMALLEST_BOX = 44;
export const HANDLE_REACH = 24;
/** Inside the box a handle reaches less far, leaving room to move a small selection. */
const INNER_REACH = 12;

/** Items, bottom first, with what they cover. */
export type Selected = { readonly items: readonly BoardItem[]; readonly extent: Bounds };

/** `index` counts corners clockwise from the top left, and ends from the tail. */
export type Handle = { readonly role: 'corner' | 'end' | 'wrap'; readonly index: number; readonly at: Point };

/** What the items cover; for text, its box without the room left for overhang. */
export function extentOf(items: readonly BoardItem[]): Bounds | null {
  return unionOf(items.map((item) => kindOf(item).extent(item)));
}

/** The only item, if it is of that sort. */
export function lone<Item extends BoardItem>(items: readonly BoardItem[], isWanted: (item: BoardItem) => item is Item) {
  return items.length === 1 && isWanted(items[0]) ? items[0] : null;
}

/** Clockwise from the top left. */
export function cornersOf({ minX, minY, maxX, maxY }: Bounds): Point[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

/** The box drawn round a selection, never too small for a finger. */
export function selectionBox(extent: Bounds, zoom: number): Bounds {
  const box = inflate(extent, BOX_GAP / zoom);
  const growX = Math.max(0, SMALLEST_BOX / zoom - (box.maxX - box.minX)) / 2;
  const growY = Math.max(0, SMALLEST_BOX / zoom - (box.maxY - box.minY)) / 2;
  return { minX: box.minX - growX, minY: box.minY - growY, maxX: box.maxX + growX, maxY: box.maxY + growY };
}

function handlesOf({ items, extent }: Selected, zoom: number): Handle[] {
  const connector = lone(items, isConnector);
  if (connector) return endsOf(connector).map((at, index) => ({ role: 'end', index, at }));
  const box = selectionBox(extent, zoom);
  const corners = cornersOf(box).map((at, index): Handle => ({ role: 'corner', index, at }));
  const side: Handle = { role: 'wrap', index: 0, at: { x: box.maxX, y: centerOf(box).y } };
  return lone(items, (item) => isText(item)) ? [...corners, side] : corners;
}

/** The handle that a drag from here takes. A drag from nearer the middle than any handle moves the selection. */
export function handleAt(selected: Selected, at: Point, zoom: number): Handle | null {
  const gapTo = (handle: Handle) => distanceBetween(handle.at, at) * zoom;
  const nearest = handlesOf(selected, zoom).reduce((a, b) => (gapTo(b) < gapTo(a) ? b : a));
  const isInBox = nearest.role !== 'end' && containsPoint(selectionBox(selected.extent, zoom), at);
  const fromMiddle = distanceBetween(centerOf(selected.extent), at) * zoom;
  return gapTo(nearest) <= Math.min(isInBox ? INNER_REACH : HANDLE_REACH, 0.7 * fromMiddle) ? nearest : null;
}

export const boxMark = (extent: Bounds, zoom: number): Mark => ({
  type: 'outline',
  points: loopAround(selectionBox(extent, zoom)),
});

export function handleMarks(selected: Selected, zoom: number): Mark[] {
  const handles = handlesOf(selected, zoom).map(({ at }): Mark => ({ type: 'handle', at }));
  return lone(selected.items, isConnector) ? handles : [boxMark(selected.extent, zoom), ...handles];
}
