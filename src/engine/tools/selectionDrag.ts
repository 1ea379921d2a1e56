import {
  isClosedShape,
  isConnector,
  placeBounds,
  shiftBy,
  snapToGrid,
  withBounds,
  type BoardItem,
  type ClosedShape,
  type Connector,
  type Placement,
} from '@/model';
import type { Bounds, Frame, Point } from '@/types';
import { boundsOfFrame, clamp, containsPoint, distanceBetween } from '@/utils/geometry';
import { cornersOf, endsOf, HANDLE_REACH, selectionBox, selectionMarks } from '../geometry/handles';
import { draggedFrame, snappedOffset } from '../geometry/snapping';
import { NO_CHANGE, putting } from '../scene/change';
import { SMALLEST_SHAPE } from './shapeDrag';
import type { Drag, ToolContext } from './toolContext';

// In screen pixels. Inside the box a handle reaches less far, leaving room to move a small selection.
const INNER_HANDLE_REACH = 14;
const LARGEST_FACTOR = 50;

const NO_HANDLE = -1;
const offsetBy = (point: Point, by: Point): Point => ({ x: point.x + by.x, y: point.y + by.y });

function handleAt(items: readonly BoardItem[], extent: Bounds, at: Point, zoom: number): number {
  const box = selectionBox(extent, zoom);
  const ends = endsOf(items);
  const innerReach = ends ? distanceBetween(ends[0], ends[1]) * zoom * 0.3 : containsPoint(box, at) ? 0 : HANDLE_REACH;
  const gaps = (ends ?? cornersOf(box)).map((handle) => distanceBetween(handle, at) * zoom);
  const nearest = Math.min(...gaps);
  return nearest <= clamp(innerReach, INNER_HANDLE_REACH, HANDLE_REACH) ? gaps.indexOf(nearest) : NO_HANDLE;
}

function reshapedFrame(shape: ClosedShape | Connector, handle: number, by: Point): Frame {
  if (!isConnector(shape)) {
    const corners = cornersOf(boundsOfFrame(shape));
    return draggedFrame(shape.kind, corners[(handle + 2) % 4], offsetBy(corners[handle], by));
  }
  const tip = { x: shape.x + shape.w, y: shape.y + shape.h };
  if (handle === 1) return draggedFrame(shape.kind, shape, offsetBy(tip, by));
  const { w, h } = snappedOffset(offsetBy(shape, by), tip);
  return { x: snapToGrid(tip.x - w), y: snapToGrid(tip.y - h), w, h };
}

/** Scales about the opposite corner and keeps proportions, so that handwriting keeps its look. */
function scaling(extent: Bounds, handle: number, by: Point, zoom: number): Placement {
  const corners = cornersOf(extent);
  const pivot = corners[(handle + 2) % 4];
  const dx = corners[handle].x - pivot.x;
  const dy = corners[handle].y - pivot.y;
  const diagonal = Math.hypot(dx, dy);
  const factor = 1 + (by.x * dx + by.y * dy) / diagonal ** 2;
  const smallest = Math.min(1, (2 * SMALLEST_SHAPE) / zoom / diagonal);
  return { pivot, factor: clamp(factor, smallest, LARGEST_FACTOR), shift: { x: 0, y: 0 } };
}

/** Moves the selection, or resizes it when the drag starts on a handle. */
export function startSelectionDrag(
  { display, pending }: ToolContext,
  items: readonly BoardItem[],
  extent: Bounds,
  start: Point,
  zoom: number,
): Drag {
  const handle = handleAt(items, extent, start, zoom);
  const [first] = items;
  const shape = items.length === 1 && (isClosedShape(first) || isConnector(first)) ? first : null;

  return {
    move(to) {
      const by = { x: to.x - start.x, y: to.y - start.y };
      if (!shape || handle === NO_HANDLE) {
        const placement = handle === NO_HANDLE ? shiftBy(by.x, by.y) : scaling(extent, handle, by, zoom);
        pending.float({ edits: NO_CHANGE, carried: { items, placement } });
        return display.mark(
          selectionMarks(items, placeBounds(extent, placement), zoom).filter(({ type }) => type === 'outline'),
        );
      }
      const item = withBounds({ ...shape, ...reshapedFrame(shape, handle, by) });
      if (Math.hypot(item.w, item.h) * zoom < SMALLEST_SHAPE) return;
      pending.float({ edits: putting([item]) });
      display.mark(selectionMarks([item], item, zoom));
    },
  };
}
