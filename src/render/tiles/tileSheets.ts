import type { Bounds } from '@/types';
import { centerOf, overlaps } from '@/utils/geometry';
import type { PaintView } from '../paint/view';
import { recordCels, type Recording } from '../present/recording';
import { windowOn, type Cel, type Laying, type Sheet } from '../present/sheet';
import { TILE_PIXELS, type Tile } from './tile';

/** The tiles of one scale. `spots` holds the x and y of each. */
export type TileSheet<Kind = Recording> = Sheet<Kind> & { readonly spots: readonly number[] };

// Shrinking a finer tile looks better than stretching a coarser one.
const STRETCH_PENALTY = 2;
// A sheet's origin stays near the view, for float32's sake, and moves only in steps of this many tiles.
const ORIGIN_STEP = 16;

function mismatch(tileScale: number, viewScale: number): number {
  const octaves = Math.log2(tileScale / viewScale);
  return octaves >= 0 ? octaves : -octaves * STRETCH_PENALTY;
}

export function recordLevel(tiles: readonly Tile[], scale: number, region: Bounds, laying: Laying): TileSheet {
  const center = centerOf(region);
  const originAt = (at: number) => Math.round((at * scale) / TILE_PIXELS / ORIGIN_STEP) * ORIGIN_STEP * TILE_PIXELS;
  const [left, top] = [originAt(center.x), originAt(center.y)];
  const cels: Cel[] = [];
  const spots: number[] = [];
  tiles.forEach((tile) => {
    if (tile.scale !== scale || !tile.image || !overlaps(tile.area, region)) return;
    const cel = {
      image: tile.image,
      x: tile.column * TILE_PIXELS - left,
      y: tile.row * TILE_PIXELS - top,
      side: TILE_PIXELS,
    };
    cels.push(cel);
    spots.push(cel.x, cel.y);
  });
  return { anchor: { x: left / scale, y: top / scale, scale }, recording: recordCels(cels, laying), spots };
}

/** The scales at which there is anything to show, the best for the view first. */
export function scalesAtHand(tiles: readonly Tile[], viewScale: number): number[] {
  const scales = new Set(tiles.filter((tile) => tile.image).map((tile) => tile.scale));
  return [...scales].sort((a, b) => mismatch(a, viewScale) - mismatch(b, viewScale));
}

/** Of sheets that come best first, those that show, bottom first. Nothing is needed beneath one that fills the view. */
export function levelsInView<Kind>(sheets: readonly TileSheet<Kind>[], view: PaintView): Sheet<Kind>[] {
  'worklet';
  const shown: Sheet<Kind>[] = [];
  for (const sheet of sheets) {
    const { spots } = sheet;
    const { minX, minY, maxX, maxY } = windowOn(sheet.anchor, view);
    let count = 0;
    for (let i = 0; i < spots.length; i += 2) {
      const isAcross = spots[i] < maxX && spots[i] + TILE_PIXELS > minX;
      if (isAcross && spots[i + 1] < maxY && spots[i + 1] + TILE_PIXELS > minY) count++;
    }
    if (count > 0) shown.unshift(sheet);
    const columns = Math.ceil(maxX / TILE_PIXELS) - Math.floor(minX / TILE_PIXELS);
    const rows = Math.ceil(maxY / TILE_PIXELS) - Math.floor(minY / TILE_PIXELS);
    if (count === columns * rows) break;
  }
  return shown;
}
