import type { ShapeFields } from '@/types';

type Shape = Pick<ShapeFields, 'kind' | 'x' | 'y' | 'w' | 'h' | 'width'>;

const BARB_ANGLE = Math.PI / 6.5;
const MOST_ELLIPSE_SIDES = 4096;

function arrowhead({ x, y, w, h, width }: Shape): number[] {
  const size = Math.min(9 + 2.6 * width, Math.hypot(w, h) * 0.6);
  const back = Math.atan2(-h, -w);
  const barb = (angle: number) => [x + w + size * Math.cos(angle), y + h + size * Math.sin(angle)];
  return [...barb(back - BARB_ANGLE), x + w, y + h, ...barb(back + BARB_ANGLE)];
}

function ellipse({ x, y, w, h }: Shape, tolerance: number): number[] {
  const radius = Math.max(Math.abs(w), Math.abs(h)) / 2;
  const sides = Math.min(MOST_ELLIPSE_SIDES, 4 * Math.max(2, Math.ceil(0.6 * Math.sqrt(radius / tolerance))));
  const points: number[] = [];
  for (let side = 0; side <= sides; side++) {
    const angle = (side / sides) * 2 * Math.PI;
    points.push(x + (w / 2) * (1 + Math.cos(angle)), y + (h / 2) * (1 + Math.sin(angle)));
  }
  return points;
}

/** The lines a shape is drawn along, each a flat list of x, y pairs within `tolerance` units of the true curve. */
export function outlineShape(shape: Shape, tolerance: number): number[][] {
  const { x, y, w, h } = shape;
  switch (shape.kind) {
    case 'rect':
      return [[x, y, x + w, y, x + w, y + h, x, y + h, x, y]];
    case 'ellipse':
      return [ellipse(shape, tolerance)];
    case 'line':
      return [[x, y, x + w, y + h]];
    case 'arrow':
      return [[x, y, x + w, y + h], arrowhead(shape)];
  }
}
