import { BlendMode, type SkImage } from '@shopify/react-native-skia';
import { ZOOM_RANGE } from '@/constants';
import { inflate } from '@/utils/geometry';
import type { Screen } from '../paint/screen';
import { isCurrent, repaintTile, TILE_PIXELS, type ItemSource, type Tile } from './tile';
import { createTileCache } from './tileCache';
import { areaAtZoom, planTiles, type Sight, type TilePlan } from './tilePlan';
import { recordLevel, scalesAtHand, type TileSheet } from './tileSheets';

const isZoomSteady = ({ isZooming, heading }: Sight) => !isZooming && !heading;

/** The settled ink: decides which tile to paint next, and records what there is to show. */
export function createTileLayer(itemsIn: ItemSource, initialSight: Sight, initialScreen: Screen, retired: SkImage[]) {
  const cache = createTileCache();
  let sight = initialSight;
  let screen = initialScreen;
  let plan: TilePlan = planTiles(cache, sight, screen, null);
  let news: 'none' | 'offScreen' | 'onScreen' = 'onScreen';

  const dropUnwanted = () => cache.retain(new Set([...plan.visible, ...plan.nearby, ...plan.backdrop]));

  function nextTile(): Tile | undefined {
    const isDue = (tile: Tile) => !isCurrent(tile);
    const onScreen = plan.visible.find(isDue);
    // Off-screen work waits for the tool to lift or the zoom to settle; a pan needs the tiles just ahead of it.
    if (onScreen || sight.isZooming || (sight.isTouching && !sight.isMoving)) return onScreen;
    return plan.nearby.find(isDue) ?? (sight.isMoving ? undefined : plan.backdrop.find(isDue));
  }

  return {
    mark: cache.mark,
    dispose: cache.dispose,
    isSharp: () => plan.visible.every(isCurrent),
    hasWork: () => nextTile() !== undefined,
    /** Whether anything has changed since the last recording, and whether it shows. */
    news: () => news,

    look(nextSight: Sight, nextScreen: Screen): void {
      if (nextScreen.paper !== screen.paper || nextScreen.pixelRatio !== screen.pixelRatio) cache.markAll();
      const before = plan;
      const hasZoomed =
        isZoomSteady(nextSight) !== isZoomSteady(sight) ||
        (isZoomSteady(sight) && nextSight.camera.zoom !== sight.camera.zoom);
      sight = nextSight;
      screen = nextScreen;
      plan = planTiles(cache, sight, screen, plan);
      if (hasZoomed || plan.scale !== before.scale) news = 'onScreen';
      else if (plan.backdrop[0] !== before.backdrop[0] && news === 'none') news = 'offScreen';
    },

    /** Paints for a few milliseconds at most. False when there was nothing to paint. */
    step(): boolean {
      const tile = nextTile();
      if (!tile) return false;
      tile.job ??= repaintTile(tile, itemsIn, screen, retired);
      if (!tile.job.next().done) return true;
      tile.job = null;
      if (news !== 'onScreen') news = plan.visible.includes(tile) ? 'onScreen' : 'offScreen';
      return true;
    },

    record(): TileSheet[] {
      news = 'none';
      dropUnwanted();
      // Reaches as far as the camera could get before the next recording.
      const margin = (2 * TILE_PIXELS) / (ZOOM_RANGE.min * screen.pixelRatio);
      const region = inflate(areaAtZoom(sight.camera, ZOOM_RANGE.min, screen), margin);
      const all = cache.all();
      return scalesAtHand(all, sight.camera.zoom * screen.pixelRatio).map((scale) =>
        recordLevel(all, scale, region, { alpha: 1, blend: BlendMode.Src }),
      );
    },
  };
}
