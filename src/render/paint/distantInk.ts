import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { radiusAt, type StrokeItem } from '@/model';
import { STEPS_PER_UNIT } from '@/model/strokes/packing';
import { skimPoints, skimPressures } from '@/model/strokes/skimming';
import { continuesStroke } from './batches';
import { isHairline, strokeEvenly } from './brush';
import { drawPath } from './drawPath';
import { addCenterLine, type PathPen } from './linePaths';
import { isLongStroke, outlineIn } from './outlineIn';
import type { PaintView } from './view';

// In pixels. Samples closer than the least are passed over, and those farther apart than the most need their curve.
const HOP = { least: 2, most: 6 };

const hops: number[] = [];

function addFineLine(pen: PathPen, item: StrokeItem, view: PaintView): void {
  const { area, scale } = view;
  const step = scale / STEPS_PER_UNIT;
  const count = isLongStroke(item, scale)
    ? 0
    : skimPoints(item.points, Math.round(HOP.least / step), Math.round(HOP.most / step), hops);
  if (count === 0) return outlineIn(item, view).forEach((line) => addCenterLine(pen, line, item.width, view));
  let x = (hops[0] / STEPS_PER_UNIT - area.minX) * scale;
  let y = (hops[1] / STEPS_PER_UNIT - area.minY) * scale;
  pen.moveTo(x, y);
  for (let i = 2; i < count; i += 2) pen.lineTo((x += hops[i] * step), (y += hops[i + 1] * step));
}

/** Paints fine strokes of one ink and width, straight from their packed points. */
export function paintFineStrokes(canvas: SkCanvas, run: readonly StrokeItem[], paint: SkPaint, view: PaintView): void {
  const { width } = run[0];
  const isOnePath = isHairline(width, view.scale);
  let strokedWidth = NaN;
  let i = 0;

  function traceNext(pen: PathPen) {
    do addFineLine(pen, run[i++], view);
    while (i < run.length && (isOnePath || continuesStroke(run[i - 1], run[i])));
  }

  while (i < run.length) {
    const { pressures } = run[i];
    const evenWidth =
      isOnePath || pressures === null ? width : 2 * radiusAt(width, skimPressures(pressures) / STEPS_PER_UNIT);
    if (evenWidth !== strokedWidth) strokeEvenly(paint, (strokedWidth = evenWidth), view);
    drawPath(canvas, paint, traceNext);
  }
}
