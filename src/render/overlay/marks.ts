import { BlendMode, PaintStyle, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import { MARK_COLORS, PAPER_COLORS } from '@/constants';
import type { Mark } from '@/engine';
import type { Bounds } from '@/types';
import { inflate } from '@/utils/geometry';
import { createPaint } from '../paint/brush';
import { drawPath } from '../paint/drawPath';
import { addCenterLine } from '../paint/linePaths';
import { boundsOfStretches } from '../paint/outlineIn';
import type { PaintView } from '../paint/view';

// In screen pixels.
const LINES = {
  outline: { width: 1.5, alpha: 1 },
  guide: { width: 1, alpha: 1 },
  glow: { width: 12, alpha: 0.3 },
};
const HANDLE_RADIUS = 6;
const PLUS = { radius: 10, arm: 4.5 };

const MOST_BOXES = 16;

type Pens = { readonly accent: SkPaint; readonly paper: SkPaint; readonly pixelRatio: number };

function stroking(paint: SkPaint, { width, alpha }: typeof LINES.outline, pixelRatio: number): SkPaint {
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width * pixelRatio);
  paint.setAlphaf(alpha);
  return paint;
}

function filling(paint: SkPaint): SkPaint {
  paint.setStyle(PaintStyle.Fill);
  paint.setAlphaf(1);
  return paint;
}

function paintMark(canvas: SkCanvas, mark: Mark, { accent, paper, pixelRatio }: Pens, view: PaintView) {
  const { area, scale } = view;
  if ('points' in mark) {
    const style = LINES[mark.type];
    const line = { points: mark.points, pressures: null };
    const reach = (style.width * pixelRatio) / scale;
    return drawPath(canvas, stroking(accent, style, pixelRatio), (pen) => addCenterLine(pen, line, reach, view));
  }
  const x = (mark.at.x - area.minX) * scale;
  const y = (mark.at.y - area.minY) * scale;
  const arm = PLUS.arm * pixelRatio;
  switch (mark.type) {
    case 'ring':
      return canvas.drawCircle(x, y, mark.radius * scale, stroking(accent, LINES.outline, pixelRatio));
    case 'handle':
      canvas.drawCircle(x, y, HANDLE_RADIUS * pixelRatio, filling(paper));
      return canvas.drawCircle(x, y, HANDLE_RADIUS * pixelRatio, stroking(accent, LINES.outline, pixelRatio));
    case 'plus':
      canvas.drawCircle(x, y, PLUS.radius * pixelRatio, filling(accent));
      canvas.drawLine(x - arm, y, x + arm, y, stroking(paper, LINES.outline, pixelRatio));
      return canvas.drawLine(x, y - arm, x, y + arm, paper);
  }
}

export function paintMarks(canvas: SkCanvas, marks: readonly Mark[], view: PaintView, pixelRatio: number): void {
  const penOf = (color: string) => createPaint({ color, alpha: 1, blend: BlendMode.SrcOver });
  const pens = { accent: penOf(MARK_COLORS[view.paper]), paper: penOf(PAPER_COLORS[view.paper]), pixelRatio };
  for (const mark of marks) paintMark(canvas, mark, pens, view);
  pens.accent.dispose();
  pens.paper.dispose();
}

/** Boxes that together hold all that the mark paints. Each side of a selection's box has its own. */
export function reachOfMark(mark: Mark, zoom: number): Bounds[] {
  const points = 'points' in mark ? mark.points : [mark.at.x, mark.at.y];
  const margin = (mark.type === 'ring' ? mark.radius : 0) + (PLUS.radius + LINES.outline.width) / zoom;
  const step = 2 * Math.ceil(points.length / 2 / MOST_BOXES);
  return boundsOfStretches(points, step).map((box) => inflate(box, margin));
}
