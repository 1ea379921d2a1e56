import { isStroke, type BoardItem } from '@/model';
import type { Bounds, Point } from '@/types';
import { boundsOfFrame, centerOf, distanceBetween, joinBounds, shiftBounds, unionOf } from '@/utils/geometry';
import type { Scene } from '../scene/scene';
import type { Mark } from '../tools/display';
import { isNode } from './nodes';

// In screen pixels.
const PULL = 6;
const OVERHANG = 12;
/** With more in view, every spot would be in line with something. */
const MOST_NEIGHBOURS = 40;

type Stops = (box: Bounds) => number[];

// The middle comes first, so that it wins between boxes of one size.
const stopsAcross: Stops = ({ minX, maxX }) => [(minX + maxX) / 2, minX, maxX];
const stopsDown: Stops = ({ minY, maxY }) => [(minY + maxY) / 2, minY, maxY];

function nearestAlignment(box: Bounds, neighbours: readonly Bounds[], stopsOf: Stops, reach: number) {
  const own = stopsOf(box);
  let best: { offset: number; at: number; neighbour: Bounds } | null = null;
  for (const neighbour of neighbours) {
    const theirs = stopsOf(neighbour);
    for (let i = 0; i < own.length; i++) {
      for (let j = 0; j < theirs.length; j++) {
        const offset = theirs[j] - own[i];
        const isNearer: boolean = Math.abs(offset) < (best ? Math.abs(best.offset) - 0.01 : reach);
        if (isNearer && (i === 0) === (j === 0)) best = { offset, at: theirs[j], neighbour };
      }
    }
  }
  return best;
}

/** Pulls a move so that the items line up with their neighbours in view. Null for handwriting, which never snaps. */
export function createGuides(scene: Scene, items: readonly BoardItem[], visible: Bounds, zoom: number) {
  const frame = items.some(isStroke) ? null : unionOf(items.filter(isNode).map(boundsOfFrame));
  if (!frame) return null;
  const moving = new Set(items);
  const neighbours = scene
    .query(visible)
    .filter(isNode)
    .filter((node) => !moving.has(node))
    .map((node) => ({ box: boundsOfFrame(node), gap: distanceBetween(centerOf(node), centerOf(frame)) }))
    .sort((a, b) => a.gap - b.gap)
    .slice(0, MOST_NEIGHBOURS)
    .map(({ box }) => box);

  return (wanted: Point): { by: Point; marks: Mark[] } => {
    const [across, down] = [stopsAcross, stopsDown].map((stopsOf) =>
      nearestAlignment(shiftBounds(frame, wanted), neighbours, stopsOf, PULL / zoom),
    );
    const by = { x: wanted.x + (across?.offset ?? 0), y: wanted.y + (down?.offset ?? 0) };
    const spanWith = (neighbour: Bounds) => joinBounds(shiftBounds(frame, by), neighbour);
    const extra = OVERHANG / zoom;
    const marks: Mark[] = [];
    if (across) {
      const { minY, maxY } = spanWith(across.neighbour);
      marks.push({ type: 'guide', points: [across.at, minY - extra, across.at, maxY + extra] });
    }
    if (down) {
      const { minX, maxX } = spanWith(down.neighbour);
      marks.push({ type: 'guide', points: [minX - extra, down.at, maxX + extra, down.at] });
    }
    return { by, marks };
  };
}
