import { PAPER_COLORS } from '@/constants';
import type { BoardItem } from '@/model';
import type { Bounds, Paper, Point, Size } from '@/types';
import { inflate } from '@/utils/geometry';
import { splitIntoBatches } from '../paint/batches';
import { paintItems } from '../paint/paintItems';
import { CROWDED_BOARD, EDGE_BLEED } from '../paint/view';
import { itemsIn } from './itemsIn';
import type { Drawing } from './types';

/**
 * An image of `size` pixels whose top left is the point `origin`, at `scale` pixels to a unit. An overview is to be
 * looked at small, rather than kept.
 */
export type Framing = {
  readonly origin: Point;
  readonly scale: number;
  readonly size: Size;
  readonly isOverview?: boolean;
};

/** Ink on a very large board is kept this many pixels wide, rather than fading to nothing. */
const THINNEST_INK = 0.6;

/** In an overview, ink of this many pixels across is too small to show its form. */
const SPECK = 4;

/** Batches are made as they are needed, since making all those of a large board takes longer than a slice. */
const LONGEST_BATCH = 64;

/** In an overview a few lines need weight to be seen, whereas thousands would run together. */
const overviewInk = (itemCount: number) => Math.max(THINNEST_INK, 2.5 - Math.log10(itemCount + 1) / 2);

/** What the image shows, or what `height` of its rows from row `top` do. */
export function areaOf({ origin, scale, size }: Framing, top = 0, height = size.height): Bounds {
  const minY = origin.y + top / scale;
  return { minX: origin.x, minY, maxX: origin.x + size.width / scale, maxY: minY + height / scale };
}

/** `items` may be in any order. */
export function boardDrawing(items: readonly BoardItem[], framing: Framing, paper: Paper): Drawing {
  const { scale, size } = framing;
  const thinnest = (framing.isOverview ? overviewInk(items.length) : THINNEST_INK) / scale;
  const speckSize = items.length > CROWDED_BOARD ? SPECK / scale : 0;
  return {
    size,
    background: PAPER_COLORS[paper],
    *paint(canvas, top, height, report) {
      const area = areaOf(framing, top, height);
      const view = { area, scale, paper, isDistant: framing.isOverview, speckSize };
      const visible = yield* itemsIn(inflate(area, EDGE_BLEED / scale), items);
      for (let painted = 0; painted < visible.length;) {
        const [batch] = splitIntoBatches(visible.slice(painted, painted + LONGEST_BATCH), view);
        const widened = batch.map((item) => (item.width < thinnest ? { ...item, width: thinnest } : item));
        paintItems(canvas, widened, view);
        painted += batch.length;
        report(painted / visible.length);
        yield;
      }
    },
  };
}
