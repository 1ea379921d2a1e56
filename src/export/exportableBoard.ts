import type { BoardItem } from '@/model';
import { boardDrawing, type Framing } from '@/render/snapshot';
import { unionOf } from '@/utils/geometry';
import { BOARD_MARGIN, boardHtml, framePages, pageShareOf } from './boardHtml';
import { shrinkTo } from './framing';
import { tilePages } from './pageTiles';
import { planPng, PREVIEW_ROOM, previewPng, type Draw } from './png';
import type { Exportable } from './types';

/** Null when there are no items. The fonts of their text must be loaded. */
export function exportableBoard(title: string, items: readonly BoardItem[]): Exportable | null {
  const content = unionOf(items);
  if (!content) return null;

  const draw: Draw = (framing, paper) => boardDrawing(items, framing, paper);
  let framed: Framing[] | undefined;
  const pages = () => (framed ??= framePages(tilePages(items) ?? []));

  return {
    title,
    planPng: (scale) => planPng(content, scale, draw),
    planPdf() {
      if (pages().length === 0) return null;
      return {
        format: 'pdf',
        pageCount: pages().length,
        isEstimate: false,
        margin: BOARD_MARGIN,
        render: (paper, job) => boardHtml({ title, items, pages: pages() }, paper, job),
      };
    },
    preview(format, paper) {
      const page = format === 'pdf' && pages().at(0);
      if (!page) return previewPng(content, draw, paper);
      return { drawing: draw(shrinkTo(page, PREVIEW_ROOM), paper), pageShare: pageShareOf(page) };
    },
  };
}
