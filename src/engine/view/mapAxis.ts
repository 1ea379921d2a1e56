import type { Range } from '@/types';

/** One direction of a map. Whatever lies in `taken` is to scale; the blanks between can be shortened. */
export function createMapAxis(taken: readonly Range[]) {
  // Where each run of taken space starts and ends.
  const edges: number[] = [];
  for (const { min, max } of [...taken].sort((a, b) => a.min - b.min)) {
    const last = edges.length - 1;
    if (min <= edges[last]) edges[last] = Math.max(edges[last], max);
    else edges.push(min, max);
  }

  return function shortenedTo(longestBlank: number) {
    const marks = [0];
    for (let i = 1; i < edges.length; i++) {
      marks.push(marks[i - 1] + Math.min(edges[i] - edges[i - 1], i % 2 ? Infinity : longestBlank));
    }
    return {
      length: marks[marks.length - 1],
      toMap: (value: number) => interpolate(value, edges, marks),
      toBoard: (value: number) => interpolate(value, marks, edges),
    };
  };
}

/** To scale beyond the ends. */
function interpolate(value: number, from: readonly number[], to: readonly number[]): number {
  let low = 0;
  let high = from.length - 1;
  if (value <= from[low]) return to[low] + value - from[low];
  if (value >= from[high]) return to[high] + value - from[high];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (from[middle] <= value) low = middle;
    else high = middle;
  }
  return to[low] + ((value - from[low]) / (from[high] - from[low])) * (to[high] - to[low]);
}
