import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import type { Lettering } from '@/model';
import type { Bounds, Size } from '@/types';
import { loadedFontCount } from './fonts';
import { LAYOUT_EM, layOut, paintLayout, type TextLayout } from './layout';

export const TEXT_LINE_HEIGHT = 1.4;

/** An item's bounds allow this much, in ems, for glyphs that reach past their box. */
const OVERHANG = 0.5;
/** Where a text field puts Kalam's baseline: half its ascent less its descent, below the middle of the line. */
const BASELINE = TEXT_LINE_HEIGHT / 2 + 0.266;
const BOARD_STYLE = { lineHeight: TEXT_LINE_HEIGHT, baseline: BASELINE };
const MEASURING_COLOR = '#000000';

/** A paragraph's memory grows with its text; each also counts as this many characters for its fixed cost. */
const CACHED_CHARACTERS = 200_000;
const PARAGRAPH_COST = 60;

const layouts = new Map<string, TextLayout>();
let cachedCharacters = 0;

function boardLayout({ text, wrap, isCentered }: Lettering, color: string) {
  const key = `${loadedFontCount()}${color}${isCentered}${wrap} ${text}`;
  const cached = layouts.get(key);
  const layout = cached ?? layOut([{ text, face: 'hand' }], { ...BOARD_STYLE, wrap, isCentered }, color);
  if (!cached) cachedCharacters += key.length + PARAGRAPH_COST;
  layouts.delete(key);
  for (const [oldKey, old] of layouts) {
    if (cachedCharacters <= CACHED_CHARACTERS) break;
    cachedCharacters -= oldKey.length + PARAGRAPH_COST;
    layouts.delete(oldKey);
    old.paragraph.dispose();
  }
  layouts.set(key, layout);
  return layout;
}

export function measureText(lettering: Lettering): Size {
  const { fontSize } = lettering;
  const { width, height } = boardLayout(lettering, MEASURING_COLOR);
  return { width: width * fontSize, height: height * fontSize };
}

/** Draws with the measured box's top left at the canvas origin. */
export function paintText(canvas: SkCanvas, lettering: Lettering, color: string) {
  const { fontSize } = lettering;
  const layout = boardLayout(lettering, color);
  const reach = {
    x: -OVERHANG,
    y: -OVERHANG,
    width: layout.width + 2 * OVERHANG,
    height: layout.height + 2 * OVERHANG,
  };
  canvas.save();
  canvas.scale(fontSize, fontSize);
  // Accents can be stacked without end, and ink outside an item's bounds would never be repainted.
  canvas.clipRect(reach, ClipOp.Intersect, false);
  paintLayout(canvas, layout);
  canvas.restore();
}

/** `left`, `width` and `baseline` are in ems from the measured box's top left. */
export type TextLine = {
  readonly text: string;
  readonly left: number;
  readonly width: number;
  readonly baseline: number;
};

export function linesOf(lettering: Lettering): TextLine[] {
  const { text } = lettering;
  const { paragraph, left } = boardLayout(lettering, MEASURING_COLOR);
  return paragraph.getLineMetrics().map((line, index) => ({
    text: text.slice(line.startIndex, line.endExcludingWhitespaces),
    left: line.left / LAYOUT_EM - left,
    width: line.width / LAYOUT_EM,
    baseline: BASELINE + index * TEXT_LINE_HEIGHT,
  }));
}

/** The sides of a character, in ems from the measured box, and the line it is on. */
function characterBox({ paragraph, left }: TextLayout, start: number, end: number) {
  const rect = paragraph.getRectsForRange(start, end).at(-1);
  if (!rect) return null;
  const line = Math.floor((rect.y + rect.height / 2) / LAYOUT_EM / TEXT_LINE_HEIGHT);
  return { minX: rect.x / LAYOUT_EM - left, maxX: (rect.x + rect.width) / LAYOUT_EM - left, line };
}

/** The caret before UTF-16 `offset`, as a line-high box of no width, relative to the measured box. */
export function caretRect(lettering: Lettering, offset: number): Bounds {
  const { text, fontSize } = lettering;
  const before = text.slice(0, offset);
  const previous = [...graphemeSegments(before.slice(before.lastIndexOf('\n') + 1))].at(-1)?.segment;
  const linesAbove = previous
    ? 0
    : Math.round(measureText({ ...lettering, text: before, fontSize: 1 }).height / TEXT_LINE_HEIGHT) - 1;
  const layout = boardLayout(lettering, MEASURING_COLOR);
  const box = previous ? characterBox(layout, before.length - previous.length, before.length) : null;

  const lineStart = layout.rightToLeft ? layout.width : 0;
  const x = (box ? (layout.rightToLeft ? box.minX : box.maxX) : lineStart) * fontSize;
  const top = (box?.line ?? linesAbove) * TEXT_LINE_HEIGHT * fontSize;
  return { minX: x, minY: top, maxX: x, maxY: top + TEXT_LINE_HEIGHT * fontSize };
}
