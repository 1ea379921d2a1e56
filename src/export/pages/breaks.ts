import { AREA_GAP } from '@/engine/areas';
import { partition, type Work } from '@/utils/tasks';
import { sizeOf } from '../framing';
import { PAGE_SPAN, pageScaleOf, ROOM, spanOf } from './a4';
import { surveyOf, type Block, type Survey } from './blocks';
import { ACROSS, bestGap, DOWN, type Axis, type Break } from './gaps';

/** Where there are many small marks, their mean height in points to aim for, and the largest scale to ask for it. */
const SMALL_HAND = { marks: 200, points: 7, scale: 0.6 };
/** In handwriting, a narrower blank is between words rather than between columns. */
const GUTTER = 24;

function wantedScaleOf({ textScale, marks, markHeights }: Survey) {
  const handScale =
    marks < SMALL_HAND.marks ? 0 : Math.min(SMALL_HAND.scale, (SMALL_HAND.points * marks) / markHeights);
  return Math.max(ROOM.long / PAGE_SPAN, textScale, handScale);
}

export const readsWell = (ink: Survey) => pageScaleOf(ink) >= wantedScaleOf(ink);

function* bestBreak(blocks: readonly Block[], ink: Survey): Work<Break | null> {
  const { width, height } = sizeOf(ink);

  function* breakAlong(axis: Axis, length: number, breadth: number, scale: number): Work<Break | null> {
    const [short, long] = [ROOM.short / scale, ROOM.long / scale];
    if (length <= (breadth <= short ? long : short)) return null;
    const room = breadth <= short || Math.min(length, breadth) > long ? long : short;
    if (length > PAGE_SPAN) return yield* bestGap(blocks, axis, room, -Infinity);
    // This break only makes the print larger, which is not worth tearing lines, or anything if it cannot succeed.
    if (axis === ACROSS && ink.marks > ink.letters) return yield* bestGap(blocks, axis, room, GUTTER);
    const [tooLong] = yield* partition(blocks, (block) => block[axis.end] - block[axis.start] > room);
    return yield* bestGap(blocks, axis, room, tooLong.length > 0 ? 0 : -Infinity);
  }

  const scale = wantedScaleOf(ink);
  const [isTooWide, isTooTall] = [width, height].map((length) => length * scale > ROOM.long);
  // Rows of areas are read one after the other, even where two would fit down a page.
  const betweenRows = isTooWide && (yield* bestGap(blocks, DOWN, height, AREA_GAP));
  if (betweenRows) return betweenRows;

  const across = yield* breakAlong(ACROSS, width, height, scale);
  const down = yield* breakAlong(DOWN, height, width, across ? scale : Math.min(scale, ROOM.long / width));
  if (!across || !down) return across ?? down;
  // A break between lines keeps the reading order, so one between columns needs a clearly wider blank.
  return (down.merit * (isTooTall ? 4 : Math.min(1, height / width))) / (isTooWide ? 2 : 1) >= across.merit
    ? down
    : across;
}

/** Several blocks as two lots, in reading order. Null if they are best left on one page. */
export function* breakInTwo(blocks: readonly Block[]): Work<readonly Block[][] | null> {
  const ink = yield* surveyOf(blocks);
  if (readsWell(ink)) return null;
  // A drawing that reaches round the others would hide every gap between them.
  const [vast] = yield* partition(blocks, (block) => spanOf(block) > Math.max(PAGE_SPAN, 0.9 * spanOf(ink)));
  const isInTheWay =
    vast.length > 0 && !(yield* bestGap(blocks, DOWN, PAGE_SPAN, 0)) && !(yield* bestGap(blocks, ACROSS, PAGE_SPAN, 0));
  if (isInTheWay) return yield* partition(blocks, (block) => block === vast[0]);
  const best = yield* bestBreak(blocks, ink);
  return best && (yield* partition(blocks, (block) => block[best.axis.end] <= best.at));
}
