import { Skia } from '@shopify/react-native-skia';
import type { FontSource, Fallbacks } from './fallbacks';

const FOLDER = '/fonts/';
const BEYOND_ASCII = /[^\0-\x7f]/gu;
const DRAWN_AS_EMOJI = /\p{Emoji_Presentation}|\uFE0F|\u20E3/u;
const KANA = /[\u3040-\u30FF]/;
const RETRY_MS = 3000;

/** Written by scripts/fonts.js: the characters in each file, most preferred file first. */
type FontIndex = Record<string, string>;

const fontsByCharacter = new Map<string, FontSource[]>();
const filesRead = new Set<string>();
let emojiFont: FontSource | undefined;
let indexRead: Promise<void> | undefined;

export const cssSourceOf = (file: string) => `url("${FOLDER}${file}")`;

async function readOwnFile(file: string) {
  // eslint-disable-next-line no-restricted-globals -- the web app's own static files
  const response = await fetch(FOLDER + file);
  if (!response.ok) throw new Error(`Could not read the font file ${file}`);
  return response;
}

async function readTypeface(file: string) {
  const bytes = new Uint8Array(await (await readOwnFile(file)).arrayBuffer());
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
  if (typeface) filesRead.add(file);
  return typeface;
}

async function readIndex() {
  const index: FontIndex = await (await readOwnFile('index.json')).json();
  for (const [file, characters] of Object.entries(index)) {
    const font = { family: file, read: () => readTypeface(file) };
    if (file.includes('emoji')) emojiFont = font;
    for (const character of characters) {
      fontsByCharacter.set(character, [...(fontsByCharacter.get(character) ?? []), font]);
    }
  }
}

export const fallbacks: Fallbacks = {
  installed: [],
  later: (retry) => void setTimeout(retry, RETRY_MS),

  async prepare() {
    indexRead ??= readIndex().catch((error: unknown) => {
      indexRead = undefined;
      throw error;
    });
    await indexRead;
  },

  fontsFor(text) {
    const chosen = new Set<FontSource>(emojiFont && DRAWN_AS_EMOJI.test(text) ? [emojiFont] : []);
    // Han characters are drawn differently in Japan.
    const japanese = KANA.test(text);
    // The shaper draws a letter and its accents as one composed glyph, which may be in another file than its parts.
    for (const character of new Set((text.normalize('NFC') + text).match(BEYOND_ASCII))) {
      const fonts = fontsByCharacter.get(character);
      if (!fonts || fonts.some((font) => chosen.has(font))) continue;
      chosen.add((japanese && fonts.find((font) => font.family.includes('-jp-'))) || fonts[0]);
    }
    return [...chosen];
  },

  styleFor(text) {
    const files = fallbacks
      .fontsFor(text)
      .map((font) => font.family)
      .filter((file) => filesRead.has(file));
    return {
      rules: files.map((file) => `@font-face{font-family:"${file}";src:${cssSourceOf(file)}}`).join(''),
      families: files.map((file) => `"${file}"`),
    };
  },
};
