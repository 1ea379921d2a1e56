import { WRAP_RANGE } from '@/constants';
import {
  isClosedShape,
  isConnector,
  isText,
  kindOf,
  placeBounds,
  relaidOut,
  shiftBy,
  withBounds,
  type ClosedShape,
  type Placement,
  type TextItem,
} from '@/model';
import type { Point } from '@/types';
import { boundsOfFrame, clamp } from '@/utils/geometry';
import { createGuides } from '../diagram/guides';
import { boxMark, cornersOf, handleAt, handleMarks, lone, type Selected } from '../geometry/handles';
import { draggedFrame, frameFrom, SMALLEST_SHAPE } from '../geometry/snapping';
import { putting } from '../scene/change';
import { startEndDrag } from './connectorDrag';
import type { Mark } from './display';
import type { Drag, ToolContext } from './toolContext';

const LARGEST_FACTOR = 50;
/** In screen pixels: an attached arrow that is pulled less than this holds on. */
const ARROW_GRIP = 20;

/** Shows the outcome of having dragged this far. */
type DragBy = (by: Point) => void;

function carry({ pending, display }: ToolContext, selected: Selected, zoom: number) {
  const carryTo = pending.carry(selected.items);
  return (placement: Placement, marks: readonly Mark[] = []) => {
    carryTo(placement);
    display.mark([boxMark(placeBounds(selected.extent, placement), zoom), ...marks]);
  };
}

function moving(context: ToolContext, selected: Selected, zoom: number): DragBy {
  const guide = createGuides(context.document.scene, selected.items, context.view().area, zoom);
  const show = carry(context, selected, zoom);
  const connector = lone(selected.items, isConnector);
  const grip = connector?.from || connector?.to ? ARROW_GRIP / zoom : 0;
  return (wanted) => {
    if (Math.hypot(wanted.x, wanted.y) < grip) {
      context.pending.float(null);
      return context.display.mark(handleMarks(selected, zoom));
    }
    const { by, marks } = guide?.(wanted) ?? { by: wanted };
    show(shiftBy(by.x, by.y), marks);
  };
}

/** Scales about the opposite corner and keeps proportions, as far as every width and text size can follow. */
function scaling(context: ToolContext, selected: Selected, corner: number, zoom: number): DragBy {
  const corners = cornersOf(selected.extent);
  const pivot = corners[(corner + 2) % 4];
  const dx = corners[corner].x - pivot.x;
  const dy = corners[corner].y - pivot.y;
  const diagonal = Math.hypot(dx, dy);
  let least = Math.min(1, (2 * SMALLEST_SHAPE) / zoom / diagonal);
  let most = LARGEST_FACTOR;
  for (const item of selected.items) {
    const { min, max } = kindOf(item).scaleRange(item);
    least = Math.max(least, min);
    most = Math.min(most, max);
  }
  const show = carry(context, selected, zoom);
  return (by) =>
    show({ pivot, factor: clamp(1 + (by.x * dx + by.y * dy) / diagonal ** 2, least, most), shift: { x: 0, y: 0 } });
}

/** Resizes freely, but never so that the label has no room. */
function reshaping(
  { pending, display, measure }: ToolContext,
  shape: ClosedShape,
  corner: number,
  zoom: number,
): DragBy {
  const corners = cornersOf(boundsOfFrame(shape));
  const fixed = corners[(corner + 2) % 4];
  return (by) => {
    const to = { x: corners[corner].x + by.x, y: corners[corner].y + by.y };
    const sized = relaidOut(withBounds({ ...shape, ...draggedFrame(fixed, to) }), measure);
    if (Math.hypot(sized.w, sized.h) * zoom < SMALLEST_SHAPE) return;
    const item = withBounds({ ...sized, ...frameFrom(fixed, to, sized.w, sized.h) });
    pending.float(putting([item]));
    display.mark(handleMarks({ items: [item], extent: kindOf(item).extent(item) }, zoom));
  };
}

function rewrapping({ pending, display, measure }: ToolContext, text: TextItem, zoom: number): DragBy {
  return (by) => {
    const wrap = clamp(Math.ceil(((text.w + by.x) / text.fontSize) * 10) / 10, WRAP_RANGE.min, WRAP_RANGE.max);
    const item = relaidOut({ ...text, wrap }, measure);
    pending.float(putting([item]));
    display.mark(handleMarks({ items: [item], extent: boundsOfFrame({ ...item, w: wrap * item.fontSize }) }, zoom));
  };
}

/** Moves the selection, or resizes it when the drag starts on a handle. */
export function startSelectionDrag(context: ToolContext, selected: Selected, start: Point, zoom: number): Drag {
  const handle = handleAt(selected, start, zoom);
  const asDrag = (dragBy: DragBy): Drag => ({ move: ({ x, y }) => dragBy({ x: x - start.x, y: y - start.y }) });
  if (!handle) return asDrag(moving(context, selected, zoom));

  const connector = lone(selected.items, isConnector);
  if (connector) return startEndDrag(context, connector, handle.index === 1, start, zoom);
  const shape = lone(selected.items, isClosedShape);
  if (shape) return asDrag(reshaping(context, shape, handle.index, zoom));
  const text = handle.role === 'wrap' && lone(selected.items, (item) => isText(item));
  return asDrag(text ? rewrapping(context, text, zoom) : scaling(context, selected, handle.index, zoom));
}
