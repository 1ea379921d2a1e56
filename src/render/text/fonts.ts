import { readFace, type Face } from './faces';
import { fallbacks, type FontSource } from './fallbacks';
import { addFamily, isLoaded, needsFallbacks } from './families';

const BOARD_FACES: readonly Face[] = ['hand', 'sans'];
const PATIENCE_MS = { opening: 1000, exporting: 15_000 };
/** Chinese text takes dozens of files, which are announced together. */
const GATHERING_MS = 30;

const loading = new Map<string, Promise<void>>();
const listeners = new Set<() => void>();
let announcement: ReturnType<typeof setTimeout> | undefined;
let unmet: { readonly texts: Set<string>; readonly faces: Set<Face> } | null = null;
let hasGoneWithout = false;

function announce() {
  clearTimeout(announcement);
  if (listeners.size > 0) announcement = setTimeout(() => listeners.forEach((listener) => listener()), GATHERING_MS);
}

/** Tells when texts should be measured and painted again. */
export function onFontArrival(listener: () => void): () => void {
  listeners.add(listener);
  // A late font can come between measuring a board and listening.
  if (hasGoneWithout) announce();
  return () => listeners.delete(listener);
}

async function register({ family, read }: FontSource) {
  const typeface = await read();
  if (!typeface) throw new Error(`Could not read the font ${family}`);
  addFamily(family, typeface);
  announce();
}

function loadOnce(font: FontSource) {
  const load = loading.get(font.family) ?? register(font).finally(() => loading.delete(font.family));
  loading.set(font.family, load);
  return load;
}

async function loadAll(fonts: readonly FontSource[]) {
  await Promise.allSettled(fonts.filter((font) => !isLoaded(font.family)).map(loadOnce));
  return fonts.every((font) => isLoaded(font.family));
}

async function loadFallbacks(texts: readonly string[]) {
  if (texts.length === 0) return true;
  await fallbacks.prepare();
  return loadAll([...new Set(texts.flatMap((text) => fallbacks.fontsFor(text)))]);
}

function retry() {
  const wanted = unmet;
  unmet = null;
  if (wanted) void load([...wanted.texts], [...wanted.faces]);
}

async function load(texts: readonly string[], faces: readonly Face[]) {
  const hasFaces = await loadAll(faces.map((face) => ({ family: face, read: () => readFace(face) })));
  const unusual = texts.filter(needsFallbacks);
  const hasFallbacks = await loadFallbacks(unusual).catch(() => false);
  if (hasFaces && hasFallbacks) return true;

  if (!unmet) fallbacks.later(retry);
  unmet ??= { texts: new Set(), faces: new Set() };
  for (const face of faces) unmet.faces.add(face);
  // Only its characters, or each keystroke would add a text.
  for (const text of unusual) unmet.texts.add([...new Set(text.normalize('NFC') + text)].join(''));
  return false;
}

/**
 * Makes every character of `texts` drawable, and resolves to whether it could in time. It never rejects: what is
 * missing goes on being asked for, and `onFontArrival` tells when it comes.
 */
export async function loadFontsFor(texts: readonly string[], faces = BOARD_FACES, patienceMs = PATIENCE_MS.exporting) {
  const isComplete = await new Promise<boolean>((resolve) => {
    const timer = setTimeout(() => resolve(false), patienceMs);
    void load(texts, faces)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
  hasGoneWithout ||= !isComplete;
  return isComplete;
}

/** For a board on screen, which can be painted again and so waits only a moment. */
export const loadFontsBriefly = (texts: readonly string[]) => loadFontsFor(texts, BOARD_FACES, PATIENCE_MS.opening);
