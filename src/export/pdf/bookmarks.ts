import type { Page } from '@/render/snapshot';
import { intersectionOf } from '@/utils/geometry';
import type { Bookmark } from '../pages/layOutPages';
import { decimals } from '../vector/byteWriter';
import { textString, type PdfFile, type Ref } from './pdfFile';

function viewOf({ area }: Bookmark, { origin, scale, size, clip }: Page) {
  const { minX, minY, maxX, maxY } = intersectionOf(area, clip);
  const across = (x: number) => (x - origin.x) * scale;
  const up = (y: number) => size.height - (y - origin.y) * scale;
  return `/FitR ${decimals(across(minX), up(maxY), across(maxX), up(minY))}`;
}

/** Gives the entries for the catalog. */
export function writeBookmarks(
  file: PdfFile,
  bookmarks: readonly Bookmark[],
  pages: readonly Page[],
  pageRefs: readonly Ref[],
) {
  if (bookmarks.length === 0) return '';
  const refs = bookmarks.map(file.reserve);
  const outline = file.dictionary(`/Type/Outlines/First ${refs[0]}/Last ${refs.at(-1)}/Count ${refs.length}`);
  bookmarks.forEach((bookmark, index) => {
    const previous = index > 0 ? `/Prev ${refs[index - 1]}` : '';
    const next = index + 1 < refs.length ? `/Next ${refs[index + 1]}` : '';
    const destination = `[${pageRefs[bookmark.page]}${viewOf(bookmark, pages[bookmark.page])}]`;
    file.dictionary(
      `/Title${textString(bookmark.name)}/Parent ${outline}${previous}${next}/Dest${destination}`,
      refs[index],
    );
  });
  return `/Outlines ${outline}/PageMode/UseOutlines`;
}
