import { colord } from 'colord';
import { FILL_ALPHA, HIGHLIGHTER_ALPHA } from '@/constants';
import type { Ink, Paper } from '@/types';
import type { InkTool } from '../items/ItemKind';
import { inkOnPaper } from './inkOnPaper';

export type Medium = InkTool | 'fill';

/** How an ink goes onto one paper, on screen and in every export. `color` is #RRGGBB. */
export type Coat = { readonly color: string; readonly alpha: number; readonly blend: 'normal' | 'multiply' | 'screen' };

/** A highlight that moves no channel of the paper by this much, out of 255, does not show. */
const FAINTEST_MARK = 20;

function highlightShows(color: string, paper: Paper): boolean {
  const { r, g, b } = colord(color).toRgb();
  return (paper === 'dark' ? Math.max(r, g, b) : 255 - Math.min(r, g, b)) * HIGHLIGHTER_ALPHA >= FAINTEST_MARK;
}

export function coatOf(medium: Medium, ink: Ink, paper: Paper): Coat {
  const shown = inkOnPaper(ink, paper);
  if (medium === 'highlighter') {
    const color = (highlightShows(ink.color, paper) ? ink.color : shown).slice(0, 7);
    // Multiplying leaves nothing to see on dark paper; screening is its mirror.
    return { color, alpha: HIGHLIGHTER_ALPHA, blend: paper === 'dark' ? 'screen' : 'multiply' };
  }
  const alpha = parseInt(shown.slice(7), 16) / 255;
  return { color: shown.slice(0, 7), alpha: medium === 'fill' ? alpha * FILL_ALPHA : alpha, blend: 'normal' };
}
