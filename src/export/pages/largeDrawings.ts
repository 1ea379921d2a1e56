import { areaSteps } from '@/engine/areas';
import { isText, kindOf } from '@/model';
import { containsBounds } from '@/utils/geometry';
import { partition, type Work } from '@/utils/tasks';
import { LEGIBLE_POINTS, legibleScaleOf, PAGE_SPAN, pageScaleOf, spanOf } from './a4';
import { joinBlocks, type Block, type Survey } from './blocks';

// In units. A finger's width at the smallest zoom is the least that counts as a part of such a drawing.
const LEAST_PART = 300;
const LEAST_MAIN_PART = 800;
/** How many times its largest item a drawing may span. */
const LOOSEST = 8;
const MOST_ITEMS = 1000;
/** Letters and small marks that may print too small, so that the drawing which they annotate stays whole. */
const MOST_DETAILS = 40;

const largestIn = ({ items }: Block) =>
  items.length > MOST_ITEMS ? 0 : Math.max(...items.map((item) => (isText(item) ? 0 : spanOf(item))));

/** Whether it is made of large lines, so that next to nothing is lost by scaling it onto one page. */
export function isSparse(block: Block): boolean {
  if (largestIn(block) < Math.max(LEAST_MAIN_PART, spanOf(block) / LOOSEST)) return false;
  const scale = pageScaleOf(block);
  const details = block.items.reduce((sum, item) => {
    const text = kindOf(item).text(item);
    if (text) return sum + (scale < legibleScaleOf(text.fontSize) ? text.text.length : 0);
    return sum + Number(spanOf(item) * scale < LEGIBLE_POINTS);
  }, 0);
  return details <= Math.max(MOST_DETAILS, block.items.length / 4);
}

export const isLegibleWhole = (ink: Survey) => pageScaleOf(ink) >= ink.textScale;

const isBold = (area: Block) =>
  isLegibleWhole(area) && ((area.items.length <= MOST_DETAILS && largestIn(area) >= LEAST_PART) || isSparse(area));

/** Joins the areas that were drawn as one picture while zoomed out, and the few marks that lie inside it. */
export function* gatherDrawings(areas: readonly Block[]): Work<Block[]> {
  const blocks = new Set(areas);
  function* joinIf(parts: readonly Block[], isOneDrawing: (joined: Block) => boolean): Work {
    if (parts.length < 2) return;
    const joined = yield* joinBlocks(parts);
    if (!isOneDrawing(joined)) return;
    parts.forEach((part) => blocks.delete(part));
    blocks.add(joined);
  }

  // Where the widest gathering takes in too much, a closer one is tried.
  for (const gap of [PAGE_SPAN, PAGE_SPAN / 2]) {
    const [bold] = yield* partition([...blocks], isBold);
    const byFirstItem = new Map(bold.map((area) => [area.items[0], area]));
    for (const { items } of yield* areaSteps((yield* joinBlocks(bold)).items, gap)) {
      const parts = items.flatMap((item) => byFirstItem.get(item) ?? []);
      yield* joinIf(parts, (joined) => isSparse(joined) && isLegibleWhole(joined));
    }
  }

  const [vast] = yield* partition([...blocks], (block) => spanOf(block) > PAGE_SPAN && isSparse(block));
  for (const drawing of vast) {
    const [inside] = yield* partition([...blocks], (block) => containsBounds(drawing, block));
    if (blocks.has(drawing)) yield* joinIf(inside, isSparse);
  }
  return [...blocks];
}
