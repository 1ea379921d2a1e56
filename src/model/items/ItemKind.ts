import type { Bounds, Frame, Size } from '@/types';
import type { Placement } from '../placement';
import type { Polyline } from '../strokes/strokeCurve';
import type { Sweep } from '../sweep';
import type { StoredField } from './storedFields';

export type InkTool = 'pen' | 'highlighter';

/** An id is unique within its board. `color` is #RRGGBBAA. */
export type CommonFields = {
  readonly id: string;
  readonly z: number;
  readonly color: string;
  readonly width: number;
  readonly createdAt: number;
};

export type Restyle = { readonly color: string } | { readonly width: number } | { readonly fontSize: number };

/** All that decides how a text is laid out. */
export type Lettering = { readonly text: string; readonly fontSize: number };

/** A text with the box round its lines. */
export type TextBlock = Lettering & Frame;

export type MeasureText = (lettering: Lettering) => Size;

/** All that one kind of item knows. Its bounds cover everything it paints: line width, arrowheads and glyphs. */
export type ItemKind<Fields extends CommonFields, Item = Fields & Bounds> = {
  /** Every field of its own, in the order of the database row. A new one goes last. */
  readonly stored: {
    readonly [Name in Exclude<keyof Fields, keyof CommonFields | 'kind'>]: StoredField<Fields[Name], Fields>;
  };
  /** What is wrong between fields that are each valid. */
  flaw?(item: Fields): { readonly field: string; readonly message: string } | null;

  bounds(item: Fields): Bounds;
  /** What a selection's box goes round. */
  extent(item: Item): Bounds;
  /** The lines that it is painted along, within about `tolerance` units. */
  outline(item: Fields, tolerance: number): Polyline[];
  inkTool(item: Fields): InkTool;
  /** The closed loop round its inside, if it has one. */
  body(item: Fields, tolerance: number): readonly number[] | null;
  text(item: Fields): TextBlock | null;
  /** Whether the sweep touches anything that it paints. */
  isHit(item: Fields, sweep: Sweep): boolean;

  place(item: Item, to: Placement): Item;
  /** The same item when the style changes nothing in it. */
  restyle(item: Item, style: Restyle): Item;
  /** Left out by a kind that takes no text. */
  write?(item: Fields, text: string, measure: MeasureText): Item;
};
