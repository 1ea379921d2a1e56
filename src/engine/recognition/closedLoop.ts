import type { Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';
import { lengthOf, resampled } from './paths';

// In shares of the stroke's length.
const LONGEST_TAIL = 0.3;
const WIDEST_GAP = 0.22;
/** Cutting off a tail must narrow the gap by this share of the tail's length. */
const TAIL_COST = 0.2;

/** Once round the figure, without the tails where its ends cross or overlap. Null when the ends stay apart. */
export function closedLoop(path: readonly Point[]): Point[] | null {
  'worklet';
  const last = path.length - 1;
  const step = lengthOf(path) / last;
  let best = { from: 0, to: last, cost: Infinity };
  for (let from = 0; from <= last * LONGEST_TAIL; from++) {
    for (let to = last; to >= last * (1 - LONGEST_TAIL); to--) {
      const cost = distanceBetween(path[from], path[to]) + TAIL_COST * step * (from + last - to);
      if (cost < best.cost) best = { from, to, cost };
    }
  }
  const { from, to } = best;
  if (distanceBetween(path[from], path[to]) > WIDEST_GAP * step * (to - from)) return null;
  return resampled([...path.slice(from, to + 1), path[from]], path.length + 1).slice(1);
}
