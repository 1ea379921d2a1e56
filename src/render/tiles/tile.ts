import { ClipOp, type SkImage } from '@shopify/react-native-skia';
import type { BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { inflate, intersectionOf } from '@/utils/geometry';
import { paintInBatches, type Job } from '../paint/paintInBatches';
import type { Screen } from '../paint/screen';
import { EDGE_BLEED, touchedPixels } from '../paint/view';
import { paintPaper } from '../paper/paintPaper';

export const TILE_PIXELS = 256;

export type Tile = {
  readonly scale: number;
  readonly column: number;
  readonly row: number;
  readonly area: Bounds;
  /** Opaque, with the paper and its dots. It may be out of date. */
  image: SkImage | null;
  /** What must be painted afresh. */
  damage: Bounds | null;
  /** New items that only need painting over the image. */
  additions: BoardItem[];
  job: Job | null;
};

/** The items to show in an area, bottom first. */
export type ItemSource = (area: Bounds) => readonly BoardItem[];

export const isCurrent = (tile: Tile) => !tile.damage && !tile.job && tile.additions.length === 0;

/** Brings the image up to what was asked of the tile when the job began. */
export function* repaintTile(tile: Tile, itemsIn: ItemSource, screen: Screen, retired: SkImage[]): Job {
  const { image, additions, area, scale } = tile;
  const damage = image ? tile.damage : area;
  const view = { area, scale, paper: screen.paper };
  tile.damage = null;
  tile.additions = [];

  const items = damage
    ? itemsIn(inflate(intersectionOf(damage, inflate(area, EDGE_BLEED / scale)), (2 * EDGE_BLEED + 1) / scale))
    : additions;
  const painted = yield* paintInBatches(items, view, {
    size: { width: TILE_PIXELS, height: TILE_PIXELS },
    before(canvas) {
      if (image && !damage) return canvas.drawImage(image, 0, 0);
      paintPaper(canvas, view, screen);
    },
    // Painting inside a clip would shade edges differently, so the undamaged pixels are put back instead.
    after(canvas) {
      if (!image || !damage) return;
      canvas.clipRect(touchedPixels(damage, view), ClipOp.Difference, false);
      canvas.drawImage(image, 0, 0);
    },
  });
  if (image) retired.push(image);
  tile.image = painted;
}
