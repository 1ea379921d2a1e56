import type { ThumbnailStore } from './types';

const CACHE = 'thumbnails';
const NAME_HEADER = 'x-file-name';
/** An image view may have been given the address and not have loaded it yet. */
const RELEASE_AFTER_MS = 10_000;

const keyOf = (folder: string) => `/thumbnails/${folder}`;
const shown = new Map<string, { file: string; uri: Promise<string | null> }>();

async function read(folder: string, file: string) {
  const response = await (await caches.open(CACHE)).match(keyOf(folder));
  return response?.headers.get(NAME_HEADER) === file ? URL.createObjectURL(await response.blob()) : null;
}

function release(folder: string) {
  const old = shown.get(folder);
  shown.delete(folder);
  old?.uri.then((uri) => uri && setTimeout(() => URL.revokeObjectURL(uri), RELEASE_AFTER_MS)).catch(() => {});
}

export const thumbnailStore: ThumbnailStore = {
  locate(folder, file) {
    const known = shown.get(folder);
    if (known?.file === file) return known.uri;
    release(folder);
    const uri = read(folder, file);
    shown.set(folder, { file, uri });
    return uri;
  },

  async replace(folder, file, png) {
    const headers = { 'content-type': 'image/png', 'content-length': `${png.length}`, [NAME_HEADER]: file };
    await (await caches.open(CACHE)).put(keyOf(folder), new Response(png as BodyInit, { headers }));
    release(folder);
  },

  async remove(folder) {
    await (await caches.open(CACHE)).delete(keyOf(folder));
    release(folder);
  },

  async folders() {
    const requests = await (await caches.open(CACHE)).keys();
    return requests.map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
  },

  async bytesUsed() {
    const images = await (await caches.open(CACHE)).matchAll();
    return images.reduce((sum, { headers }) => sum + Number(headers.get('content-length')), 0);
  },
};
