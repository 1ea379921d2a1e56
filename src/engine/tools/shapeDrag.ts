import { plainShape, type ShapeKind } from '@/model';
import type { Ink, Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';
import { draggedFrame } from '../geometry/snapping';
import { putting } from '../scene/change';
import type { Drag, ToolContext } from './toolContext';

// In screen pixels: anything shorter was a tap.
export const SMALLEST_SHAPE = 6;

export function startShapeDrag(
  { pending, stamp }: ToolContext,
  style: Ink & { kind: ShapeKind; width: number },
  start: Point,
  zoom: number,
): Drag {
  const fields = { ...stamp(), ...style };
  return {
    move(to) {
      const hasSize = distanceBetween(start, to) * zoom >= SMALLEST_SHAPE;
      const item = plainShape({ ...fields, ...draggedFrame(style.kind, start, to) });
      pending.float(hasSize ? { edits: putting([item]) } : null);
    },
  };
}
