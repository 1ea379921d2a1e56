import type { BoardItem } from '@/model';
import { areaOf, pageDrawing, type Framing, type Ground, type Page } from '@/render/snapshot';
import type { Place } from '@/types';
import { unionOf } from '@/utils/geometry';
import { runInSlices } from '@/utils/tasks';
import { asPreview, framePng } from './framing';
import { layOutPages, PDF_LAYOUTS, type PagedBoard, type PdfLayout } from './pages/layOutPages';
import { writePdf } from './pdf/writePdf';
import { planPng } from './png';
import { writeSvg } from './svg/writeSvg';
import type { Exportable, ExportPlan } from './types';

const previewOf = (page: Page) => (ground: Ground) => pageDrawing(asPreview(page), ground);

function planSvg(title: string, page: Page): ExportPlan {
  return {
    format: 'svg',
    outline: { kind: 'drawing', size: page.size },
    previews: [previewOf(page)],
    render: (ground, job) => runInSlices(writeSvg(title, page, ground, job.onProgress), job),
  };
}

function planPdf(title: string, board: PagedBoard, layout: PdfLayout): ExportPlan {
  const { pages } = board;
  return {
    format: 'pdf',
    outline:
      layout === 'onePage'
        ? { kind: 'sheet', size: pages[0].size }
        : { kind: 'pages', count: pages.length, isEstimate: false },
    previews: pages.map(previewOf),
    render: (ground, job) => runInSlices(writePdf(title, board, ground, job.onProgress), job),
  };
}

/** Null when there are no items. The fonts of their text must be loaded. */
export function exportableBoard(
  title: string,
  items: readonly BoardItem[],
  places: readonly Place[] = [],
): Exportable | null {
  const bounds = unionOf(items);
  if (!bounds) return null;
  const whole = (framing: Framing): Page => ({ ...framing, clip: areaOf(framing), items, footer: [] });
  const laidOut = new Map<PdfLayout, PagedBoard | null>();

  return {
    title,
    formats: ['png', 'pdf', 'svg'],
    layouts: PDF_LAYOUTS.filter((layout) => layout !== 'places' || places.length > 0),
    async plan({ format, scale, layout }, job) {
      if (format === 'png') return planPng(bounds, scale, (framing, ground) => pageDrawing(whole(framing), ground));
      if (format === 'svg') return planSvg(title, whole(framePng(bounds, 1)));
      const board = laidOut.get(layout) ?? (await runInSlices(layOutPages({ items, bounds, places }, layout), job));
      laidOut.set(layout, board);
      return board && planPdf(title, board, layout);
    },
  };
}
