export type BoardBackground = 'theme' | 'white';

/** The background actually painted, once "theme" is resolved. */
export type Paper = 'light' | 'dark' | 'white';

/** White paper counts as light. */
export type PaperTone = 'light' | 'dark';

/** `color` is #RRGGBBAA. Without `pickedOn`, the ink belongs to the paper on which it stands out more. */
export type Ink = { readonly color: string; readonly pickedOn: PaperTone | null };

export type PaperPattern = 'dots' | 'squared' | 'ruled' | 'plain';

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
