import type { BoardItem, MeasureText } from '@/model';
import type { Bounds, Point } from '@/types';
import type { BoardDocument } from '../scene/document';
import type { Display } from './display';
import type { Pending } from './pending';

/** The fields that a new item gets; `order` counts the items of one change. */
export type Stamp = (order?: number) => Pick<BoardItem, 'id' | 'z' | 'createdAt'>;

/** What the editor needs from whoever opens it. */
export type EditorContext = {
  readonly document: BoardDocument;
  readonly display: Display;
  readonly stamp: Stamp;
  readonly measure: MeasureText;
  /** Shared by every board. */
  readonly clipboard: { items: readonly BoardItem[] };
  /** The part of the board that shows between the bars. */
  view(): { readonly area: Bounds; readonly zoom: number };
};

export type ToolContext = EditorContext & { readonly pending: Pending };

/** A drag under way. It edits only through `pending`; `finish` follows the commit. */
export type Drag = { move(to: Point): void; finish?(): void };
