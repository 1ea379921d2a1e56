import type { Paper } from '@/types';

export const PAPER_COLORS: Record<Paper, string> = { light: '#FFFCF5', dark: '#181411', white: '#FFFFFF' };

export const SWATCHES = [
  { name: 'Black', color: '#26201AFF' },
  { name: 'Pencil', color: '#8F8880FF' },
  { name: 'Sepia', color: '#8C6443FF' },
  { name: 'Red', color: '#CC3430FF' },
  { name: 'Orange', color: '#E06917FF' },
  { name: 'Yellow', color: '#FFD23FFF' },
  { name: 'Ochre', color: '#AF890CFF' },
  { name: 'Leaf', color: '#4DA03AFF' },
  { name: 'Pine', color: '#0D7D57FF' },
  { name: 'Teal', color: '#149E9EFF' },
  { name: 'Slate', color: '#4B7187FF' },
  { name: 'Sky', color: '#2A95DBFF' },
  { name: 'Cobalt', color: '#3965D5FF' },
  { name: 'Violet', color: '#9B74E1FF' },
  { name: 'Plum', color: '#A546A4FF' },
  { name: 'Rose', color: '#DE618AFF' },
] as const;

/** Dark on light paper and light on dark. */
export const PLAIN_INK = { color: SWATCHES[0].color, pickedOn: null } as const;
export const DEFAULT_PEN = { ...PLAIN_INK, width: 2 } as const;
export const DEFAULT_HIGHLIGHTER = { color: '#FFD23FFF', pickedOn: null, width: 18 } as const;

const inksOf = (...colors: string[]) => colors.map((color) => ({ color, pickedOn: null }));

export const QUICK_INKS = {
  pen: inksOf(DEFAULT_PEN.color, '#3965D5FF', '#CC3430FF'),
  highlighter: inksOf(DEFAULT_HIGHLIGHTER.color, '#4DA03AFF', '#DE618AFF'),
};

export const HIGHLIGHTER_ALPHA = 0.35;
export const FILL_ALPHA = 0.14;
export const DEFAULT_FONT_SIZE = 20;

/** Selection marks, the lasso and the eraser's ring. */
export const MARK_COLORS: Record<Paper, string> = { light: '#8A4B14', dark: '#F2B872', white: '#8A4B14' };
