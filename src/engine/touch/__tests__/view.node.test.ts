import { COORDINATE_LIMIT } from '@/constants';
import { createRouter, routeTouch, visibleArea } from '../..';
import { createHand, line, pointsOf } from '../../__tests__/hand';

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

  function spreadThrough(hand, ...gaps) {
    hand.down([0, 0]);
    hand.down([gaps[0], 0], 1);
    gaps.slice(1).forEach((gap, i) => hand.slide(line([gaps[i], 0], [gap, 0]), 1));
    hand.wait(200);
    hand.up();
    hand.up(1);
  }

  test.each([
    [4, [45, 290, 145], 4],
    [0.2, [300, 50, 100], 0.2],
  ])('from %f×, fingers that pass the limit and turn back are followed at once', (zoom, gaps, expected) => {
    const hand = createHand({ camera: { x: 0, y: 0, zoom } });
    spreadThrough(hand, ...gaps);
    expect([hand.router.camera.zoom, hand.heard]).toEqual([expect.closeTo(expected), []]);
  });

  test('two fingers pan at 8× without losing zoom', () => {
    const hand = createHand({ camera: { x: 0, y: 0, zoom: 8 } });
    hand.down([0, 0]);
    hand.down([80, 0], 1);
    for (const [x] of line([0, 0], [-300, 0])) {
      hand.move([x, 0]);
      hand.move([x + 80, 0], 1);
      hand.wait(16);
    }
    expect(hand.router.camera).toEqual({ x: 37.5, y: 0, zoom: 8 });
  });

  test.each([
    [250, []],
    [120, ['pinchedPastLimit']],
  ])('closing from 300 px to %i at the smallest zoom gives %j', (gap, expected) => {
    const hand = createHand({ camera: { x: 0, y: 0, zoom: 0.1 } });
    spreadThrough(hand, 300, gap);
    expect(hand.heard).toEqual(expected);
  });

  test('never shows a place too far out to be stored', () => {
    const viewport = { width: 400, height: 800 };
    const router = createRouter({ x: COORDINATE_LIMIT - 100, y: 50 - COORDINATE_LIMIT, zoom: 0.5 });
    router.rules = { ...router.rules, viewport };
    routeTouch(router, { type: 'wheel', at: { x: 0, y: 0 }, pan: { x: -500, y: 500 }, zoomBy: 1 }, 0);
    expect(visibleArea(router.camera, viewport)).toMatchObject({ maxX: COORDINATE_LIMIT, minY: -COORDINATE_LIMIT });
  });

  test('nor does a stroke that is dragged off the screen reach one', () => {
    const hand = createHand({ camera: { x: COORDINATE_LIMIT - 1000, y: 0, zoom: 1 } });
    hand.stroke(line([0, 0], [3000, 0]));
    expect(Math.max(...pointsOf(hand.items()[0]))).toBe(COORDINATE_LIMIT);
  });
});
