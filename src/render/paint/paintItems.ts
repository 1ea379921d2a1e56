import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { BoardItem, InkTool, Paper, ShapeItem, StrokeItem, TextItem } from '@/types';
import { inkOnPaper } from '@/model/ink';
import { centerLinesOf } from '@/utils/items';
import { paintText } from '../text';
import { continuesStroke } from './batches';
import { brushFor, createPaint, isHairline, paintLines } from './brush';
import { CURVE_TOLERANCE, type PaintView } from './view';

type LineItem = StrokeItem | ShapeItem;

const toolOf = (item: LineItem) => (item.kind === 'stroke' ? item.tool : 'pen');
const hasPressure = (item: LineItem) => item.kind === 'stroke' && item.pressures !== null;

// Hairlines blend one segment at a time, so sharing a path changes no pixel and saves most of their cost.
function sharesPath(item: LineItem, next: BoardItem | undefined, scale: number): next is LineItem {
  if (!next || next.kind === 'text') return false;
  if (item.color !== next.color || item.width !== next.width || toolOf(item) !== toolOf(next)) return false;
  return (isHairline(item.width, scale) && !hasPressure(item) && !hasPressure(next)) || continuesStroke(item, next);
}

// Making a paint costs more than drawing a small stroke with it.
const paints = new Map<string, SkPaint>();
const MOST_PAINTS = 256;

function paintFor(tool: InkTool, color: string, paper: Paper): SkPaint {
  const key = tool + color + paper;
  const known = paints.get(key);
  if (known) return known;
  if (paints.size >= MOST_PAINTS) {
    paints.forEach((paint) => paint.dispose());
    paints.clear();
  }
  const paint = createPaint(brushFor(tool, color, paper));
  paints.set(key, paint);
  return paint;
}

function paintTextItem(canvas: SkCanvas, item: TextItem, { area, scale, paper }: PaintView) {
  canvas.save();
  canvas.translate((item.x - area.minX) * scale, (item.y - area.minY) * scale);
  canvas.scale(scale, scale);
  paintText(canvas, item.text, item.fontSize, inkOnPaper(item.color, paper));
  canvas.restore();
}

/** The one painter behind the screen, thumbnails and exports. Items come bottom first. */
export function paintItems(canvas: SkCanvas, items: readonly BoardItem[], view: PaintView): void {
  const tolerance = CURVE_TOLERANCE / view.scale;
  for (let i = 0; i < items.length; i++) {
    const first = items[i];
    if (first.kind === 'text') {
      paintTextItem(canvas, first, view);
      continue;
    }
    const lines = centerLinesOf(first, tolerance);
    for (let item = first, next = items[i + 1]; sharesPath(item, next, view.scale); next = items[++i + 1]) {
      lines.push(...centerLinesOf((item = next), tolerance));
    }
    paintLines(canvas, lines, first.width, paintFor(toolOf(first), first.color, view.paper), view);
  }
}
