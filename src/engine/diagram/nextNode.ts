import { kindOf, shiftBy, withBounds, type BoardItem, type ClosedShape, type Connector } from '@/model';
import type { Bounds, Point } from '@/types';
import { boundsOfFrame, centerOf, containsBounds, inflate, shiftBounds } from '@/utils/geometry';
import type { Scene } from '../scene/scene';
import type { Stamp } from '../tools/toolContext';
import { isNode } from './nodes';

export type Side = 'above' | 'below' | 'left' | 'right';

export const SIDE_HEADINGS: Record<Side, Point> = {
  above: { x: 0, y: -1 },
  below: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
};

/** In ems: room for an arrow with a short label. */
const GAP = 3.4;
/** The places tried in each row, in steps to the side of straight ahead. */
const SIDESTEPS = [0, 1, -1, 2, -2, 3, -3];

function isInTheWay(item: BoardItem, box: Bounds, source: ClosedShape): boolean {
  // A frame round the whole diagram is not in the way, unless its own line is.
  if (isNode(item) && !(item !== source && containsBounds(item, source))) return true;
  const half = Math.min(box.maxX - box.minX, box.maxY - box.minY) / 2;
  const spine = inflate(box, -half);
  const sweep = { from: { x: spine.minX, y: spine.minY }, to: { x: spine.maxX, y: spine.maxY }, radius: half * 1.2 };
  return kindOf(item).isHit(item, sweep);
}

function clearOffset(scene: Scene, source: ClosedShape, heading: Point, gap: number): Point {
  const frame = boundsOfFrame(source);
  const stride = { x: Math.abs(source.w) + gap, y: Math.abs(source.h) + gap };
  for (let row = 1; ; row = Math.ceil(row * 1.5)) {
    for (const sidestep of SIDESTEPS) {
      const offset = {
        x: heading.x ? heading.x * row * stride.x : sidestep * (stride.x - gap / 2),
        y: heading.y ? heading.y * row * stride.y : sidestep * (stride.y - gap / 2),
      };
      const box = inflate(shiftBounds(frame, offset), gap / 8);
      if (!scene.query(box).some((item) => isInTheWay(item, box, source))) return offset;
    }
  }
}

/** A like shape on that side of the source, clear of everything else, and the arrow that leads to it. */
export function nextNode(scene: Scene, source: ClosedShape, side: Side, fontSize: number, stamp: Stamp) {
  const { x, y } = clearOffset(scene, source, SIDE_HEADINGS[side], GAP * fontSize);
  const node: ClosedShape = withBounds({ ...kindOf(source).place(source, shiftBy(x, y)), ...stamp(), label: null });
  const { color, pickedOn, width } = source;
  const line = { ...centerOf(boundsOfFrame(source)), w: x, h: y };
  const middleOf = ({ id }: ClosedShape) => ({ id, across: 0.5, down: 0.5 });
  const ends = { from: middleOf(source), to: middleOf(node) };
  const arrow: Connector = withBounds({
    ...stamp(1),
    ...line,
    ...ends,
    color,
    pickedOn,
    width,
    kind: 'arrow',
    label: null,
  });
  return { node, arrow };
}
