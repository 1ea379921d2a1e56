import { Skia } from '@shopify/react-native-skia';
import { PNG } from 'pngjs';
import { finish, mark, shape, stroke } from '@/export/__tests__/items';
import { areaOf, boardDrawing, itemsIn, OutOfMemoryError, renderPng } from '..';
import { paintItems } from '../../paint/paintItems';

const framing = { origin: { x: -20, y: -20 }, scale: 2, size: { width: 2100, height: 2101 } };
const items = [
  shape('ellipse', 0, 0, 1000, 1000),
  stroke([0, 0, 500, 520, 1000, 1000], { tool: 'highlighter', color: '#FFD23FFF', width: 30 }),
  mark(480, 490, { color: '#CC3430FF', width: 12 }),
];
const job = (more = {}) => ({ signal: new AbortController().signal, sliceMs: 0, ...more });
const decode = (bytes) => PNG.sync.read(Buffer.from(bytes)).data;

afterEach(() => jest.restoreAllMocks());

test('an image painted in bands, from items in any order, matches one painted at once', async () => {
  const whole = Skia.Surface.Make(2100, 2101);
  whole.getCanvas().clear(Skia.Color('white'));
  paintItems(whole.getCanvas(), items, { area: areaOf(framing), scale: 2, paper: 'white' });
  const expected = decode(whole.makeImageSnapshot().encodeToBytes());
  const banded = decode(await renderPng(boardDrawing([...items].reverse(), framing, 'white'), job()));
  expect(expected.some((value) => value < 64)).toBe(true);
  expect(banded.filter((value, index) => Math.abs(value - expected[index]) > 80)).toHaveLength(0);
});

test('thousands of items in any order are painted bottom first', () => {
  const inOrder = Array.from({ length: 3000 }, (_, z) => ({ ...items[2], z }));
  const shuffled = inOrder.map((_, index) => inOrder[(index * 1237) % 3000]);
  expect(finish(itemsIn(items[0], shuffled)).map(({ z }) => z)).toEqual(inOrder.map(({ z }) => z));
});

test('thin ink stays visible when the scale is very low', async () => {
  const far = { origin: { x: -5000, y: -5000 }, scale: 0.005, size: { width: 100, height: 100 } };
  const pixels = decode(await renderPng(boardDrawing([stroke([0, 0, 4000, 0], { width: 1 })], far, 'white'), job()));
  expect(Math.min(...pixels)).toBeLessThan(200);
});

test('progress only rises, and ends at 1', async () => {
  const seen = [];
  await renderPng(boardDrawing(items, framing, 'white'), job({ onProgress: (fraction) => seen.push(fraction) }));
  expect(seen).toEqual([...seen].sort((a, b) => a - b));
  expect(seen.length).toBeGreaterThan(2);
  expect(seen.at(-1)).toBeCloseTo(1);
});

test('a cancelled image stops after the step in hand and frees its surfaces', async () => {
  const make = jest.spyOn(Skia.Surface, 'Make');
  const controller = new AbortController();
  const step = jest.fn(() => controller.abort());
  const drawing = {
    size: framing.size,
    background: '#FFFFFF',
    *paint() {
      for (;;) yield step();
    },
  };
  await expect(renderPng(drawing, job({ signal: controller.signal }))).rejects.toMatchObject({ name: 'AbortError' });
  expect(step).toHaveBeenCalledTimes(1);
  expect(make.mock.results.map(({ value }) => value.ref.isDeleted())).toEqual([true, true]);
});

test('a surface that cannot be allocated is reported as lack of memory', async () => {
  jest.spyOn(Skia.Surface, 'Make').mockReturnValue(null);
  await expect(renderPng(boardDrawing(items, framing, 'white'), job())).rejects.toThrow(OutOfMemoryError);
});
