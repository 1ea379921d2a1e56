import { Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { readFace, type Face } from './faces';
import { fallbacks, type FallbackFont } from './fallbacks';

const loading = new Map<string, Promise<void>>();
const loaded = new Set<string>();
let provider: SkTypefaceFontProvider | undefined;

export function fontProvider() {
  provider ??= Skia.TypefaceFontProvider.Make();
  return provider;
}

/** Grows with each font that arrives, so layouts made without it can be told apart. */
export function loadedFontCount() {
  return loaded.size;
}

// Our faces hold a few Greek letters, which would not match the rest of a word, and plain forms of some emoji.
const LEFT_TO_FALLBACKS = /([\u0370-\u03FF\u1F00-\u1FFF][\u0300-\u03FF\u1F00-\u1FFF]*|(?<!\u200D)[©®™←-⇿▶◀☹☺]\uFE0F)/;

/** Cuts text where the fonts to try change. Geist follows every face because it has Cyrillic and Vietnamese. */
export function splitByFamilies(face: Face, text: string) {
  const borrowed = fallbacks.fontsFor(text).map((font) => font.family);
  return text
    .split(LEFT_TO_FALLBACKS)
    .map((piece, index) => ({ text: piece, families: index % 2 === 0 ? [face, 'sans', ...borrowed] : borrowed }))
    .map((piece) => ({ ...piece, families: piece.families.filter((family) => loaded.has(family)) }))
    .filter((piece) => piece.text !== '');
}

async function register({ family, read }: FallbackFont) {
  const typeface = await read();
  if (!typeface) throw new Error(`Could not read the font ${family}`);
  fontProvider().registerFont(typeface, family);
  loaded.add(family);
}

function loadOnce(font: FallbackFont) {
  const load = loading.get(font.family) ?? register(font).finally(() => loading.delete(font.family));
  loading.set(font.family, load);
  return load;
}

/** Makes every character of `texts` drawable. Resolves to whether that took a font that was not there before. */
export async function loadFontsFor(texts: readonly string[], faces: readonly Face[] = ['hand', 'sans']) {
  await fallbacks.prepare(texts);
  const missing = [
    ...faces.map((face) => ({ family: face, read: () => readFace(face) })),
    ...new Set(texts.flatMap((text) => fallbacks.fontsFor(text))),
  ].filter((font) => !loaded.has(font.family));
  await Promise.all(missing.map(loadOnce));
  return missing.length > 0;
}
