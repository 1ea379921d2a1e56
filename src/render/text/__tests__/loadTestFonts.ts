import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Skia } from '@shopify/react-native-skia';
import * as faces from '../faces';
import { fallbacks } from '../fallbacks';
import { loadFontsFor } from '../fonts';

const root = path.join(__dirname, '../../../..');
const FILES = {
  hand: 'kalam/400Regular/Kalam_400Regular.ttf',
  handBold: 'kalam/700Bold/Kalam_700Bold.ttf',
  sans: 'geist/400Regular/Geist_400Regular.ttf',
  sansBold: 'geist/700Bold/Geist_700Bold.ttf',
  sansItalic: 'geist/400Regular_Italic/Geist_400Regular_Italic.ttf',
  sansBoldItalic: 'geist/700Bold_Italic/Geist_700Bold_Italic.ttf',
};

/** Points the font loader at the disk, with the web's fallbacks, and loads what `texts` need. */
export function loadTestFonts(texts = []) {
  jest.spyOn(faces, 'readFace').mockImplementation(async (face) => {
    const bytes = readFileSync(path.join(root, 'node_modules/@expo-google-fonts', FILES[face]));
    return Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(new Uint8Array(bytes)));
  });
  globalThis.fetch = async (url) => {
    if (url.endsWith('index.json')) execFileSync(process.execPath, [path.join(root, 'scripts/fonts.js')]);
    return new Response(readFileSync(path.join(root, 'public', url)));
  };
  Object.assign(fallbacks, jest.requireActual('../fallbacks.web').fallbacks);
  return loadFontsFor(texts);
}
