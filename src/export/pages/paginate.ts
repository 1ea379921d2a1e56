import { areaSteps } from '@/engine/areas';
import { isConnector, isStroke, type BoardItem } from '@/model';
import { overlaps } from '@/utils/geometry';
import { partition, type Work } from '@/utils/tasks';
import { PAGE_SPAN, pageScaleOf, spanOf } from './a4';
import { blockOf, blocksOf, boxOf, joinBlocks, surveyOf, type Block } from './blocks';
import { breakInTwo, readsWell } from './breaks';
import { gatherDrawings, isLegibleWhole, isSparse } from './largeDrawings';
import { inPageLengths } from './longTexts';
import { piecesOf, reachOf } from './pieces';

export const PAGE_LIMIT = 500;

/** What one page holds. `longLines` are those of its items that run among the work of other pages. */
export type PageContent = Block & { readonly longLines?: readonly BoardItem[] };

const LONG_STROKE = 600;
/** Where work has no blank to break at, slightly smaller print is better than a line that is parted from it. */
const SHRINK_FOR_LINE = 0.85;

const outgrowsPage = (item: BoardItem) => spanOf(boxOf(item)) > PAGE_SPAN;
const tiesOthers = (item: BoardItem) => isConnector(item) || (isStroke(item) && spanOf(item) > LONG_STROKE);

/**
 * Shares the items, which come bottom first, out among pages in reading order; null past the page limit. A page is a set
 * of items and not a rectangle of the board, so each item is whole on one.
 */
export function* paginate(boardItems: readonly BoardItem[]): Work<PageContent[] | null> {
  const pages: PageContent[] = [];

  function* shareOut(blocks: readonly Block[], placeLarge: (block: Block) => Work): Work {
    const waiting = [blocks];
    for (let lot = waiting.pop(); lot?.length && pages.length <= PAGE_LIMIT; lot = waiting.pop()) {
      const halves = lot.length > 1 ? yield* breakInTwo(lot) : null;
      if (halves) {
        waiting.push(halves[1], halves[0]);
        continue;
      }
      const block = yield* joinBlocks(lot);
      if (readsWell(block)) pages.push(block);
      else yield* placeLarge(block);
    }
  }

  /** Each line joins a page that it touches and that has room. The others get a page of their own, which comes first. */
  function* placeApart(lines: readonly BoardItem[], rest: readonly BoardItem[]): Work {
    const first = pages.length;
    yield* shareOut(yield* piecesOf(rest), placePiece);
    const left = new Set(lines);
    for (let index = first; index < pages.length; index++) {
      const page = pages[index];
      const [touching] = yield* partition([...left], (line) => overlaps(reachOf(line), page));
      for (const line of touching) {
        const both = [pages[index], yield* blockOf([line])];
        const grown = yield* surveyOf(both);
        if (spanOf(grown) > PAGE_SPAN || pageScaleOf(grown) < SHRINK_FOR_LINE * grown.textScale) continue;
        pages[index] = { ...page, ...(yield* joinBlocks(both)) };
        left.delete(line);
      }
    }
    if (left.size > 0) pages.splice(first, 0, { ...(yield* blockOf([...left])), longLines: [...left] });
  }

  function* placePiece(piece: Block): Work {
    if (spanOf(piece) <= PAGE_SPAN || isSparse(piece)) return void pages.push(piece);
    const [ties, rest] = yield* partition(piece.items, tiesOthers);
    if (ties.length > 0) yield* placeApart(ties, rest);
    else yield* shareOut(yield* blocksOf(rest.map((item) => [item])), placePiece);
  }

  function* placeArea(area: Block): Work {
    const [longLines, rest] = yield* partition(area.items, outgrowsPage);
    if (isSparse(area) && (longLines.length > 0 || isLegibleWhole(area))) pages.push({ ...area, longLines });
    else yield* placeApart(longLines, rest);
  }

  const items: BoardItem[] = [];
  for (const item of boardItems) {
    items.push(...inPageLengths(item));
    yield;
  }
  const areas = yield* blocksOf((yield* areaSteps(items)).map((area) => area.items));
  yield* shareOut(yield* gatherDrawings(areas), placeArea);
  return pages.length > PAGE_LIMIT ? null : pages;
}
