import * as fc from 'fast-check';
import { packPoints, packPressures, STEPS_PER_UNIT, unpackPoints } from '../packing';
import { skimPoints, skimPressures } from '../skimming';

function skimmed(text, least) {
  const { spots } = skimPoints(text, least * STEPS_PER_UNIT);
  return spots.map((steps, i) => (i < 2 ? steps : steps + spots[i % 2]) / STEPS_PER_UNIT);
}

const pairsOf = (points) => points.flatMap((x, i) => (i % 2 ? [] : [[x, points[i + 1]]]));

test('skimming keeps both ends and real samples only, and passes near all the others', () => {
  const offset = fc.double({ min: -300, max: 300, noNaN: true });
  const strokes = fc.array(fc.tuple(offset, offset), { minLength: 1, maxLength: 60 });
  const property = fc.property(strokes, fc.constantFrom(0, -1e7, 1e12), fc.nat(200), (spots, origin, least) => {
    const text = packPoints(spots.flat().map((value) => value + origin));
    const [all, kept] = [pairsOf(unpackPoints(text)), pairsOf(skimmed(text, least))];
    expect([kept[0], kept.at(-1)]).toEqual([all[0], all.at(-1)]);
    expect(all).toEqual(expect.arrayContaining(kept));
    expect(all.filter(([x, y]) => kept.every(([a, b]) => Math.hypot(x - a, y - b) > least + 0.01))).toEqual([]);
  });
  return fc.assert(property);
});

test('skimmed pressures give their mean', () => {
  const property = fc.property(fc.array(fc.nat(STEPS_PER_UNIT), { minLength: 1 }), (steps) => {
    const text = packPressures(steps.map((step) => step / STEPS_PER_UNIT));
    expect(skimPressures(text)).toBeCloseTo(steps.reduce((a, b) => a + b) / steps.length);
  });
  return fc.assert(property);
});

test('a sketch knows its longest hop, and a stroke with very many samples has none', () => {
  expect(skimPoints(packPoints([900, 900, 902, 900, 932, 940, 935, 940]), 100).longestHop).toBe(5000);
  expect(skimPoints(packPoints(Array.from({ length: 6000 }, (_, i) => i)), 100)).toBeNull();
});
