import { z } from 'zod';
import type { Bounds } from '@/types';
import { joinBounds } from '@/utils/geometry';
import { idSchema, numberWithin } from '../schemas';
import { frameMeets, lineMeets } from '../sweep';
import type { ItemKind, MeasureText } from './ItemKind';
import { LABEL_FIELD, labelBlock, labelEditing, labelSizeOf, measureLabel, type Labelled } from './label';
import { boundedBy, boundsOfGlyphs, boundsOfLine } from './paintedBounds';
import { FRAME_FIELDS, PICKED_ON_FIELD, rareField } from './storedFields';

/** An end aims at this spot of another item, given in shares of its width and height, and stops at its outline. */
export type Attachment = { readonly id: string; readonly across: number; readonly down: number };

/** Is painted from (`x`, `y`) by the signed `w` and `h`, whether or not it is attached. */
export type ConnectorFields<Kind extends string> = Labelled & {
  readonly kind: Kind;
  readonly from: Attachment | null;
  readonly to: Attachment | null;
};

/** The lines to draw beside the shaft, each a flat list of x, y pairs. */
type Ornament = (item: Labelled) => number[][];

// In ems.
const LABEL_WRAP = 10;
const LABEL_CLEARANCE = 0.5;

/** In shares of the shaft. A label that needs more lies beside it. */
const WIDEST_GAP = 0.7;

const share = numberWithin({ min: 0, max: 1 });
const ATTACHMENT_FIELD = rareField<Attachment | null>(z.object({ id: idSchema, across: share, down: share }), null);

/** The share of the shaft that gives way to the label. */
function gapIn({ w, h, label }: Labelled): number {
  if (!label) return 0;
  const gap = Math.min((label.w + LABEL_CLEARANCE * label.fontSize) / Math.abs(w), (label.h || 1) / Math.abs(h));
  return gap > WIDEST_GAP ? 0 : gap;
}

function text(item: Labelled) {
  const block = labelBlock(item, LABEL_WRAP);
  if (!block || gapIn(item) > 0) return block;
  const [across, down] = [item.w, item.h].map((span) => Math.abs(span) + LABEL_CLEARANCE * block.fontSize);
  return across > down
    ? { ...block, y: block.y - (block.h + down) / 2 }
    : { ...block, x: block.x + (block.w + across) / 2 };
}

/** In two pieces when a label needs a gap. */
function shaftOf(item: Labelled): number[][] {
  const { x, y, w, h } = item;
  const gap = gapIn(item);
  if (gap === 0) return [[x, y, x + w, y + h]];
  const stub = (1 - gap) / 2;
  return [
    [x, y, x + w * stub, y + h * stub],
    [x + w * (1 - stub), y + h * (1 - stub), x + w, y + h],
  ];
}

export function connector<Kind extends string>(ornament: Ornament): ItemKind<ConnectorFields<Kind>> {
  type Fields = ConnectorFields<Kind>;
  const linesOf = (item: Fields) => [...shaftOf(item), ...ornament(item)];
  const outline = (item: Fields) => linesOf(item).map((points) => ({ points, pressures: null }));

  function bounds(item: Fields): Bounds {
    const lines = boundsOfLine(linesOf(item).flat(), item.width / 2);
    const block = text(item);
    return block ? joinBounds(lines, boundsOfGlyphs(block)) : lines;
  }

  const rebound = (item: Fields) => boundedBy(item, bounds(item));
  const write = (item: Fields, written: string, measure: MeasureText) =>
    rebound({ ...item, label: measureLabel(written, labelSizeOf(item), LABEL_WRAP, measure) });

  return {
    stored: {
      ...FRAME_FIELDS,
      pickedOn: PICKED_ON_FIELD,
      label: LABEL_FIELD,
      from: ATTACHMENT_FIELD,
      to: ATTACHMENT_FIELD,
    },

    bounds,
    extent: (item) => item,
    outline,
    inkTool: () => 'pen',
    body: () => null,
    fill: () => null,
    text,

    isHit(item, sweep) {
      const block = text(item);
      return outline(item).some((part) => lineMeets(part, item.width, sweep)) || (!!block && frameMeets(block, sweep));
    },

    ...labelEditing(rebound, write),
  };
}

export const line = connector<'line'>(() => []);

export const isPlainLine = ({ kind }: ConnectorFields<string>) => kind === 'line';
