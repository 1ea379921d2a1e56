import type { PaperTone } from './board';

export type ThemeChoice = 'system' | 'light' | 'dark';

export type Preferences = {
  readonly theme: ThemeChoice;
  readonly penColor: string;
  readonly penPickedOn: PaperTone | null;
  readonly penWidth: number;
  readonly recentColors: readonly string[];
  readonly undoByTouch: boolean;
  /** What each feature keeps between launches, under its own name. */
  readonly remembered: Readonly<Record<string, unknown>>;
};

/** Those that a backup takes to another device. */
export type CarriedPreferences = Omit<Preferences, 'remembered'>;
