import * as fc from 'fast-check';
import { areaOf } from '@/render/snapshot';
import { containsBounds, inflate, overlaps } from '@/utils/geometry';
import { framePng, lowerScale } from '../framing';
import { frameThumbnail } from '../thumbnail';
import { mark, shape } from './items';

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

test('a thumbnail shows a page-sized board whole', () => {
  const items = [mark(-900, -700), shape('rect', 0, 0, 1200, 900)];
  const area = areaOf(frameThumbnail(items));
  expect(items.filter((item) => containsBounds(area, item))).toEqual(items);
});

test('a thumbnail of scattered work shows the latest of it, large enough to see', async () => {
  await fc.assert(
    fc.property(fc.array(fc.tuple(place, place), { minLength: 1, maxLength: 20 }), (spots) => {
      const items = spots.map(([x, y]) => mark(x, y));
      const framing = frameThumbnail([...items].reverse());
      expect(framing.scale).toBeGreaterThanOrEqual(0.12);
      expect(overlaps(inflate(items.at(-1), -10), areaOf(framing))).toBe(true);
    }),
  );
});
