import { Skia, type SkTypeface, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { Face } from './faces';
import { fallbacks } from './fallbacks';

const typefaces = new Map<string, SkTypeface>();
let provider: SkTypefaceFontProvider | undefined;

export function fontProvider() {
  provider ??= Skia.TypefaceFontProvider.Make();
  return provider;
}

export function addFamily(family: string, typeface: SkTypeface) {
  fontProvider().registerFont(typeface, family);
  typefaces.set(family, typeface);
}

export const isLoaded = (family: string) => typefaces.has(family);

/** Grows with each font that arrives, so layouts made without it can be told apart. */
export const loadedFontCount = () => typefaces.size;

const ASCII = /[\0-\x7f]+/g;

/** A face that has not come yet is taken to cover nothing but ASCII. */
export function covers(face: Face, text: string): boolean {
  const rest = text.replace(ASCII, '');
  return (
    rest === '' ||
    typefaces
      .get(face)
      ?.getGlyphIDs(rest, [...rest].length)
      .includes(0) === false
  );
}

// Our faces hold a few Greek letters, which would not match the rest of a word, and plain forms of some emoji.
const LEFT_TO_FALLBACKS = /([\u0370-\u03FF\u1F00-\u1FFF][\u0300-\u03FF\u1F00-\u1FFF]*|(?<!\u200D)[©®™←-⇿▶◀☹☺]\uFE0F)/;

export const needsFallbacks = (text: string) => !covers('sans', text) || LEFT_TO_FALLBACKS.test(text);

/** The fallback families at hand for the text, most preferred first. */
export function borrowedFamilies(text: string): string[] {
  if (!needsFallbacks(text)) return [];
  return fallbacks
    .fontsFor(text)
    .map((font) => font.family)
    .filter(isLoaded);
}

/** Cuts text where the fonts to try change. Geist follows every face because it has Cyrillic and Vietnamese. */
export function splitByFamilies(face: Face, text: string, borrowed: readonly string[]) {
  const ownFirst = [...[face, 'sans'].filter(isLoaded), ...borrowed];
  const others = [...borrowed, ...fallbacks.installed];
  return text
    .split(LEFT_TO_FALLBACKS)
    .map((piece, index) => ({ text: piece, families: index % 2 === 0 ? ownFirst : others }))
    .filter((piece) => piece.text !== '');
}
