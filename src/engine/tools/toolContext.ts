import type { BoardItem, Placement } from '@/model';
import type { Point } from '@/types';
import type { BoardDocument } from '../scene/document';

/** What a drag shows before it changes anything. */
export type Preview =
  | { readonly kind: 'eraser'; readonly at: Point; readonly radius: number }
  | { readonly kind: 'shape'; readonly item: BoardItem }
  | { readonly kind: 'lasso'; readonly points: readonly number[] }
  | { readonly kind: 'carry'; readonly items: readonly BoardItem[]; readonly placement: Placement };

/** How tools change what is on screen without changing the board. */
export type Display = {
  preview(preview: Preview | null): void;
  select(items: readonly BoardItem[]): void;
  /** Leaves these items unpainted, by id, until `reveal`. */
  conceal(items: readonly BoardItem[]): void;
  reveal(): void;
};

/** The fields that a new item gets; `order` counts the items of one change. */
export type Stamp = (order?: number) => Pick<BoardItem, 'id' | 'z' | 'createdAt'>;

export type ToolContext = { readonly document: BoardDocument; readonly display: Display; readonly stamp: Stamp };

/** A drag under way. One that is dropped without `finish` has changed nothing. */
export type Drag = { move(to: Point): void; finish(): void };
