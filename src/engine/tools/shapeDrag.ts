import { isConnector, plainShape, withBounds, type ShapeKind } from '@/model';
import type { Ink, Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';
import { draggedFrame, SMALLEST_SHAPE } from '../geometry/snapping';
import { putting } from '../scene/change';
import { startConnectorDrag } from './connectorDrag';
import type { Drag, ToolContext } from './toolContext';

type ShapeStyle = Ink & { readonly kind: ShapeKind; readonly width: number };

export function startShapeDrag(
  context: ToolContext,
  style: ShapeStyle,
  start: Point,
  zoom: number,
  onTap: () => void,
): Drag {
  const blank = plainShape({ ...context.stamp(), ...style, ...draggedFrame(start, start) });
  const connectorDrag = isConnector(blank) ? startConnectorDrag(context, blank, start, zoom) : null;
  let isTap = true;

  return {
    move(to) {
      const hasSize = distanceBetween(start, to) * zoom >= SMALLEST_SHAPE;
      isTap &&= !hasSize;
      if (connectorDrag) return connectorDrag.move(to);
      context.pending.float(hasSize ? putting([withBounds({ ...blank, ...draggedFrame(start, to) })]) : null);
    },
    finish: () => isTap && onTap(),
  };
}
