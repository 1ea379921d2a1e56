import type { BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { inflate, overlaps, unionOf } from '@/utils/geometry';
import { EDGE_BLEED } from '../paint/view';
import { squaresOver, type Square } from './squares';
import { isCurrent, TILE_PIXELS, type Tile, type Workshop } from './tile';

export type TileCache = ReturnType<typeof createTileCache>;

export function createTileCache({ retire }: Workshop) {
  // In order of last use, oldest first.
  const tiles = new Map<string, Tile>();

  function tileAt(scale: number, { column, row, area }: Square): Tile {
    const key = `${scale} ${column} ${row}`;
    const tile = tiles.get(key) ?? {
      scale,
      column,
      row,
      area,
      image: null,
      damage: area,
      additions: [],
      job: null,
      isBlank: false,
    };
    tiles.delete(key);
    tiles.set(key, tile);
    return tile;
  }

  function drop(tile: Tile, key: string) {
    tile.job?.return();
    if (tile.image) retire(tile.image);
    tiles.delete(key);
  }

  function forEachTouched<Box extends Bounds>(boxes: readonly Box[], visit: (tile: Tile, touching: Box[]) => void) {
    const all = unionOf(boxes);
    if (!all) return;
    tiles.forEach((tile) => {
      const reach = inflate(tile.area, EDGE_BLEED / tile.scale);
      const touching = overlaps(all, reach) ? boxes.filter((box) => overlaps(box, reach)) : [];
      if (touching.length > 0) visit(tile, touching);
    });
  }

  function spoil(tile: Tile, patches: readonly Bounds[]) {
    tile.damage = unionOf(patches.concat(tile.additions, tile.damage ?? []));
    tile.additions = [];
    tile.isBlank = false;
  }

  return {
    all: () => Array.from(tiles.values()),
    /** The tiles of one scale that cover `area`, made blank where they are new. */
    cover: (area: Bounds, scale: number) =>
      squaresOver(area, TILE_PIXELS / scale).map((square) => tileAt(scale, square)),
    spoil: (patches: readonly Bounds[]) => forEachTouched(patches, spoil),
    dispose: () => tiles.forEach(drop),

    spoilAll(): void {
      tiles.forEach((tile) => {
        tile.job?.return();
        tile.job = null;
        spoil(tile, [tile.area]);
      });
    },

    /** Items that come on top spare a tile from repainting what lies beneath. */
    add(items: readonly BoardItem[]): void {
      forEachTouched(items, (tile, touching) => {
        if (tile.damage || tile.job) spoil(tile, touching);
        else tile.additions = tile.additions.concat(touching);
      });
    },

    /** Drops every other tile that is out of date, and the oldest beyond `spare`. */
    retain(wanted: ReadonlySet<Tile>, spare: number): void {
      tiles.forEach((tile, key) => {
        if (!wanted.has(tile) && (!isCurrent(tile) || tiles.size > wanted.size + spare)) drop(tile, key);
      });
    },
  };
}
