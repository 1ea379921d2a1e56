import { STROKE_POINT_LIMIT } from '@/constants';
import { isStroke, type BoardItem, type StrokeItem } from '@/model';
import { countPacked } from '@/model/strokes/packing';
import { widestFine } from './brush';
import type { PaintView } from './view';

// Measured in characters of packed points, which painting time roughly follows.
const BATCH_WEIGHT = 1000;
const OTHER_ITEM_WEIGHT = 150;
const FINE_INK_SHARE = 1 / 12;

export const weightOf = (item: BoardItem) => (isStroke(item) ? item.points.length : OTHER_ITEM_WEIGHT);

export function isLikeStroke(item: BoardItem, next: BoardItem | undefined): next is StrokeItem {
  if (!next || item.color !== next.color || item.width !== next.width || item.pickedOn !== next.pickedOn) return false;
  return isStroke(item) && isStroke(next) && item.tool === next.tool;
}

const isFull = ({ points }: StrokeItem) =>
  points.length >= 2 * STROKE_POINT_LIMIT && countPacked(points) === 2 * STROKE_POINT_LIMIT;

/** Whether both are parts of one stroke, which was cut by the eraser or split for its length. */
export function continuesStroke(previous: BoardItem, next: BoardItem): boolean {
  if (previous.createdAt !== next.createdAt || !isStroke(previous)) return false;
  return (previous.z === next.z || isFull(previous)) && isLikeStroke(previous, next);
}

/** Runs of items that each paint in about a millisecond, and together paint just as the whole list would. */
export function splitIntoBatches(items: readonly BoardItem[], view?: PaintView): BoardItem[][] {
  const batches: BoardItem[][] = [];
  const fineWidth = view ? widestFine(view) : 0;
  let start = 0;
  let weight = 0;
  for (let end = 1; end <= items.length; end++) {
    const item = items[end - 1];
    weight += isStroke(item) ? item.points.length * (item.width <= fineWidth ? FINE_INK_SHARE : 1) : OTHER_ITEM_WEIGHT;
    if (end < items.length && (weight < BATCH_WEIGHT || continuesStroke(item, items[end]))) continue;
    batches.push(items.slice(start, end));
    start = end;
    weight = 0;
  }
  return batches;
}
