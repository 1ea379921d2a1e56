import { isConnector, isText, kindOf, type BoardItem, type ClosedShape } from '@/model';
import type { Point } from '@/types';
import { boundsOfFrame, centerOf, containsPoint } from '@/utils/geometry';
import { isNode, itemsHeldBy, smallestShapeAround } from '../diagram/nodes';
import { byDepth, type Scene } from '../scene/scene';
import { itemsUnder } from './hitTest';

// In screen pixels.
const TAP_REACH = 14;
const DIRECT_REACH = 3.5;
const MIDDLE_REACH = 30;

// In ems.
const LARGEST_NODE = { w: 12, h: 8 };
const FRAME_MIDDLE = 1.5;

const within = (scene: Scene, at: Point, radius: number) => itemsUnder(scene, { from: at, to: at, radius });

/** A highlight gives way to what it highlights. */
function topmost(items: readonly BoardItem[]): BoardItem[] {
  const solid = items.filter((item) => kindOf(item).inkTool(item) !== 'highlighter');
  return (solid.length > 0 ? solid : items).slice(-1);
}

/** The topmost item at a tap or, from the empty inside of a shape, that shape with all it holds. */
export function itemsAtTap(scene: Scene, at: Point, zoom: number): BoardItem[] {
  const touched = within(scene, at, DIRECT_REACH / zoom);
  if (touched.length > 0) return topmost(touched);
  const near = within(scene, at, TAP_REACH / zoom);
  const container = smallestShapeAround(scene, at);
  if (!container) return topmost(near);
  const held = itemsHeldBy(scene, container);
  // In a small box every spot is near the outline or a text, so only its other ink draws a tap that missed.
  const missed = near.filter((item) => !isText(item) && held.includes(item));
  return missed.length > 0 ? topmost(missed) : [container, ...held].sort(byDepth);
}

/** Text goes anywhere in a frame: a shape that holds other nodes, or a wide or tall one tapped away from its middle. */
function isFrameAt(scene: Scene, shape: ClosedShape, at: Point, zoom: number, fontSize: number): boolean {
  const em = shape.label?.fontSize ?? fontSize;
  const [w, h] = [Math.abs(shape.w), Math.abs(shape.h)];
  const [isWide, isTall] = [w > LARGEST_NODE.w * em, h > LARGEST_NODE.h * em];
  // A lane or a column may as well be a long node, so all of its middle half takes the label.
  const middleOf = (span: number) => Math.max(isWide && isTall ? FRAME_MIDDLE * em : span / 4, MIDDLE_REACH / zoom);
  const { x, y } = centerOf(shape);
  const isOffMiddle = (isWide && Math.abs(at.x - x) > middleOf(w)) || (isTall && Math.abs(at.y - y) > middleOf(h));
  return isOffMiddle || itemsHeldBy(scene, shape).some(isNode);
}

/** The text, shape or line that a tap means to write in, if it is not the place for a new text. */
export function writableAt(scene: Scene, at: Point, zoom: number, fontSize: number): BoardItem | undefined {
  const near = within(scene, at, TAP_REACH / zoom).reverse();
  const written = near.find((item) => {
    const block = kindOf(item).text(item);
    return block && containsPoint(boundsOfFrame(block), at);
  });
  if (written) return written;
  const shape = smallestShapeAround(scene, at);
  if (shape && !isFrameAt(scene, shape, at, zoom, fontSize)) return shape;
  // Text is often written just above a rule or an axis, so a loose line has to be hit squarely.
  const touched = within(scene, at, (2 * DIRECT_REACH) / zoom);
  return (
    near.find(isText) ?? near.find((item) => isConnector(item) && (item.from || item.to || touched.includes(item)))
  );
}
