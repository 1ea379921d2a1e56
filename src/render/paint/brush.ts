import {
  BlendMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';
import { HIGHLIGHTER_ALPHA } from '@/constants';
import { radiusAt, type InkTool, type Polyline } from '@/model';
import type { Paper } from '@/types';
import { inkOnPaper } from '@/model/ink';
import { drawPath } from './drawPath';
import { addCenterLine, addOutline } from './linePaths';
import type { PaintView } from './view';

/** How an ink goes onto one paper. `color` is opaque. */
export type Brush = { readonly color: string; readonly alpha: number; readonly blend: BlendMode };

export function brushFor(tool: InkTool, color: string, paper: Paper): Brush {
  const shown = inkOnPaper(color, paper);
  const opaque = shown.slice(0, 7);
  if (tool === 'pen') return { color: opaque, alpha: parseInt(shown.slice(7), 16) / 255, blend: BlendMode.SrcOver };
  // Multiplying leaves nothing to see on dark paper; screening is its mirror.
  return { color: opaque, alpha: HIGHLIGHTER_ALPHA, blend: paper === 'dark' ? BlendMode.Screen : BlendMode.Multiply };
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

/** Paints the lines as one shape, so a translucent ink keeps an even tone where they cross. */
export function paintLines(
  canvas: SkCanvas,
  lines: readonly Polyline[],
  width: number,
  paint: SkPaint,
  view: PaintView,
) {
  'worklet';
  const { pressures } = lines[0];
  const meanWidth = pressures ? 2 * radiusAt(width, pressures.reduce((a, b) => a + b) / pressures.length) : width;
  const isStroked = isHairline(meanWidth, view.scale);
  paint.setStyle(isStroked ? PaintStyle.Stroke : PaintStyle.Fill);
  if (isStroked) paint.setStrokeWidth(meanWidth * view.scale);
  drawPath(canvas, paint, (pen) => {
    for (const line of lines) (isStroked ? addCenterLine : addOutline)(pen, line, width, view);
  });
}
