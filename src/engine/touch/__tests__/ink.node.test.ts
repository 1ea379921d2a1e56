import * as fc from 'fast-check';
import { kindOf, traceCurve } from '@/model';
import { boundsOfPoints } from '@/utils/geometry';
import { UNSETTLED_POINTS } from '../..';
import { createHand, line, pointsOf } from '../../__tests__/hand';

describe('ink', () => {
  test('starts at touch-down, ends exactly at lift and is sampled every 2 px', () => {
    const hand = createHand({ camera: { x: 100, y: 0, zoom: 2 } });
    hand.stroke(line([10, 10], [31, 10], 42));
    const xs = pointsOf(hand.items()[0]).filter((_, i) => i % 2 === 0);
    expect(xs).toEqual([105, 106, 107, 108, 109, 110, 111, 112, 113, 114, 115, 115.5]);
  });

  test('a stem that is drawn up and back keeps its height, though it turns between two samples', () => {
    const hand = createHand();
    hand.stroke([...line([0, 0], [0, 5.8], 29), ...line([0, 5.8], [0, 0], 29)]);
    const ys = pointsOf(hand.items()[0]).filter((_, i) => i % 2);
    // Smoothing takes 0.3.
    expect(Math.max(...ys)).toBe(5.5);
  });

  test('averages jitter away', () => {
    const hand = createHand();
    hand.stroke(Array.from({ length: 20 }, (_, i) => [3 * i, i % 2 ? 0.3 : -0.3]));
    expect(
      pointsOf(hand.items()[0])
        .filter((_, i) => i % 2)
        .slice(1, -1)
        .every((y) => Math.abs(y) < 0.05),
    ).toBe(true);
  });

  test('past 5,000 points it is split into parts that join and undo as one', () => {
    const hand = createHand();
    hand.stroke(line([0, 0], [18000, 0], 6000));
    const [first, second] = hand.items().map(pointsOf);
    expect([first.length / 2, second.length / 2]).toEqual([5000, 1002]);
    expect(second.slice(0, 2)).toEqual(first.slice(-2));
    hand.editor.undo();
    expect(hand.items()).toEqual([]);
  });

  test('only a stylus with the pen records pressure', () => {
    const hand = createHand();
    for (const [tool, isStylus] of [
      ['pen', true],
      ['pen', false],
      ['highlighter', true],
    ]) {
      hand.editor.choose({ tool });
      hand.down([0, 0], 0, isStylus);
      hand.send({ type: 'pressure', value: 0.8 });
      hand.slide(line([0, 0], [30, 0]));
      hand.up();
    }
    expect(hand.items().map((item) => item.pressures !== null)).toEqual([true, false, false]);
  });

  test('is the same however its samples are grouped into frames', async () => {
    const coordinate = fc.integer({ min: 0, max: 30 });
    const sample = fc.record({
      at: fc.record({ x: coordinate, y: coordinate }),
      time: fc.constant(0),
      pressure: fc.double({ min: 0.05, max: 1, noNaN: true }),
    });
    function draw(frames) {
      const hand = createHand();
      hand.down([0, 0], 0, true);
      for (const samples of frames) {
        hand.send({ type: 'move', id: 0, at: samples.at(-1).at, via: samples.slice(0, -1) });
        hand.send({ type: 'pressure', value: samples.at(-1).pressure });
      }
      hand.send({ type: 'release' });
      return hand.items();
    }
    await fc.assert(
      fc.property(fc.array(fc.array(sample, { minLength: 1 })), (frames) => {
        expect(draw(frames)).toEqual(draw(frames.flat().map((one) => [one])));
      }),
    );
  });

  test('never changes its curve before the unsettled points', () => {
    const step = fc.constantFrom(0, 1, 5, 40, -1, -5, -40);
    return fc.assert(
      fc.property(fc.array(fc.tuple(step, step), { minLength: 8, maxLength: 30 }), (steps) => {
        const hand = createHand();
        let spot = [0, 0];
        hand.down(spot);
        const { ink } = hand.router;
        const baked = steps.map(([dx, dy]) => {
          hand.move((spot = [spot[0] + dx, spot[1] + dy]));
          const upTo = Math.max(0, ink.points.length / 2 - 1 - UNSETTLED_POINTS);
          return [upTo, traceCurve(ink, 0.05, 0, upTo)];
        });
        hand.up();
        for (const [upTo, curve] of baked) expect(traceCurve(ink, 0.05, 0, upTo)).toEqual(curve);
      }),
    );
  });
});

describe('a fast stroke', () => {
  function paintedAlong(path) {
    const hand = createHand();
    hand.stroke(path);
    const [item] = hand.items();
    return kindOf(item).outline(item, 0.02)[0].points;
  }

  test.each([
    ['three samples', [...line([0, 0], [120, 0], 1), [120, 120]]],
    ['a sample on the corner', [...line([0, 0], [120, 0], 5), ...line([120, 0], [120, 120], 5)]],
    ['the corner between two samples', [...line([0, 0], [105, 0], 3), ...line([120, 20], [120, 120], 3)]],
    ['a box of five samples', [[0, 0], ...line([120, 0], [120, 120], 1), ...line([0, 120], [0, 0], 1)]],
  ])('keeps a right angle from swelling: %s', (_, path) => {
    const { minY, maxX } = boundsOfPoints(paintedAlong(path));
    expect([minY, maxX]).toEqual([expect.closeTo(0, 0), expect.closeTo(120, 0)]);
  });

  test('keeps a loop of six samples round', () => {
    const loop = Array.from({ length: 7 }, (_, i) => [30 * Math.cos(i * 1.05), 30 * Math.sin(i * 1.05)]);
    const painted = paintedAlong(loop);
    for (let i = 2; i < painted.length; i += 2) {
      expect(Math.hypot(painted[i - 2] + painted[i], painted[i - 1] + painted[i + 1]) / 2).toBeCloseTo(30, 0);
    }
  });
});
