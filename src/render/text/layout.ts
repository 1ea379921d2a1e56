import {
  FontSlant,
  FontWeight,
  Skia,
  TextAlign,
  TextDecoration,
  TextDirection,
  type SkCanvas,
  type SkParagraph,
  type SkParagraphBuilder,
} from '@shopify/react-native-skia';
import type { Point } from '@/types';
import { isRightToLeft, SHARE_AT_LEFT, startSideOf, type Alignment } from './direction';
import type { Face } from './faces';
import { borrowedFamilies, fontProvider, isLoaded, splitByFamilies } from './families';

/** Text is laid out at this one size and scaled, so lines break alike at every size and zoom. */
export const LAYOUT_EM = 100;

export type TextRun = {
  readonly text: string;
  readonly face: Face;
  readonly underline?: boolean;
  /** The fallback families, where a longer text than the run has chosen them. */
  readonly borrowed?: readonly string[];
};

/** In ems. `baseline` is how far the first baseline lies below the top. */
export type BlockStyle = {
  readonly lineHeight: number;
  readonly baseline: number;
  readonly wrap: number;
  /** By default, the side where the text starts. */
  readonly align?: Alignment;
};

/** The box around the longest line, in ems within the paragraph. */
export type TextLayout = {
  readonly paragraph: SkParagraph;
  readonly rightToLeft: boolean;
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
};

const TEXT_ALIGNS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };

// On the web each new builder leaks its font collection, so builders are kept and reset.
const builders = new Map<string, SkParagraphBuilder>();

function builderFor(lineHeight: number, align: Alignment, rightToLeft: boolean) {
  // A builder remembers not having found the strut's font.
  const key = `${lineHeight} ${align} ${rightToLeft} ${isLoaded('sans')}`;
  const builder =
    builders.get(key) ??
    Skia.ParagraphBuilder.Make(
      {
        textDirection: rightToLeft ? TextDirection.RTL : TextDirection.LTR,
        textAlign: TEXT_ALIGNS[align],
        textStyle: { fontFamilies: ['sans'], fontSize: LAYOUT_EM },
        // Fallback fonts have other metrics; the strut keeps every line the same height.
        strutStyle: {
          strutEnabled: true,
          forceStrutHeight: true,
          halfLeading: true,
          fontFamilies: ['sans'],
          fontSize: LAYOUT_EM,
          heightMultiplier: lineHeight,
        },
      },
      fontProvider(),
    );
  builders.set(key, builder);
  builder.reset();
  return builder;
}

/** Control characters would draw as boxes and half a surrogate pair is not text. Offsets stay as they were. */
export function drawable(text: string) {
  return text.replace(/[\0-\t\v-\x1f\x7f-\x9f]|\p{Cs}/gu, ' ').replace(/[\u2028\u2029]/g, '\n');
}

/** The caller disposes the paragraph. */
export function layOut(runs: readonly TextRun[], style: BlockStyle, color: string): TextLayout {
  const whole = runs.map((run) => run.text).join('');
  const rightToLeft = isRightToLeft(whole);
  const { align = startSideOf(whole) } = style;
  const builder = builderFor(style.lineHeight, align, rightToLeft);
  const pieces = runs.flatMap(({ text, face, underline, borrowed = borrowedFamilies(text) }) =>
    splitByFamilies(face, drawable(text), borrowed).map((piece) => ({ ...piece, face, underline })),
  );
  for (const { text, families, face, underline } of pieces) {
    builder.pushStyle({
      color: Skia.Color(color),
      fontFamilies: families,
      fontSize: LAYOUT_EM,
      fontStyle: {
        weight: face.includes('Bold') ? FontWeight.Bold : FontWeight.Normal,
        slant: face.includes('Italic') ? FontSlant.Italic : FontSlant.Upright,
      },
      decoration: underline ? TextDecoration.Underline : TextDecoration.NoDecoration,
      decorationColor: Skia.Color(color),
      decorationThickness: 1,
    });
    builder.addText(text);
    builder.pop();
  }
  const paragraph = builder.build();
  paragraph.layout(style.wrap * LAYOUT_EM);
  const width = Math.max(0, paragraph.getLongestLine() / LAYOUT_EM);
  const lines = Math.max(1, Math.round(paragraph.getHeight() / LAYOUT_EM / style.lineHeight));
  // Phones ignore the strut's family and take the system font's baseline, so the baseline is placed here.
  const top = (paragraph.getLineMetrics().at(0)?.baseline ?? 0) / LAYOUT_EM - style.baseline;
  return {
    paragraph,
    rightToLeft,
    left: Math.max(0, style.wrap - width) * SHARE_AT_LEFT[align],
    top,
    width,
    height: lines * style.lineHeight,
  };
}

/** Draws with the top left of the longest line's box at `at`, in a canvas whose unit is one em. */
export function paintLayout(canvas: SkCanvas, { paragraph, left, top }: TextLayout, at: Point = { x: 0, y: 0 }) {
  canvas.save();
  canvas.scale(1 / LAYOUT_EM, 1 / LAYOUT_EM);
  paragraph.paint(canvas, (at.x - left) * LAYOUT_EM, (at.y - top) * LAYOUT_EM);
  canvas.restore();
}
