import {
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';
import { MARK_COLORS, PAPER_COLORS } from '@/constants';
import { byDepth, type Floating, type Mark } from '@/engine';
import { placeBounds, type BoardItem } from '@/model';
import type { Point } from '@/types';
import { drawPath } from '../paint/drawPath';
import { addCenterLine } from '../paint/linePaths';
import { paintItems } from '../paint/paintItems';
import { pixelRect, type PaintView } from '../paint/view';
import type { Sprite } from './sprite';

/** Everything shown over the settled ink, but the live stroke. */
export type Overlay = {
  readonly floating: Floating | null;
  /** The carried items, once they are painted. */
  readonly sprite: Sprite | null;
  readonly dragMarks: readonly Mark[] | null;
  readonly selected: readonly BoardItem[];
  selectionMarks(zoom: number): readonly Mark[];
};

// In screen pixels.
const MARK_WIDTH = 1.5;
const HANDLE_RADIUS = 6;

type Pens = { readonly line: SkPaint; readonly fill: SkPaint; readonly pixelRatio: number };

function paintRing(canvas: SkCanvas, { x, y }: Point, radius: number, paints: SkPaint[], { area, scale }: PaintView) {
  for (const paint of paints) canvas.drawCircle((x - area.minX) * scale, (y - area.minY) * scale, radius, paint);
}

function paintMark(canvas: SkCanvas, mark: Mark, pens: Pens, view: PaintView) {
  switch (mark.type) {
    case 'ring':
      return paintRing(canvas, mark.at, mark.radius * view.scale, [pens.line], view);
    case 'handle':
      return paintRing(canvas, mark.at, HANDLE_RADIUS * pens.pixelRatio, [pens.fill, pens.line], view);
    case 'outline':
      return drawPath(canvas, pens.line, (pen) => addCenterLine(pen, { ...mark, pressures: null }, MARK_WIDTH, view));
  }
}

function paintFloating(canvas: SkCanvas, { floating, sprite }: Overlay, view: PaintView) {
  if (!floating) return;
  if (floating.carried && sprite) {
    const whole = { x: 0, y: 0, width: sprite.image.width(), height: sprite.image.height() };
    const target = pixelRect(placeBounds(sprite.area, floating.carried.placement), view);
    canvas.drawImageRectOptions(sprite.image, whole, target, FilterMode.Linear, MipmapMode.None);
  }
  paintItems(canvas, [...floating.edits.values()].filter((item) => item !== null).sort(byDepth), view);
}

export function paintOverlay(canvas: SkCanvas, overlay: Overlay, view: PaintView, pixelRatio: number): void {
  const pens = { line: Skia.Paint(), fill: Skia.Paint(), pixelRatio };
  pens.fill.setColor(Skia.Color(PAPER_COLORS[view.paper]));
  pens.line.setColor(Skia.Color(MARK_COLORS[view.paper]));
  pens.line.setStyle(PaintStyle.Stroke);
  pens.line.setStrokeJoin(StrokeJoin.Round);
  pens.line.setStrokeWidth(MARK_WIDTH * pixelRatio);
  paintFloating(canvas, overlay, view);
  for (const mark of overlay.dragMarks ?? overlay.selectionMarks(view.scale / pixelRatio))
    paintMark(canvas, mark, pens, view);
  pens.line.dispose();
  pens.fill.dispose();
}
