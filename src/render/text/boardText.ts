import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import type { Lettering } from '@/model';
import type { Bounds, Point, Size } from '@/types';
import { BASELINE, boardLayout, TEXT_LINE_HEIGHT, type PlacedParagraph } from './boardLayout';
import { isRightToLeft } from './direction';
import { LAYOUT_EM, paintLayout } from './layout';

/** An item's bounds allow this much, in ems, for glyphs that reach past their box. */
const OVERHANG = 0.5;

export function measureText(lettering: Lettering): Size {
  const { fontSize } = lettering;
  const { width, height } = boardLayout(lettering);
  return { width: width * fontSize, height: height * fontSize };
}

/** Draws with the measured box's top left at the canvas origin. */
export function paintText(canvas: SkCanvas, lettering: Lettering, color: string) {
  const { fontSize } = lettering;
  const { paragraphs, width, height } = boardLayout(lettering, color);
  const reach = { x: -OVERHANG, y: -OVERHANG, width: width + 2 * OVERHANG, height: height + 2 * OVERHANG };
  canvas.save();
  canvas.scale(fontSize, fontSize);
  // Accents can be stacked without end, and ink outside an item's bounds would never be repainted.
  canvas.clipRect(reach, ClipOp.Intersect, false);
  for (const placed of paragraphs) paintLayout(canvas, placed, placed);
  canvas.restore();
}

/** `left`, `width` and `baseline` are in ems from the measured box's top left. The direction is its paragraph's. */
export type TextLine = {
  readonly text: string;
  readonly isRightToLeft: boolean;
  readonly left: number;
  readonly width: number;
  readonly baseline: number;
};

/** An empty paragraph has no line. */
export function linesOf(lettering: Lettering): TextLine[] {
  return boardLayout(lettering).paragraphs.flatMap(({ paragraph, rightToLeft, left, start, x, y }) =>
    paragraph.getLineMetrics().map((line, index) => ({
      text: lettering.text.slice(start + line.startIndex, start + line.endExcludingWhitespaces),
      isRightToLeft: rightToLeft,
      left: x + line.left / LAYOUT_EM - left,
      width: line.width / LAYOUT_EM,
      baseline: y + BASELINE + index * TEXT_LINE_HEIGHT,
    })),
  );
}

const HAS_OWN_DIRECTION = /[\p{L}\p{N}]/u;

/** The top of the caret that follows `before`, the start of a paragraph, in ems from the paragraph's box. */
function caretAfter(before: string, { paragraph, rightToLeft, left }: PlacedParagraph): Point {
  const previous = [...graphemeSegments(before)].at(-1);
  const rect = previous && paragraph.getRectsForRange(previous.index, before.length).at(-1);
  if (!rect) {
    const line = paragraph.getLineMetrics().at(0);
    return { x: line ? (line.left + (rightToLeft ? line.width : 0)) / LAYOUT_EM - left : 0, y: 0 };
  }
  const endsAtLeft = HAS_OWN_DIRECTION.test(previous.segment) ? isRightToLeft(previous.segment) : rightToLeft;
  const linesAbove = Math.floor((rect.y + rect.height / 2) / LAYOUT_EM / TEXT_LINE_HEIGHT);
  return { x: (rect.x + (endsAtLeft ? 0 : rect.width)) / LAYOUT_EM - left, y: linesAbove * TEXT_LINE_HEIGHT };
}

/** The caret before UTF-16 `offset`, as a line-high box of no width, relative to the measured box. */
export function caretRect(lettering: Lettering, offset: number): Bounds {
  const { text, fontSize } = lettering;
  const placed = boardLayout(lettering).paragraphs.reduce((found, next) => (next.start <= offset ? next : found));
  const caret = caretAfter(text.slice(placed.start, offset), placed);
  const x = (placed.x + caret.x) * fontSize;
  const top = (placed.y + caret.y) * fontSize;
  return { minX: x, minY: top, maxX: x, maxY: top + TEXT_LINE_HEIGHT * fontSize };
}
