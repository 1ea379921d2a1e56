import type { BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { inflate, overlaps, unionOf } from '@/utils/geometry';
import { EDGE_BLEED } from '../paint/view';
import { isCurrent, TILE_PIXELS, type Tile } from './tile';

// Tiles kept beyond those in use, for panning or zooming back: 24 MB.
const SPARE_TILES = 96;

export type TileCache = ReturnType<typeof createTileCache>;

function disposeTile(tile: Tile) {
  tile.job?.return();
  tile.image?.dispose();
}

export function createTileCache() {
  // In order of last use, oldest first.
  const tiles = new Map<string, Tile>();

  function tileAt(scale: number, column: number, row: number): Tile {
    const key = `${scale} ${column} ${row}`;
    const span = TILE_PIXELS / scale;
    const area = { minX: column * span, minY: row * span, maxX: (column + 1) * span, maxY: (row + 1) * span };
    const tile = tiles.get(key) ?? { scale, column, row, area, image: null, damage: area, additions: [], job: null };
    tiles.delete(key);
    tiles.set(key, tile);
    return tile;
  }

  return {
    all: () => [...tiles.values()],

    /** The tiles of one scale that cover `area`, made blank where they are new. */
    cover(area: Bounds, scale: number): Tile[] {
      const span = TILE_PIXELS / scale;
      const covering: Tile[] = [];
      for (let row = Math.floor(area.minY / span); row * span < area.maxY; row++) {
        for (let column = Math.floor(area.minX / span); column * span < area.maxX; column++) {
          covering.push(tileAt(scale, column, row));
        }
      }
      return covering;
    },

    /** Marks where items came or went. Those that came on top spare a tile from repainting what lies beneath. */
    mark(items: readonly BoardItem[], areOnTop: boolean): void {
      const all = unionOf(items);
      for (const tile of tiles.values()) {
        const reach = inflate(tile.area, EDGE_BLEED / tile.scale);
        const touching = all && overlaps(all, reach) ? items.filter((item) => overlaps(item, reach)) : [];
        if (touching.length === 0) continue;
        const pending = tile.additions.concat(touching);
        const isAddition = areOnTop && !tile.damage;
        tile.additions = isAddition ? pending : [];
        if (!isAddition) tile.damage = unionOf(tile.damage ? [tile.damage, ...pending] : pending);
      }
    },

    markAll(): void {
      for (const tile of tiles.values()) tile.damage = tile.area;
    },

    /** Drops every other tile that is out of date, and the oldest beyond the spare room. */
    retain(wanted: ReadonlySet<Tile>): void {
      for (const [key, tile] of tiles) {
        if (wanted.has(tile) || (isCurrent(tile) && tiles.size <= wanted.size + SPARE_TILES)) continue;
        disposeTile(tile);
        tiles.delete(key);
      }
    },

    dispose(): void {
      tiles.forEach(disposeTile);
      tiles.clear();
    },
  };
}
