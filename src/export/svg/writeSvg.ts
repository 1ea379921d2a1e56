import { backgroundOf, itemsIn, type Ground, type Page } from '@/render/snapshot';
import type { Report, Work } from '@/utils/tasks';
import { escapeMarkup } from '../markup';
import { createByteWriter, decimals } from '../vector/byteWriter';
import { gridOf } from '../vector/grid';
import { placedLines, type PlacedLine } from '../vector/placedLines';
import { traceItems } from '../vector/traceItems';
import { tracePattern } from '../vector/tracePattern';
import { createSvgSink } from './svgSink';

/** Unseen, over the traced glyphs, to be searched, copied and read aloud. */
function hiddenText({ text, isRightToLeft, x, y, width, fontSize }: PlacedLine) {
  const start = `x="${decimals(isRightToLeft ? x + width : x)}" y="${decimals(y)}"${isRightToLeft ? ' direction="rtl"' : ''}`;
  const size = `font-size="${decimals(fontSize)}" textLength="${decimals(width)}" lengthAdjust="spacingAndGlyphs"`;
  return `<text ${start} ${size}>${escapeMarkup(text)}</text>\n`;
}

/** Needs no font and no other file, so it looks the same in every viewer. */
export function* writeSvg(title: string, page: Page, ground: Ground, report?: Report): Work<Uint8Array[]> {
  const { width, height } = page.size;
  const size = `width="${width}" height="${height}"`;
  const grid = gridOf(page, ground.paper, 0);
  const background = backgroundOf(ground);
  const items = yield* itemsIn(page.clip, page.items);
  const out = createByteWriter();
  const sink = createSvgSink(out);

  out.text('<?xml version="1.0" encoding="UTF-8"?>\n');
  out.text('<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" ');
  out.text(`${size} viewBox="0 0 ${width} ${height}">\n<title>${escapeMarkup(title)}</title>\n`);
  if (background) out.text(`<rect ${size} fill="${background}"/>\n`);
  out.text(`<g transform="scale(${decimals(page.scale / grid.scale)})" fill="none" `);
  out.text('stroke-linecap="round" stroke-linejoin="round">\n');
  yield* tracePattern(page, ground.pattern, grid, sink);
  yield* traceItems(items, page.clip, grid, sink, report);
  out.text('</g>\n<g fill-opacity="0" font-family="sans-serif" xml:space="preserve">\n');
  for (const line of yield* placedLines(items, page)) {
    out.text(hiddenText(line));
    yield;
  }
  out.text('</g>\n</svg>\n');
  return out.finish();
}
