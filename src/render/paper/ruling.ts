import type { Bounds, Paper, PaperPattern } from '@/types';

/** A paper's pattern, in board units. It has a dot at each crossing, or else a line along each column and row. */
export type Ruling = {
  readonly isDotted: boolean;
  /** Opaque, as #RRGGBB. */
  readonly color: string;
  /** Of a line, or across a dot. */
  readonly width: number;
  readonly columns: readonly number[];
  readonly rows: readonly number[];
};

const SPACING = 32;

// Widths and gaps are in screen pixels.
const DOTS = { width: 2, leastGap: 22, colors: { light: '#E2D8C5', dark: '#342D25', white: '#E3E3E3' } };
const LINES = { width: 1, leastGap: 10, colors: { light: '#E9E0CF', dark: '#2E2821', white: '#E6E6E6' } };

/** The pattern is fixed to the board. Zoomed far out, every other line is left out, so that it never crowds. */
export function rulingOf(pattern: PaperPattern, paper: Paper, area: Bounds, zoom: number): Ruling {
  const isDotted = pattern === 'dots';
  const style = isDotted ? DOTS : LINES;
  const width = style.width / zoom;
  const spacing = SPACING * 2 ** Math.max(0, Math.ceil(Math.log2(style.leastGap / (SPACING * zoom))));

  function between(min: number, max: number): number[] {
    const first = Math.ceil((min - width) / spacing);
    return Array.from({ length: Math.floor((max + width) / spacing) - first + 1 }, (_, i) => (first + i) * spacing);
  }

  return {
    isDotted,
    color: style.colors[paper],
    width,
    columns: isDotted || pattern === 'squared' ? between(area.minX, area.maxX) : [],
    rows: pattern === 'plain' ? [] : between(area.minY, area.maxY),
  };
}
