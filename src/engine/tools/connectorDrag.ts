import type { Connector } from '@/model';
import type { Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';
import { areJoined, attachmentTo, targetAt } from '../diagram/aiming';
import { bodyOf, type DiagramNode } from '../diagram/nodes';
import { endsOf, withEnds } from '../diagram/routing';
import { SMALLEST_SHAPE, snappedEnd } from '../geometry/snapping';
import { putting } from '../scene/change';
import type { Mark } from './display';
import type { Drag, ToolContext } from './toolContext';

const glowOn = (nodes: readonly (DiagramNode | undefined)[]) =>
  nodes.flatMap((node): Mark[] => (node ? [{ type: 'glow', points: bodyOf(node) }] : []));

/** Draws a new line or arrow, which attaches to what it starts and ends on. */
export function startConnectorDrag(context: ToolContext, blank: Connector, start: Point, zoom: number): Drag {
  const { document, display, pending } = context;
  const { scene } = document;
  return {
    move(at) {
      const end = snappedEnd(start, at);
      const source = targetAt(scene, blank, [start, at], zoom);
      const target = targetAt(scene, blank, [at, start], zoom);
      const mayCenter = !areJoined(scene, [source?.id, target?.id], blank);
      const from = source ? attachmentTo(source, [start, end], zoom, mayCenter) : null;
      const to = target ? attachmentTo(target, [end, start], zoom, mayCenter) : null;
      const hasSize = distanceBetween(start, at) * zoom >= SMALLEST_SHAPE;
      pending.float(hasSize ? putting([withEnds({ ...blank, from, to }, start, end)]) : null);
      display.mark(glowOn([source, target]));
    },
  };
}

/** Moves one end, which lets go of what it held and attaches to what it lands on. */
export function startEndDrag(
  context: ToolContext,
  connector: Connector,
  isHead: boolean,
  start: Point,
  zoom: number,
): Drag {
  const { document, display, pending } = context;
  const { scene } = document;
  const [held, fixed] = isHead ? endsOf(connector).reverse() : endsOf(connector);
  const otherId = (isHead ? connector.from : connector.to)?.id;
  return {
    move({ x, y }) {
      const at = { x: held.x + x - start.x, y: held.y + y - start.y };
      if (distanceBetween(fixed, at) * zoom < SMALLEST_SHAPE) return;
      const end = snappedEnd(fixed, at);
      const found = targetAt(scene, connector, [at, fixed], zoom);
      const target = found?.id === otherId ? undefined : found;
      const mayCenter = !areJoined(scene, [otherId, target?.id], connector);
      const attachment = target ? attachmentTo(target, [end, fixed], zoom, mayCenter) : null;
      const moved = isHead
        ? withEnds({ ...connector, to: attachment }, fixed, end)
        : withEnds({ ...connector, from: attachment }, end, fixed);
      pending.float(putting([moved]));
      display.mark(glowOn([target]));
    },
  };
}
