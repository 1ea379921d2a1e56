import type { BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { overlaps } from '@/utils/geometry';
import { partition, visitAll, type Work } from '@/utils/tasks';

const SORTED_AT_ONCE = 512;

function* bottomFirst(items: BoardItem[]): Work<BoardItem[]> {
  yield;
  if (items.length <= SORTED_AT_ONCE) return items.sort((a, b) => a.z - b.z);
  const { z } = items[Math.floor(Math.random() * items.length)];
  const [below, level, above]: BoardItem[][] = [[], [], []];
  yield* visitAll(items, (item) => (item.z < z ? below : item.z > z ? above : level).push(item));
  return (yield* bottomFirst(below)).concat(level, yield* bottomFirst(above));
}

/** The items that reach into `area`, in the order in which they are painted. */
export function* itemsIn(area: Bounds, items: readonly BoardItem[]): Work<BoardItem[]> {
  const [shown] = yield* partition(items, (item) => overlaps(item, area));
  return yield* bottomFirst(shown);
}
