import { TEXT_WRAP_EMS } from '@/constants';
import { kindOf, plainShape, withBounds, type BoardItem } from '@/model';
import { areaOf, type Framing } from '@/render/snapshot';
import { measureText } from '@/render/text';
import type { Bounds, Point } from '@/types';
import { centerOf } from '@/utils/geometry';
import { LEGIBLE_POINTS, MARGIN } from './a4';

// What a PDF adds to the board is made of items too, so that the preview and the file draw it alike.

const QUIET_INK = { id: '', z: -Infinity, color: '#7D766EFF', pickedOn: null, width: 1, createdAt: 0 };

function caption(text: string, middle: Point, scale: number): BoardItem {
  const lettering = { text, fontSize: LEGIBLE_POINTS / scale, wrap: TEXT_WRAP_EMS };
  const { width: w, height: h } = measureText({ ...lettering, isCentered: false });
  return withBounds({ ...QUIET_INK, ...lettering, kind: 'text', x: middle.x - w / 2, y: middle.y - h / 2, w, h });
}

export function pageNumber(page: Framing, index: number, count: number): BoardItem {
  const sheet = areaOf(page);
  return caption(
    `${index + 1} / ${count}`,
    { x: centerOf(sheet).x, y: sheet.maxY - MARGIN / 2 / page.scale },
    page.scale,
  );
}

/** Stands in for what another page holds. */
export function pageReference(held: Bounds, index: number, scale: number): BoardItem[] {
  const frame = { x: held.minX, y: held.minY, w: held.maxX - held.minX, h: held.maxY - held.minY };
  const box = plainShape({ ...QUIET_INK, ...frame, kind: 'rect' });
  return [
    kindOf(box).restyle(box, { isFilled: true }, measureText),
    caption(`Page ${index + 1}`, centerOf(held), scale),
  ];
}
