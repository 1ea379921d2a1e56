import { kindOf, type BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { joinBounds } from '@/utils/geometry';

/** A box round some ink. `weight` is how much work it holds. */
export type InkBox = Bounds & { readonly weight: number };

/** An area, or as much of one as is shown at once. `patches` are small boxes that say where in it the ink lies. */
export type AreaPart = InkBox & { readonly patches: readonly InkBox[] };

// Weights are roughly units of line. The cap keeps one stray swipe, made while zoomed out, from outweighing a drawing.
const HEAVIEST_LINE = 200;
const LETTER_WEIGHT = 30;
/** A line or two of writing. */
export const WRITING_WEIGHT = 40 * LETTER_WEIGHT;

export function weightOf(item: BoardItem): number {
  const span = item.maxX - item.minX + item.maxY - item.minY - 2 * item.width;
  const letters = kindOf(item).text(item)?.text.length ?? 0;
  return (span < 1 ? 1 : span > HEAVIEST_LINE ? HEAVIEST_LINE : span) + letters * LETTER_WEIGHT;
}

export const boxRound = (patches: readonly InkBox[]): AreaPart => ({
  ...patches.reduce<Bounds>(joinBounds, patches[0]),
  weight: patches.reduce((sum, patch) => sum + patch.weight, 0),
  patches,
});

/** No more than a dot or two, as a stray tap leaves. */
export const isSpeck = ({ weight }: InkBox) => weight < LETTER_WEIGHT / 2;

/** The one that holds the most work; the first of equals. */
export function mainOf<Box extends InkBox>(boxes: readonly Box[]): Box | null {
  return boxes.reduce<Box | null>((main, box) => (main && main.weight >= box.weight ? main : box), null);
}
