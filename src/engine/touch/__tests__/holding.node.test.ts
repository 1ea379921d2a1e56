import * as fc from 'fast-check';
import { kindOf } from '@/model';
import { createRouter, routeTouch } from '../..';
import { createHand, line, pointsOf } from '../../__tests__/hand';
import { around, FIGURES, sketch } from '../../recognition/__tests__/sketch';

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

  test('the line then grows while the touch keeps its direction', () => {
    const hand = createHand();
    hand.down([0, 0]);
    hand.slide(line([0, 0], [100, 0]));
    hand.wait(800);
    hand.slide(line([100, 0], [250, 6]));
    hand.up();
    expect(hand.items().map(pointsOf)).toEqual([[0, 0, 250, 6]]);
  });
});

describe('hold to make a shape', () => {
  const drawnPlainly = (path) => {
    const hand = createHand();
    hand.stroke(path);
    return hand.items().map(pointsOf);
  };

  test.each(['rect', 'ellipse', 'diamond'])('a %s is a real shape, and one undo gives the stroke back', (kind) => {
    const path = sketch(FIGURES[kind]);
    const hand = createHand();
    hand.stroke(path, { holdLast: 700 });
    expect(hand.items()).toMatchObject([{ kind, w: expect.closeTo(200, -1.3), h: expect.closeTo(120, -1.3) }]);
    hand.editor.undo();
    expect(hand.items().map(pointsOf)).toEqual(drawnPlainly(path));
    hand.editor.undo();
    expect(hand.items()).toEqual([]);
  });

  test.each([
    ['pen', 'triangle', 3],
    ['highlighter', 'rect', 4],
  ])("a %s's %s stays ink, with %i straight sides", (tool, name, sides) => {
    const hand = createHand();
    hand.editor.choose({ tool });
    hand.stroke(sketch(FIGURES[name]), { holdLast: 700 });
    const [item] = hand.items();
    expect([item.tool, kindOf(item).outline(item, 0.01)[0].points.length / 2]).toEqual([tool, sides + 1]);
  });

  const box = around([0, 0, 100, 0, 100, 80, 0, 80], 10);

  test.each([
    ["a box's top edge", box.slice(0, 11), box.slice(11)],
    ['a whole box', box, line([0, 0], [-60, -60])],
  ])('going on after a rest at the end of %s lets go', (_, before, after) => {
    const hand = createHand();
    hand.down(before[0]);
    hand.slide(before);
    hand.wait(800);
    expect(hand.heard).toEqual(['straightened']);
    hand.slide(after);
    hand.up();
    expect(hand.items().map(pointsOf)).toEqual(drawnPlainly([...before, ...after]));
  });
});

describe('a slow thread', () => {
  const event = fc.record({
    gap: fc.constantFrom(8, 60, 700),
    delay: fc.constantFrom(0, 100, 900),
    step: fc.constantFrom(0, 3, 70),
  });

  /** Each event happens `gap` after the last, and is handled `delay` after the last was. */
  function outcome(tool, events, waitFor) {
    const hand = createHand();
    hand.stroke(line([0, 0], [0, 100]));
    hand.editor.choose({ tool });
    let [x, time] = [0, 5000];
    hand.send({ type: 'down', id: 0, at: { x, y: 50 }, time });
    events.forEach((next, i) => {
      hand.wait(next[waitFor]);
      const type = i < events.length - 1 ? 'move' : 'up';
      hand.send({ type, id: 0, at: { x: (x += next.step), y: 50 }, time: (time += next.gap) });
    });
    return [hand.items().map(pointsOf), hand.heard.includes('tap'), hand.router.camera];
  }

  test('does not change what a touch with its own times means', () => {
    return fc.assert(
      fc.property(fc.constantFrom('pen', 'select'), fc.array(event, { minLength: 1 }), (tool, events) => {
        expect(outcome(tool, events, 'delay')).toEqual(outcome(tool, events, 'gap'));
      }),
    );
  });

  test.each([
    [1, ['tap']],
    [2, ['undo']],
  ])('leaves a tap of %i fingers a tap, though a late frame comes before the lift', (fingers, expected) => {
    const router = createRouter({ x: 0, y: 0, zoom: 1 });
    router.rules = { ...router.rules, role: { kind: 'select', grab: null } };
    const touches = Array.from({ length: fingers }, (_, id) => ({ id, at: { x: 90 * id, y: 0 } }));
    touches.forEach((touch) => routeTouch(router, { ...touch, type: 'down', time: 0 }, 0));
    routeTouch(router, { type: 'tick' }, 900);
    touches.forEach((touch) => routeTouch(router, { ...touch, type: 'up', time: 80 }, 901));
    expect(router.gestures.map(({ type }) => type)).toEqual(expected);
  });
});
