import type { Lettering } from '@/model';
import { SHARE_AT_LEFT, startSideOf, type Alignment } from './direction';
import { borrowedFamilies, loadedFontCount } from './families';
import { drawable, layOut, type TextLayout } from './layout';

export const TEXT_LINE_HEIGHT = 1.4;

/** In ems. */
export type FontMetrics = { readonly ascent: number; readonly descent: number };
export const HAND_METRICS: FontMetrics = { ascent: 1.063, descent: 0.531 };

/** Where a browser puts the baseline in a line: it centres the font's height there. */
export const centredBaseline = ({ ascent, descent }: FontMetrics) => (TEXT_LINE_HEIGHT + ascent - descent) / 2;
export const BASELINE = centredBaseline(HAND_METRICS);

/** `start` is its offset in the whole text. `x` and `y` place its box in the whole text's, in ems. */
export type PlacedParagraph = TextLayout & { readonly start: number; readonly x: number; readonly y: number };

type BoardLayout = { readonly paragraphs: readonly PlacedParagraph[]; readonly width: number; readonly height: number };

/** Each paragraph runs in its own direction, but all keep to one side. */
export const alignmentOf = ({ text, isCentered }: Lettering): Alignment => (isCentered ? 'center' : startSideOf(text));

function stackParagraphs(lettering: Lettering, color: string): BoardLayout {
  const align = alignmentOf(lettering);
  const style = { lineHeight: TEXT_LINE_HEIGHT, baseline: BASELINE, wrap: lettering.wrap, align };
  const borrowed = borrowedFamilies(lettering.text);
  const texts = drawable(lettering.text).split('\n');
  const layouts = texts.map((text) => layOut([{ text, face: 'hand', borrowed }], style, color));
  const width = Math.max(...layouts.map((layout) => layout.width));
  let start = 0;
  let height = 0;
  const paragraphs = layouts.map((layout, index) => {
    const placed = { ...layout, start, x: (width - layout.width) * SHARE_AT_LEFT[align], y: height };
    start += texts[index].length + 1;
    height += layout.height;
    return placed;
  });
  return { paragraphs, width, height };
}

/** A paragraph's memory grows with its text; each also counts as this many characters for its fixed cost. */
const CACHED_CHARACTERS = 200_000;
const PARAGRAPH_COST = 60;
const costOf = (key: string, { paragraphs }: BoardLayout) => key.length + paragraphs.length * PARAGRAPH_COST;

const cache = new Map<string, BoardLayout>();
let cachedCharacters = 0;

/** In ems. It is good until the next call, which may dispose it. */
export function boardLayout(lettering: Lettering, color = '#000000'): BoardLayout {
  const key = `${loadedFontCount()}${color}${lettering.isCentered}${lettering.wrap} ${lettering.text}`;
  const cached = cache.get(key);
  const layout = cached ?? stackParagraphs(lettering, color);
  if (!cached) cachedCharacters += costOf(key, layout);
  cache.delete(key);
  for (const [oldKey, old] of cache) {
    if (cachedCharacters <= CACHED_CHARACTERS) break;
    cachedCharacters -= costOf(oldKey, old);
    cache.delete(oldKey);
    old.paragraphs.forEach(({ paragraph }) => paragraph.dispose());
  }
  cache.set(key, layout);
  return layout;
}
