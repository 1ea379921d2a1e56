import type { PaintView } from '@/render/paint/view';
import { areaOf, type Page } from '@/render/snapshot';
import type { Paper } from '@/types';

/** Vector files give points as whole steps from the page's top left, `scale` of them to a unit of the board. */
export type Grid = PaintView & {
  /** In units: no line is drawn thinner. */
  readonly thinnest: number;
};

const STEPS_PER_UNIT = 20;
/** Keeps the numbers of a vast drawing within what viewers can read. */
const MOST_STEPS_PER_POINT = 1000;

/** How far, in steps, a line may be moved to leave out points. */
export const STEP_TOLERANCE = 1.5;

/** `thinnestLine` is in the page's own points or pixels. */
export function gridOf(page: Page, paper: Paper, thinnestLine: number): Grid {
  const scale = Math.min(STEPS_PER_UNIT * Math.max(1, page.scale), MOST_STEPS_PER_POINT * page.scale);
  return { area: areaOf(page), scale, paper, thinnest: thinnestLine / page.scale };
}
