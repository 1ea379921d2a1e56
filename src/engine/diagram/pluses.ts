import { isClosedShape, kindOf, type BoardItem } from '@/model';
import type { Point } from '@/types';
import { centerOf, inflate } from '@/utils/geometry';
import { lone, selectionBox } from '../geometry/handles';
import type { Scene } from '../scene/scene';
import { SIDE_HEADINGS, type Side } from './nextNode';

// In screen pixels.
const PLUS_GAP = 26;
const ARROW_CLEARANCE = 24;
const SIDESTEPS = [0, 42, -42];
/** One that has stepped aside also stands further out, clear of the corner's handle. */
const STAND_OFF = 10;
/** How far the buttons reach from their shape. */
export const PLUS_MARGIN = 52;

/** Where the buttons that add the next node lie round a lone shape. Each leaves the shape's arrows free to be tapped. */
export function plusesOf(scene: Scene, items: readonly BoardItem[], zoom: number): { side: Side; at: Point }[] {
  const shape = lone(items, isClosedShape);
  if (!shape) return [];
  const box = selectionBox(kindOf(shape).extent(shape), zoom);
  const { x, y } = centerOf(box);
  const isFree = (at: Point) =>
    !scene
      .attachedTo(shape.id)
      .some((arrow) => kindOf(arrow).isHit(arrow, { from: at, to: at, radius: ARROW_CLEARANCE / zoom }));

  return (Object.keys(SIDE_HEADINGS) as Side[]).map((side) => {
    const heading = SIDE_HEADINGS[side];
    const spots = SIDESTEPS.map((step) => {
      const ring = inflate(box, (PLUS_GAP + (step === 0 ? 0 : STAND_OFF)) / zoom);
      return {
        x: x + (heading.x ? heading.x * (ring.maxX - x) : step / zoom),
        y: y + (heading.y ? heading.y * (ring.maxY - y) : step / zoom),
      };
    });
    return { side, at: spots.find(isFree) ?? spots[0] };
  });
}
