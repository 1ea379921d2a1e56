import { PAPER_COLORS } from '@/constants';
import { pixelRect } from '@/render/paint/view';
import { itemsIn, type Ground, type Page } from '@/render/snapshot';
import type { Report, Work } from '@/utils/tasks';
import type { PagedBoard } from '../pages/layOutPages';
import { createByteWriter, decimals } from '../vector/byteWriter';
import { gridOf } from '../vector/grid';
import { placedLines } from '../vector/placedLines';
import { traceItems } from '../vector/traceItems';
import { tracePattern } from '../vector/tracePattern';
import { writeBookmarks } from './bookmarks';
import { createHiddenText } from './hiddenText';
import { createPdfFile, textString, type Ref } from './pdfFile';
import { createPdfSink, pdfColor } from './pdfSink';
import { createResources } from './resources';

/** The share of a page's progress that tracing stands for; the rest is deflating. */
const TRACING_SHARE = 0.6;
/** In bytes: about a slice's worth where there is no JIT. */
const DEFLATED_AT_ONCE = 8192;

export function* writePdf(
  title: string,
  { pages, bookmarks, thinnestLine }: PagedBoard,
  ground: Ground,
  report?: Report,
): Work<Uint8Array[]> {
  const file = createPdfFile();
  const resources = createResources(file);
  const hiddenText = createHiddenText(file);
  const [tree, shared] = [file.reserve(), file.reserve()];

  function* contentOf(page: Page, reportTraced: Report): Work<Uint8Array[]> {
    const { width, height } = page.size;
    const grid = gridOf(page, ground.paper, thinnestLine);
    const step = page.scale / grid.scale;
    const clip = pixelRect(page.clip, grid);
    const items = yield* itemsIn(page.clip, page.items);
    const out = createByteWriter(DEFLATED_AT_ONCE);
    const sink = createPdfSink(out, resources);

    out.text(`${pdfColor(PAPER_COLORS[ground.paper])} rg 0 0 ${width} ${height} re f\n`);
    out.text(`q ${decimals(step, 0, 0, -step, 0, height)} cm 1 J 1 j\n`);
    out.text(`q ${decimals(clip.x, clip.y, clip.width, clip.height)} re W n\n`);
    yield* tracePattern(page, ground.pattern, grid, sink);
    yield* traceItems(items, page.clip, grid, sink, reportTraced);
    out.text('Q\n');
    yield* traceItems(page.footer, grid.area, grid, createPdfSink(out, resources));
    out.text('Q\n');

    const footer = yield* placedLines(page.footer, { ...page, clip: grid.area });
    for (const line of [...(yield* placedLines(items, page)), ...footer]) {
      out.text(yield* hiddenText.operatorsFor(line, height));
    }
    return out.finish();
  }

  const refs: Ref[] = [];
  for (const page of pages) {
    const reportPart = (from: number, to: number) => (fraction: number) =>
      report?.((refs.length + from + fraction * (to - from)) / pages.length);
    const content = yield* contentOf(page, reportPart(0, TRACING_SHARE));
    const stream = yield* file.stream('', content, reportPart(TRACING_SHARE, 1));
    refs.push(
      file.dictionary(
        `/Type/Page/Parent ${tree}/MediaBox[0 0 ${page.size.width} ${page.size.height}]/Resources ${shared}` +
          `/Contents ${stream}/Group<</S/Transparency/CS/DeviceRGB>>`,
      ),
    );
  }

  file.dictionary(resources.entries() + (yield* hiddenText.writeFonts()), shared);
  file.dictionary(`/Type/Pages/Kids[${refs.join(' ')}]/Count ${refs.length}`, tree);
  const outline = writeBookmarks(file, bookmarks, pages, refs);
  return file.finish(
    file.dictionary(`/Type/Catalog/Pages ${tree}/ViewerPreferences<</DisplayDocTitle true>>${outline}`),
    file.dictionary(`/Title${textString(title)}`),
  );
}
