import { ClipOp, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { ZOOM_RANGE } from '@/constants';
import type { BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { containsBounds, inflate, intersectionOf, overlaps, unionOf } from '@/utils/geometry';
import type { Work } from '@/utils/tasks';
import { weightOf } from '../paint/batches';
import { recordInSteps } from '../paint/recordPicture';
import { viewOf, type Screen } from '../paint/screen';
import { CROWDED_BOARD, pixelRect, type PaintView } from '../paint/view';
import { paintInBatches, type Artwork, type ItemSource } from './artwork';
import { squaresOver } from './squares';

/** Up to this zoom, tiles are painted cell by cell. */
export const FAR_ZOOM = 2 * ZOOM_RANGE.min;

const CELL_UNITS = 512;
const CELL_ZOOM = (ZOOM_RANGE.min + FAR_ZOOM) / 2;
// The coarsest tiles have up to half the scale of the smallest zoom.
const COARSEST_ZOOM = ZOOM_RANGE.min / 2;
// So a speck is always under three screen pixels across.
const SPECKS = { underZoom: 0.125, size: 24 };
// In characters of packed points, of which a picture takes about half as many bytes.
const WEIGHT = { leastOfCell: 4000, mostOfAll: 30e6 };

type Kept = { readonly reach: Bounds; readonly weight: number; picture: SkPicture | null };

export type FarCells = ReturnType<typeof createFarCells>;

/** Saves the canvas, clips it to the cell's share of whole pixels, and makes its pixels those of the cell. */
function enterCell(canvas: SkCanvas, square: Bounds, cellView: PaintView, view: PaintView) {
  const { area, scale } = view;
  const [left, right] = [square.minX, square.maxX].map((edge) => Math.round((edge - area.minX) * scale));
  const [top, bottom] = [square.minY, square.maxY].map((edge) => Math.round((edge - area.minY) * scale));
  const { x, y } = pixelRect(cellView.area, view);
  canvas.save();
  canvas.clipRect({ x: left, y: top, width: right - left, height: bottom - top }, ClipOp.Intersect, false);
  canvas.translate(x, y);
  canvas.scale(scale / cellView.scale, scale / cellView.scale);
}

/**
 * From afar a screen holds tens of thousands of items, and visiting each would take seconds without a JIT. So each
 * crowded square of the board is kept as a picture, which Skia replays at any far zoom with no script at all.
 */
export function createFarCells(artwork: Artwork) {
  // Oldest first.
  const kept = new Map<string, Kept>();
  let keptWeight = 0;

  function drop(key: string) {
    const cell = kept.get(key);
    cell?.picture?.dispose();
    keptWeight -= cell?.weight ?? 0;
    kept.delete(key);
  }

  function* record(key: string, cell: Kept, items: readonly BoardItem[], view: PaintView, canvas: SkCanvas): Work {
    drop(key);
    kept.set(key, cell);
    keptWeight += cell.weight;
    for (const oldest of kept.keys()) {
      if (keptWeight <= WEIGHT.mostOfAll) break;
      drop(oldest);
    }
    const picture = yield* recordInSteps((recording) => paintInBatches(recording, items, view, artwork));
    canvas.drawPicture(picture);
    // An edit made meanwhile has dropped the entry.
    if (kept.get(key) === cell) cell.picture = picture;
    else picture.dispose();
  }

  return {
    clear: () => kept.forEach((_, key) => drop(key)),

    forget(patches: readonly Bounds[]): void {
      const all = unionOf(patches);
      if (!all) return;
      kept.forEach(({ reach }, key) => {
        if (overlaps(all, reach) && patches.some((patch) => overlaps(patch, reach))) drop(key);
      });
    },

    /** Paints `part` of the view. An edit that touches a little of a cell is painted directly, to the same pixels. */
    *paint(canvas: SkCanvas, view: PaintView, screen: Screen, part: Bounds, itemsIn: ItemSource): Work {
      const showsAll = itemsIn === artwork.itemsIn;
      const margin = artwork.bleed / (COARSEST_ZOOM * screen.pixelRatio);
      const hasSpecks = view.scale < SPECKS.underZoom * screen.pixelRatio && artwork.itemCount() > CROWDED_BOARD;
      const speckSize = hasSpecks ? SPECKS.size : 0;
      for (const { column, row, area } of squaresOver(intersectionOf(part, view.area), CELL_UNITS)) {
        const key = `${speckSize} ${column} ${row}`;
        const reach = inflate(area, margin);
        const cellView = { ...viewOf(reach, CELL_ZOOM * screen.pixelRatio, screen), speckSize };
        const isWhole = showsAll && (containsBounds(part, view.area) || containsBounds(part, area));
        const picture = isWhole && kept.get(key)?.picture;
        const items = picture ? [] : itemsIn(isWhole ? reach : intersectionOf(part, reach));
        if (!picture && items.length === 0) continue;
        const weight = isWhole ? items.reduce((sum, item) => sum + weightOf(item), 0) : 0;

        enterCell(canvas, area, cellView, view);
        if (picture) canvas.drawPicture(picture);
        else if (weight < WEIGHT.leastOfCell) yield* paintInBatches(canvas, items, cellView, artwork);
        else yield* record(key, { reach, weight, picture: null }, items, cellView, canvas);
        canvas.restore();
        yield;
      }
    },
  };
}
