import { withBounds, type BoardItem, type ShapeKind } from '@/model';
import type { Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';
import { draggedFrame } from '../geometry/snapping';
import type { Drag, ToolContext } from './toolContext';

// In screen pixels: anything shorter was a tap.
export const SMALLEST_SHAPE = 6;

export function startShapeDrag(
  { document, display, stamp }: ToolContext,
  style: { kind: ShapeKind; color: string; width: number },
  start: Point,
  zoom: number,
): Drag {
  const fields = { ...stamp(), ...style };
  let item: BoardItem | null = null;
  return {
    move(to) {
      const hasSize = distanceBetween(start, to) * zoom >= SMALLEST_SHAPE;
      item = hasSize ? withBounds({ ...fields, ...draggedFrame(style.kind, start, to) }) : null;
      display.preview(item && { kind: 'shape', item });
    },
    finish: () => document.commit({ before: [], after: item ? [item] : [] }),
  };
}
