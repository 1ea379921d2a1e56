import { Skia } from '@shopify/react-native-skia';
import * as fc from 'fast-check';
import { putting, removing } from '@/engine';
import { createStudio, settledFrame, stroke, wordsOver } from './studio';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['performance'] }));
afterEach(() => jest.useRealTimers().restoreAllMocks());

const isInked = (pixels, x, y) => pixels.at(x, y)[0] < 128;
const darkestIn = (pixels, x, rows) => Math.min(...rows.map((y) => pixels.at(x, y)[0]));

test('undone ink goes where the screen is a whole number of tiles wide', () => {
  const studio = createStudio([], { side: 256 });
  studio.document.commit(putting([stroke([270, 100, 330, 100], { width: 8 })]));
  studio.settle();
  studio.look({ x: 100, y: 0, zoom: 1 });
  expect(isInked(studio.settle(), 200, 100)).toBe(true);
  studio.document.undo();
  expect(isInked(studio.settle(), 200, 100)).toBe(false);
});

test('a tile that found no memory is painted a little later, and the thread rests meanwhile', () => {
  const items = wordsOver({ columns: 15, rows: 15 });
  const allocate = jest.spyOn(Skia.Surface, 'Make').mockReturnValue(null);
  const studio = createStudio(items);
  studio.renderer.catchUp();
  jest.advanceTimersByTime(1000);
  expect(allocate.mock.calls.length).toBeLessThan(10);
  allocate.mockRestore();
  jest.runAllTimers();
  expect(studio.frame().differences(settledFrame(items))).toBe(0);
});

test.each([0.1, 0.3])('the default pen is plainly visible at %f×', (zoom) => {
  const pixels = settledFrame([stroke([0, 100.5 / zoom, 2000, 100.5 / zoom])], { camera: { x: 0, y: 0, zoom } });
  expect(darkestIn(pixels, 100, [99, 100, 101])).toBeLessThan(70);
});

test('an edit of thousands of items is painted, and so is its undoing', () => {
  const dots = Array.from({ length: 5100 }, (_, i) => stroke([10 + (i % 51) * 40, 10 + Math.floor(i / 51) * 40]));
  const studio = createStudio(dots);
  const before = studio.settle();
  studio.document.commit(removing(dots));
  expect(studio.settle().differences(settledFrame([]))).toBe(0);
  studio.document.undo();
  expect(studio.settle().differences(before)).toBe(0);
  studio.renderer.display.pretend(removing(dots));
  expect(studio.settle().differences(before)).toBeGreaterThan(100);
  studio.renderer.display.restore();
  expect(studio.settle().differences(before)).toBe(0);
});

test.each([0.3, 1])('a long stroke that winds through many tiles is whole at %f×', (zoom) => {
  const spots = Array.from({ length: 900 }, (_, i) => [150 + 145 * Math.sin(i / 31), 150 + 145 * Math.sin(i / 47)]);
  const item = stroke(
    spots.flat().map((value) => (value - 150) / zoom),
    { width: 2.9 / zoom },
  );
  const pixels = settledFrame([item], { camera: { x: -150 / zoom, y: -150 / zoom, zoom } });
  expect(spots.filter(([x, y]) => !isInked(pixels, Math.floor(x), Math.floor(y)))).toEqual([]);
});

