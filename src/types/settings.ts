export type ThemeChoice = 'system' | 'light' | 'dark';

export type Preferences = {
  readonly theme: ThemeChoice;
  readonly penColor: string;
  readonly penWidth: number;
  readonly recentColors: readonly string[];
  readonly undoByTouch: boolean;
};
