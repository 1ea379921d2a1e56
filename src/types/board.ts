import type { Bounds, Size } from './geometry';

export type BoardBackground = 'theme' | 'white';

/** The background actually painted, once "theme" is resolved. */
export type Paper = 'light' | 'dark' | 'white';

/** White paper counts as light. */
export type PaperTone = 'light' | 'dark';

/** `color` is #RRGGBBAA. Without `pickedOn`, the ink belongs to the paper on which it stands out more. */
export type Ink = { readonly color: string; readonly pickedOn: PaperTone | null };

export type PaperPattern = 'dots' | 'squared' | 'ruled' | 'plain';

/** A view saved under a name. */
export type Place = { readonly id: string; readonly name: string; readonly area: Bounds };

export type Board = {
  readonly id: string;
  readonly title: string;
  readonly viewX: number;
  readonly viewY: number;
  readonly zoom: number;
  /** The screen for which the view was saved. */
  readonly viewSize: Size | null;
  readonly background: BoardBackground;
  readonly pattern: PaperPattern;
  readonly places: readonly Place[];
  readonly thumbnailPath: string | null;
  readonly createdAt: number;
  readonly updatedAt: number;
};

/** A board as it was before a sitting. `replacedAt` is the time of that sitting's first change. */
export type BoardVersion = Pick<Board, 'background' | 'pattern' | 'places' | 'updatedAt'> & {
  readonly id: number;
  readonly boardId: string;
  readonly replacedAt: number;
};
