import * as fc from 'fast-check';
import { centerOf, containsBounds } from '@/utils/geometry';
import { layOutMap } from '../..';

const SIZE = { width: 328, height: 220 };
const WHOLE_MAP = { minX: 0, minY: 0, maxX: SIZE.width, maxY: SIZE.height };
const box = (x, y, w = 400, h = 400) => ({ minX: x, minY: y, maxX: x + w, maxY: y + h });
const widthOf = ({ minX, maxX }) => maxX - minX;

test('work that lies close together is mapped to scale', () => {
  const map = layOutMap([box(0, 0, 800, 600), box(1400, 0, 400, 600)], box(0, 0, 400, 600), SIZE);
  const [first, second] = map.placed.map((placed) => placed.box);
  expect((second.minX - first.maxX) / widthOf(first)).toBeCloseTo(600 / 800);
});

test('areas a million units apart stay large enough to recognise, with the view between them', () => {
  const view = box(4e5, 0);
  const map = layOutMap([box(0, 0), box(1e6, 0)], view, SIZE);
  const [first, second] = map.placed.map((placed) => placed.box);
  expect(widthOf(first)).toBeGreaterThan(60);
  expect([first.maxX < map.place(view).minX, map.place(view).maxX < second.minX]).toEqual([true, true]);
});

test('a tap on a large area, or on blank space, means that spot', () => {
  const map = layOutMap([box(0, 0, 3000, 3000)], box(4500, 0), SIZE);
  for (const spot of [box(500, 2000, 0, 0), box(4000, 2500, 0, 0)]) {
    expect(map.targetAt(centerOf(map.place(spot)))).toEqual({
      x: expect.closeTo(spot.minX),
      y: expect.closeTo(spot.minY),
    });
  }
});

test('from any view, twenty scattered areas are all on the map, and a tap on each chooses it', async () => {
  const cell = fc.integer({ min: -1000, max: 1000 });
  const cells = fc.uniqueArray(fc.tuple(cell, cell), { minLength: 20, maxLength: 20, selector: String });
  await fc.assert(
    fc.property(cells, cell, cell, fc.constantFrom(0.1, 1, 8), (spots, viewX, viewY, zoom) => {
      const areas = spots.map(([x, y]) => box(x * 1000, y * 1000, 300, 200));
      const view = box(viewX * 5000, viewY * 5000, 400 / zoom, 600 / zoom);
      const map = layOutMap(areas, view, SIZE);
      expect([view, ...areas].every((shown) => containsBounds(WHOLE_MAP, map.place(shown)))).toBe(true);
      expect(map.placed.map((placed) => map.targetAt(centerOf(placed.box)))).toEqual(areas);
    }),
  );
});
