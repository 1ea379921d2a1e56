import type { SkTypeface } from '@shopify/react-native-skia';

export type FallbackFont = { readonly family: string; read(): Promise<SkTypeface | null> };

export type Fallbacks = {
  prepare(texts: readonly string[]): Promise<void>;
  /** The fonts to try, in order, for what the app's own faces lack. */
  fontsFor(text: string): readonly FallbackFont[];
  /** The same fonts for a printed document, whose `rules` declare its `families`. */
  styleFor(text: string): { readonly rules: string; readonly families: readonly string[] };
};

/** On phones Skia falls back to the system's fonts by itself. */
export const fallbacks: Fallbacks = {
  prepare: async () => {},
  fontsFor: () => [],
  styleFor: () => ({ rules: '', families: [] }),
};
