import { DEFAULT_FONT_SIZE } from '@/constants';
import { areaOf, type Page } from '@/render/snapshot';
import type { Bounds } from '@/types';
import { inflate } from '@/utils/geometry';
import { centerOn, scaleToFit } from '../framing';

// Lengths on paper are in points, and a scale is points to a unit of the board.

export const A4 = { width: 595, height: 842 };
export const MARGIN = 36;
export const ROOM = { short: A4.width - 2 * MARGIN, long: A4.height - 2 * MARGIN };

/** In units: the most that a page covers, unless it holds one sparse drawing. */
export const PAGE_SPAN = 2000;
/** The size at which a browser prints a pixel. Small work is not blown up past it. */
export const NATURAL_SCALE = 0.75;
export const LEGIBLE_POINTS = 9;

/** The scale at which text is legible. Text that was made smaller than the default may print smaller. */
export const legibleScaleOf = (fontSize: number) => LEGIBLE_POINTS / Math.max(DEFAULT_FONT_SIZE, fontSize);

const uprightScale = (content: Bounds) => scaleToFit(content, { width: ROOM.short, height: ROOM.long });

/** The largest scale at which the content fits a page, upright or sideways. */
export const pageScaleOf = (content: Bounds) =>
  Math.max(uprightScale(content), scaleToFit(content, { width: ROOM.long, height: ROOM.short }));

export const spanOf = ({ minX, minY, maxX, maxY }: Bounds) => Math.max(maxX - minX, maxY - minY);

/** The content in the middle of a page, which is upright unless only a sideways one gives the scale. */
export function centerOnA4(content: Bounds, scale: number) {
  return centerOn(content, scale, uprightScale(content) >= scale ? A4 : { width: A4.height, height: A4.width });
}

/** The content at the head of a page. Glyphs that hang out of their boxes may reach into the margin. */
export function hangOnA4(content: Bounds): Omit<Page, 'items' | 'footer'> {
  const { origin, scale, size } = centerOnA4(content, Math.min(NATURAL_SCALE, pageScaleOf(content)));
  const framing = { origin: { x: origin.x, y: content.minY - MARGIN / scale }, scale, size };
  return { ...framing, clip: inflate(areaOf(framing), (-0.75 * MARGIN) / scale) };
}
