import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { PAPER_COLORS } from '@/constants';
import type { BoardBackground, Paper } from '@/types';
import { toStoredColor } from './storedColor';

extend([a11y]);

// Yellow on white is faint, but it is what people pick for a highlighter, so light paper asks for less.
const LEAST_CONTRAST: Record<Paper, number> = { light: 1.25, white: 1.25, dark: 2.2 };

const shown = new Map<string, string>();

function mirrorIfLost(color: string, paper: Paper): string {
  const ink = colord(color);
  const contrast = ink.alpha(1).contrast(PAPER_COLORS[paper]);
  if (contrast >= LEAST_CONTRAST[paper]) return color;
  const hsl = ink.toHsl();
  const mirrored = colord({ ...hsl, l: 100 - hsl.l });
  const isBetter = mirrored.alpha(1).contrast(PAPER_COLORS[paper]) > contrast;
  return isBetter ? toStoredColor(mirrored).slice(0, 7) + color.slice(7) : color;
}

/** The colour to paint: the stored one, with its lightness mirrored where it would vanish on this paper. */
export function inkOnPaper(color: string, paper: Paper): string {
  const key = paper + color;
  const result = shown.get(key) ?? mirrorIfLost(color, paper);
  shown.set(key, result);
  return result;
}

export function paperFor(background: BoardBackground, scheme: 'light' | 'dark'): Paper {
  return background === 'white' ? 'white' : scheme;
}
