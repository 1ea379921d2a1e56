import { BlendMode, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import type { Bounds } from '@/types';
import { intersectionOf, overlaps } from '@/utils/geometry';
import { recordPicture, type Sheet } from '../paint/sheet';
import { pixelRect, type PaintView } from '../paint/view';
import type { Tile } from './tile';

// Shrinking a finer tile looks better than stretching a coarser one.
const STRETCH_PENALTY = 2;

function mismatch(tile: Tile, scale: number): number {
  const octaves = Math.log2(tile.scale / scale);
  return octaves >= 0 ? octaves : -octaves * STRETCH_PENALTY;
}

/** Adds to `rest` what is left of `hole` once `filled`, which lies inside it, is taken out. */
function addRemainder(rest: Bounds[], hole: Bounds, filled: Bounds) {
  if (filled.minY > hole.minY) rest.push({ ...hole, maxY: filled.minY });
  if (filled.maxY < hole.maxY) rest.push({ ...hole, minY: filled.maxY });
  if (filled.minX > hole.minX) rest.push({ ...filled, minX: hole.minX, maxX: filled.minX });
  if (filled.maxX < hole.maxX) rest.push({ ...filled, minX: filled.maxX, maxX: hole.maxX });
}

/**
 * Records `region` from the best tile at hand for each part of it, drawing no pixel twice. With `isZoomSteady`,
 * tiles of the view's own scale are copied rather than filtered.
 */
export function composeTiles(tiles: readonly Tile[], region: Bounds, view: PaintView, isZoomSteady: boolean): Sheet {
  const bestFirst = tiles
    .filter((tile) => tile.image && overlaps(tile.area, region))
    .map((tile) => ({ tile, rank: mismatch(tile, view.scale) }))
    .sort((a, b) => a.rank - b.rank || a.tile.area.minY - b.tile.area.minY || a.tile.area.minX - b.tile.area.minX);
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.Src);

  const picture = recordPicture((canvas) => {
    let holes = [region];
    for (const { tile } of bestFirst) {
      const rest: Bounds[] = [];
      for (const hole of holes) {
        if (!tile.image || !overlaps(hole, tile.area)) {
          rest.push(hole);
          continue;
        }
        const part = intersectionOf(hole, tile.area);
        canvas.drawImageRectOptions(
          tile.image,
          pixelRect(part, tile),
          pixelRect(part, view),
          isZoomSteady && tile.scale === view.scale ? FilterMode.Nearest : FilterMode.Linear,
          MipmapMode.None,
          paint,
        );
        addRemainder(rest, hole, part);
      }
      holes = rest;
    }
  });
  paint.dispose();
  return { picture, view };
}
