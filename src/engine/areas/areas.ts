import type { BoardItem } from '@/model';
import type { Bounds, Size } from '@/types';
import { addTo } from '@/utils/addTo';
import { boundsOfPoints, centerOf } from '@/utils/geometry';
import { runAtOnce, visitAll, type Work } from '@/utils/tasks';
import { boxRound, weightOf, WRITING_WEIGHT, type AreaPart, type InkBox } from './inkBox';
import { createInkGrid, joinPatches, rootOf, type Patch } from './inkGrid';
import { inkPiecesOf } from './inkPieces';
import { inReadingOrder } from './readingOrder';

/** A group of ink with blank space all round it. */
export type Area = AreaPart & { readonly items: readonly BoardItem[] };

/** About a phone's width at 100%: ink that is further apart is never seen together while writing. */
export const AREA_GAP = 400;

const cornersOf = ({ minX, minY, maxX, maxY }: Bounds) => [boundsOfPoints([minX, minY]), boundsOfPoints([maxX, maxY])];

/** The work of `findAreas`, in short steps. */
export function* areaSteps(items: readonly BoardItem[], gap = AREA_GAP): Work<Area[]> {
  const grid = createInkGrid(gap);
  const homes = new Array<Patch>(items.length);
  const large: number[] = [];

  function settle(index: number, home: Patch) {
    homes[index] = home;
    home.weight += weightOf(items[index]);
  }

  yield* visitAll(items, (item, index) => {
    if (item.maxX - item.minX > gap || item.maxY - item.minY > gap) large.push(index);
    else settle(index, grid.add(item));
  });
  for (const index of large) {
    const item = items[index];
    // Tracing is slow, and tells nothing new of a line that lies wholly over writing.
    const pieces = grid.isFilledUnder(item, WRITING_WEIGHT) ? cornersOf(item) : inkPiecesOf(item, gap / 2);
    settle(index, pieces.map(grid.add).reduce(joinPatches));
    yield;
  }
  yield* visitAll(grid.patches, grid.joinNeighbours);

  const itemsByRoot = new Map<Patch, BoardItem[]>();
  const patchesByRoot = new Map<Patch, Patch[]>();
  const areas: Area[] = [];
  yield* visitAll(items, (item, index) => addTo(itemsByRoot, rootOf(homes[index]), item));
  yield* visitAll(grid.patches, (patch) => addTo(patchesByRoot, rootOf(patch), patch));
  yield* visitAll([...patchesByRoot], ([root, patches]) => {
    areas.push({ ...boxRound(patches), items: itemsByRoot.get(root) ?? [] });
  });
  return inReadingOrder(areas, gap / 2);
}

/**
 * The board's areas in reading order. Ink less than `gap` apart is in one area, and a blank band that wide parts two.
 * Each item is in exactly one area, and items keep their order.
 */
export function findAreas(items: readonly BoardItem[], gap = AREA_GAP): Area[] {
  return runAtOnce(areaSteps(items, gap));
}

/** Past this many parts, those that a long line only passes through are left out. */
const MOST_BARE_PARTS = 12;

/** An area cut into even parts of about `size` at most, in reading order. One that fits is its own only part. */
export function partsOf(area: Area, size: Size): AreaPart[] {
  const width = area.maxX - area.minX;
  const height = area.maxY - area.minY;
  if (width <= size.width && height <= size.height) return [area];
  const columns = Math.ceil(width / size.width);
  const rows = Math.ceil(height / size.height);
  const slots = new Map<number, InkBox[]>();
  for (const patch of area.patches) {
    const { x, y } = centerOf(patch);
    const row = Math.floor(((y - area.minY) / height) * rows);
    addTo(slots, row * columns + Math.floor(((x - area.minX) / width) * columns), patch);
  }
  const parts = [...slots].sort(([a], [b]) => a - b).map(([, patches]) => boxRound(patches));
  return parts.length > MOST_BARE_PARTS ? parts.filter((part) => part.weight > 0) : parts;
}
