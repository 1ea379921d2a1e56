import { ClipOp, type SkImage } from '@shopify/react-native-skia';
import type { BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { containsBounds, inflate, intersectionOf, overlaps } from '@/utils/geometry';
import type { Work } from '@/utils/tasks';
import { copyImage } from '../paint/copyImage';
import { createSurface } from '../paint/createSurface';
import { viewOf, type Screen } from '../paint/screen';
import { touchedPixels } from '../paint/view';
import { paintPaper } from '../paper/paintPaper';
import { paintInBatches, type Artwork, type ItemSource } from './artwork';
import { FAR_ZOOM, type FarCells } from './farCells';
import type { Square } from './squares';

export const TILE_PIXELS = 256;

export type Tile = Square & {
  readonly scale: number;
  /** It may be out of date. */
  image: SkImage | null;
  /** What must be painted afresh. */
  damage: Bounds | null;
  /** New items that only need painting over the image. */
  additions: BoardItem[];
  job: Work | null;
  /** It has no image, and had no ink when it was last looked at. */
  isBlank: boolean;
};

/** What all of a board's layers share. */
export type Workshop = {
  /** Takes an image that has been replaced, which the stage may show until the next delivery. */
  retire(image: SkImage): void;
  onOutOfMemory(): void;
};

export type Easel = { readonly artwork: Artwork; readonly farCells: FarCells; readonly workshop: Workshop };

export const isCurrent = (tile: Tile) => !tile.damage && !tile.job && tile.additions.length === 0;

/** Brings the image up to what was asked of the tile when the job began. Without memory, the tile stays due. */
export function* repaintTile(tile: Tile, screen: Screen, { artwork, farCells, workshop }: Easel): Work {
  const { image, additions, area, scale } = tile;
  const bleed = artwork.bleed / scale;
  const surface = createSurface(TILE_PIXELS, TILE_PIXELS);
  if (!surface) return workshop.onOutOfMemory();

  const damage = image ? tile.damage : area;
  const isWhole = !!damage && containsBounds(damage, area);
  const nearDamage = intersectionOf(damage ?? area, inflate(area, bleed));
  const part = inflate(nearDamage, isWhole ? bleed : 2 * bleed + 1 / scale);
  const itemsIn: ItemSource = damage ? artwork.itemsIn : (within) => additions.filter((item) => overlaps(item, within));
  const view = viewOf(area, scale, screen);
  tile.damage = null;
  tile.additions = [];
  tile.isBlank = false;

  try {
    const canvas = surface.getCanvas();
    if (image && !damage) copyImage(canvas, image);
    else if (!artwork.sheer) paintPaper(canvas, view, screen);

    if (scale > FAR_ZOOM * screen.pixelRatio) yield* paintInBatches(canvas, itemsIn(part), view, artwork);
    else yield* farCells.paint(canvas, view, screen, part, itemsIn);

    // Painting inside a clip would shade edges differently, so the undamaged pixels are put back instead.
    if (image && damage && !isWhole) {
      canvas.clipRect(touchedPixels(nearDamage, view), ClipOp.Difference, false);
      copyImage(canvas, image);
    }
    tile.image = surface.makeImageSnapshot();
    if (image) workshop.retire(image);
  } finally {
    surface.dispose();
  }
}
