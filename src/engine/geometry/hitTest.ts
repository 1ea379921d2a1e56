import { kindOf, type BoardItem, type Sweep } from '@/model';
import { boundsOfPoints, inflate, squaredDistanceToSegment } from '@/utils/geometry';
import type { Scene } from '../scene/scene';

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
