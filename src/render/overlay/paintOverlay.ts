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
import { cornersOf, endsOf, selectionBox, type Preview } from '@/engine';
import { placeBounds, type BoardItem } from '@/model';
import type { Bounds, Point } from '@/types';
import { drawPath } from '../paint/drawPath';
import { addCenterLine } from '../paint/linePaths';
import { paintItems } from '../paint/paintItems';
import { pixelRect, type PaintView } from '../paint/view';
import type { Sprite } from './sprite';

/** Everything shown over the settled ink, but the live stroke. */
export type Overlay = {
  readonly preview: Preview | null;
  readonly selected: readonly BoardItem[];
  readonly extent: Bounds | null;
  readonly sprite: Sprite | null;
};

// In screen pixels.
const MARK_WIDTH = 1.5;
const HANDLE_RADIUS = 6;

type Pens = { readonly line: SkPaint; readonly fill: SkPaint; readonly pixelRatio: number };

function paintRing(canvas: SkCanvas, { x, y }: Point, radius: number, paints: SkPaint[], { area, scale }: PaintView) {
  for (const paint of paints) canvas.drawCircle((x - area.minX) * scale, (y - area.minY) * scale, radius, paint);
}

function paintSelection(canvas: SkCanvas, { preview, selected, extent }: Overlay, pens: Pens, view: PaintView) {
  if (!extent || preview?.kind === 'lasso') return;
  const reshaped = preview?.kind === 'shape' ? preview.item : null;
  const placed = preview?.kind === 'carry' ? placeBounds(extent, preview.placement) : (reshaped ?? extent);
  const box = selectionBox(placed, view.scale / pens.pixelRatio);
  const ends = endsOf(reshaped ? [reshaped] : selected);
  if (!ends) canvas.drawRect(pixelRect(box, view), pens.line);
  if (preview?.kind === 'carry') return;
  for (const handle of ends ?? cornersOf(box)) {
    paintRing(canvas, handle, HANDLE_RADIUS * pens.pixelRatio, [pens.fill, pens.line], view);
  }
}

function paintPreview(canvas: SkCanvas, { preview, sprite }: Overlay, pens: Pens, view: PaintView) {
  if (preview?.kind === 'shape') paintItems(canvas, [preview.item], view);
  if (preview?.kind === 'eraser') paintRing(canvas, preview.at, preview.radius * view.scale, [pens.line], view);
  if (preview?.kind === 'carry' && sprite) {
    const whole = { x: 0, y: 0, width: sprite.image.width(), height: sprite.image.height() };
    const target = pixelRect(placeBounds(sprite.area, preview.placement), view);
    canvas.drawImageRectOptions(sprite.image, whole, target, FilterMode.Linear, MipmapMode.None);
  }
  if (preview?.kind === 'lasso') {
    const [x, y] = preview.points;
    drawPath(canvas, pens.line, (pen) =>
      addCenterLine(pen, { points: preview.points, pressures: null }, MARK_WIDTH, view),
    );
    paintRing(canvas, { x, y }, HANDLE_RADIUS * pens.pixelRatio, [pens.fill, pens.line], view);
  }
}

export function paintOverlay(canvas: SkCanvas, overlay: Overlay, view: PaintView, pixelRatio: number): void {
  const pens = { line: Skia.Paint(), fill: Skia.Paint(), pixelRatio };
  pens.fill.setColor(Skia.Color(PAPER_COLORS[view.paper]));
  pens.line.setColor(Skia.Color(MARK_COLORS[view.paper]));
  pens.line.setStyle(PaintStyle.Stroke);
  pens.line.setStrokeJoin(StrokeJoin.Round);
  pens.line.setStrokeWidth(MARK_WIDTH * pixelRatio);
  paintPreview(canvas, overlay, pens, view);
  paintSelection(canvas, overlay, pens, view);
  pens.line.dispose();
  pens.fill.dispose();
}
