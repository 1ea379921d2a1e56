import { PAPER_COLORS } from '@/constants';
import { isText, type BoardItem, type TextItem } from '@/model';
import { areaOf, boardDrawing, OutOfMemoryError, renderDataUri, type Framing, type Job } from '@/render/snapshot';
import { isRightToLeft, linesOf } from '@/render/text';
import type { Bounds, Paper } from '@/types';
import { inflate, overlaps } from '@/utils/geometry';
import { cropTo, PADDING, scaleToFit } from './framing';
import { A4, escapeHtml, printableArea, printDocument } from './printDocument';

export const BOARD_MARGIN = 28;

const PIXELS_PER_POINT = 300 / 72;
const PRINTABLE = printableArea(BOARD_MARGIN);

/** In pixels. A box as high as the page would spill onto a blank one. */
const PAGE_ROOM = {
  width: Math.floor(PRINTABLE.width * PIXELS_PER_POINT),
  height: Math.floor(PRINTABLE.height * PIXELS_PER_POINT * 0.97),
};

/** A small drawing is enlarged until this many units span the page, and no further, so a dot stays a dot. */
const NARROWEST_PAGE = 360;

/** A phone's print view is handed the whole document as one string. */
const DOCUMENT_CHARACTER_LIMIT = 80_000_000;

// Widths are shares of the page, because iOS and Android print a CSS pixel at different sizes.
const CSS = `section{position:relative;margin:0 auto;break-inside:avoid}
section+section{break-before:page}
svg{position:absolute;left:0;top:0;width:100%;height:100%;white-space:pre}
img{position:relative;display:block;width:100%}`;

/** All pages share one scale, so writing is the same size throughout. */
export function framePages(tiles: readonly Bounds[]): Framing[] {
  const areas = tiles.map((tile) => inflate(tile, PADDING));
  const scale = Math.min(PAGE_ROOM.width / NARROWEST_PAGE, ...areas.map((area) => scaleToFit(area, PAGE_ROOM)));
  return areas.map((area) => cropTo(area, scale, 0));
}

export function pageShareOf({ size }: Framing) {
  return size.width / PIXELS_PER_POINT / A4.width;
}

function textLines(item: TextItem, { origin, scale }: Framing) {
  const em = item.fontSize * scale;
  const direction = isRightToLeft(item.text) ? 'rtl' : 'ltr';
  return linesOf({ ...item, isCentered: false })
    .filter((line) => line.text.trim() !== '')
    .map(({ text, left, width, baseline }) => {
      const x = (item.x - origin.x) * scale + (direction === 'rtl' ? left + width : left) * em;
      const y = (item.y - origin.y) * scale + baseline * em;
      const place = `x="${x.toFixed(1)}" y="${y.toFixed(1)}" font-size="${em.toFixed(1)}" direction="${direction}"`;
      return `<text ${place} textLength="${(width * em).toFixed(1)}" lengthAdjust="spacingAndGlyphs">${escapeHtml(text.normalize())}</text>`;
    });
}

/** The text lies under the image, where it can be searched and copied. Transparent text would be left out of the PDF. */
function pageHtml(image: string, texts: readonly TextItem[], framing: Framing, paper: Paper) {
  const { size } = framing;
  const page = areaOf(framing);
  const lines = texts.filter((item) => overlaps(item, page)).flatMap((item) => textLines(item, framing));
  const share = Math.min(100, (100 * size.width) / PAGE_ROOM.width).toFixed(3);
  const layer = `<svg viewBox="0 0 ${size.width} ${size.height}" fill="${PAPER_COLORS[paper]}">${lines.join('')}</svg>`;
  return `<section style="width:${share}%">${layer}<img alt="" src="${image}"></section>`;
}

type BoardPages = { readonly title: string; readonly items: readonly BoardItem[]; readonly pages: readonly Framing[] };

/** Paints one page at a time, so only one is ever held as pixels. */
export async function boardHtml({ title, items, pages }: BoardPages, paper: Paper, job: Job) {
  const texts = items.filter((item) => isText(item)).sort((a, b) => a.y - b.y || a.x - b.x);
  let body = '';
  for (const [index, framing] of pages.entries()) {
    const onProgress = (fraction: number) => job.onProgress?.((index + fraction) / pages.length);
    const image = await renderDataUri(boardDrawing(items, framing, paper), { ...job, onProgress });
    body += pageHtml(image, texts, framing, paper);
    if (body.length > DOCUMENT_CHARACTER_LIMIT) throw new OutOfMemoryError('The pages are too large to print');
  }
  const text = texts.map((item) => item.text).join('');
  return printDocument({ title, margin: BOARD_MARGIN, paper, text, css: CSS, body });
}
