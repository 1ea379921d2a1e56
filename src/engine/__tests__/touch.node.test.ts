import * as fc from 'fast-check';
import { createHand, line, pointsOf } from './hand';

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
});

describe('hold to straighten', () => {
  const wobbly = line([0, 0], [200, 40], 40).map(([x, y], i) => [x, y + 4 * Math.sin(i / 3)]);
  const arch = line([0, 0], [120, 0], 40).map(([x], i) => [x, 25 * Math.sin((i * Math.PI) / 40)]);
  const word = line([0, 0], [150, 0], 200).map(([x], i) => [x + 4 * Math.cos(i / 3), 6 * Math.sin(i / 3)]);

  test('a rest at the end of a nearly straight stroke makes a line', () => {
    const hand = createHand();
    hand.stroke(wobbly, { holdLast: 700 });
    expect(pointsOf(hand.items()[0])).toEqual([0, 0, 200, expect.closeTo(wobbly[40][1], 1)]);
    expect(hand.heard).toEqual(['straightened', 'inked']);
  });

  test.each([
    ['a line lifted at once', wobbly, 200],
    ['an arch', arch, 2000],
    ['a joined-up word', word, 2000],
    ['the stem of a letter', line([0, 0], [2, 40]), 2000],
  ])('%s is left as drawn', (_, path, holdLast) => {
    const hand = createHand();
    hand.stroke(path, { holdLast });
    expect(hand.heard).toEqual(['inked']);
  });
});

describe('a second finger', () => {
  test.each(['pen', 'eraser'])('a pinch that starts with the %s down changes nothing', (tool) => {
    const hand = createHand();
    hand.stroke(line([80, 100], [120, 100]));
    hand.stroke(line([0, 300], [50, 300]));
    hand.editor.undo();
    const before = hand.items();
    hand.editor.choose({ tool });
    hand.down([100, 100]);
    hand.move([103, 100]);
    hand.wait(60);
    hand.down([200, 100], 1);
    hand.slide(line([200, 100], [297, 100]), 1);
    hand.up(0);
    hand.up(1);
    expect(hand.items()).toEqual(before);
    expect(hand.document.canRedo()).toBe(true);
    expect(hand.router.camera.zoom).toBeCloseTo(2);
  });

  test('a pinch just after a stroke leaves it', () => {
    const hand = createHand();
    hand.stroke(line([0, 0], [4, 4], 2));
    hand.wait(100);
    hand.pinch([100, 100], 50, 150);
    expect(hand.items()).toHaveLength(1);
    expect(hand.heard).toEqual(['inked']);
  });

  test('ends an established stroke where it was', () => {
    const hand = createHand();
    hand.down([0, 0]);
    hand.slide(line([0, 0], [100, 0], 20));
    hand.down([200, 200], 1);
    hand.slide(line([100, 0], [100, 80]));
    expect(pointsOf(hand.items()[0]).slice(-2)).toEqual([100, 0]);
  });
});

describe('an interrupted stroke', () => {
  test.each([
    ['cancel', 100, 1],
    ['cancel', 15, 0],
    ['release', 15, 1],
  ])('%s after %i px keeps %i', (type, length, kept) => {
    const hand = createHand();
    hand.down([0, 0]);
    hand.slide(line([0, 0], [length, 0], 3));
    hand.send({ type });
    hand.wait(600);
    expect(hand.items()).toHaveLength(kept);
  });

  test.each([false, true])('whose lift went unreported is kept by the next touch (stylus: %s)', (isStylus) => {
    const hand = createHand();
    hand.down([0, 0], 0, isStylus);
    hand.slide(line([0, 0], [15, 0], 3));
    hand.send({ type: 'down', id: 0, at: { x: 0, y: 50 }, isStylus, isFirst: true });
    hand.slide(line([0, 50], [15, 50], 3));
    hand.up();
    expect(hand.items().map((item) => pointsOf(item)[1])).toEqual([0, 50]);
  });
});

