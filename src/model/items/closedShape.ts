import { z } from 'zod';
import type { Bounds, Frame } from '@/types';
import { joinBounds } from '@/utils/geometry';
import { snapToGrid } from '../strokes/packing';
import { frameMeets, lineMeets, toleranceFor } from '../sweep';
import type { ItemKind, MeasureText } from './ItemKind';
import { LABEL_FIELD, labelBlock, labelEditing, labelSizeOf, measureLabel, type Labelled } from './label';
import { boundedBy, boundsOfGlyphs, boundsOfLine } from './paintedBounds';
import { FRAME_FIELDS, PICKED_ON_FIELD, rareField } from './storedFields';

export type ClosedShapeFields<Kind extends string> = Labelled & { readonly kind: Kind; readonly isFilled: boolean };

/** What sets one closed shape apart from the others. */
type Figure = {
  /** Touches all four sides of the frame, and ends where it began. */
  loop(frame: Frame, tolerance: number): number[];
  /** The centred box that a padded label may fill, in shares of the frame. */
  readonly labelRoom: { readonly across: number; readonly down: number };
};

// In ems.
const LABEL_PADDING = { across: 0.8, down: 0.2 };
const NARROWEST_WRAP = 1;
/** A longer word is broken rather than widening its shape without end. */
const WIDEST_WORD = 12;
/** A shape that would grow taller than it is wide widens instead, up to lines of this length. */
const WIDEST_GROWTH = 8;
const WIDENING_STEP = 0.5;
/** Keeps rounding from breaking a word that only just fits. */
const WORD_SLACK = 0.05;

function widestWordIn(text: string, measure: MeasureText): number {
  const words = text.trim().replace(/\s+/g, '\n');
  return measure({ text: words, fontSize: 1, wrap: WIDEST_WORD, isCentered: true }).width + WORD_SLACK;
}

/** Grows about its middle, so that it stays in line with its neighbours. */
function grownTo<Item extends Frame>(item: Item, leastW: number, leastH: number): Item {
  const dw = Math.max(0, Math.ceil(leastW - Math.abs(item.w))) * (item.w < 0 ? -1 : 1);
  const dh = Math.max(0, Math.ceil(leastH - Math.abs(item.h))) * (item.h < 0 ? -1 : 1);
  if (dw === 0 && dh === 0) return item;
  const [x, y, w, h] = [item.x - dw / 2, item.y - dh / 2, item.w + dw, item.h + dh].map(snapToGrid);
  return { ...item, x, y, w, h };
}

export function closedShape<Kind extends string>({ loop, labelRoom }: Figure): ItemKind<ClosedShapeFields<Kind>> {
  type Fields = ClosedShapeFields<Kind>;
  const lineOf = (item: Fields, tolerance: number) => ({ points: loop(item, tolerance), pressures: null });
  const wrapOf = (item: Fields) =>
    Math.max(NARROWEST_WRAP, (Math.abs(item.w) * labelRoom.across) / labelSizeOf(item) - LABEL_PADDING.across);
  const text = (item: Fields) => item.label && labelBlock(item, wrapOf(item));

  function bounds(item: Fields): Bounds {
    const outer = boundsOfLine([item.x, item.y, item.x + item.w, item.y + item.h], item.width / 2);
    const block = text(item);
    return block ? joinBounds(outer, boundsOfGlyphs(block)) : outer;
  }

  const rebound = (item: Fields) => boundedBy(item, bounds(item));

  function write(item: Fields, written: string, measure: MeasureText) {
    const em = labelSizeOf(item);
    if (written.trim() === '') return rebound({ ...item, label: measureLabel(written, em, wrapOf(item), measure) });
    for (let wrap = widestWordIn(written, measure); ; wrap = Math.max(wrap, wrapOf(item)) + WIDENING_STEP) {
      const wide = grownTo(item, ((wrap + LABEL_PADDING.across) * em) / labelRoom.across, 0);
      const label = measureLabel(written, em, wrapOf(wide), measure);
      const leastH = (label.h + LABEL_PADDING.down * em) / labelRoom.down;
      const isLanky = leastH > Math.max(Math.abs(item.h), Math.abs(wide.w)) && wrap < WIDEST_GROWTH;
      if (!isLanky) return rebound({ ...grownTo(wide, 0, leastH), label });
    }
  }

  return {
    stored: { ...FRAME_FIELDS, pickedOn: PICKED_ON_FIELD, label: LABEL_FIELD, isFilled: rareField(z.boolean(), false) },

    bounds,
    extent: ({ x, y, w, h, width }) => boundsOfLine([x, y, x + w, y + h], width / 2),
    outline: (item, tolerance) => [lineOf(item, tolerance)],
    inkTool: () => 'pen',
    body: loop,
    fill: (item, tolerance) => (item.isFilled ? loop(item, tolerance) : null),
    text,

    isHit(item, sweep) {
      const block = text(item);
      return lineMeets(lineOf(item, toleranceFor(sweep)), item.width, sweep) || (!!block && frameMeets(block, sweep));
    },

    ...labelEditing(rebound, write),
  };
}
