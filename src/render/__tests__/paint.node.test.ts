import * as fc from 'fast-check';
import { createHand, line } from '@/engine/__tests__/hand';
import { withBounds } from '@/model';
import { splitIntoBatches } from '..';
import { paintDirectly, stroke } from './studio';

const INK = [0x26, 0x20, 0x1a];
const WHITE = [255, 255, 255];
const YELLOW = { tool: 'highlighter', color: '#FFD23FFF', width: 20 };
const gap = (a, b) => Math.max(...a.map((value, i) => Math.abs(value - b[i])));
const inkedRows = (pixels, x) =>
  Array.from({ length: 200 }, (_, y) => pixels.at(x, y)).filter((color) => color[0] < 128).length;

test('a tap is a round dot of the pen’s width', () => {
  const pixels = paintDirectly([stroke([100, 100], { width: 20 })]);
  expect([inkedRows(pixels, 100), pixels.at(108, 108)]).toEqual([20, WHITE]);
});

test('pressure varies the width', () => {
  const pixels = paintDirectly([
    stroke([20, 100, 60, 100, 140, 100, 180, 100], { width: 20, pressures: [0, 0, 1, 1] }),
  ]);
  expect([40, 100, 160].map((x) => inkedRows(pixels, x))).toEqual([8, 20, 32]);
});

test('ink ten million units out looks as it does at the origin, at 8×', () => {
  const wave = (offset) => line([1, 0], [11, 0], 30).flatMap(([x]) => [offset + x, -offset + 6 + 4 * Math.sin(x)]);
  const at = (offset) => paintDirectly([stroke(wave(offset))], { scale: 16, x: offset, y: -offset });
  expect(at(0).at(16, 150)).toEqual(INK);
  expect(at(1e7).differences(at(0), 2)).toBe(0);
});

describe('the highlighter', () => {
  test('multiplies at 35%', () => {
    expect(gap(paintDirectly([stroke([0, 100, 200, 100], YELLOW)]).at(100, 100), [255, 239, 188])).toBeLessThanOrEqual(
      1,
    );
  });

  test('is one even tone through a figure of eight that crosses the 5,000-point split', () => {
    const hand = createHand();
    hand.editor.choose({ tool: 'highlighter' });
    const eight = Array.from({ length: 5600 }, (_, i) => [100 + 80 * Math.sin(i / 20), 100 + 60 * Math.sin(i / 10)]);
    hand.stroke(eight);
    expect(hand.items()).toHaveLength(2);
    expect(splitIntoBatches(hand.items())).toHaveLength(1);
    const pixels = paintDirectly(hand.items());
    expect(new Set(eight.map(([x, y]) => String(pixels.at(Math.round(x), Math.round(y))))).size).toBe(1);
  });

  test.each(['light', 'dark', 'white'])('shows on %s paper and leaves ink readable', (paper) => {
    const pixels = paintDirectly([stroke([100, 0, 100, 200], { width: 6 }), stroke([0, 100, 200, 100], YELLOW)], {
      paper,
    });
    expect(gap(pixels.at(30, 100), pixels.at(30, 30))).toBeGreaterThan(50);
    expect(gap(pixels.at(100, 100), pixels.at(30, 100))).toBeGreaterThan(120);
  });
});

describe('any stroke or shape', () => {
  const position = fc.integer({ min: 70, max: 130 });
  const sample = fc.tuple(position, position, fc.double({ min: 0, max: 1, noNaN: true }));
  const width = fc.integer({ min: 8, max: 30 });
  const strokes = fc
    .tuple(fc.array(sample, { minLength: 1 }), width, fc.boolean())
    .map(([samples, width, hasPressure]) => ({
      samples,
      item: stroke(
        samples.flatMap(([x, y]) => [x, y]),
        { width, pressures: hasPressure && samples.map((s) => s[2]) },
      ),
    }));
  const shapes = fc
    .tuple(fc.constantFrom('rect', 'ellipse', 'line', 'arrow'), position, position, position, position, width)
    .map(([kind, x, y, toX, toY, width]) =>
      withBounds({ kind, x, y, w: toX - x, h: toY - y, width, color: '#26201AFF' }),
    );

  test('stays inside its bounds', () => {
    return fc.assert(
      fc.property(
        fc.oneof(
          strokes.map(({ item }) => item),
          shapes,
        ),
        (item) => {
          const { data } = paintDirectly([item]);
          const inked = data.filter((value, i) => i % 4 === 0 && value < 255).length;
          const outside = data.filter((value, i) => {
            const [x, y] = [(i / 4) % 200, Math.floor(i / 800)];
            return (
              i % 4 === 0 && value < 255 && (x + 1 < item.minX || x > item.maxX || y + 1 < item.minY || y > item.maxY)
            );
          });
          expect([inked > 0, outside.length]).toEqual([true, 0]);
        },
      ),
      { numRuns: 60 },
    );
  });

  test('has no hole where it doubles back', () => {
    return fc.assert(
      fc.property(strokes, ({ samples, item }) => {
        const pixels = paintDirectly([item], { side: 400, scale: 2 });
        for (const [x, y] of samples) expect(gap(pixels.at(2 * x, 2 * y), INK)).toBeLessThan(8);
      }),
    );
  });
});
