import { colord, extend, type Colord } from 'colord';
import a11y from 'colord/plugins/a11y';
import { PAPER_COLORS, PLAIN_INK } from '@/constants';
import type { BoardBackground, Ink, Paper, PaperTone } from '@/types';
import { toStoredColor } from './storedColor';

extend([a11y]);

const SHOWS_WELL = 3;
const READS_WELL = 4.5;
/** The widest spread between red, green and blue that still passes for black or white. */
const NEUTRAL_SPREAD = 16;
const SEARCH_STEPS = 10;

const toneOf = (paper: Paper): PaperTone => (paper === 'dark' ? 'dark' : 'light');
const opaque = (color: string) => colord(color.slice(0, 7));
const contrastOn = (color: Colord, paper: Paper) => color.contrast(PAPER_COLORS[paper]);
const standsOutOn = (color: Colord): PaperTone =>
  contrastOn(color, 'light') >= contrastOn(color, 'dark') ? 'light' : 'dark';
const showsOnBoth = (color: Colord) => Math.min(contrastOn(color, 'light'), contrastOn(color, 'dark')) >= SHOWS_WELL;

function isBlackOrWhite(color: Colord): boolean {
  const { r, g, b } = color.toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b) <= NEUTRAL_SPREAD && Math.abs(color.toHsl().l - 50) >= 30;
}

/** The lightness nearest the paper's that gives the contrast. */
function withContrast(color: Colord, wanted: number, paper: Paper): Colord {
  const hsl = color.toHsl();
  const paperLuminance = colord(PAPER_COLORS[paper]).luminance();
  const isDark = paper === 'dark';
  let [faint, strong] = isDark ? [0, 100] : [100, 0];
  for (let step = 0; step < SEARCH_STEPS; step++) {
    const l = (faint + strong) / 2;
    const tried = colord(colord({ ...hsl, l }).toHex());
    if (tried.luminance() > paperLuminance === isDark && contrastOn(tried, paper) >= wanted) strong = l;
    else faint = l;
  }
  return colord({ ...hsl, l: strong });
}

function adapt({ color, pickedOn }: Ink, paper: Paper): string {
  const solid = opaque(color);
  const own = pickedOn ?? standsOutOn(solid);
  if (own === toneOf(paper) || showsOnBoth(solid)) return color;
  const hsl = solid.toHsl();
  const adapted = isBlackOrWhite(solid)
    ? colord({ ...hsl, l: 100 - hsl.l })
    : withContrast(solid, Math.min(READS_WELL, contrastOn(solid, own)), paper);
  return toStoredColor(adapted).slice(0, 7) + color.slice(7);
}

const shown = new Map<string, string>();

/** The colour to paint: exactly the stored one on the ink's own paper, and one as readable on the other. */
export function inkOnPaper(ink: Ink, paper: Paper): string {
  const key = paper + ink.color + ink.pickedOn;
  const result = shown.get(key) ?? adapt(ink, paper);
  shown.set(key, result);
  return result;
}

/** The ink for a colour chosen on this paper. The paper is recorded only where it makes a difference. */
export function pickInk(color: string, paper: Paper): Ink {
  const solid = opaque(color);
  const isImplied = color === PLAIN_INK.color || showsOnBoth(solid) || standsOutOn(solid) === toneOf(paper);
  return { color, pickedOn: isImplied ? null : toneOf(paper) };
}

export function paperFor(background: BoardBackground, scheme: 'light' | 'dark'): Paper {
  return background === 'white' ? 'white' : scheme;
}
