import { putting } from '@/engine';
import { line } from '@/engine/__tests__/hand';
import { kindOf, plainShape } from '@/model';
import { measureText } from '../text';
import { loadTestFonts } from '../text/__tests__/loadTestFonts';
import { createStudio, settledFrame, stroke } from './studio';

beforeAll(() => loadTestFonts([]));
beforeEach(() => jest.useFakeTimers({ doNotFake: ['performance'] }));
afterEach(() => jest.useRealTimers());

const WHITE = [255, 255, 255];
const ACCENT = [0x8a, 0x4b, 0x14];

function labelled(kind, x, y) {
  const common = { id: kind, z: 1000, createdAt: 0, color: '#3965D5FF', pickedOn: null, width: 2 };
  const shape = { ...plainShape({ ...common, kind, x, y, w: 70, h: 50 }), isFilled: true };
  return kindOf(shape).writing.write(shape, 'Go', measureText);
}

test('selected ink has a halo and its neighbour none, until the selection ends', () => {
  const [chosen, other] = [100, 112].map((y) => stroke([40, y, 260, y]));
  const studio = createStudio([chosen, other]);
  const plain = studio.settle();
  studio.renderer.display.select([chosen], () => []);
  const marked = studio.settle();
  expect(marked.at(150, 102)[2]).toBeLessThan(210);
  expect(marked.at(150, 114)).toEqual(WHITE);
  studio.renderer.display.select([], () => []);
  expect(studio.settle().differences(plain)).toBe(0);
});

test('a plus is a filled button, a guide a thin line and a glow a wide soft one', () => {
  const studio = createStudio([]);
  studio.renderer.display.mark([
    { type: 'plus', at: { x: 50.5, y: 50.5 } },
    { type: 'guide', points: [-1e7, 100.5, 1e7, 100.5] },
    { type: 'glow', points: [20, 200, 280, 200] },
  ]);
  const { at } = studio.settle();
  expect([at(50, 50), at(55, 55), at(150, 100), at(150, 101)]).toEqual([WHITE, ACCENT, ACCENT, WHITE]);
  expect(at(150, 204)[2]).toBeCloseTo(185, -1);
});

describe.each(['light', 'dark'])('on %s paper', (paper) => {
  test('what is carried over other ink looks as it will once it is put down', () => {
    const carried = [
      stroke([40, 60, 260, 60], { width: 4 }),
      stroke([40, 60, 260, 60], { tool: 'highlighter', color: '#FFD23FFF', width: 30 }),
      labelled('ellipse', 60, 90),
    ];
    const beneath = stroke([200, 140, 200, 290], { width: 12, z: -1 });
    const placement = { pivot: { x: 0, y: 0 }, factor: 1.25, shift: { x: -30, y: 100 } };
    const studio = createStudio([beneath, ...carried], { paper });
    studio.renderer.display.float({
      edits: new Map(),
      carried: { items: carried, placement: { ...placement, factor: 1 } },
    });
    studio.settle();
    studio.renderer.display.float({ edits: new Map(), carried: { items: carried, placement } });
    const putDown = settledFrame([beneath, ...carried.map((item) => kindOf(item).place(item, placement))], { paper });
    const shown = studio.settle();
    expect(shown.at(200, 185)).toEqual(putDown.at(200, 185).map((value) => expect.closeTo(value, -0.6)));
    // Only the shading of edges may differ.
    expect(shown.differences(putDown, 70)).toBe(0);
  });

  test('a floating edit looks as it will once it is committed', () => {
    const studio = createStudio([labelled('diamond', 20, 20)], { paper });
    const edited = labelled('diamond', 150, 120);
    studio.renderer.display.float({ edits: putting([edited]) });
    expect(studio.settle().differences(settledFrame([edited], { paper }), 8)).toBe(0);
  });
});

test('a cancelled move leaves the screen as it was', () => {
  const studio = createStudio([stroke([40, 100, 260, 100])]);
  studio.hand.editor.choose({ tool: 'select' });
  studio.hand.tap([150, 100]);
  const before = studio.settle();
  studio.hand.down([150, 100]);
  studio.hand.slide(line([150, 100], [150, 200]));
  expect(studio.settle().at(150, 100)).toEqual(WHITE);
  studio.hand.editor.handle({ type: 'dragCancel' });
  expect(studio.settle().differences(before)).toBe(0);
});

test.each(['rect', 'ellipse', 'diamond'])(
  'a filled, labelled %s ten million units out looks as at the origin, at 8×',
  (kind) => {
    const at = (offset) =>
      settledFrame([labelled(kind, offset, -offset)], { camera: { x: offset, y: -offset, zoom: 8 } });
    expect(at(0).differences(settledFrame([]), 100)).toBeGreaterThan(3000);
    expect(at(1e7).differences(at(0), 8)).toBe(0);
  },
);

test('the edge of a vast fill stays under its outline at 8×', () => {
  const vast = { ...labelled('diamond', 0, 0), label: null, x: 0, y: 0, w: 1e5, h: 1e5, maxX: 1e5, maxY: 1e5 };
  const { at } = settledFrame([vast], { camera: { x: 25_000 - 20, y: 25_000 - 20, zoom: 8 } });
  expect(at(150, 150)).toEqual(WHITE);
  expect(at(170, 170)).toEqual(at(290, 290));
  expect(at(290, 290)).not.toEqual(WHITE);
});
