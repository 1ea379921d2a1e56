import type { Bounds, Point, Size } from '@/types';
import { centerOf, distanceBetween, inflate } from '@/utils/geometry';
import { AREA_GAP } from '../areas';
import { createMapAxis } from './mapAxis';
import { nearestOf } from './nearestInk';

// In pixels on the map.
const MARGIN = 20;
/** Blanks are shortened until an area of average size is this large. */
const WANTED_SIDE = 72;
const TAP_REACH = 24;
/** On an area this large, a tap means the spot rather than the whole. */
const DETAILED_SIDE = 150;

const longSideOf = (box: Bounds) => Math.max(box.maxX - box.minX, box.maxY - box.minY);

const distanceToBox = ({ x, y }: Point, box: Bounds) =>
  Math.hypot(Math.max(box.minX - x, 0, x - box.maxX), Math.max(box.minY - y, 0, y - box.maxY));

/** A small area with some blank round it, so that its picture does not blow a dot up to a disc. */
export const withSurroundings = (area: Bounds) => inflate(area, Math.max(0, AREA_GAP / 4 - longSideOf(area)) / 2);

/** Lays out areas and the view in `size` pixels, keeping their order left to right and top to bottom. */
export function layOutMap(areas: readonly Bounds[], view: Bounds, size: Size) {
  const usualSide = Math.max(AREA_GAP, areas.reduce((sum, area) => sum + longSideOf(area), 0) / (areas.length || 1));
  // Only the view's edges claim room: zoomed out, it is mostly blank.
  const axisOf = (start: 'minX' | 'minY', end: 'maxX' | 'maxY') =>
    createMapAxis([
      ...areas.map((area) => ({ min: area[start], max: area[end] })),
      ...[view[start], view[end]].map((edge) => ({ min: edge, max: edge })),
    ]);
  const axes = [axisOf('minX', 'maxX'), axisOf('minY', 'maxY')];

  function withBlanksOf(longest: number) {
    const [across, down] = axes.map((shortenedTo) => shortenedTo(longest));
    const scale = Math.min((size.width - 2 * MARGIN) / across.length, (size.height - 2 * MARGIN) / down.length);
    return { across, down, scale };
  }

  const whole = withBlanksOf(Infinity);
  let chosen = whole;
  let blank = Math.max(whole.across.length, whole.down.length);
  while (areas.length > 0 && chosen.scale * usualSide < WANTED_SIDE && blank > usualSide / 2) {
    blank = Math.max(blank, usualSide) / 2;
    chosen = withBlanksOf(blank);
  }

  const { across, down, scale } = chosen;
  const left = (size.width - across.length * scale) / 2;
  const top = (size.height - down.length * scale) / 2;
  const place = (box: Bounds): Bounds => ({
    minX: left + across.toMap(box.minX) * scale,
    minY: top + down.toMap(box.minY) * scale,
    maxX: left + across.toMap(box.maxX) * scale,
    maxY: top + down.toMap(box.maxY) * scale,
  });
  const placed = areas.map((area) => ({ area, box: place(area) }));

  return {
    placed,
    place,

    /** What a tap on the map means: an area as a whole, or else a spot on the board. */
    targetAt(tap: Point): Bounds | Point {
      const inReach = placed.filter(({ box }) => distanceToBox(tap, box) <= TAP_REACH);
      const wholes = inReach.filter(({ box }) => longSideOf(box) < DETAILED_SIDE || distanceToBox(tap, box) > 0);
      const nearest = nearestOf(wholes, ({ box }) => distanceToBox(tap, box) + distanceBetween(tap, centerOf(box)) / 8);
      return nearest?.area ?? { x: across.toBoard((tap.x - left) / scale), y: down.toBoard((tap.y - top) / scale) };
    },
  };
}
