import { BlendMode } from '@shopify/react-native-skia';
import { ZOOM_RANGE } from '@/constants';
import { byDepth } from '@/engine';
import type { BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { inflate } from '@/utils/geometry';
import type { Work } from '@/utils/tasks';
import { looksAlike } from '../paint/screen';
import type { Artwork } from './artwork';
import { createFarCells } from './farCells';
import { patchesOver } from './squares';
import { isCurrent, repaintTile, TILE_PIXELS, type Tile, type Workshop } from './tile';
import { createTileCache } from './tileCache';
import { areaAtZoom, planTiles, type Outlook, type TilePlan } from './tilePlan';
import { recordLevel, scalesAtHand, type TileSheet } from './tileSheets';

const OPAQUE = { alpha: 1, blend: BlendMode.Src };

export type TileLayer = ReturnType<typeof createTileLayer>;

const lacksInk = (tile: Tile) => !tile.isBlank && !isCurrent(tile);
const tilesOf = ({ nearby, backdrop }: TilePlan) => nearby.concat(backdrop);

/** Keeps an artwork painted around the view: decides which tile to paint next, and records what there is to show. */
export function createTileLayer(artwork: Artwork, initial: Outlook, workshop: Workshop) {
  const { sheer } = artwork;
  const cache = createTileCache(workshop);
  const farCells = createFarCells(artwork);
  let { sight, screen } = initial;
  let plan = planTiles(cache, initial, null, !sheer);
  // Sheer tiles of two scales would show through each other, so the last that were sharp stay up until these are.
  let lastSharp = plan;
  let news: 'none' | 'offScreen' | 'onScreen' = 'none';
  let begun: Tile | undefined;

  // Paper alone is worth a tile only at the view's own scale.
  const isDue = sheer ? lacksInk : (tile: Tile) => !isCurrent(tile);
  const isSharp = () => !plan.visible.some(isDue);

  function nextTile(): Tile | undefined {
    const onScreen = plan.visible.find(isDue);
    // Off-screen work waits for the tool to lift or the zoom to settle; a pan needs the tiles just ahead of it.
    if (onScreen || sight.isZooming || (sight.isTouching && !sight.isMoving)) return onScreen;
    return plan.nearby.find(isDue) ?? (sight.isMoving ? undefined : plan.backdrop.find(lacksInk));
  }

  function* bringUpToDate(tile: Tile): Work {
    tile.isBlank = !tile.image && !artwork.hasItemIn(inflate(tile.area, artwork.bleed / tile.scale));
    const needsPaper = !sheer && tile.scale === plan.scale;
    if (needsPaper || !tile.isBlank) yield* repaintTile(tile, screen, { artwork, farCells, workshop });
  }

  /** Marks where items came or went. */
  function spoil(boxes: readonly Bounds[]) {
    const patches = patchesOver(boxes);
    farCells.forget(patches);
    cache.spoil(patches);
    begun = undefined;
  }

  return {
    spoil,
    isSharp,
    hasWork: () => nextTile() !== undefined,
    /** Whether anything has changed since the last recording, and whether it shows. */
    news: () => news,

    /** For a few items that came on top of all others. */
    add(items: readonly BoardItem[]): void {
      farCells.forget(items);
      cache.add([...items].sort(byDepth));
      begun = undefined;
    },

    look(next: Outlook): void {
      if (!looksAlike(screen, next.screen)) {
        cache.spoilAll();
        farCells.clear();
      }
      const before = plan;
      const hasLanded = !!sight.heading && !next.sight.heading;
      ({ sight, screen } = next);
      plan = planTiles(cache, next, plan, !sheer);
      begun = undefined;
      if (plan.scale !== before.scale || hasLanded) news = 'onScreen';
      else if (plan !== before && news === 'none') news = sight.isMoving ? 'offScreen' : 'onScreen';
    },

    /** Paints for a millisecond or two. False when there was nothing to paint, or the screen has just become sharp. */
    step(): boolean {
      const tile = (begun ??= nextTile());
      if (!tile) return false;
      tile.job ??= bringUpToDate(tile);
      if (!tile.job.next().done) return true;
      tile.job = null;
      begun = undefined;
      const isOnScreen = plan.visible.includes(tile);
      if (news !== 'onScreen') news = isOnScreen ? 'onScreen' : 'offScreen';
      return !isOnScreen || !isSharp();
    },

    record(): TileSheet[] {
      news = 'none';
      if (!sheer || isSharp()) lastSharp = plan;
      // One more screenful is kept, for panning or zooming back.
      cache.retain(new Set(tilesOf(plan).concat(lastSharp.nearby)), sheer ? 0 : plan.visible.length);
      // Reaches as far as the camera could get before the next recording.
      const margin = (2 * TILE_PIXELS) / (ZOOM_RANGE.min * screen.pixelRatio);
      const region = inflate(areaAtZoom(sight.camera, ZOOM_RANGE.min, screen), margin);
      const tiles = cache.all();
      const scales = sheer
        ? [lastSharp.scale]
        : scalesAtHand(tiles, sight.heading ? sight.camera.zoom * screen.pixelRatio : plan.scale);
      return scales.map((scale) => recordLevel(tiles, scale, region, sheer ?? OPAQUE));
    },

    dispose(): void {
      cache.dispose();
      farCells.clear();
    },
  };
}
