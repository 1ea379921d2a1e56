import type { SkTypeface } from '@shopify/react-native-skia';

export type FontSource = { readonly family: string; read(): Promise<SkTypeface | null> };

export type Fallbacks = {
  /** Families that Skia finds without their being loaded. */
  readonly installed: readonly string[];
  /** Comes before `fontsFor`. */
  prepare(): Promise<void>;
  /** The fonts to try, in order, for what the app's own faces lack. */
  fontsFor(text: string): readonly FontSource[];
  /** Those of them that have come, for a printed document, whose `rules` declare its `families`. */
  styleFor(text: string): { readonly rules: string; readonly families: readonly string[] };
  /** Calls back when a font that failed is worth asking for again. */
  later(retry: () => void): void;
};

/** On phones Skia falls back to the system's fonts by itself, and no font depends on a network. */
export const fallbacks: Fallbacks = {
  // Android knows its own sans by this name too.
  installed: ['Helvetica'],
  prepare: async () => {},
  fontsFor: () => [],
  styleFor: () => ({ rules: '', families: [] }),
  later() {},
};
