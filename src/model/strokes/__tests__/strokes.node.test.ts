import * as fc from 'fast-check';
import { squaredDistanceToSegment } from '@/utils/geometry';
import { isPackedPoints, packPoints, shiftPackedPoints, snapToGrid, traceCurve, unpackPoints } from '@/model';

const coordinate = fc.double({ min: -1e10, max: 1e10, noNaN: true });
const points = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1, maxLength: 40 }).map((pairs) => pairs.flat());
const onGrid = (values) => values.map((value) => snapToGrid(value) + 0);

function gapTo(line, x, y) {
  let nearest = Infinity;
  for (let i = 2; i < line.length; i += 2) {
    nearest = Math.min(nearest, squaredDistanceToSegment(x, y, line[i - 2], line[i - 1], line[i], line[i + 1]));
  }
  return Math.sqrt(nearest);
}

describe('packed points', () => {
  test('the stored text of known points never changes', () => {
    expect(packPoints([0, 0, 0.05, -0.05, 1.05, -0.05])).toBe('??IHgE?');
  });

  test('come back on the grid, however far from the origin', () => {
    return fc.assert(fc.property(points, (values) => expect(unpackPoints(packPoints(values))).toEqual(onGrid(values))));
  });

  test('shifting the text equals shifting the points', () => {
    const step = fc.integer({ min: -1e8, max: 1e8 }).map((steps) => steps / 100);
    return fc.assert(
      fc.property(points, step, step, (values, dx, dy) => {
        const moved = onGrid(values).map((value, i) => value + (i % 2 ? dy : dx));
        expect(shiftPackedPoints(packPoints(values), dx, dy)).toBe(packPoints(moved));
      }),
    );
  });

  test('any text decodes to finite points or is refused, as the quick check foretells', () => {
    const nearlyValid = fc.stringMatching(/^[=-~]{0,30}$/);
    return fc.assert(
      fc.property(fc.oneof(nearlyValid, fc.string({ unit: 'binary' })), (text) => {
        if (isPackedPoints(text)) expect(unpackPoints(text).every(Number.isFinite)).toBe(true);
        else expect(() => unpackPoints(text)).toThrow('Damaged stroke data');
      }),
      { numRuns: 3000 },
    );
  });
});

describe('the curve through the samples', () => {
  const trace = (values, tolerance, from?, to?) =>
    traceCurve({ points: values, pressures: null }, tolerance, from, to).points;
  const circle = Array.from({ length: 13 }, (_, i) => [
    50 * Math.cos((i * Math.PI) / 6),
    50 * Math.sin((i * Math.PI) / 6),
  ]).flat();

  test('twelve samples of a circle give a circle, not a polygon', () => {
    const inner = trace(circle, 0.01, 1, 11);
    for (let i = 2; i < inner.length; i += 2) {
      expect(Math.hypot((inner[i - 2] + inner[i]) / 2, (inner[i - 1] + inner[i + 1]) / 2)).toBeCloseTo(50, 0.8);
    }
  });

  test('a sharp turn stays a corner', () => {
    expect(trace([0, 0, 50, 0, 0, 10], 0.01)).toEqual([0, 0, 50, 0, 0, 10]);
  });

  test('starts and ends on the first and last samples and passes by all the others', () => {
    const near = fc.integer({ min: -60, max: 60 });
    return fc.assert(
      fc.property(
        fc.array(fc.tuple(near, near), { minLength: 2 }),
        fc.constantFrom(0.01, 0.2, 1),
        (pairs, tolerance) => {
          const line = trace(pairs.flat(), tolerance);
          expect([line.slice(0, 2), line.slice(-2)]).toEqual([pairs[0], pairs.at(-1)]);
          for (const [x, y] of pairs) expect(gapTo(line, x, y)).toBeLessThanOrEqual(7 * tolerance);
        },
      ),
    );
  });
});
