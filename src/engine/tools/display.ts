import type { BoardItem } from '@/model';
import type { Point } from '@/types';
import type { Carried, Change } from '../scene/change';

/** A sign drawn over the ink. Places are in canvas units, while line widths and handles keep their size on screen. */
export type Mark =
  | { readonly type: 'ring'; readonly at: Point; readonly radius: number }
  | { readonly type: 'handle' | 'plus'; readonly at: Point }
  | { readonly type: 'outline' | 'guide' | 'glow'; readonly points: readonly number[] };

/** A pending change that is replaced every frame, and so is shown above the settled ink. */
export type Floating = { readonly edits: Change; readonly carried?: Carried };

/** How tools change what is on screen without changing the board. */
export type Display = {
  /** Paints the settled ink as if the change were made. Calls add up, until `restore`. */
  pretend(change: Change): void;
  float(floating: Floating | null): void;
  /** Shows the board as it is again. */
  restore(): void;
  /** A drag's marks, which stand in for the selection's until `restore`. */
  mark(marks: readonly Mark[]): void;
  select(items: readonly BoardItem[], marksAt: (zoom: number) => readonly Mark[]): void;
};
