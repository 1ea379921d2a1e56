import { kindOf, type BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { boundsOfFrame, centerOf, containsBounds, distanceBetween, loopAround, overlaps } from '@/utils/geometry';
import { inkPiecesOf, isSpeck, type AreaPart } from '../areas';
import type { Scene } from '../scene/scene';

// In units. At the largest zoom a phone shows about as much as one piece.
const EDGE_RADIUS = 0.5;
const FINE_PIECE = 48;

/** Whether any of the item's lines or text lies in `box`. The inside of a large shape does not count. */
export function paintsIn(item: BoardItem, box: Bounds): boolean {
  if (!overlaps(item, box)) return false;
  const kind = kindOf(item);
  const block = kind.text(item);
  if (containsBounds(box, item) || (block && overlaps(boundsOfFrame(block), box))) return true;
  const loop = loopAround(box);
  const corner = (index: number) => ({ x: loop[2 * index], y: loop[2 * index + 1] });
  return [0, 1, 2, 3].some((side) =>
    kind.isHit(item, { from: corner(side), to: corner(side + 1), radius: EDGE_RADIUS }),
  );
}

/** The first of those with the least distance. */
export function nearestOf<Value>(values: readonly Value[], distanceTo: (value: Value) => number): Value | null {
  let nearest = null;
  let least = Infinity;
  for (const value of values) {
    const distance = distanceTo(value);
    if (distance < least) {
      nearest = value;
      least = distance;
    }
  }
  return nearest;
}

/** The nearest work, stray dots aside, and the angle towards its ink, clockwise from the right. */
export function nearestWork(scene: Scene, parts: readonly AreaPart[], visible: Bounds) {
  const from = centerOf(visible);
  const nearestBox = <Box extends Bounds>(boxes: readonly Box[]) =>
    nearestOf(boxes, (box) => distanceBetween(from, centerOf(box)));
  const works = parts.every(isSpeck) ? parts : parts.filter((part) => !isSpeck(part));
  const patch = nearestBox(works.flatMap((work) => work.patches));
  const part = patch && works.find((work) => work.patches.includes(patch));
  if (!patch || !part) return null;

  // A patch that reaches into the view is too coarse to give a direction.
  const pieces = overlaps(patch, visible) ? scene.query(patch).flatMap((item) => inkPiecesOf(item, FINE_PIECE)) : [];
  const to = centerOf(nearestBox(pieces) ?? patch);
  return { part, angle: Math.atan2(to.y - from.y, to.x - from.x) };
}
