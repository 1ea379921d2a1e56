import { isConnector, kindOf, type BoardItem } from '@/model';
import type { Bounds, Point } from '@/types';
import { inflate, loopAround, unionOf } from '@/utils/geometry';
import type { Mark } from '../tools/display';

// In screen pixels.
const BOX_GAP = 6;
const SMALLEST_BOX = 44;
export const HANDLE_REACH = 24;

/** What the items cover; for text, its box without the room left for overhang. */
export function extentOf(items: readonly BoardItem[]): Bounds | null {
  return unionOf(items.map((item) => kindOf(item).extent(item)));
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

/** The two ends of a selection that is one line or arrow. */
export function endsOf(items: readonly BoardItem[]): Point[] | null {
  const [item] = items;
  if (items.length !== 1 || !isConnector(item)) return null;
  return [
    { x: item.x, y: item.y },
    { x: item.x + item.w, y: item.y + item.h },
  ];
}

export function selectionMarks(items: readonly BoardItem[], extent: Bounds, zoom: number): Mark[] {
  const box = selectionBox(extent, zoom);
  const ends = endsOf(items);
  const handles = (ends ?? cornersOf(box)).map((at): Mark => ({ type: 'handle', at }));
  return ends ? handles : [{ type: 'outline', points: loopAround(box) }, ...handles];
}
