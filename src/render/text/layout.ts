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
import { isRightToLeft } from './direction';
import type { Face } from './faces';
import { fontProvider, splitByFamilies } from './fonts';

/** Text is laid out at this one size and scaled, so lines break alike at every size and zoom. */
export const LAYOUT_EM = 100;

export type TextRun = { readonly text: string; readonly face: Face; readonly underline?: boolean };

/** In ems. `baseline` is how far the first baseline lies below the top. */
export type BlockStyle = {
  readonly lineHeight: number;
  readonly baseline: number;
  readonly wrap: number;
  readonly isCentered?: boolean;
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

// On the web each new builder leaks its font collection, so builders are kept and reset.
const builders = new Map<string, SkParagraphBuilder>();

function builderFor({ lineHeight, isCentered = false }: BlockStyle, rightToLeft: boolean) {
  const key = `${lineHeight} ${rightToLeft} ${isCentered}`;
  const builder =
    builders.get(key) ??
    Skia.ParagraphBuilder.Make(
      {
        textDirection: rightToLeft ? TextDirection.RTL : TextDirection.LTR,
        textAlign: isCentered ? TextAlign.Center : TextAlign.Start,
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
function drawable(text: string) {
  return text.replace(/[\0-\t\v-\x1f\x7f-\x9f]|\p{Cs}/gu, ' ');
}

/** The caller disposes the paragraph. */
export function layOut(runs: readonly TextRun[], style: BlockStyle, color: string): TextLayout {
  const rightToLeft = isRightToLeft(runs.map((run) => run.text).join(''));
  const builder = builderFor(style, rightToLeft);
  const pieces = runs.flatMap((run) =>
    splitByFamilies(run.face, drawable(run.text)).map((piece) => ({ ...run, ...piece })),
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
    left: (style.wrap - width) * (style.isCentered ? 0.5 : Number(rightToLeft)),
    top,
    width,
    height: lines * style.lineHeight,
  };
}

/** Draws with the top left of the longest line's box at the origin, in a canvas whose unit is one em. */
export function paintLayout(canvas: SkCanvas, { paragraph, left, top }: TextLayout) {
  canvas.save();
  canvas.scale(1 / LAYOUT_EM, 1 / LAYOUT_EM);
  paragraph.paint(canvas, -left * LAYOUT_EM, -top * LAYOUT_EM);
  canvas.restore();
}
