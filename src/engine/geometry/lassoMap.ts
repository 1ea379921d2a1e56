import type { Bounds } from '@/types';
import { boundsOfPoints, loopHolds } from '@/utils/geometry';

const CELLS = 128;
const ON_LOOP = 0;

/** Gives the cell of a coordinate along one side of the map; what lies beyond goes to the nearest. */
function ruler(min: number, max: number) {
  const size = (max - min) / CELLS || 1;
  const cellOf = (at: number) => (at <= min ? 0 : at >= max - size ? CELLS - 1 : ((at - min) / size) | 0);
  return { size, cellOf, middleOf: (cell: number) => min + (cell + 0.5) * size };
}

/**
 * Lays a coarse map over a loop, so that most items are judged by their bounds and never unpacked. The function it
 * gives says whether the loop holds a box, or null when the loop may pass through it.
 */
export function mapLasso(loop: readonly number[]): (box: Bounds) => boolean | null {
  const { minX, minY, maxX, maxY } = boundsOfPoints(loop);
  const across = ruler(minX, maxX);
  const down = ruler(minY, maxY);
  // A row's cells between two crossings of the loop share a number, which is positive inside it.
  const cells = new Int16Array(CELLS * CELLS).fill(-1);

  function markEdge(ax: number, ay: number, bx: number, by: number) {
    const steps = 1 + Math.ceil(Math.max(Math.abs(bx - ax) / across.size, Math.abs(by - ay) / down.size));
    let lastColumn = across.cellOf(ax);
    let lastRow = down.cellOf(ay) * CELLS;
    for (let step = 1; step <= steps; step++) {
      const column = across.cellOf(ax + ((bx - ax) * step) / steps);
      const row = down.cellOf(ay + ((by - ay) * step) / steps) * CELLS;
      cells[lastRow + lastColumn] = cells[lastRow + column] = cells[row + lastColumn] = cells[row + column] = ON_LOOP;
      lastColumn = column;
      lastRow = row;
    }
  }

  function numberRow(row: number) {
    let run = ON_LOOP;
    for (let column = 0, cell = row * CELLS; column < CELLS; column++, cell++) {
      if (cells[cell] === ON_LOOP) run = ON_LOOP;
      else cells[cell] = run ||= (column + 1) * (loopHolds(loop, across.middleOf(column), down.middleOf(row)) ? 1 : -1);
    }
  }

  for (let i = 0, j = loop.length - 2; i < loop.length; j = i, i += 2) {
    markEdge(loop[j], loop[j + 1], loop[i], loop[i + 1]);
  }
  for (let row = 0; row < CELLS; row++) numberRow(row);

  return (box) => {
    const left = across.cellOf(box.minX);
    const right = across.cellOf(box.maxX);
    const bottom = down.cellOf(box.maxY) * CELLS;
    for (let row = down.cellOf(box.minY) * CELLS; row <= bottom; row += CELLS) {
      if (cells[row + left] === ON_LOOP || cells[row + left] !== cells[row + right]) return null;
    }
    return cells[bottom + left] > 0;
  };
}
