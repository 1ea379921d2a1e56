import type { BoardItem } from '@/model';
import type { Point } from '@/types';
import { itemsUnder } from '../geometry/hitTest';
import type { Drag, ToolContext } from './toolContext';

export function startEraserDrag({ document, display }: ToolContext, start: Point, radius: number): Drag {
  const erased = new Set<BoardItem>();
  let from = start;

  function move(to: Point) {
    const touched = itemsUnder(document.scene, { from, to, radius }).filter((item) => !erased.has(item));
    touched.forEach((item) => erased.add(item));
    display.preview({ kind: 'eraser', at: to, radius });
    display.conceal(touched);
    from = to;
  }

  move(start);
  return { move, finish: () => document.commit({ before: [...erased], after: [] }) };
}
