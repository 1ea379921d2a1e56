import type { Bounds, RichBlock, Span } from '@/types';
import { layOut, loadFontsFor, type BlockStyle, type TextRun } from '../text';

export type NoteContent = { readonly title: string; readonly body: readonly RichBlock[] };

/** `box` is the text's own; a checkbox sits `CHECK_INDENT` before it. */
export type NoteRow = {
  readonly runs: readonly TextRun[];
  readonly style: BlockStyle;
  readonly fontSize: number;
  readonly check: { readonly checked: boolean; readonly atRight: boolean } | null;
  readonly box: Bounds;
};

export type NoteLayout = { readonly rows: readonly NoteRow[]; readonly bounds: Bounds };

export const NOTE_FONT_SIZE = 16;
export const NOTE_LINE_HEIGHT = 1.5;
export const NOTE_WIDTH = 672;
export const CHECK_INDENT = 26;

const TITLE_SIZE = 28;
const TITLE_GAP = 10;
const TITLE_STYLE: BlockStyle = { lineHeight: 1.3, baseline: 0.92, wrap: NOTE_WIDTH / TITLE_SIZE };

function runOf({ text, bold, italic, underline }: Span): TextRun {
  const face = italic ? (bold ? 'sansBoldItalic' : 'sansItalic') : bold ? 'sansBold' : 'sans';
  return { text, face, underline };
}

function unplacedRows({ title, body }: NoteContent) {
  const bodyRows = body.map((block) => {
    const indent = block.type === 'check' ? CHECK_INDENT : 0;
    const style = { lineHeight: NOTE_LINE_HEIGHT, baseline: 1.1, wrap: (NOTE_WIDTH - indent) / NOTE_FONT_SIZE };
    return { runs: block.spans.map(runOf), style, fontSize: NOTE_FONT_SIZE, indent, gap: 0, checked: block.checked };
  });
  if (title.trim() === '') return bodyRows;
  const runs: TextRun[] = [{ text: title, face: 'handBold' }];
  return [{ runs, style: TITLE_STYLE, fontSize: TITLE_SIZE, indent: 0, gap: TITLE_GAP, checked: false }, ...bodyRows];
}

/** Stacks a note's title and blocks in a column as wide as their longest line. */
export async function layOutNote(note: NoteContent): Promise<NoteLayout> {
  const unplaced = unplacedRows(note);
  const runs = unplaced.flatMap((row) => row.runs);
  await loadFontsFor(
    runs.map((run) => run.text),
    ['sans', ...new Set(runs.map((run) => run.face))],
  );

  const measured = unplaced.map((row) => {
    const { paragraph, width, height, rightToLeft } = layOut(row.runs, row.style, '#000000');
    paragraph.dispose();
    return { ...row, rightToLeft, width: width * row.fontSize, height: height * row.fontSize };
  });
  const columnWidth = measured.reduce((widest, row) => Math.max(widest, row.indent + row.width), 0);

  let top = 0;
  const rows = measured.map(({ runs, style, fontSize, indent, gap, checked, rightToLeft, width, height }) => {
    const minX = rightToLeft ? columnWidth - indent - width : indent;
    const box = { minX, minY: top, maxX: minX + width, maxY: top + height };
    top += height + gap;
    return { runs, style, fontSize, box, check: indent > 0 ? { checked, atRight: rightToLeft } : null };
  });
  return { rows, bounds: { minX: 0, minY: 0, maxX: columnWidth, maxY: rows.at(-1)?.box.maxY ?? 0 } };
}
