import { isText, kindOf, type BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { visitAll, type Work } from '@/utils/tasks';
import { legibleScaleOf } from './a4';

/** What the layout needs to know of some ink. */
export type Survey = Bounds & {
  /** The least scale at which all of its typed text is legible. */
  readonly textScale: number;
  readonly letters: number;
  /** How many items have no text, and their heights added up. */
  readonly marks: number;
  readonly markHeights: number;
};

/** Items that a page break does not part. */
export type Block = Survey & { readonly items: readonly BoardItem[] };

/** A text's own bounds are generous, and would hide the blank between one line and the next. */
export const boxOf = (item: BoardItem): Bounds => (isText(item) ? kindOf(item).extent(item) : item);

function surveyItem(item: BoardItem): Survey {
  const { minX, minY, maxX, maxY } = boxOf(item);
  const block = kindOf(item).text(item);
  const textScale = block ? legibleScaleOf(block.fontSize) : 0;
  const marks = block ? 0 : 1;
  return {
    minX,
    minY,
    maxX,
    maxY,
    textScale,
    letters: block?.text.length ?? 0,
    marks,
    markHeights: marks * (maxY - minY),
  };
}

function* addUp<Part>(parts: readonly Part[], surveyPart: (part: Part) => Survey): Work<Survey> {
  const sum = {
    minX: Infinity,
    minY: Infinity,
    maxX: -Infinity,
    maxY: -Infinity,
    textScale: 0,
    letters: 0,
    marks: 0,
    markHeights: 0,
  };
  yield* visitAll(parts, (part) => {
    const { minX, minY, maxX, maxY, textScale, letters, marks, markHeights } = surveyPart(part);
    if (minX < sum.minX) sum.minX = minX;
    if (minY < sum.minY) sum.minY = minY;
    if (maxX > sum.maxX) sum.maxX = maxX;
    if (maxY > sum.maxY) sum.maxY = maxY;
    if (textScale > sum.textScale) sum.textScale = textScale;
    sum.letters += letters;
    sum.marks += marks;
    sum.markHeights += markHeights;
  });
  return sum;
}

export const surveyOf = (blocks: readonly Block[]) => addUp(blocks, (block) => block);

export function* blockOf(items: readonly BoardItem[]): Work<Block> {
  return Object.assign(yield* addUp(items, surveyItem), { items });
}

export function* blocksOf(groups: Iterable<readonly BoardItem[]>): Work<Block[]> {
  const blocks: Block[] = [];
  for (const items of groups) blocks.push(yield* blockOf(items));
  return blocks;
}

export function* joinBlocks(blocks: readonly Block[]): Work<Block> {
  const items: BoardItem[] = [];
  for (const block of blocks) yield* visitAll(block.items, (item) => items.push(item));
  return { ...(yield* surveyOf(blocks)), items };
}
