import { inReadingOrder } from '@/engine/areas';
import { kindOf, type BoardItem, type TextBlock } from '@/model';
import type { Page } from '@/render/snapshot';
import { drawable, linesOf } from '@/render/text';
import type { Bounds } from '@/types';
import { boundsOfFrame, containsPoint } from '@/utils/geometry';
import { visitAll, type Work } from '@/utils/tasks';

/** A line of text whose baseline runs from `x`, `y` to the right, in the page's own points or pixels. */
export type PlacedLine = {
  readonly text: string;
  readonly isRightToLeft: boolean;
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly fontSize: number;
};

/** The lines whose middles the page shows, in reading order: what can be searched and copied. */
export function* placedLines(items: readonly BoardItem[], { origin, scale, clip }: Page): Work<PlacedLine[]> {
  const blocks: (TextBlock & Bounds)[] = [];
  yield* visitAll(items, (item) => {
    const block = kindOf(item).text(item);
    if (block) blocks.push({ ...block, ...boundsOfFrame(block) });
  });

  const placed: PlacedLine[] = [];
  for (const block of inReadingOrder(blocks)) {
    const em = block.fontSize;
    for (const { text, isRightToLeft, left, width, baseline } of linesOf(block)) {
      const [x, y] = [block.x + left * em, block.y + baseline * em];
      if (width <= 0 || !containsPoint(clip, { x: x + (width * em) / 2, y })) continue;
      placed.push({
        text: drawable(text),
        isRightToLeft,
        x: (x - origin.x) * scale,
        y: (y - origin.y) * scale,
        width: width * em * scale,
        fontSize: em * scale,
      });
    }
    yield;
  }
  return placed;
}
