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
