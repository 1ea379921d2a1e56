import { isClosedShape, isText, kindOf, type BoardItem, type Sweep } from '@/model';
import type { Point } from '@/types';
import { boundsOfPoints, containsBounds, inflate, loopHolds, squaredDistanceToSegment } from '@/utils/geometry';
import type { Scene } from '../scene/scene';

const COARSE_TOLERANCE = 0.5;

/** Items whose paint the sweep touches, bottom first. A shape's empty inside does not count. */
export function itemsUnder(scene: Scene, sweep: Sweep): BoardItem[] {
  const { from, to, radius } = sweep;
  const area = inflate(boundsOfPoints([from.x, from.y, to.x, to.y]), radius);
  return scene.query(area).filter((item) => {
    // A fast diagonal sweep's box holds many items far from its line; rule those out before decoding them.
    const halfDiagonal = Math.hypot(item.maxX - item.minX, item.maxY - item.minY) / 2;
    const gap = squaredDistanceToSegment(
      (item.minX + item.maxX) / 2,
      (item.minY + item.maxY) / 2,
      from.x,
      from.y,
      to.x,
      to.y,
    );
    return gap <= (radius + halfDiagonal) ** 2 && kindOf(item).isHit(item, sweep);
  });
}

function smallestShapeAround(scene: Scene, at: Point, radius: number): BoardItem | undefined {
  return scene
    .query(inflate(boundsOfPoints([at.x, at.y]), radius))
    .filter((item) => isClosedShape(item) && loopHolds(kindOf(item).body(item, COARSE_TOLERANCE) ?? [], at.x, at.y))
    .sort((a, b) => a.maxX - a.minX - (b.maxX - b.minX))[0];
}

/** The topmost item at a tap or, from the empty inside of a box or ellipse, that shape with all it holds. */
export function itemsAtTap(scene: Scene, at: Point, radius: number): BoardItem[] {
  const within = (reach: number) => itemsUnder(scene, { from: at, to: at, radius: reach });
  const touched = within(radius / 4);
  if (touched.length > 0) return touched.slice(-1);
  const container = smallestShapeAround(scene, at, radius);
  if (!container) return within(radius).slice(-1);
  const held = scene.query(container).filter((item) => containsBounds(container, kindOf(item).extent(item)));
  // In a small box every spot is near the outline or the label, so only its other ink draws a tap that missed.
  const missed = within(radius).filter((item) => item !== container && !isText(item) && held.includes(item));
  return missed.length > 0 ? missed.slice(-1) : held;
}
