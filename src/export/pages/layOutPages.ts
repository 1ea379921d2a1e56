import type { BoardItem } from '@/model';
import { areaOf, itemsIn, type Page } from '@/render/snapshot';
import type { Bounds, Place } from '@/types';
import { overlaps } from '@/utils/geometry';
import { partition, type Work } from '@/utils/tasks';
import { cropTo } from '../framing';
import { centerOnA4, MARGIN, NATURAL_SCALE, pageScaleOf, spanOf } from './a4';
import { a4Pages } from './a4Pages';
import { pageNumber } from './pageMarks';

export const PDF_LAYOUTS = ['pages', 'onePage', 'places'] as const;
export type PdfLayout = (typeof PDF_LAYOUTS)[number];

export type BoardContent = {
  readonly items: readonly BoardItem[];
  /** Round all the items. */
  readonly bounds: Bounds;
  readonly places: readonly Place[];
};

/** `page` counts from 0. */
export type Bookmark = Place & { readonly page: number };

export type PagedBoard = {
  readonly pages: readonly Page[];
  readonly bookmarks: readonly Bookmark[];
  /** In points. */
  readonly thinnestLine: number;
};

/** Finer lines drop out in print. */
const THINNEST_PRINTED = 0.35;
/** A phone's view at 800% fills a page at a smaller scale than this. */
const CLOSEST_PLACE = 16;
/** 200 inches, the most that PDF readers take, less the margins. */
const LONGEST_SHEET = 14_400 - 2 * MARGIN - 1;

const numbered = (pages: readonly Omit<Page, 'footer'>[]): Page[] =>
  pages.map((page, index) => ({ ...page, footer: pages.length > 1 ? [pageNumber(page, index, pages.length)] : [] }));

/** A place is marked on the page that has most of its ink. */
function* bookmarksOn(pages: readonly Page[], places: readonly Place[]): Work<Bookmark[]> {
  const bookmarks: Bookmark[] = [];
  for (const place of places) {
    let best = { page: -1, count: -1 };
    for (const [page, { clip, items }] of pages.entries()) {
      if (!overlaps(clip, place.area)) continue;
      const [{ length: count }] = yield* partition(items, (item) => overlaps(item, place.area));
      if (count > best.count) best = { page, count };
    }
    if (best.page >= 0) bookmarks.push({ ...place, page: best.page });
  }
  return bookmarks;
}

/** Null past the page limit. */
export function* layOutPages({ items, bounds, places }: BoardContent, layout: PdfLayout): Work<PagedBoard | null> {
  if (layout === 'places') {
    const pages = numbered(
      places.map(({ area }) => ({
        ...centerOnA4(area, Math.min(CLOSEST_PLACE, pageScaleOf(area))),
        clip: area,
        items,
      })),
    );
    return { pages, bookmarks: places.map((place, page) => ({ ...place, page })), thinnestLine: THINNEST_PRINTED };
  }
  if (layout === 'onePage') {
    const framing = cropTo(bounds, Math.min(NATURAL_SCALE, LONGEST_SHEET / spanOf(bounds)), MARGIN);
    const pages = numbered([{ ...framing, clip: areaOf(framing), items }]);
    return { pages, bookmarks: yield* bookmarksOn(pages, places), thinnestLine: 0 };
  }
  const sheets = yield* a4Pages(yield* itemsIn(bounds, items));
  if (!sheets) return null;
  const pages = numbered(sheets);
  return { pages, bookmarks: yield* bookmarksOn(pages, places), thinnestLine: THINNEST_PRINTED };
}
