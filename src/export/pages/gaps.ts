import { AREA_GAP } from '@/engine/areas';
import type { Bounds } from '@/types';
import { visitAll, type Work } from '@/utils/tasks';

export const ACROSS = { start: 'minX', end: 'maxX' } as const;
export const DOWN = { start: 'minY', end: 'maxY' } as const;
export type Axis = typeof ACROSS | typeof DOWN;

/** Boxes that end by `at` go before the break. */
export type Break = { readonly axis: Axis; readonly at: number; readonly merit: number };

/** Added to every blank's width, so that a few units more do not count for much. */
const ANY_BLANK = 30;
/** A break that leaves less than this share of a page on one side loses merit: a heading stays with what follows. */
const FAIR_SHARE = 0.35;

/** Boxes overlap across a gap of negative width, so a break there is ragged: the less so the better. */
function meritOf(gap: number, headFits: boolean) {
  if (gap >= 0) return (ANY_BLANK + Math.min(gap, AREA_GAP)) * (headFits ? 1 : 0.85);
  return (ANY_BLANK / (3 - gap / 5)) * (headFits ? 1 : 0.01);
}

function* ascending(boxes: readonly Bounds[], valueOf: (box: Bounds, index: number) => number): Work<Float64Array> {
  const values = new Float64Array(boxes.length);
  yield* visitAll(boxes, (box, index) => (values[index] = valueOf(box, index)));
  return values.sort();
}

/** Gives a function that says, for rising positions, how often the writer went from one side of it to the other. */
function* countCrossings(boxes: readonly Bounds[], { end }: Axis): Work<(at: number) => number> {
  const followers = boxes.slice(1);
  const nearEnds = yield* ascending(followers, (box, index) => Math.min(box[end], boxes[index][end]));
  const farEnds = yield* ascending(followers, (box, index) => Math.max(box[end], boxes[index][end]));
  let [begun, ended] = [0, 0];
  return (at) => {
    while (nearEnds[begun] <= at) begun++;
    while (farEnds[ended] <= at) ended++;
    return begun - ended;
  };
}

/**
 * The best place along one axis to part the boxes, where `room` units fit a page: a wide blank that evens out the pages,
 * with one side finished before the other was begun. Boxes come in the order they were drawn. Null if no gap is wide enough.
 */
export function* bestGap(boxes: readonly Bounds[], axis: Axis, room: number, narrowest: number): Work<Break | null> {
  const starts = yield* ascending(boxes, (box) => box[axis.start]);
  const ends = yield* ascending(boxes, (box) => box[axis.end]);
  const crossingsAt = yield* countCrossings(boxes, axis);
  const [first, last] = [starts[0], ends[boxes.length - 1]];
  const evenShare = (last - first) / Math.ceil((last - first) / room);

  let best: Break | null = null;
  yield* visitAll(boxes, (_, index) => {
    const at = ends[index];
    const gap = starts[index + 1] - at;
    if (!(gap >= narrowest && ends[index + 1] > at)) return;
    const fairness = Math.min(1, Math.min(at - first, last - starts[index + 1]) / (FAIR_SHARE * room));
    const shares = (at - first) / evenShare;
    const evenness = 1 - 0.7 * Math.abs(shares - Math.round(shares));
    const merit = meritOf(gap, at - first <= room) * fairness * evenness * (1 + 1 / crossingsAt(at));
    if (!best || merit > best.merit) best = { axis, at, merit };
  });
  return best;
}
