import type { Bounds, Frame, Ink, Range, Size } from '@/types';
import type { Placement } from '../placement';
import type { Polyline } from '../strokes/strokeCurve';
import type { Sweep } from '../sweep';
import type { StoredField } from './storedFields';

export type InkTool = 'pen' | 'highlighter';

/** An id is unique within its board. */
export type CommonFields = Ink & {
  readonly id: string;
  readonly z: number;
  readonly width: number;
  readonly createdAt: number;
};

export type Restyle = Ink | { readonly isFilled: boolean } | { readonly width: number } | { readonly fontSize: number };

/** All that decides how a text is laid out. Lines wrap at `wrap` times the size. */
export type Lettering = {
  readonly text: string;
  readonly fontSize: number;
  readonly wrap: number;
  readonly isCentered: boolean;
};

/** A text with the box round its lines. */
export type TextBlock = Lettering & Frame;

export type MeasureText = (lettering: Lettering) => Size;

/** Every database row starts with these. */
type LeadingField = 'id' | 'kind' | 'z' | 'color' | 'width' | 'createdAt';

/** How an item takes a text or a label. */
export type Writing<Fields, Item = Fields & Bounds> = {
  /** Ready to be typed in, at this size unless it has one already. */
  opened(item: Item, fontSize: number): Item;
  /** Laid out with this text, and grown to hold it. */
  write(item: Fields, text: string, measure: MeasureText): Item;
  /** With its text's box at this size, and nothing else changed. */
  measured(item: Item, size: Size): Item;
  /** What to paint while a text field shows the glyphs. */
  underField(item: Item): Item | null;
  /** What is left of it without its text. */
  emptied(item: Item): Item | null;
};

/** All that one kind of item knows. Its bounds cover everything it paints: line width, arrowheads and glyphs. */
export type ItemKind<Fields extends CommonFields, Item = Fields & Bounds> = {
  /** Every field of its own, in the order of the database row. A new one goes last. */
  readonly stored: {
    readonly [Name in Exclude<keyof Fields, LeadingField>]: StoredField<Fields[Name], Fields>;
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
  /** The loop that is tinted, beneath its outline and text. */
  fill(item: Fields, tolerance: number): readonly number[] | null;
  text(item: Fields): TextBlock | null;
  /** Whether the sweep touches anything that it paints. */
  isHit(item: Fields, sweep: Sweep): boolean;

  /** The factors by which it can be scaled before a width or text size leaves its range. */
  scaleRange(item: Fields): Range;
  place(item: Item, to: Placement): Item;
  /** A style that does not apply changes nothing. */
  restyle(item: Item, style: Restyle, measure: MeasureText): Item;
  readonly writing: Writing<Fields> | null;
};
