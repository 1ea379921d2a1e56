import { snapToGrid, withBounds, type Attachment, type BoardItem, type Connector } from '@/model';
import type { Point } from '@/types';
import { distanceBetween, exitFromLoop } from '@/utils/geometry';
import { bodyOf, isNode } from './nodes';

export type FindItem = (id: string) => BoardItem | null | undefined;

/** In units: what is left of an arrow between shapes that touch or overlap. */
const SHORTEST_ARROW = 8;
/** Ends closer than this differ only by rounding. */
const SAME_PLACE = 0.03;

export function endsOf({ x, y, w, h }: Connector): [tail: Point, head: Point] {
  return [
    { x, y },
    { x: x + w, y: y + h },
  ];
}

export function withEnds(connector: Connector, tail: Point, head: Point): Connector {
  const [x, y, w, h] = [tail.x, tail.y, head.x - tail.x, head.y - tail.y].map((value) => snapToGrid(value) + 0);
  return withBounds({ ...connector, x, y, w, h });
}

function resolve(attachment: Attachment | null, find: FindItem) {
  const node = attachment && find(attachment.id);
  if (!attachment || !node || !isNode(node)) return null;
  const aim = { x: node.x + node.w * attachment.across, y: node.y + node.h * attachment.down };
  return { attachment, aim, body: bodyOf(node) };
}

/**
 * The connector with each attached end on its item's outline. An end whose item is gone stays where it is, loose.
 * Gives the same connector when nothing changes.
 */
export function routed(connector: Connector, find: FindItem): Connector {
  const [tail, head] = endsOf(connector);
  const source = resolve(connector.from, find);
  const target = resolve(connector.to, find);
  const a = source?.aim ?? tail;
  const aim = target?.aim ?? head;
  const b = distanceBetween(a, aim) > SAME_PLACE ? aim : { x: a.x, y: a.y + 1 };

  const start = source ? exitFromLoop(source.body, a, b) : 0;
  const end = target ? 1 - exitFromLoop(target.body, b, a) : 1;
  // An attached end gives way, so that the arrow never turns round or vanishes.
  const lack = Math.max(0, SHORTEST_ARROW / distanceBetween(a, b) - (end - start)) / (source && target ? 2 : 1);
  const along = (share: number) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });
  const newTail = source ? along(start - lack) : tail;
  const newHead = target ? along(end + lack) : head;

  const from = source?.attachment ?? null;
  const to = target?.attachment ?? null;
  const held = from === connector.from && to === connector.to ? connector : { ...connector, from, to };
  const hasMoved = Math.max(distanceBetween(tail, newTail), distanceBetween(head, newHead)) > SAME_PLACE;
  return hasMoved ? withEnds(held, newTail, newHead) : held;
}
