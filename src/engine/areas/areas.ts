import { kindOf, type BoardItem } from '@/model';
import type { Bounds, Size } from '@/types';
import { centerOf, joinBounds } from '@/utils/geometry';
import { createInkGrid, joinPatches, rootOf, type Patch } from './inkGrid';
import { inkPiecesOf } from './inkPieces';
import { inReadingOrder } from './readingOrder';

/** A box round some ink. `weight` is how much work it holds. */
export type InkBox = Bounds & { readonly weight: number };

/** An area, or as much of one as is shown at once. `patches` are small boxes that say where in it the ink lies. */
export type AreaPart = InkBox & { readonly patches: readonly InkBox[] };

/** A group of ink with blank space all round it. */
export type Area = AreaPart & { readonly items: readonly BoardItem[] };

/** About a phone's width at 100%: ink that is further apart is never seen together while writing. */
export const AREA_GAP = 400;

// Weights are roughly units of line. The cap keeps one stray swipe, made while zoomed out, from outweighing a drawing.
const HEAVIEST_LINE = 200;
const LETTER_WEIGHT = 30;

/** Items or patches. */
const STEP_LENGTH = 256;

/** Past this many parts, those that a long line only passes through are left out. */
const MOST_BARE_PARTS = 12;

function weightOf(item: BoardItem): number {
  const span = item.maxX - item.minX + item.maxY - item.minY - 2 * item.width;
  const letters = kindOf(item).text(item)?.text.length ?? 0;
  return (span < 1 ? 1 : span > HEAVIEST_LINE ? HEAVIEST_LINE : span) + letters * LETTER_WEIGHT;
}

function addTo<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value) {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

function* visitInSteps<Value>(values: readonly Value[], visit: (value: Value, index: number) => void) {
  for (let start = 0; start < values.length; start += STEP_LENGTH) {
    values.slice(start, start + STEP_LENGTH).forEach((value, offset) => visit(value, start + offset));
    yield;
  }
}

const boxRound = (patches: readonly InkBox[]): AreaPart => ({
  ...patches.reduce<Bounds>(joinBounds, patches[0]),
  weight: patches.reduce((sum, patch) => sum + patch.weight, 0),
  patches,
});

/** The work of `findAreas`, in short steps. */
export function* areaSteps(items: readonly BoardItem[], gap = AREA_GAP): Generator<void, Area[]> {
  const grid = createInkGrid(gap);
  const homes: Patch[] = [];

  function fileSome() {
    for (let effort = 0; effort < STEP_LENGTH && homes.length < items.length;) {
      const item = items[homes.length];
      const isSmall = item.maxX - item.minX <= gap && item.maxY - item.minY <= gap;
      const home = isSmall
        ? grid.add(item)
        : inkPiecesOf(item, gap / 2)
            .map(grid.add)
            .reduce(joinPatches);
      home.weight += weightOf(item);
      homes.push(home);
      effort += isSmall ? 1 : STEP_LENGTH;
    }
  }

  while (homes.length < items.length) yield fileSome();
  yield* visitInSteps(grid.patches, grid.joinNeighbours);

  const itemsByRoot = new Map<Patch, BoardItem[]>();
  const patchesByRoot = new Map<Patch, Patch[]>();
  const areas: Area[] = [];
  yield* visitInSteps(items, (item, index) => addTo(itemsByRoot, rootOf(homes[index]), item));
  yield* visitInSteps(grid.patches, (patch) => addTo(patchesByRoot, rootOf(patch), patch));
  yield* visitInSteps([...patchesByRoot], ([root, patches]) => {
    areas.push({ ...boxRound(patches), items: itemsByRoot.get(root) ?? [] });
  });
  return inReadingOrder(areas, gap / 2);
}

/**
 * The board's areas in reading order. Ink less than `gap` apart is always in one area, and a blank band that wide
 * always parts two. Each item is in exactly one area, and items keep their order.
 */
export function findAreas(items: readonly BoardItem[], gap = AREA_GAP): Area[] {
  const steps = areaSteps(items, gap);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** No more than a dot or two, as a stray tap leaves. */
export const isSpeck = ({ weight }: InkBox) => weight < LETTER_WEIGHT / 2;

/** The one that holds the most work; the first of equals. */
export function mainOf<Box extends InkBox>(boxes: readonly Box[]): Box | null {
  return boxes.reduce<Box | null>((main, box) => (main && main.weight >= box.weight ? main : box), null);
}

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
