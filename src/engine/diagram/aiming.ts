import { isClosedShape, isPlainLine, isText, type Attachment, type Connector } from '@/model';
import type { Point } from '@/types';
import { boundsOfFrame, centerOf, clamp, distanceBetween, distanceToLoop } from '@/utils/geometry';
import type { Scene } from '../scene/scene';
import { bodyOf, isInside, itemsHeldBy, nodesNear, type DiagramNode } from './nodes';

// In screen pixels.
const OUTER_REACH = { shape: 16, text: 8 };
/** Deeper than this in a shape that holds other things, an arrow points at those. */
const FRAME_DEPTH = 48;
const CENTER_PULL = 24;

/** In shares of a frame: this near its middle lies inside every closed shape. */
const SURELY_INSIDE = 0.33;

/** In shares of a frame: this far from its middle counts as its edge. */
const RIM = 0.4;
const LEVEL_SLOPE = 0.1;
/** In ems from the middle of a text. */
const UNDERLINE_DROP = 0.3;

const MIDDLE = { across: 0.5, down: 0.5 };

function isOn(node: DiagramNode, at: Point, zoom: number): boolean {
  return isInside(node, at) || distanceToLoop(bodyOf(node), at) * zoom <= OUTER_REACH[isText(node) ? 'text' : 'shape'];
}

/** Whether a line that ends at `at` runs right across the node, as a rule or a strike does, or under its words. */
function isRuled(node: DiagramNode, at: Point, otherEnd: Point): boolean {
  const { x, y } = centerOf(boundsOfFrame(node));
  const [dx, dy] = [at.x - otherEnd.x, at.y - otherEnd.y];
  const pastMiddle = ((at.x - x) * dx + (at.y - y) * dy) / (Math.abs(node.w * dx) + Math.abs(node.h * dy));
  const isLevel = Math.abs(dy) < LEVEL_SLOPE * Math.abs(dx);
  const isUnderline = isLevel && isText(node) && Math.abs(at.y - y) > UNDERLINE_DROP * node.fontSize;
  return pastMiddle > (isUnderline ? -RIM : RIM);
}

/** What an end at `at` would attach to. Whatever the other end is on as well is only its background. */
export function targetAt(
  scene: Scene,
  connector: Connector,
  [at, otherEnd]: Point[],
  zoom: number,
): DiagramNode | undefined {
  const isPassed = (node: DiagramNode) =>
    isOn(node, otherEnd, zoom) || (isPlainLine(connector) && isRuled(node, at, otherEnd));
  const isFrame = (node: DiagramNode) =>
    isClosedShape(node) && distanceToLoop(bodyOf(node), at) * zoom > FRAME_DEPTH && itemsHeldBy(scene, node).length > 0;
  const [smallest, next] = nodesNear(scene, at, OUTER_REACH.shape / zoom).filter(
    (node) => isOn(node, at, zoom) && !isPassed(node) && !isFrame(node),
  );
  const isLooseLabel = next && isText(smallest) && isClosedShape(next) && itemsHeldBy(scene, next).length === 1;
  return isLooseLabel && itemsHeldBy(scene, next)[0] === smallest ? next : smallest;
}

/** Aims at the node's middle if the line passes near it and `mayCenter`; otherwise the line stays as it was drawn. */
export function attachmentTo(node: DiagramNode, [at, otherEnd]: Point[], zoom: number, mayCenter: boolean): Attachment {
  const center = centerOf(boundsOfFrame(node));
  const toShares = ({ x, y }: Point) => ({ x: (x - center.x) / (node.w || 1), y: (y - center.y) / (node.h || 1) });
  const fromShares = ({ x, y }: Point) => ({ x: center.x + x * node.w, y: center.y + y * node.h });
  const end = toShares(at);
  const dx = end.x - toShares(otherEnd).x;
  const dy = end.y - toShares(otherEnd).y;
  const overshoot = (end.x * dx + end.y * dy) / (dx * dx + dy * dy || 1);
  const deepest = { x: end.x - dx * overshoot, y: end.y - dy * overshoot };
  if (mayCenter && distanceBetween(fromShares(deepest), center) * zoom <= CENTER_PULL)
    return { id: node.id, ...MIDDLE };

  const pull = Math.min(1, SURELY_INSIDE / Math.hypot(deepest.x, deepest.y));
  const spot = [deepest, end].find((tried) => isInside(node, fromShares(tried))) ?? {
    x: deepest.x * pull,
    y: deepest.y * pull,
  };
  const share = (offset: number) => clamp(Math.round((0.5 + offset) * 1e4) / 1e4, 0, 1);
  return { id: node.id, across: share(spot.x), down: share(spot.y) };
}

/** Whether another connector joins the two already, which a second one through their middles would hide. */
export function areJoined(scene: Scene, ids: readonly (string | undefined)[], except: Connector): boolean {
  const [one, other] = ids;
  if (!one || !other) return false;
  return scene.attachedTo(one).some(({ id, from, to }) => id !== except.id && [from?.id, to?.id].includes(other));
}
