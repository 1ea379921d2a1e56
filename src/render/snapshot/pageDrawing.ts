import { ClipOp } from '@shopify/react-native-skia';
import { PAPER_COLORS } from '@/constants';
import type { BoardItem } from '@/model';
import type { Bounds, Paper, PaperPattern } from '@/types';
import { pixelRect } from '../paint/view';
import { paintPaper } from '../paper/paintPaper';
import { areaOf, boardDrawing, type Framing } from './boardDrawing';
import type { Drawing } from './types';

/** What lies under the ink. A transparent ground has no pattern, and its inks still suit `paper`. */
export type Ground = { readonly paper: Paper; readonly isTransparent: boolean; readonly pattern: PaperPattern };

/** One sheet of a board's export, as every format and the preview draw it. */
export type Page = Framing & {
  /** The items and the pattern are cut off here. */
  readonly clip: Bounds;
  readonly items: readonly BoardItem[];
  /** What stands in the margin. */
  readonly footer: readonly BoardItem[];
};

export const backgroundOf = ({ paper, isTransparent }: Ground) => (isTransparent ? null : PAPER_COLORS[paper]);

/** The pattern is the screen's at this zoom: 100%, or less where that would crowd a large page. */
export const patternZoomOf = ({ clip }: Page) =>
  Math.min(1, 3000 / Math.max(clip.maxX - clip.minX, clip.maxY - clip.minY));

export function pageDrawing(page: Page, ground: Ground): Drawing {
  const { size, scale } = page;
  const { paper, pattern } = ground;
  // At its true size the pattern could not be seen in an overview.
  const pixelRatio = Math.max(scale / patternZoomOf(page), page.isOverview ? 2 : 0);
  return {
    size,
    background: backgroundOf(ground),
    *paint(canvas, top, height, report) {
      const area = areaOf(page, top, height);
      canvas.save();
      canvas.clipRect(pixelRect(page.clip, { area, scale }), ClipOp.Intersect, false);
      if (pattern !== 'plain') paintPaper(canvas, { area, scale, paper }, { pattern, pixelRatio });
      yield* boardDrawing(page.items, page, paper).paint(canvas, top, height, report);
      canvas.restore();
      yield* boardDrawing(page.footer, page, paper).paint(canvas, top, height, () => {});
    },
  };
}
