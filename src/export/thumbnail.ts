import type { BoardItem } from '@/model';
import { boardDrawing, type Framing } from '@/render/snapshot';
import type { Bounds, Paper } from '@/types';
import { centerOf, clamp, intersectionOf, overlaps, unionOf } from '@/utils/geometry';
import { centerOn, scaleToFit, sizeOf } from './framing';

const SIZE = { width: 480, height: 360 };
const ROOM = { width: 432, height: 312 };
const LARGEST_SCALE = 2;

/** Below the first scale, writing is a grey blur; a larger board shows a part of itself at the second. */
const SMALLEST_SCALE = 0.12;
const DETAIL_SCALE = 0.3;

/** What can be seen at the detail scale around the newest item, kept within the content. */
function aroundLatestWork(items: readonly BoardItem[], content: Bounds): Bounds {
  const latest = items.reduce((a, b) => (b.z > a.z ? b : a));
  const focus = centerOf(latest);
  const halfWidth = Math.min(ROOM.width / DETAIL_SCALE, sizeOf(content).width) / 2;
  const halfHeight = Math.min(ROOM.height / DETAIL_SCALE, sizeOf(content).height) / 2;
  const x = clamp(focus.x, content.minX + halfWidth, content.maxX - halfWidth);
  const y = clamp(focus.y, content.minY + halfHeight, content.maxY - halfHeight);
  const window = { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
  const seen = items.filter((item) => overlaps(item, window)).map((item) => intersectionOf(item, window));
  return unionOf([latest, ...seen]) ?? latest;
}

export function frameThumbnail(items: readonly BoardItem[]): Framing {
  const content = unionOf(items);
  if (!content) return { origin: { x: 0, y: 0 }, scale: 1, size: SIZE };
  const shown = scaleToFit(content, ROOM) >= SMALLEST_SCALE ? content : aroundLatestWork(items, content);
  return centerOn(shown, Math.min(LARGEST_SCALE, scaleToFit(shown, ROOM)), SIZE);
}

export function thumbnailDrawing(items: readonly BoardItem[], paper: Paper) {
  return boardDrawing(items, { ...frameThumbnail(items), isOverview: true }, paper);
}
