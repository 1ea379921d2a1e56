import { ZOOM_RANGE } from '@/constants';
import { visibleArea } from '@/engine';
import type { Bounds, Camera } from '@/types';
import { centerOf, distanceBetween, inflate } from '@/utils/geometry';
import { viewThrough, type Screen } from '../paint/screen';
import { squareRange } from './squares';
import { TILE_PIXELS, type Tile } from './tile';
import type { TileCache } from './tileCache';

/** What the UI thread reports about the camera. */
export type Sight = {
  readonly camera: Camera;
  /** Where an animation will end. */
  readonly heading: Camera | null;
  readonly isZooming: boolean;
  readonly isMoving: boolean;
  readonly isTouching: boolean;
};

export type Outlook = { readonly sight: Sight; readonly screen: Screen };

/** Tiles in the order they are painted: on screen, just off it, then the coarse ones that gestures fall back on. */
export type TilePlan = {
  readonly scale: number;
  /** Names the tiles on screen; while it is the same, so is the plan. */
  readonly key: string;
  readonly visible: readonly Tile[];
  readonly nearby: readonly Tile[];
  readonly backdrop: readonly Tile[];
};

// During a pinch the tiles at hand are stretched this far before others are painted.
const STRETCH_RANGE = { min: 0.7, max: 2 };
const MIDDLE_COARSENESS = 4;

const powerOfTwoBelow = (scale: number) => 2 ** Math.floor(Math.log2(scale));

/** What the screen would show if it zoomed out from here to `zoom`. */
export function areaAtZoom(camera: Camera, zoom: number, { size }: Screen): Bounds {
  const { x, y } = centerOf(visibleArea(camera, size));
  return visibleArea({ x: x - size.width / zoom / 2, y: y - size.height / zoom / 2, zoom }, size);
}

/** Powers of two, which are reused, while the zoom changes; the screen's own scale, pixel for pixel, otherwise. */
function workingScale(exact: number, isZooming: boolean, current: number | undefined): number {
  if (!isZooming) return exact;
  const stretch = exact / (current ?? Infinity);
  return current && stretch >= STRETCH_RANGE.min && stretch <= STRETCH_RANGE.max ? current : powerOfTwoBelow(exact);
}

function backdropFor(cache: TileCache, camera: Camera, screen: Screen): Tile[] {
  const overviewScale = powerOfTwoBelow(ZOOM_RANGE.min * screen.pixelRatio);
  const middleZoom = camera.zoom / MIDDLE_COARSENESS;
  const middleScale = powerOfTwoBelow(middleZoom * screen.pixelRatio);
  const widest = inflate(areaAtZoom(camera, ZOOM_RANGE.min, screen), TILE_PIXELS / overviewScale);
  const overview = cache.cover(widest, overviewScale);
  const middle = middleScale > overviewScale ? cache.cover(areaAtZoom(camera, middleZoom, screen), middleScale) : [];
  return middle.concat(overview);
}

export function planTiles(
  cache: TileCache,
  { sight, screen }: Outlook,
  previous: TilePlan | null,
  hasBackdrop: boolean,
): TilePlan {
  const camera = sight.heading ?? sight.camera;
  const { area, scale: exact } = viewThrough(camera, screen);
  const scale = workingScale(exact, sight.isZooming, previous?.scale);
  const key = [scale, sight.isZooming, ...squareRange(area, TILE_PIXELS / scale)].join();
  if (key === previous?.key) return previous;

  const center = centerOf(area);
  const centerFirst = (tiles: Tile[]) =>
    tiles
      .map((tile) => ({ tile, gap: distanceBetween(centerOf(tile.area), center) }))
      .sort((a, b) => a.gap - b.gap)
      .map(({ tile }) => tile);

  // A pinch falls back on the coarse tiles of the view that it began with.
  const heldBackdrop = sight.isZooming ? previous?.backdrop : undefined;
  const backdrop = heldBackdrop ?? (hasBackdrop ? backdropFor(cache, camera, screen) : []);
  const nearby = cache.cover(inflate(area, TILE_PIXELS / scale), scale);
  return { scale, key, visible: centerFirst(cache.cover(area, scale)), nearby, backdrop };
}
