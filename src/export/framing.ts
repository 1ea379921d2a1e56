import type { Framing } from '@/render/snapshot';
import type { Bounds, Size } from '@/types';
import { centerOf } from '@/utils/geometry';

export const PNG_SIDE_LIMIT = 8192;
const PADDING = 32;
const PREVIEW_ROOM = { width: 720, height: 600 };
/** Keeps a side that comes to a whole number of pixels from being rounded up past it. */
const ROUNDING_SLACK = 1e-6;

export function sizeOf({ minX, minY, maxX, maxY }: Bounds): Size {
  return { width: maxX - minX, height: maxY - minY };
}

/** The largest scale at which `content` fits into `room`. */
export function scaleToFit(content: Bounds, room: Size) {
  const { width, height } = sizeOf(content);
  return Math.min(room.width / width, room.height / height);
}

/** An image of `size` pixels with `content` in its middle. */
export function centerOn(content: Bounds, scale: number, size: Size): Framing {
  const { x, y } = centerOf(content);
  return { origin: { x: x - size.width / 2 / scale, y: y - size.height / 2 / scale }, scale, size };
}

/** An image of `content` and `padding` pixels around it. */
export function cropTo(content: Bounds, scale: number, padding: number): Framing {
  const { width, height } = sizeOf(content);
  const pixels = (units: number) => Math.ceil(units * scale + 2 * padding - ROUNDING_SLACK);
  return centerOn(content, scale, { width: pixels(width), height: pixels(height) });
}

/** The padding grows with the scale, but stays 32 px when the cap takes the scale below 1×. */
export function framePng(content: Bounds, wantedScale: number): Framing {
  const { width, height } = sizeOf(content);
  const longest = Math.max(width, height);
  const fitsAtOne = longest + 2 * PADDING <= PNG_SIDE_LIMIT;
  const largest = fitsAtOne ? PNG_SIDE_LIMIT / (longest + 2 * PADDING) : (PNG_SIDE_LIMIT - 2 * PADDING) / longest;
  const scale = Math.min(wantedScale, largest);
  return cropTo(content, scale, PADDING * Math.max(1, scale));
}

/** The scale to offer when memory has run out at `scale`: one that needs about half as much, or less. */
export function lowerScale(scale: number) {
  return [2, 1].find((whole) => whole <= scale * 0.75) ?? scale / 2;
}

/** The same view in an image that is sharp in the export sheet. */
export function asPreview<View extends Framing>(view: View): View {
  const { scale, size } = view;
  const factor = Math.min(PREVIEW_ROOM.width / size.width, PREVIEW_ROOM.height / size.height);
  const pixels = (side: number) => Math.max(1, Math.round(side * factor));
  return {
    ...view,
    scale: scale * factor,
    size: { width: pixels(size.width), height: pixels(size.height) },
    isOverview: true,
  };
}
