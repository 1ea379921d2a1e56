import { FONT_SIZE_RANGE } from '@/constants';
import type { BoardItem, Bounds, Point } from '@/types';
import { clamp } from '@/utils/geometry';
import { packPoints, shiftPackedPoints, snapToGrid, unpackPoints, withBounds } from '@/utils/items';

/** Scales by `factor` about `pivot`, then moves by `shift`. */
export type Placement = { readonly pivot: Point; readonly factor: number; readonly shift: Point };

export function shiftBy(dx: number, dy: number): Placement {
  return { pivot: { x: 0, y: 0 }, factor: 1, shift: { x: snapToGrid(dx), y: snapToGrid(dy) } };
}

const placeX = (x: number, { pivot, factor, shift }: Placement) =>
  snapToGrid(pivot.x + (x - pivot.x) * factor + shift.x);
const placeY = (y: number, { pivot, factor, shift }: Placement) =>
  snapToGrid(pivot.y + (y - pivot.y) * factor + shift.y);

export function placeBounds({ minX, minY, maxX, maxY }: Bounds, to: Placement): Bounds {
  return { minX: placeX(minX, to), minY: placeY(minY, to), maxX: placeX(maxX, to), maxY: placeY(maxY, to) };
}

/** Line widths stay as they are; text scales within its size range. */
export function placeItem(item: BoardItem, to: Placement): BoardItem {
  if (item.kind === 'stroke') {
    if (to.factor === 1) {
      return { ...item, ...placeBounds(item, to), points: shiftPackedPoints(item.points, to.shift.x, to.shift.y) };
    }
    const points = unpackPoints(item.points).map((value, i) => (i % 2 ? placeY : placeX)(value, to));
    return withBounds({ ...item, points: packPoints(points) });
  }
  const moved = { ...item, x: placeX(item.x, to), y: placeY(item.y, to) };
  if (moved.kind === 'text') return withFontSize(moved, snapToGrid(moved.fontSize * to.factor));
  return withBounds({ ...moved, w: snapToGrid(item.w * to.factor), h: snapToGrid(item.h * to.factor) });
}

/** Text is laid out once and scaled, so its box grows with its size. */
export function withFontSize<Text extends BoardItem & { kind: 'text' }>(item: Text, wanted: number): Text {
  const fontSize = clamp(wanted, FONT_SIZE_RANGE.min, FONT_SIZE_RANGE.max);
  const growth = fontSize / item.fontSize;
  return withBounds({ ...item, fontSize, w: item.w * growth, h: item.h * growth });
}
