import { Directory, File, Paths } from 'expo-file-system';
import { PNG } from 'pngjs';
import { mark } from '@/export/__tests__/items';
import { fileSystem } from '@/platform/output/__tests__/nativeModules';
import { thumbnailStore as store } from '@/platform/thumbnails';
import * as fonts from '@/render/text/fonts';
import { loadTestFonts } from '@/render/text/__tests__/loadTestFonts';
import { removeOrphanThumbnails, removeThumbnail, renewThumbnail, storedThumbnail } from '../thumbnails';

const { signal } = new AbortController();
const folders = () => new Directory(Paths.cache, 'Thumbnails').list();
const cornerOf = async (uri) => [...PNG.sync.read(Buffer.from(await new File(uri).bytes())).data.subarray(0, 3)];

function notebookWith(id = 'plan') {
  const board = { id, background: 'theme', thumbnailPath: null, updatedAt: 1 };
  const notebook = {
    getBoard: async () => ({ ...board }),
    updateBoard: (_, changes) => Object.assign(board, changes),
    loadItems: jest.fn(async () => ({ items: [mark(0, 0)], unreadable: 0 })),
  };
  return { board, notebook, light: { notebook, store, scheme: 'light' }, dark: { notebook, store, scheme: 'dark' } };
}

beforeAll(() => loadTestFonts());
beforeEach(() => fileSystem.__resetMockFileSystem());

test('a thumbnail is drawn once, and again after an edit, a change of theme or a purge', async () => {
  const { board, notebook, light, dark } = notebookWith();
  const first = await renewThumbnail(light, 'plan', signal);
  expect(await cornerOf(first)).toEqual([0xff, 0xfc, 0xf5]);
  expect(await renewThumbnail(light, 'plan', signal)).toBe(first);
  expect(notebook.loadItems).toHaveBeenCalledTimes(1);

  board.updatedAt = 2;
  expect(await renewThumbnail(light, 'plan', signal)).not.toBe(first);
  expect(await storedThumbnail(dark, board)).toBeNull();
  expect(await cornerOf(await renewThumbnail(dark, 'plan', signal))).toEqual([0x18, 0x14, 0x11]);
  expect(folders().flatMap((folder) => folder.list())).toHaveLength(1);

  fileSystem.__resetMockFileSystem();
  expect(await cornerOf(await renewThumbnail(dark, 'plan', signal))).toEqual([0x18, 0x14, 0x11]);
});

test('the editor hands over its items, so the list reads none', async () => {
  const { notebook, light } = notebookWith();
  const uris = await Promise.all([
    renewThumbnail(light, 'plan', signal, [mark(0, 0)]),
    renewThumbnail(light, 'plan', signal),
  ]);
  expect(uris[1]).toBe(uris[0]);
  expect(notebook.loadItems).not.toHaveBeenCalled();
});

test('a thumbnail that was painted without one of its fonts is painted again', async () => {
  const { light } = notebookWith();
  jest.spyOn(fonts, 'loadFontsBriefly').mockResolvedValueOnce(false);
  const withBoxes = await renewThumbnail(light, 'plan', signal, [mark(0, 0)]);
  expect(await renewThumbnail(light, 'plan', signal)).not.toBe(withBoxes);
});

test('thumbnails count towards the storage used', async () => {
  expect(await store.bytesUsed()).toBe(0);
  const uri = await renewThumbnail(notebookWith().light, 'plan', signal);
  expect(await store.bytesUsed()).toBe(new File(uri).size);
});

test('a board deleted while its thumbnail is drawn leaves no file', async () => {
  const { light } = notebookWith();
  await Promise.all([renewThumbnail(light, 'plan', signal), removeThumbnail(store, 'plan')]);
  expect(folders()).toEqual([]);
});

test('a restored id cannot name a place outside the thumbnails', async () => {
  const { light } = notebookWith('../../document');
  expect(await renewThumbnail(light, '../../document', signal)).toMatch(/cache\/Thumbnails\/\w+\/1\.light\.png$/);
});

test('thumbnails that outlived their boards are swept away, and the others stay', async () => {
  const ids = ['Kept_é', 'gone'];
  const uris = await Promise.all(ids.map((id) => renewThumbnail(notebookWith(id).light, id, signal)));
  await removeOrphanThumbnails({ getBoard: async (id) => (id === ids[0] ? {} : null) }, store);
  expect(uris.map((uri) => new File(uri).exists)).toEqual([true, false]);
});
