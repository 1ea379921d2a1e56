import { layOutNote, NOTE_WIDTH, noteDrawing, type NoteContent } from '@/render/snapshot';
import { cropTo, shrinkTo } from './framing';
import { NOTE_MARGIN, NOTE_PAGE_HEIGHT, noteHtml, withoutTrailingBlanks } from './noteHtml';
import { planPng, PREVIEW_ROOM, previewPng, type Draw } from './png';
import { A4, printableArea } from './printDocument';
import type { Exportable } from './types';

const FIRST_PAGE = cropTo({ minX: 0, minY: 0, maxX: NOTE_WIDTH, maxY: NOTE_PAGE_HEIGHT }, 1, 0);

/** `title` names the file; the note's own title, if it has one, heads the page. */
export async function exportableNote(title: string, note: NoteContent): Promise<Exportable> {
  const content = { title: note.title, body: withoutTrailingBlanks(note.body) };
  const layout = await layOutNote(content);
  const draw: Draw = (framing, paper) => noteDrawing(layout, framing, paper);

  return {
    title,
    planPng: (scale) => planPng(layout.bounds, scale, draw),
    planPdf: () => ({
      format: 'pdf',
      pageCount: Math.max(1, Math.ceil(layout.bounds.maxY / NOTE_PAGE_HEIGHT)),
      isEstimate: true,
      margin: NOTE_MARGIN,
      render: async (paper) => noteHtml(title, content, paper),
    }),
    preview(format, paper) {
      if (format === 'png') return previewPng(layout.bounds, draw, paper);
      const pageShare = printableArea(NOTE_MARGIN).width / A4.width;
      return { drawing: draw(shrinkTo(FIRST_PAGE, PREVIEW_ROOM), paper), pageShare };
    },
  };
}
