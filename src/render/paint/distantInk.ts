import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { radiusAt, type StrokeItem } from '@/model';
import { STEPS_PER_UNIT } from '@/model/strokes/packing';
import { skimPoints, skimPressures, type Sketch } from '@/model/strokes/skimming';
import { continuesStroke } from './batches';
import { isHairline, strokeEvenly } from './brush';
import { drawPath } from './drawPath';
import { createItemCache } from './itemCache';
import { addCenterLine, type PathPen } from './linePaths';
import { isLongStroke, outlineIn } from './outlineIn';
import type { PaintView } from './view';

/** A sketch keeps a sample every two units, which serves all distant zooms. */
const SKETCH_HOP = 2 * STEPS_PER_UNIT;
// In pixels. Samples closer than the least are passed over, and those farther apart than the most need their curve.
const HOP = { least: 2, most: 6 };

const sketches = createItemCache<Sketch>();

function sketchAfresh(item: StrokeItem): Sketch | null {
  const sketch = skimPoints(item.points, SKETCH_HOP);
  return sketch && sketches.keep(item, sketch, sketch.spots.length);
}

function addSketch(pen: PathPen, item: StrokeItem, view: PaintView): void {
  const { area, scale } = view;
  const step = scale / STEPS_PER_UNIT;
  const sketch = isLongStroke(item, scale) ? null : (sketches.get(item) ?? sketchAfresh(item));
  if (!sketch || sketch.longestHop * step > HOP.most) {
    return outlineIn(item, view).forEach((line) => addCenterLine(pen, line, item.width, view));
  }
  const { spots } = sketch;
  const last = spots.length - 2;
  const stride = 2 * Math.max(1, Math.round(HOP.least / step / SKETCH_HOP));
  const left = (spots[0] / STEPS_PER_UNIT - area.minX) * scale;
  const top = (spots[1] / STEPS_PER_UNIT - area.minY) * scale;
  pen.moveTo(left, top);
  for (let i = stride; i < last; i += stride) pen.lineTo(left + spots[i] * step, top + spots[i + 1] * step);
  pen.lineTo(left + spots[last] * step, top + spots[last + 1] * step);
}

function addFineLine(pen: PathPen, item: StrokeItem, view: PaintView): void {
  const { area, scale, speckSize } = view;
  const { minX, minY, width } = item;
  const across = item.maxX - minX - width;
  const down = item.maxY - minY - width;
  if (speckSize && across <= speckSize && down <= speckSize) {
    // A zigzag takes about as much ink as writing, and is still a dash or a dot in the box of one.
    const legs = across > 1.5 * down ? 4 : 2;
    const left = (minX + width / 2 - area.minX) * scale;
    const top = (minY + width / 2 - area.minY) * scale;
    const bottom = top + down * scale;
    pen.moveTo(left, bottom);
    for (let leg = 1; leg <= legs; leg++) pen.lineTo(left + (across * scale * leg) / legs, leg & 1 ? top : bottom);
  } else addSketch(pen, item, view);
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
