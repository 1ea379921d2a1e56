import { z } from 'zod';
import { BOARD_TEXT_LIMIT, DEFAULT_FONT_SIZE, FONT_SIZE_RANGE, WIDTH_RANGE } from '@/constants';
import type { Bounds, Frame, Range } from '@/types';
import { factorsWithin, placeFrame, scaleWithin, type Placement } from '../placement';
import { coordinateSchema, numberWithin, textOfLength } from '../schemas';
import type { CommonFields, ItemKind, MeasureText, TextBlock, Writing } from './ItemKind';
import { rareField } from './storedFields';

/** Text in the middle of a shape or line. `w` and `h` are measured from it. */
export type Label = { readonly text: string; readonly fontSize: number; readonly w: number; readonly h: number };

export type Labelled = CommonFields & Frame & { readonly label: Label | null };

export const LABEL_FIELD = rareField<Label | null>(
  z.object({
    text: textOfLength(0, BOARD_TEXT_LIMIT),
    fontSize: numberWithin(FONT_SIZE_RANGE),
    w: coordinateSchema.default(0),
    h: coordinateSchema.default(0),
  }),
  null,
);

export function labelBlock({ x, y, w, h, label }: Labelled, wrap: number): TextBlock | null {
  return label && { ...label, x: x + (w - label.w) / 2, y: y + (h - label.h) / 2, wrap, isCentered: true };
}

export const labelSizeOf = ({ label }: Labelled) => label?.fontSize ?? DEFAULT_FONT_SIZE;

export function measureLabel(text: string, fontSize: number, wrap: number, measure: MeasureText): Label {
  const { width, height } = measure({ text, fontSize, wrap, isCentered: true });
  return { text, fontSize, w: width, h: height };
}

function scaleRange({ width, label }: Labelled): Range {
  const line = factorsWithin(width, WIDTH_RANGE);
  const text = label ? factorsWithin(label.fontSize, FONT_SIZE_RANGE) : line;
  return { min: Math.max(line.min, text.min), max: Math.min(line.max, text.max) };
}

function placed<Item extends Labelled>(item: Item, to: Placement): Item {
  const { label } = item;
  return {
    ...item,
    ...placeFrame(item, to),
    width: scaleWithin(item.width, to, WIDTH_RANGE),
    label: label && {
      text: label.text,
      fontSize: scaleWithin(label.fontSize, to, FONT_SIZE_RANGE),
      w: label.w * to.factor,
      h: label.h * to.factor,
    },
  };
}

/** The parts of an entry that are the same for all that carries a label. */
export function labelEditing<Fields extends Labelled>(
  rebound: (item: Fields) => Fields & Bounds,
  write: Writing<Fields>['write'],
): Pick<ItemKind<Fields>, 'scaleRange' | 'place' | 'restyle' | 'writing'> {
  const relabelled = <Item extends Fields>(item: Item, changes: Partial<Label>): Item => ({
    ...item,
    label: item.label && { ...item.label, ...changes },
  });

  return {
    scaleRange,
    place: (item, to) => rebound(placed(item, to)),

    restyle(item, style, measure) {
      if ('fontSize' in style) return item.label ? write(relabelled(item, style), item.label.text, measure) : item;
      return Object.keys(style).every((field) => field in item) ? rebound({ ...item, ...style }) : item;
    },

    writing: {
      write,
      opened: (item, fontSize) => ({ ...item, label: item.label ?? { text: '', fontSize, w: 0, h: 0 } }),
      measured: (item, { width, height }) => rebound(relabelled(item, { w: width, h: height })),
      underField: (item) => relabelled(item, { text: '' }),
      emptied: (item) => rebound({ ...item, label: null }),
    },
  };
}
