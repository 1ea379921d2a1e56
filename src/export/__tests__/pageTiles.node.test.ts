import * as fc from 'fast-check';
import { kindOf } from '@/model';
import { areaOf } from '@/render/snapshot';
import { containsBounds, containsPoint, inflate } from '@/utils/geometry';
import { framePages } from '../boardHtml';
import { PAGE_LIMIT, tilePages } from '../pageTiles';
import { mark, shape, stroke } from './items';

const place = fc.integer({ min: -7000, max: 7000 });
const item = fc.oneof(
  fc.tuple(place, place).map(([x, y]) => mark(x, y)),
  fc.tuple(place, place, place, place, place, place).map((points) => stroke(points)),
  fc
    .tuple(
      fc.constantFrom('rect', 'ellipse', 'line', 'arrow'),
      place,
      place,
      fc.nat(6000),
      fc.nat(6000),
      fc.integer({ min: 1, max: 40 }),
    )
    .map(([kind, x, y, w, h, width]) => shape(kind, x, y, w + 1, h + 1, { width })),
);
const board = fc.array(item, { minLength: 1, maxLength: 6 });

function pointsOn(drawn) {
  return kindOf(drawn)
    .outline(drawn, 0.5)
    .flatMap(({ points }) => {
      const found = [{ x: points[0], y: points[1] }];
      for (let i = 2; i < points.length; i += 2) {
        const [dx, dy] = [points[i] - points[i - 2], points[i + 1] - points[i - 1]];
        const steps = Math.ceil(Math.hypot(dx, dy) / 15);
        for (let step = 1; step <= steps; step++)
          found.push({ x: points[i - 2] + (dx * step) / steps, y: points[i - 1] + (dy * step) / steps });
      }
      return found;
    });
}

test('all ink is on some page, and every page has ink and is about a tile at most', async () => {
  await fc.assert(
    fc.property(board, (items) => {
      const tiles = tilePages(items);
      const ink = items.flatMap(pointsOn);
      expect(ink.filter((point) => !tiles.some((tile) => containsPoint(tile, point)))).toEqual([]);
      expect(tiles.filter((tile) => !ink.some((point) => containsPoint(tile, point)))).toEqual([]);
      for (const tile of tiles)
        expect(Math.max(tile.maxX - tile.minX, tile.maxY - tile.minY)).toBeLessThanOrEqual(2200);
    }),
    { numRuns: 60 },
  );
});

test('every page image holds its tile and fits A4 at 300 dpi', async () => {
  await fc.assert(
    fc.property(board, (items) => {
      const tiles = tilePages(items);
      framePages(tiles).forEach((page, index) => {
        expect(containsBounds(areaOf(page), inflate(tiles[index], 31))).toBe(true);
        expect(page.size.width).toBeLessThanOrEqual(2246);
        expect(page.size.height).toBeLessThanOrEqual(3200);
      });
    }),
    { numRuns: 40 },
  );
});

test('two marks far apart make two pages wherever they lie', async () => {
  await fc.assert(
    fc.property(place, place, (x, y) => tilePages([mark(0, 0), mark(20_000 + x, 20_000 + y)]).length === 2),
  );
});

test('a drawing of up to a tile is one page wherever it lies', async () => {
  await fc.assert(fc.property(place, place, (x, y) => tilePages([shape('rect', x, y, 1990, 1990)]).length === 1));
});

test('pages come in reading order', () => {
  const inOrder = [mark(0, 300), mark(5000, 0), mark(-4000, 5000), mark(2000, 4800)];
  const pages = tilePages([...inOrder].reverse());
  expect(pages.map((page) => inOrder.findIndex((item) => containsBounds(page, item)))).toEqual([0, 1, 2, 3]);
});

test('a letter on the edge of a tile is not cut', () => {
  const letter = mark(500, 1980);
  const pages = tilePages([mark(0, 0), letter]);
  expect(pages).toHaveLength(1);
  expect(containsBounds(pages[0], letter)).toBe(true);
});

test('the empty inside of a large shape makes no pages', () => {
  expect(tilePages([shape('rect', 0, 0, 5900, 5900)])).toHaveLength(8);
});

test('past the page limit there are no pages', () => {
  const marks = (count) => Array.from({ length: count }, (_, index) => mark(index * 3000, 0));
  expect(tilePages(marks(PAGE_LIMIT))).toHaveLength(PAGE_LIMIT);
  expect(tilePages(marks(PAGE_LIMIT + 1))).toBeNull();
  expect(tilePages([shape('line', 0, 0, 1e11, 1e11)])).toBeNull();
});
