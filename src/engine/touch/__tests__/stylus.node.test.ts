import { createHand, line, pointsOf } from '../../__tests__/hand';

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

  test('goes on writing when the system cancels only the palm', () => {
    const hand = createHand();
    hand.down([200, 400], 1);
    hand.down([50, 50], 0, true);
    hand.send({ type: 'cancel', id: 1 });
    hand.move([90, 50]);
    hand.up();
    expect(hand.items().map(pointsOf)).toEqual([[50, 50, 90, 50]]);
  });

  test.each(['up', 'cancel', 'release'])('is reported as gone after %s', (type) => {
    const hand = createHand();
    hand.down([50, 50], 0, true);
    hand.send({ type, id: 0, at: { x: 50, y: 50 } });
    expect([hand.heard[0], hand.heard.at(-1)]).toEqual(['stylus', 'stylusUp']);
  });

  test('draws a lasso at once', () => {
    const hand = createHand();
    hand.stroke(line([90, 60], [110, 60]));
    hand.editor.choose({ tool: 'select' });
    hand.down([20, 20], 0, true);
    hand.slide([...line([20, 20], [180, 20], 3), ...line([180, 20], [100, 150], 3)]);
    hand.up();
    expect([hand.editor.state().selected, hand.router.camera.x]).toEqual([hand.items(), 0]);
  });

  test.each(['down', 'move'])('erases from the %s that has its button held, and then writes again', (type) => {
    const hand = createHand();
    hand.stroke(line([100, 0], [100, 100]));
    if (type === 'move') hand.down([50, 50], 0, true);
    hand.send({ type, id: 0, at: { x: 50, y: 50 }, isStylus: true, isErasing: true });
    hand.slide(line([50, 50], [150, 50]));
    hand.up();
    hand.down([10, 10], 0, true);
    hand.up();
    expect(hand.items().map(pointsOf)).toEqual([[10, 10]]);
  });
});

describe('the hand that holds the stylus', () => {
  const AT_REST = { x: 0, y: 0, zoom: 1 };

  function afterWriting(ms) {
    const hand = createHand({ fingersDraw: false });
    hand.down([50, 50], 0, true);
    hand.up();
    hand.wait(ms);
    return hand;
  }

  test.each([
    [43, false],
    [100, true],
  ])('a second after a stroke, a tap of two contacts %i px apart undoes: %s', (gap, isUndo) => {
    const hand = afterWriting(1000);
    hand.down([200, 400], 1);
    hand.down([200 + gap, 400], 2);
    hand.wait(150);
    hand.up(1);
    hand.up(2);
    expect(hand.heard.includes('undo')).toBe(isUndo);
  });

  test('does not move the view by sliding between two words', () => {
    const hand = afterWriting(300);
    hand.stroke(line([200, 400], [230, 400]));
    hand.wait(500);
    expect(hand.router.camera).toEqual(AT_REST);
  });

  const SETTLINGS = {
    slides(hand) {
      hand.down([200, 400], 1);
      hand.slide(line([200, 400], [230, 400]), 1);
    },
    flicks: (hand) => hand.stroke(line([200, 400], [230, 400], 3)),
    spreads: (hand) => hand.pinch([200, 400], 100, 128, 1),
  };

  test.each(Object.keys(SETTLINGS))('has the view put back if it %s just before the stylus lands', (name) => {
    const hand = afterWriting(5000);
    SETTLINGS[name](hand);
    hand.wait(200);
    expect(hand.router.camera).not.toEqual(AT_REST);
    hand.down([70, 50], 0, true);
    hand.wait(100);
    expect([hand.router.camera, hand.router.ink.points]).toEqual([AT_REST, [70, 50]]);
  });

  test.each([
    ['a long pan', 150, 100],
    ['a short pan that was looked at', 30, 1000],
  ])('is not blamed for %s', (_, distance, pause) => {
    const hand = afterWriting(5000);
    hand.stroke(line([200, 400], [200 - distance, 400]), { holdLast: 150 });
    hand.wait(pause);
    hand.down([70, 50], 0, true);
    expect(hand.router.camera.x).toBe(distance);
  });
});
