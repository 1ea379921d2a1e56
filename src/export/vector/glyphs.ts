import type { Lettering, TextBlock } from '@/model';
import { textCoverage, textPicture, type TextPicture } from '@/render/snapshot';
import { linesOf, TEXT_LINE_HEIGHT } from '@/render/text';
import type { Frame } from '@/types';
import type { Work } from '@/utils/tasks';
import { traceBlots, type Blot } from './contours';

// A phone's fallback fonts cannot be embedded, and Skia gives no glyph outlines on the web. So Skia paints the text,
// large, and its edges are traced. Emoji, which have colours of their own, stay pictures.

/** Part of a text, in pixels from the top left of its box. */
export type Glyphs = { readonly blots: readonly Blot[]; readonly pictures: readonly TextPicture[] };

/** How far glyphs may reach past their line, in ems. */
const OVERHANG = 0.5;
const WINDOW_PIXELS = 200_000;
/** One pixel of blank rim, and one shared with the next window, so that no seam shows. */
const RIM = 2;
const MAY_HOLD_EMOJI = /[^\0-\u2000]/;
const COLOR_BITS = 0xffffff;

/** Boxes of a bounded size that cover a text's glyphs, a line at a time, when an em is `em` pixels. */
export function windowsOver(block: TextBlock, em: number): Frame[] {
  const lines = new Map(linesOf(block).map((line) => [Math.floor(line.baseline / TEXT_LINE_HEIGHT), line]));
  return [...lines.keys()].flatMap((row) => {
    const near = [row - 1, row, row + 1].flatMap((index) => lines.get(index) ?? []);
    const edgeAt = (ems: number, side: number, isOuter: boolean) =>
      Math.round((ems + (isOuter ? side * OVERHANG : 0)) * em);
    const left = edgeAt(Math.min(...near.map((line) => line.left)), -1, true);
    const right = edgeAt(Math.max(...near.map((line) => line.left + line.width)), 1, true);
    const top = edgeAt(row * TEXT_LINE_HEIGHT, -1, !lines.has(row - 1));
    const bottom = edgeAt((row + 1) * TEXT_LINE_HEIGHT, 1, !lines.has(row + 1));
    const count = Math.ceil(((right - left) * (bottom - top)) / WINDOW_PIXELS);
    const width = Math.ceil((right - left) / count);
    return Array.from({ length: count }, (_, index) => ({
      x: left + index * width - RIM,
      y: top - RIM,
      w: width + 2 * RIM,
      h: bottom - top + 2 * RIM,
    }));
  });
}

/** Blanks the glyphs that have colour in them, and gives a window round each. */
function* liftEmoji(pixels: Int32Array, window: Frame): Work<Frame[]> {
  const { w, h } = window;
  const lifted: Frame[] = [];
  let lastBlank = 0;
  let bits = 0;
  for (let x = 1; x < w; x++) {
    let column = 0;
    for (let at = x; at < w * h; at += w) column |= pixels[at];
    bits |= column;
    if (column !== 0) continue;
    if (bits & COLOR_BITS) {
      lifted.push({ ...window, x: window.x + lastBlank, w: x + 1 - lastBlank });
      for (let y = 0; y < h; y++) pixels.fill(0, y * w + lastBlank, y * w + x);
    }
    lastBlank = x;
    bits = 0;
    yield;
  }
  return lifted;
}

/** `text` has its size in pixels. */
export function* glyphsIn(window: Frame, text: Lettering, color: string): Work<Glyphs> {
  const pixels = textCoverage(text, window);
  const pictures: TextPicture[] = [];
  for (const frame of MAY_HOLD_EMOJI.test(text.text) ? yield* liftEmoji(pixels, window) : []) {
    pictures.push(textPicture(text, frame, color));
    yield;
  }
  const blots = yield* traceBlots(pixels, window.w);
  return { pictures, blots: blots.map((blot) => ({ ...blot, x: window.x + blot.x, y: window.y + blot.y })) };
}
