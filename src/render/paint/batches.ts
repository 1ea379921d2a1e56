import { STROKE_POINT_LIMIT } from '@/constants';
import { isStroke, unpackPoints, type BoardItem } from '@/model';

// Measured in characters of packed points, which painting time roughly follows.
const BATCH_WEIGHT = 5000;
const OTHER_ITEM_WEIGHT = 150;

/** Whether `next` is a later part of a stroke that was split for its length. */
export function continuesStroke(previous: BoardItem, next: BoardItem): boolean {
  return (
    isStroke(previous) &&
    isStroke(next) &&
    previous.points.length >= 2 * STROKE_POINT_LIMIT &&
    previous.createdAt === next.createdAt &&
    unpackPoints(previous.points).length === 2 * STROKE_POINT_LIMIT
  );
}

/** Runs of items that each paint in a few milliseconds, and together paint just as the whole list would. */
export function splitIntoBatches(items: readonly BoardItem[]): BoardItem[][] {
  const batches: BoardItem[][] = [];
  let start = 0;
  let weight = 0;
  items.forEach((item, index) => {
    weight += isStroke(item) ? item.points.length : OTHER_ITEM_WEIGHT;
    const next = items[index + 1];
    if (next && (weight < BATCH_WEIGHT || continuesStroke(item, next))) return;
    batches.push(items.slice(start, index + 1));
    start = index + 1;
    weight = 0;
  });
  return batches;
}
