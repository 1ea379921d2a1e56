import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { isStroke, kindOf, type BoardItem, type TextBlock } from '@/model';
import type { Ink, Paper } from '@/types';
import { inkOnPaper, type Medium } from '@/model/ink';
import { paintText } from '../text';
import { continuesStroke, isLikeStroke } from './batches';
import { brushFor, createPaint, isHairline, paintLines, widestFine } from './brush';
import { paintFineStrokes } from './distantInk';
import { drawPath } from './drawPath';
import { outlineIn } from './outlineIn';
import { CURVE_TOLERANCE, type PaintView } from './view';

const toolOf = (item: BoardItem) => kindOf(item).inkTool(item);
const hasPressure = (item: BoardItem) => isStroke(item) && item.pressures !== null;

// Hairlines blend one segment at a time, so sharing a path changes no pixel and saves most of their cost.
function sharesPath(item: BoardItem, next: BoardItem | undefined, scale: number): boolean {
  if (!isLikeStroke(item, next)) return false;
  return (isHairline(item.width, scale) && !hasPressure(item) && !hasPressure(next)) || continuesStroke(item, next);
}

// Making a paint costs more than drawing a small stroke with it.
const paints = new Map<string, SkPaint>();
const MOST_PAINTS = 256;

function paintFor(medium: Medium, ink: Ink, paper: Paper): SkPaint {
  const key = medium + ink.color + ink.pickedOn + paper;
  const known = paints.get(key);
  if (known) return known;
  if (paints.size >= MOST_PAINTS) {
    paints.forEach((paint) => paint.dispose());
    paints.clear();
  }
  const paint = createPaint(brushFor(medium, ink, paper));
  paints.set(key, paint);
  return paint;
}

function paintFill(canvas: SkCanvas, loop: readonly number[], paint: SkPaint, { area, scale }: PaintView) {
  drawPath(canvas, paint, (pen) => {
    pen.moveTo((loop[0] - area.minX) * scale, (loop[1] - area.minY) * scale);
    for (let i = 2; i < loop.length; i += 2)
      pen.lineTo((loop[i] - area.minX) * scale, (loop[i + 1] - area.minY) * scale);
  });
}

function paintBlock(canvas: SkCanvas, block: TextBlock, color: string, { area, scale }: PaintView) {
  canvas.save();
  canvas.translate((block.x - area.minX) * scale, (block.y - area.minY) * scale);
  canvas.scale(scale, scale);
  paintText(canvas, block, color);
  canvas.restore();
}

/** The one painter behind the screen, thumbnails and exports. Items come bottom first. */
export function paintItems(canvas: SkCanvas, items: readonly BoardItem[], view: PaintView): void {
  const tolerance = CURVE_TOLERANCE / view.scale;
  for (let i = 0; i < items.length; i++) {
    const first = items[i];
    if (first.width <= widestFine(view) && isStroke(first)) {
      const run = [first];
      for (let next = items[i + 1]; isLikeStroke(first, next); next = items[++i + 1]) run.push(next);
      paintFineStrokes(canvas, run, paintFor(first.tool, first, view.paper), view);
      continue;
    }
    const lines = outlineIn(first, view);
    const block = kindOf(first).text(first);
    const fill = kindOf(first).fill(first, tolerance);
    if (fill) paintFill(canvas, fill, paintFor('fill', first, view.paper), view);
    if (block) paintBlock(canvas, block, inkOnPaper(first, view.paper), view);
    if (lines.length === 0) continue;
    for (let item = first; sharesPath(item, items[i + 1], view.scale);) {
      item = items[++i];
      lines.push(...outlineIn(item, view));
    }
    paintLines(canvas, lines, first.width, paintFor(toolOf(first), first, view.paper), view);
  }
}
