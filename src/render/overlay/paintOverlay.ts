import { PaintStyle, Skia, StrokeJoin, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import { MARK_COLORS, PAPER_COLORS } from '@/constants';
import { byDepth, type Floating, type Mark } from '@/engine';
import type { BoardItem } from '@/model';
import type { Point } from '@/types';
import { boundsOfPoints, inflate, intersectionOf, overlaps, unionOf } from '@/utils/geometry';
import { drawPath } from '../paint/drawPath';
import { addCenterLine } from '../paint/linePaths';
import { paintItems } from '../paint/paintItems';
import { touchedPixels, type PaintView } from '../paint/view';
import { recordDrawing, type Recording } from '../present/recording';
import type { Sheet } from '../present/sheet';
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

function paintMarks(canvas: SkCanvas, marks: readonly Mark[], view: PaintView, pixelRatio: number): void {
  const pens = { line: Skia.Paint(), fill: Skia.Paint(), pixelRatio };
  pens.fill.setColor(Skia.Color(PAPER_COLORS[view.paper]));
  pens.line.setColor(Skia.Color(MARK_COLORS[view.paper]));
  pens.line.setStyle(PaintStyle.Stroke);
  pens.line.setStrokeJoin(StrokeJoin.Round);
  pens.line.setStrokeWidth(MARK_WIDTH * pixelRatio);
  for (const mark of marks) paintMark(canvas, mark, pens, view);
  pens.line.dispose();
  pens.fill.dispose();
}

export function recordOverlay(overlay: Overlay, view: PaintView, pixelRatio: number): Sheet<Recording>[] {
  const { area, scale } = view;
  const marks = overlay.dragMarks ?? overlay.selectionMarks(scale / pixelRatio);
  const items = [...(overlay.floating?.edits.values() ?? [])].filter((item) => item !== null).sort(byDepth);
  const reachOf = (mark: Mark) =>
    inflate(
      boundsOfPoints('at' in mark ? [mark.at.x, mark.at.y] : mark.points),
      ('radius' in mark ? mark.radius : 0) + (12 * pixelRatio) / scale,
    );
  const reach = unionOf([...items, ...marks.map(reachOf)]);
  if (!reach || !overlaps(reach, area)) return [];
  const part = touchedPixels(intersectionOf(reach, area), view);
  const recording = recordDrawing((canvas) => {
    canvas.translate(-part.x, -part.y);
    paintItems(canvas, items, view);
    paintMarks(canvas, marks, view, pixelRatio);
  }, part);
  return [{ anchor: { x: area.minX + part.x / scale, y: area.minY + part.y / scale, scale }, recording }];
}
