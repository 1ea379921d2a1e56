import { isClosedShape, isText, kindOf, type BoardItem, type ClosedShape, type TextItem } from '@/model';
import type { Point } from '@/types';
import { boundsOfFrame, boundsOfPoints, centerOf, containsBounds, inflate, loopHolds } from '@/utils/geometry';
import type { Scene } from '../scene/scene';

/** What arrows attach to and guides line up. */
export type DiagramNode = ClosedShape | TextItem;

const BODY_TOLERANCE = 0.1;

export const isNode = (item: BoardItem): item is DiagramNode => isClosedShape(item) || isText(item);

export const bodyOf = (node: DiagramNode) => kindOf(node).body(node, BODY_TOLERANCE) ?? [];

export const isInside = (node: DiagramNode, { x, y }: Point) => loopHolds(bodyOf(node), x, y);

/** The nodes whose bounds come within `reach` of the point, smallest first. */
export function nodesNear(scene: Scene, { x, y }: Point, reach: number): DiagramNode[] {
  return scene
    .query(inflate(boundsOfPoints([x, y]), reach))
    .filter(isNode)
    .reverse()
    .sort((a, b) => Math.abs(a.w * a.h) - Math.abs(b.w * b.h));
}

export function smallestShapeAround(scene: Scene, at: Point): ClosedShape | undefined {
  return nodesNear(scene, at, 1)
    .filter(isClosedShape)
    .find((shape) => isInside(shape, at));
}

/** What lies inside the shape, bottom first. A text counts though it pokes out, if a good part of it is inside. */
export function itemsHeldBy(scene: Scene, shape: ClosedShape): BoardItem[] {
  const body = bodyOf(shape);
  return scene.query(shape).filter((item) => {
    if (item.id === shape.id) return false;
    const { x, y } = centerOf(isText(item) ? boundsOfFrame(item) : item);
    if (isText(item)) return [x, x - item.w / 3, x + item.w / 3].some((probe) => loopHolds(body, probe, y));
    return containsBounds(shape, item) && loopHolds(body, x, y);
  });
}
