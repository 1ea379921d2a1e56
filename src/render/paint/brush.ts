import {
  BlendMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';
import { radiusAt, type Polyline } from '@/model';
import type { Ink, Paper } from '@/types';
import { coatOf, type Medium } from '@/model/ink';
import { drawPath } from './drawPath';
import { addCenterLine, addOutline } from './linePaths';
import type { PaintView } from './view';

/** How an ink goes onto one paper. `color` is opaque. */
export type Brush = { readonly color: string; readonly alpha: number; readonly blend: BlendMode };

const BLEND_MODES = { normal: BlendMode.SrcOver, multiply: BlendMode.Multiply, screen: BlendMode.Screen };

export function brushFor(medium: Medium, ink: Ink, paper: Paper): Brush {
  const coat = coatOf(medium, ink, paper);
  return { ...coat, blend: BLEND_MODES[coat.blend] };
}

export function createPaint(brush: Brush): SkPaint {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(brush.color));
  paint.setAlphaf(brush.alpha);
  paint.setBlendMode(brush.blend);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

/** Under a pixel wide, Skia draws a faded hairline, segment by segment, which is far quicker than filling. */
export function isHairline(width: number, scale: number): boolean {
  'worklet';
  return width * scale <= 1;
}

/** From afar, a line this many pixels wide shows nothing of its pressure. */
const FINE_PIXELS = 3;

export function widestFine({ isDistant, scale }: PaintView): number {
  'worklet';
  return isDistant ? FINE_PIXELS / scale : 0;
}

function meanWidth(width: number, pressures: readonly number[] | null): number {
  'worklet';
  return pressures ? 2 * radiusAt(width, pressures.reduce((a, b) => a + b) / pressures.length) : width;
}

export function strokeEvenly(paint: SkPaint, width: number, { isDistant, scale }: PaintView): void {
  'worklet';
  paint.setStyle(PaintStyle.Stroke);
  // A width of 0 is a hairline at full strength, however it is scaled.
  paint.setStrokeWidth(isDistant && isHairline(width, scale) ? 0 : width * scale);
}

/** Paints the lines as one shape, so a translucent ink keeps an even tone where they cross. */
export function paintLines(
  canvas: SkCanvas,
  lines: readonly Polyline[],
  width: number,
  paint: SkPaint,
  view: PaintView,
) {
  'worklet';
  const evenWidth = meanWidth(width, lines[0].pressures);
  const isStroked = width <= widestFine(view) || isHairline(evenWidth, view.scale);
  if (isStroked) strokeEvenly(paint, evenWidth, view);
  else paint.setStyle(PaintStyle.Fill);
  drawPath(canvas, paint, (pen) => {
    for (const line of lines) (isStroked ? addCenterLine : addOutline)(pen, line, width, view);
  });
}
