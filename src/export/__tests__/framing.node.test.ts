import * as fc from 'fast-check';
import { areaOf } from '@/render/snapshot';
import { containsBounds } from '@/utils/geometry';
import { framePng, lowerScale } from '../framing';
import { frameThumbnail } from '../thumbnail';
import { finish, mark, shape, stroke } from './items';

const place = fc.integer({ min: -1e9, max: 1e9 }).map((hundredths) => hundredths / 100);
const extent = fc.oneof(...[100, 9000, 1e7].map((max) => fc.double({ min: 1, max, noNaN: true })));
const content = fc
  .tuple(place, place, extent, extent)
  .map(([x, y, w, h]) => ({ minX: x, minY: y, maxX: x + w, maxY: y + h }));
const scale = fc.constantFrom(1, 2, 3);

test('a PNG holds its content and padding, and no more than rounding adds', async () => {
  await fc.assert(
    fc.property(content, scale, (bounds, wanted) => {
      const framing = framePng(bounds, wanted);
      const area = areaOf(framing);
      const padding = 32 * Math.max(1, framing.scale);
      for (const edge of ['minX', 'minY', 'maxX', 'maxY']) {
        const margin = (area[edge] - bounds[edge]) * framing.scale * (edge.startsWith('min') ? -1 : 1);
        expect(margin).toBeGreaterThan(padding - 0.01);
        expect(margin).toBeLessThan(padding + 0.51);
      }
    }),
    { numRuns: 1000 },
  );
});

test('the longest side never passes 8,192 px, and the scale is lowered only to reach it', async () => {
  await fc.assert(
    fc.property(content, scale, (bounds, wanted) => {
      const { size, scale: used } = framePng(bounds, wanted);
      const longest = Math.max(size.width, size.height);
      expect([size.width, size.height].every(Number.isInteger)).toBe(true);
      expect(used).toBeLessThanOrEqual(wanted);
      if (used < wanted) expect(longest).toBe(8192);
      else expect(longest).toBeLessThanOrEqual(8192);
    }),
    { numRuns: 1000 },
  );
});

test('the scale offered after running out of memory is a real step down', () => {
  expect([3, 2.1, 2, 1.1, 1, 0.4].map(lowerScale)).toEqual([2, 1, 1, 0.55, 0.5, 0.2]);
});

function thumbnailOf(items) {
  const framing = finish(frameThumbnail(items));
  return { scale: framing.scale, shown: items.filter((item) => containsBounds(areaOf(framing), item)) };
}

test('a thumbnail shows a page-sized board, or a large drawing, whole', () => {
  for (const items of [[mark(-900, -700), shape('rect', 0, 0, 1200, 900)], [shape('ellipse', 0, 0, 9000, 9000)]]) {
    expect(thumbnailOf(items).shown).toEqual(items);
  }
});

test('a stray dot made after the drawing, however far away, leaves the thumbnail as it was', async () => {
  const drawing = [mark(0, 0), mark(100, 0), mark(0, 100)];
  await fc.assert(
    fc.property(fc.integer({ min: 700, max: 1e7 }), place, (x, y) => {
      expect(thumbnailOf([...drawing, stroke([x, y % 1000])])).toEqual(thumbnailOf(drawing));
    }),
  );
});

test('a thumbnail of a wall of writing shows a part that is large enough to see', () => {
  const wall = Array.from({ length: 4900 }, (_, index) => mark((index % 70) * 150, Math.floor(index / 70) * 150));
  const { scale: used, shown } = thumbnailOf(wall);
  expect(used).toBeGreaterThan(0.12);
  expect(shown.length).toBeGreaterThan(50);
});
