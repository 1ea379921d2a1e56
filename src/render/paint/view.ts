import type { Bounds, Paper } from '@/types';

/** `area` is the part of the board being painted; its top left is pixel (0, 0) and a unit is `scale` pixels. */
export type PaintView = {
  readonly area: Bounds;
  readonly scale: number;
  readonly paper: Paper;
  /** On a screen that is zoomed far out, fine lines are painted the quick way, and never fade. */
  readonly isDistant?: boolean;
  /** Fine ink of at most this many units is too small to show its form, and is painted from its box. */
  readonly speckSize?: number;
};

/** Only a board with more items than this has specks. A smaller one is quick enough to paint in its true forms. */
export const CROWDED_BOARD = 15_000;

/** How far, in pixels, a painted curve may stray from the true one. */
export const CURVE_TOLERANCE = 0.2;

/** How far antialiasing reaches past a shape, in pixels. */
export const EDGE_BLEED = 2;

export function pixelRect(bounds: Bounds, { area, scale }: Pick<PaintView, 'area' | 'scale'>) {
  return {
    x: (bounds.minX - area.minX) * scale,
    y: (bounds.minY - area.minY) * scale,
    width: (bounds.maxX - bounds.minX) * scale,
    height: (bounds.maxY - bounds.minY) * scale,
  };
}

/** The whole pixels that `bounds` can touch. */
export function touchedPixels(bounds: Bounds, view: PaintView) {
  const rect = pixelRect(bounds, view);
  const x = Math.floor(rect.x - EDGE_BLEED);
  const y = Math.floor(rect.y - EDGE_BLEED);
  return {
    x,
    y,
    width: Math.ceil(rect.x + rect.width + EDGE_BLEED) - x,
    height: Math.ceil(rect.y + rect.height + EDGE_BLEED) - y,
  };
}
