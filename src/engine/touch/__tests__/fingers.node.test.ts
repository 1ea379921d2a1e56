import { createHand, line, pointsOf } from '../../__tests__/hand';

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

  test('that comes late, after the first has slid a little, leaves no mark', () => {
    const hand = createHand();
    hand.down([100, 100]);
    hand.move([109, 100]);
    hand.wait(250);
    hand.down([209, 100], 1);
    hand.slide(line([209, 100], [309, 100]), 1);
    hand.send({ type: 'release' });
    expect([hand.items(), hand.router.camera.zoom]).toEqual([[], 2]);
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

  test.each([
    ['pen', ['interrupted']],
    ['select', []],
  ])('is reported at once with the %s tool as %j', (tool, expected) => {
    const hand = createHand();
    hand.editor.choose({ tool });
    hand.down([0, 100]);
    hand.move([20, 100]);
    hand.send({ type: 'cancel' });
    expect(hand.heard).toEqual(expected);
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
