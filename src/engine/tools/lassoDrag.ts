import type { BoardItem } from '@/model';
import type { Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';
import { itemsInLasso } from '../geometry/lasso';
import type { Drag, ToolContext } from './toolContext';

// In screen pixels.
const POINT_SPACING = 6;

export function startLassoDrag(
  { document, display }: ToolContext,
  start: Point,
  zoom: number,
  onClose: (caught: BoardItem[] | null) => void,
): Drag {
  const points = [start.x, start.y];
  const show = () =>
    display.mark([
      { type: 'outline', points },
      { type: 'handle', at: start },
    ]);
  let last = start;
  show();
  return {
    move(to) {
      if (distanceBetween(last, to) * zoom < POINT_SPACING) return;
      points.push(to.x, to.y);
      last = to;
      show();
    },
    // Fewer than three points enclose nothing: that was a slow tap.
    finish: () => onClose(points.length < 6 ? null : itemsInLasso(document.scene, points)),
  };
}
