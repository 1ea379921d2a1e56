import type { Bounds } from './geometry';

export type BoardBackground = 'theme' | 'white';

/** The background actually painted, once "theme" is resolved. */
export type Paper = 'light' | 'dark' | 'white';

export type Board = {
  readonly id: string;
  readonly title: string;
  readonly viewX: number;
  readonly viewY: number;
  readonly zoom: number;
  readonly background: BoardBackground;
  readonly thumbnailPath: string | null;
  readonly createdAt: number;
  readonly updatedAt: number;
};

export type InkTool = 'pen' | 'highlighter';

export type ShapeKind = 'rect' | 'ellipse' | 'line' | 'arrow';

/** An id is unique within its board. `color` is #RRGGBBAA. */
type ItemFields = {
  readonly id: string;
  readonly z: number;
  readonly color: string;
  readonly width: number;
  readonly createdAt: number;
};

export type Frame = { readonly x: number; readonly y: number; readonly w: number; readonly h: number };

/** Points and pressures stay packed as text until something needs them. */
export type StrokeFields = ItemFields & {
  readonly kind: 'stroke';
  readonly tool: InkTool;
  readonly points: string;
  readonly pressures: string | null;
};

/** `w` and `h` are signed for lines and arrows. */
export type ShapeFields = ItemFields & Frame & { readonly kind: ShapeKind };

export type TextFields = ItemFields &
  Frame & { readonly kind: 'text'; readonly text: string; readonly fontSize: number };

export type UnboundedItem = StrokeFields | ShapeFields | TextFields;

// An item's bounds cover everything it paints: stroke width, arrowheads and glyphs.
export type StrokeItem = StrokeFields & Bounds;
export type ShapeItem = ShapeFields & Bounds;
export type TextItem = TextFields & Bounds;
export type BoardItem = StrokeItem | ShapeItem | TextItem;

export type ItemWrites = { readonly put: readonly BoardItem[]; readonly removedIds: readonly string[] };
