import type { BoardItem } from '@/model';

/** All that one cache keeps takes about 8 MB at most. */
const MOST_NUMBERS = 1_000_000;

/** Keeps what was worked out from an item's points, which never change. Once full it starts afresh. */
export function createItemCache<Value>() {
  let kept = new WeakMap<BoardItem, Value>();
  let keptNumbers = 0;

  return {
    get: (item: BoardItem) => kept.get(item),

    keep(item: BoardItem, value: Value, numbers: number): Value {
      keptNumbers += numbers;
      if (keptNumbers > MOST_NUMBERS) {
        kept = new WeakMap();
        keptNumbers = numbers;
      }
      kept.set(item, value);
      return value;
    },
  };
}
