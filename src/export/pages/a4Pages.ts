import { AREA_GAP, inkPiecesOf } from '@/engine/areas';
import { kindOf, type BoardItem } from '@/model';
import type { Page } from '@/render/snapshot';
import type { Bounds } from '@/types';
import { containsBounds, inflate, joinBounds, overlaps } from '@/utils/geometry';
import type { Work } from '@/utils/tasks';
import { hangOnA4 } from './a4';
import { pageReference } from './pageMarks';
import { paginate } from './paginate';

/** A long line that comes this close to a page's work belongs in its picture. */
const NEAR = 60;

/**
 * Null past the page limit. Lines too long for any page are whole on one of their own, which shows where the other pages
 * lie among them, and they also run through those pages.
 */
export function* a4Pages(items: readonly BoardItem[]): Work<Omit<Page, 'footer'>[] | null> {
  const blocks = yield* paginate(items);
  if (!blocks) return null;
  const pages = blocks.map((block, index) => ({ block, index, ...hangOnA4(block), items: [...block.items] }));
  const closeUps = pages.filter(({ block }) => !block.longLines?.length);

  for (const page of pages.filter(({ block }) => block.longLines?.length)) {
    const beside = closeUps.filter(({ block }) => overlaps(block, inflate(page.block, AREA_GAP)));
    Object.assign(page, hangOnA4(beside.reduce<Bounds>((all, { block }) => joinBounds(all, block), page.block)));
    for (const { block, index } of beside) {
      page.items.push(...pageReference(block, index, page.scale));
      yield;
    }

    for (const item of page.block.longLines ?? []) {
      const { writing } = kindOf(item);
      const wordless = writing ? writing.emptied(item) : item;
      const ink = inkPiecesOf(item, 2 * NEAR);
      for (const closeUp of beside) {
        const reach = inflate(closeUp.block, NEAR);
        const runsThrough = !containsBounds(closeUp.clip, item) && ink.some((piece) => overlaps(piece, reach));
        if (wordless && runsThrough) closeUp.items.push(wordless);
        yield;
      }
    }
  }
  return pages;
}