describe('seen from afar, a crowded board', () => {
  const words = wordsOver({ x: 300, y: 300, columns: 24, rows: 20 });
  const from = (zoom) => ({ x: 0, y: 0, zoom });

  test('is painted at another zoom without reading a stroke', () => {
    const studio = createStudio(words, { camera: from(0.11) });
    studio.settle();
    const buildPath = jest.spyOn(Skia.PathBuilder, 'Make');
    studio.look(from(0.19));
    const pixels = studio.settle();
    expect(buildPath).not.toHaveBeenCalled();
    expect(pixels.differences(settledFrame(words, { camera: from(0.19) }))).toBe(0);
    expect(pixels.differences(settledFrame([]), 100)).toBeGreaterThan(1000);
  });

  test('of over 15,000 items has specks for letters, with as much ink in the same places, until it is nearer', () => {
    const dot = stroke([1e6, 1e6]);
    const others = Array.from({ length: 15_000 }, (_, i) => ({ ...dot, id: `dot-${i}` }));
    const studio = createStudio([...words, ...others], { camera: from(0.12) });
    const [specks, letters] = [studio.settle(), settledFrame(words, { camera: from(0.12) })];
    studio.look(from(0.13));
    expect(studio.settle().differences(settledFrame(words, { camera: from(0.13) }))).toBe(0);

    expect(specks.differences(letters)).toBeGreaterThan(0);
    const spots = Array.from({ length: 110 ** 2 }, (_, i) => [i % 110, Math.floor(i / 110)]);
    const inkOn = (pixels) => spots.reduce((sum, spot) => sum + 255 - pixels.at(...spot)[0], 0);
    const isNearLetter = ([x, y]) =>
      [x - 1, x, x + 1].some((near) => darkestIn(letters, near, [y - 1, y, y + 1]) < 200);
    expect(inkOn(specks) / inkOn(letters)).toBeCloseTo(1, 0.4);
    expect(spots.filter((spot) => isInked(specks, ...spot) && !isNearLetter(spot))).toEqual([]);
  });

  test.each([1, 2, 4])('takes the colours of a paper chosen after %i slices of painting', (slices) => {
    let clock = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => clock++);
    const studio = createStudio(words, { camera: from(0.17) });
    for (let slice = 0; slice < slices; slice++) studio.renderer.catchUp();
    studio.adapt({ paper: 'dark' });
    expect(studio.settle().differences(settledFrame(words, { camera: from(0.17), paper: 'dark' }))).toBe(0);
  });

  test('never shows stale ink, wherever in the painting an edit or a zoom lands', () => {
    let clock = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => clock++);
    const at = fc.integer({ min: 250, max: 800 });
    const steps = fc.oneof(
      fc.tuple(at, at, at, at).map((points) => ({ change: putting([stroke(points, { color: '#CC343080' })]) })),
      fc
        .tuple(fc.nat(479), fc.nat(300))
        .map(([first, count]) => ({ change: removing(words.slice(first, first + count)) })),
      fc.record({ zoom: fc.constantFrom(0.1, 0.17, 0.3) }),
      fc.constant({ isUndo: true }),
    );
    const property = fc.property(fc.array(fc.tuple(steps, fc.nat(12)), { minLength: 4 }), (script) => {
      const studio = createStudio(words, { camera: from(0.17), side: 150 });
      for (const [{ change, zoom, isUndo }, slices] of script) {
        for (let slice = 0; slice < slices; slice++) studio.renderer.catchUp();
        if (change) studio.document.commit(change);
        if (zoom) studio.look(from(zoom));
        if (isUndo) studio.document.undo();
      }
      for (const camera of [studio.stage.router.camera, from(0.14)]) {
        studio.look(camera);
        expect(studio.settle().differences(settledFrame(studio.document.scene.items(), { camera, side: 150 }))).toBe(0);
      }
      studio.close();
    });
    return fc.assert(property, { numRuns: 15, endOnFailure: true });
  });
});

describe('paper', () => {
  const linesIn = (pixels, spot) =>
    Array.from({ length: 300 }, (_, i) => i).filter((i) => pixels.at(...spot(i))[0] < 250);
  const rowsOf = (pixels) => linesIn(pixels, (i) => [7, i]);

  test.each([
    ['ruled', 10, 0],
    ['squared', 10, 10],
    ['plain', 0, 0],
  ])('becomes %s on an open board', (pattern, rows, columns) => {
    const studio = createStudio([], { pattern: 'dots' });
    expect(studio.settle().at(32, 32)[0]).toBeLessThan(250);
    studio.adapt({ pattern });
    const pixels = studio.settle();
    expect([rowsOf(pixels).length, linesIn(pixels, (i) => [i, 7]).length]).toEqual([rows, columns]);
  });

  test.each([0.75, 1.37, 8])('keeps its lines in their places, one pixel thick, at %f× far from the origin', (zoom) => {
    const pixels = settledFrame([], { pattern: 'ruled', camera: { x: 32e6, y: -32e6, zoom } });
    const expected = Array.from({ length: Math.ceil(300 / 32 / zoom) }, (_, row) =>
      expect.closeTo(row * 32 * zoom, -0.4),
    );
    expect(rowsOf(pixels)).toEqual(expected);
  });
});
