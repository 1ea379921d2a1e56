import { kindOf, type BoardItem } from '@/model';
import type { Bounds, Size } from '@/types';
import { centerOf, joinBounds } from '@/utils/geometry';
import { createInkGrid, joinPatches, rootOf } from './inkGrid';
import { inkPiecesOf } from './inkPieces';
import { inReadingOrder } from './readingOrder';

/** A box round some ink. `weight` is how much work it holds. */
export type InkBox = Bounds & { readonly weight: number };

/** A group of ink with blank space all round it. `patches` are small boxes that say where in it the ink lies. */
export type Area = InkBox & { readonly items: readonly BoardItem[]; readonly patches: readonly InkBox[] };

/** About a phone's width at 100%: ink that is further apart is never seen together while writing. */
export const AREA_GAP = 400;

// Weights are roughly units of line. The cap keeps one stray swipe, made while zoomed out, from outweighing a drawing.
const HEAVIEST_LINE = 200;
const LETTER_WEIGHT = 30;

/** Past this many parts, those that a long line only passes through are left out. */
const MOST_BARE_PARTS = 12;

function weightOf(item: BoardItem): number {
  const span = item.maxX - item.minX + item.maxY - item.minY - 2 * item.width;
  const letters = kindOf(item).text(item)?.text.length ?? 0;
  return (span < 1 ? 1 : span > HEAVIEST_LINE ? HEAVIEST_LINE : span) + letters * LETTER_WEIGHT;
}

function groupBy<Value, Key>(values: readonly Value[], keyOf: (value: Value, index: number) => Key) {
  const groups = new Map<Key, Value[]>();
  values.forEach((value, index) => {
    const key = keyOf(value, index);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  });
  return groups;
}

const boxRound = (patches: readonly InkBox[]): InkBox => ({
  ...patches.reduce<Bounds>(joinBounds, patches[0]),
  weight: patches.reduce((sum, patch) => sum + patch.weight, 0),
});

/**
 * The board's areas in reading order. Ink less than `gap` apart is always in one area, and a blank band that wide always
 * parts two. Each item is in exactly one area, and items keep their order.
 */
export function findAreas(items: readonly BoardItem[], gap = AREA_GAP): Area[] {
  const grid = createInkGrid(gap);
  const homes = items.map((item) => {
    const isSmall = item.maxX - item.minX <= gap && item.maxY - item.minY <= gap;
    const home = isSmall
      ? grid.add(item)
      : inkPiecesOf(item, gap / 2)
          .map(grid.add)
          .reduce(joinPatches);
    home.weight += weightOf(item);
    return home;
  });
  grid.joinNeighbours();

  const itemsByRoot = groupBy(items, (_, index) => rootOf(homes[index]));
  const areas = Array.from(groupBy(grid.patches, rootOf), ([root, patches]) => ({
    ...boxRound(patches),
    items: itemsByRoot.get(root) ?? [],
    patches,
  }));
  return inReadingOrder(areas, gap / 2);
}

/** The one that holds the most work; the first of equals. */
export function mainOf<Box extends InkBox>(boxes: readonly Box[]): Box | null {
  return boxes.reduce<Box | null>((main, box) => (main && main.weight >= box.weight ? main : box), null);
}

/** An area cut into even parts of about `size` at most, in reading order. One that fits is its own only part. */
export function partsOf(area: Area, size: Size): InkBox[] {
  const width = area.maxX - area.minX;
  const height = area.maxY - area.minY;
  if (width <= size.width && height <= size.height) return [area];
  const columns = Math.ceil(width / size.width);
  const rows = Math.ceil(height / size.height);
  const slots = groupBy(area.patches, (patch) => {
    const { x, y } = centerOf(patch);
    return Math.floor(((y - area.minY) / height) * rows) * columns + Math.floor(((x - area.minX) / width) * columns);
  });
  const parts = [...slots].sort(([a], [b]) => a - b).map(([, patches]) => boxRound(patches));
  return parts.length > MOST_BARE_PARTS ? parts.filter((part) => part.weight > 0) : parts;
}
