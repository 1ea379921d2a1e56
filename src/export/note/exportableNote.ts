import { plainTextOf } from '@/model/notes';
import { layOutNote, noteDrawing, type NoteContent } from '@/render/snapshot';
import { asPreview } from '../framing';
import { A4 } from '../pages/a4';
import { planPng } from '../png';
import type { Exportable, ExportPlan } from '../types';
import { NOTE_MARGIN, NOTE_PAGE_HEIGHT, noteHtml, POINTS_PER_UNIT, withoutTrailingBlanks } from './noteHtml';

const CORNER = -NOTE_MARGIN / POINTS_PER_UNIT;
const FIRST_PAGE = asPreview({ origin: { x: CORNER, y: CORNER }, scale: POINTS_PER_UNIT, size: A4 });

function planText({ title, body }: NoteContent): ExportPlan {
  const heading = title.trim() === '' ? '' : `${title}\n\n`;
  const lines = body.map((block) => {
    const box = block.checked ? '☑ ' : '☐ ';
    return `${block.type === 'check' ? box : ''}${plainTextOf([block])}\n`;
  });
  const text = heading + lines.join('');
  return { format: 'txt', outline: { kind: 'text', text }, previews: [], render: async () => [text] };
}

/** `title` names the file; the note's own title, if it has one, heads the page. */
export async function exportableNote(title: string, note: NoteContent): Promise<Exportable> {
  const content = { title: note.title, body: withoutTrailingBlanks(note.body) };
  const { rows, bounds } = await layOutNote(content);
  const firstRows = rows.filter(({ box }) => box.minY < NOTE_PAGE_HEIGHT);

  return {
    title,
    formats: ['png', 'pdf', 'txt'],
    layouts: [],
    async plan({ format, scale }) {
      if (format === 'png') return planPng(bounds, scale, (framing, ground) => noteDrawing(rows, framing, ground));
      if (format === 'txt') return planText(content);
      return {
        format: 'pdf',
        outline: { kind: 'pages', count: Math.max(1, Math.ceil(bounds.maxY / NOTE_PAGE_HEIGHT)), isEstimate: true },
        previews: [(ground) => noteDrawing(firstRows, FIRST_PAGE, ground)],
        render: async ({ paper }) => ({ html: noteHtml(title, content, paper), margin: NOTE_MARGIN }),
      };
    },
  };
}