describe('the view', () => {
  test('a pinch keeps the point between the fingers, and stops at 8× and 0.1×', () => {
    const hand = createHand();
    hand.pinch([150, 200], 20, 300);
    expect(hand.router.camera).toEqual({ x: 150 - 150 / 8, y: 200 - 200 / 8, zoom: 8 });
    hand.pinch([150, 200], 300, 20);
    hand.pinch([150, 200], 300, 20);
    expect(hand.router.camera.zoom).toBe(0.1);
  });

  test('a flick glides, and a touch stops it without selecting', () => {
    const hand = createHand();
    hand.editor.choose({ tool: 'select' });
    hand.stroke(line([300, 0], [100, 0]));
    hand.wait(100);
    const { x } = hand.router.camera;
    expect(x).toBeGreaterThan(280);
    hand.tap([50, 50]);
    hand.wait(500);
    expect([hand.router.camera.x, hand.heard]).toEqual([x, []]);
  });

  test('a drag that pauses before lifting does not glide', () => {
    const hand = createHand();
    hand.editor.choose({ tool: 'select' });
    hand.stroke(line([300, 0], [100, 0]), { holdLast: 150 });
    hand.wait(500);
    expect(hand.router.camera.x).toBe(200);
  });
});

describe('the stylus', () => {
  test('the wrist leaves no mark', () => {
    const hand = createHand();
    hand.down([200, 400], 1);
    hand.slide(line([200, 400], [215, 400]), 1);
    hand.wait(40);
    hand.down([50, 50], 0, true);
    hand.slide(line([50, 50], [90, 50]));
    hand.up();
    hand.slide(line([215, 400], [260, 400]), 1);
    hand.up(1);
    expect(hand.items().map((item) => pointsOf(item).slice(0, 2))).toEqual([[50, 50]]);
  });

  test('nor does it when the phone cancels it to make way for the stylus', () => {
    const hand = createHand();
    hand.down([200, 400]);
    hand.slide(line([200, 400], [215, 400]));
    hand.wait(200);
    hand.send({ type: 'cancel' });
    hand.wait(16);
    hand.send({ type: 'down', id: 0, at: { x: 50, y: 50 }, isStylus: true, isFirst: true });
    hand.slide(line([50, 50], [90, 50]));
    hand.up();
    expect(hand.items().map((item) => pointsOf(item).slice(-2))).toEqual([[90, 50]]);
  });

  test('touches move nothing while it is down', () => {
    const hand = createHand();
    hand.down([50, 50], 0, true);
    hand.pinch([200, 400], 50, 200, 1);
    expect(hand.router.camera).toEqual({ x: 0, y: 0, zoom: 1 });
  });

  test('with finger drawing off, a finger pans', () => {
    const hand = createHand({ fingersDraw: false });
    hand.stroke(line([100, 0], [40, 0]), { holdLast: 150 });
    expect([hand.items(), hand.router.camera.x]).toEqual([[], 60]);
  });
});

describe('undo by touch', () => {
  function tapWith(hand, fingers, ms) {
    for (let id = 1; id <= fingers; id++) hand.down([60 * id, 100], id);
    hand.wait(ms);
    for (let id = 1; id <= fingers; id++) hand.up(id);
    return hand.heard.filter((type) => type === 'undo' || type === 'redo');
  }

  test.each([
    [2, 80, ['undo']],
    [3, 80, ['redo']],
    [4, 80, []],
    [2, 900, []],
  ])('%i fingers for %i ms give %j', (fingers, ms, expected) => {
    const hand = createHand();
    expect(tapWith(hand, fingers, ms)).toEqual(expected);
    expect(hand.items()).toEqual([]);
  });

  test('a quick 20 px pinch is no tap', () => {
    const hand = createHand();
    hand.pinch([100, 100], 80, 100);
    expect(hand.heard).toEqual([]);
  });

  test('nor is the writing hand bouncing between strokes', () => {
    const hand = createHand();
    hand.down([50, 50], 0, true);
    hand.up();
    hand.wait(200);
    expect(tapWith(hand, 2, 80)).toEqual([]);
  });
});
