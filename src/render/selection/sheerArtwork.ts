import { byDepth } from '@/engine';
import { createSpatialGrid } from '@/engine/scene/spatialGrid';
import type { BoardItem } from '@/model';
import type { Bounds } from '@/types';
import { inChunks, type Work } from '@/utils/tasks';
import type { Laying } from '../present/sheet';
import type { Artwork } from '../tiles/artwork';

/** How some of the items are painted, and how the result is laid over the board. */
export type Coating = Pick<Artwork, 'paint' | 'bleed'> & { readonly laying: Laying; takes?(item: BoardItem): boolean };

/** This many items are filed or hidden in about a millisecond. */
export const CHUNK_ITEMS = 500;

export function* sheerArtwork(
  items: readonly BoardItem[],
  { paint, bleed, laying, takes }: Coating,
): Work<Artwork | null> {
  const grid = createSpatialGrid<BoardItem>();
  let count = 0;
  yield* inChunks(items, CHUNK_ITEMS, (chunk) => {
    const taken = takes ? chunk.filter(takes) : chunk;
    grid.insert(taken);
    count += taken.length;
  });
  const itemsIn = (area: Bounds) => grid.overlapping(area).sort(byDepth);
  const hasItemIn = (area: Bounds) => grid.some(area, () => true);
  return count > 0 ? { itemsIn, itemCount: () => count, hasItemIn, paint, bleed, sheer: laying } : null;
}
