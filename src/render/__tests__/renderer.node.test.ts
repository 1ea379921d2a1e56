import * as fc from 'fast-check';
import { line } from '@/engine/__tests__/hand';
import { play, randomEdits } from '@/engine/__tests__/randomEdits';
import { brushFor, feedStage } from '..';
import { loadTestFonts } from '../text/__tests__/loadTestFonts';
import { createStudio, paintDirectly, settledFrame, stroke } from './studio';

beforeAll(() => loadTestFonts([]));
beforeEach(() => jest.useFakeTimers({ doNotFake: ['performance'] }));
afterEach(() => jest.useRealTimers());

const scribbles = Array.from({ length: 30 }, (_, row) =>
  stroke(line([-100, 0], [400, 0], 80).flatMap(([x]) => [x, row * 14 - 60 + 5 * Math.sin(x / 4 + row)])),
);

test('after any edits, tiles repainted piece by piece equal a fresh paint', () => {
  return fc.assert(
    fc.property(
      randomEdits,
      fc.constantFrom(0.15, 0.3, 0.4, 1, 2.3),
      fc.array(fc.nat(2), { minLength: 25 }),
      (edits, zoom, pauses) => {
        const camera = { x: -100 / zoom, y: -100 / zoom, zoom };
        const studio = createStudio([], { camera });
        studio.settle();
        for (const edit of edits) {
          studio.hand.router.camera = camera;
          play(studio.hand, edit);
          // Some edits land on tiles that have not caught up with the last one.
          [() => {}, studio.renderer.catchUp, jest.runAllTimers][pauses[edits.indexOf(edit)]]();
        }
        studio.hand.editor.deselect();
        expect(studio.settle().differences(settledFrame(studio.hand.items(), { camera }))).toBe(0);
        studio.close();
      },
    ),
    { numRuns: 30, endOnFailure: true },
  );
});

test.each([0.37, 1, 5.3])('at rest at %f×, ink is as sharp as a direct paint and has no seams', (zoom) => {
  const camera = { x: -130 / zoom, y: -70 / zoom, zoom };
  const tiled = settledFrame(scribbles, { camera });
  const direct = paintDirectly(scribbles, { side: 300, scale: zoom, x: camera.x, y: camera.y });
  // Only the shading of edges may differ.
  expect(tiled.differences(direct, 70)).toBe(0);
});

test('a sudden zoom out shows the ink at once, from tiles at hand', () => {
  const far = stroke([900, 900, 1100, 900], { width: 40 });
  const studio = createStudio([far]);
  studio.settle();
  studio.look({ x: 0, y: 0, zoom: 0.2 });
  expect(studio.frame().at(200, 180)[0]).toBeLessThan(80);
});

describe.each([
  ['a short pen stroke', 'pen', 20],
  ['a long pen stroke', 'pen', 300],
  ['a long highlighter stroke', 'highlighter', 300],
])('%s', (_, tool, length) => {
  test('looks the same under the finger, just lifted and settled', () => {
    const studio = createStudio([], { camera: { x: 0.3, y: 0.7, zoom: 1.3 } });
    const { stage, hand, renderer } = studio;
    const blank = studio.settle();
    hand.editor.choose({ tool });
    const role = hand.editor.touchRole(1);
    stage.router.rules = { role, fingersDraw: true };
    stage.brush = brushFor(tool, role.style, 'white');
    const spot = (i) => ({ x: 150 + 100 * Math.sin(i / 14), y: 150 + 90 * Math.sin(i / 9) });

    feedStage(stage, { type: 'down', id: 0, at: spot(0), isStylus: false }, 0);
    for (let i = 1; i <= length; i++) {
      feedStage(stage, { type: 'move', id: 0, at: spot(i) }, i);
      if (i % 10 === 0) studio.frame();
    }
    const live = studio.frame();
    feedStage(stage, { type: 'up', id: 0, at: spot(length) }, length);
    const [inked] = stage.router.gestures;
    hand.editor.handle(inked);
    renderer.inkCommitted(inked.serial);

    expect(live.differences(blank, 40)).toBeGreaterThan(200);
    expect(studio.frame().differences(live)).toBe(0);
    expect(studio.settle().differences(live, tool === 'pen' ? 110 : 35)).toBe(0);
    expect(stage.wet).toEqual([]);
  });
});
