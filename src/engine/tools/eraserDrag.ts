import type { BoardItem } from '@/model';
import type { Point } from '@/types';
import { itemsUnder } from '../geometry/hitTest';
import { removing } from '../scene/change';
import type { Drag, ToolContext } from './toolContext';

export function startEraserDrag({ document, display, pending }: ToolContext, start: Point, radius: number): Drag {
  const erased = new Set<BoardItem>();
  let from = start;

  function move(to: Point) {
    const touched = itemsUnder(document.scene, { from, to, radius }).filter((item) => !erased.has(item));
    touched.forEach((item) => erased.add(item));
    pending.add(removing(touched));
    display.mark([{ type: 'ring', at: to, radius }]);
    from = to;
  }

  move(start);
  return { move };
}
