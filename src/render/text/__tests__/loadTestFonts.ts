import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Skia } from '@shopify/react-native-skia';
import * as faces from '../faces';
import { fallbacks } from '../fallbacks';
import { loadFontsFor } from '../fonts';

const root = path.join(__dirname, '../../../..');
const FILES = {
  hand: 'node_modules/@expo-google-fonts/kalam/400Regular/Kalam_400Regular.ttf',
  handBold: 'node_modules/@expo-google-fonts/kalam/700Bold/Kalam_700Bold.ttf',
  sans: 'assets/fonts/Geist-Regular.ttf',
  sansBold: 'assets/fonts/Geist-Bold.ttf',
  sansItalic: 'assets/fonts/Geist-Italic.ttf',
  sansBoldItalic: 'assets/fonts/Geist-BoldItalic.ttf',
};

/** Points the font loader at the disk, with the web's fallbacks. */
export function serveTestFonts() {
  jest.spyOn(faces, 'readFace').mockImplementation(async (face) => {
    const bytes = readFileSync(path.join(root, FILES[face]));
    return Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(new Uint8Array(bytes)));
  });
  globalThis.fetch = async (url) => {
    if (url.endsWith('index.json')) execFileSync(process.execPath, [path.join(root, 'scripts/fonts.js')]);
    return new Response(readFileSync(path.join(root, 'public', url)));
  };
  Object.assign(fallbacks, jest.requireActual('../fallbacks.web').fallbacks);
}

export function loadTestFonts(texts = []) {
  serveTestFonts();
  return loadFontsFor(texts);
}
