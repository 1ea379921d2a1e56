import { isText, type BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { addTo } from '@/utils/addTo';
import { inflate, intersectionOf, joinBounds, overlaps } from '@/utils/geometry';
import { visitAll, type Work } from '@/utils/tasks';
import { spanOf } from './a4';
import { blocksOf, boxOf, type Block } from './blocks';

const CELL = 200;
/** Half the blank that still holds a word's letters together. A large drawing reaches further, for its captions. */
const REACH = { least: 4, share: 0.03 };

/** Lines of text that only abut do not touch. */
export const reachOf = (item: BoardItem) =>
  inflate(boxOf(item), isText(item) ? -1 : Math.max(REACH.least, REACH.share * spanOf(item)));

/** The items in groups whose boxes touch, so that a shape holds what lies inside it. */
export function* piecesOf(items: readonly BoardItem[]): Work<Block[]> {
  const parents = new Int32Array(items.length);
  function rootOf(index: number) {
    let root = index;
    while (parents[root] !== root) root = parents[root] = parents[parents[root]];
    return root;
  }

  // Boxes that touch within a cell are kept as one, so a cell's list stays short however much ink is heaped on it.
  const cells = new Map<string, { readonly box: Bounds; readonly member: number }[]>();
  for (const [index, item] of items.entries()) {
    parents[index] = index;
    yield;
    const reach = reachOf(item);
    for (let minY = Math.floor(reach.minY / CELL) * CELL; minY < reach.maxY; minY += CELL) {
      for (let minX = Math.floor(reach.minX / CELL) * CELL; minX < reach.maxX; minX += CELL) {
        const key = `${minX} ${minY}`;
        let box = intersectionOf(reach, { minX, minY, maxX: minX + CELL, maxY: minY + CELL });
        const apart = [];
        for (const other of cells.get(key) ?? []) {
          if (overlaps(other.box, reach)) {
            box = joinBounds(box, other.box);
            parents[rootOf(other.member)] = index;
          } else apart.push(other);
        }
        apart.push({ box, member: index });
        cells.set(key, apart);
      }
    }
  }

  const groups = new Map<number, BoardItem[]>();
  yield* visitAll(items, (item, index) => addTo(groups, rootOf(index), item));
  return yield* blocksOf(groups.values());
}
