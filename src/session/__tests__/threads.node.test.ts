import { openPhoneBoard } from './phoneBoard';
import { line } from '@/engine/__tests__/hand';
import { stroke, wordsOver } from '@/render/__tests__/studio';
import { makeSkiaStrict, undisposed } from './strictSkia';
import { startThreads } from './threads';

jest.mock('react-native-worklets', () => require('./threads'));

const SCREEN = { size: { width: 200, height: 300 }, pixelRatio: 1, paper: 'white', pattern: 'plain' };
const BAR = stroke([40, 200, 160, 200], { width: 8 });
const ITEMS = [BAR, ...wordsOver({ x: 400, y: 0, columns: 10, rows: 8 })];

function open(seed, items = ITEMS, screen = SCREEN, camera = undefined) {
  const threads = startThreads(seed);
  const board = openPhoneBoard(threads, items, screen, camera);

  function settle(eachFrame = () => {}) {
    while (threads.isBusy()) eachFrame(threads.frame());
  }

  function rest(frames) {
    for (let frame = 0; frame < frames; frame++) threads.frame();
  }

  /** One path for each finger. They are left on the glass until the function that this gives is called. */
  function slide(...paths) {
    const send = (type, step) =>
      paths.forEach((path, id) => board.touch(type, { x: path.at(step)[0], y: path.at(step)[1] }, id));
    paths[0].forEach((_, step) => {
      send(step === 0 ? 'down' : 'move', step);
      threads.frame();
    });
    rest(12);
    return () => send('up', -1);
  }

  function choose(tool) {
    board.session.choose({ tool });
    settle();
  }

  function close() {
    board.session.close();
    settle();
    return [...undisposed].map((object) => object.__typename__);
  }

  settle();
  const pinch = (from, to) => slide(...[-1, 1].map((side) => line([100 + side * from, 150], [100 + side * to, 150])));
  return { ...board, settle, rest, slide, pinch, choose, close, isInked: (x, y) => board.pixels().at(x, y)[0] < 128 };
}

beforeAll(() => {
  makeSkiaStrict();
  // The painter keeps one paint for each ink, for good.
  open(1).close();
});
beforeEach(() => undisposed.clear());

describe.each([1, 2, 3])('with the threads taking turns in order %i', (seed) => {
  test('a stroke is on screen in every frame from the finger to the tiles', () => {
    const board = open(seed);
    for (const y of [60, 80]) board.slide(line([20, y], [180, y]))();
    board.settle(() => expect([board.isInked(100, 60), board.isInked(100, 80)]).toEqual([true, true]));
    expect(board.scene.size()).toBe(ITEMS.length + 2);
    expect(board.close()).toEqual([]);
  });

  test('a held stroke shows as its shape before the lift, and the eraser then takes part of another', () => {
    const board = open(seed);
    const corners = [
      [30, 40],
      [170, 40],
      [170, 140],
      [30, 140],
      [30, 52],
    ];
    const lift = board.slide(corners.slice(1).flatMap((corner, side) => line(corners[side], corner)));
    expect(board.isInked(30, 46)).toBe(false);
    board.rest(50);
    expect(board.isInked(30, 46)).toBe(true);
    lift();
    board.settle(() => expect(board.isInked(30, 46)).toBe(true));

    board.session.choose({ eraserWay: 'part' });
    board.choose('eraser');
    board.slide(line([100, 180], [100, 220]))();
    board.settle();
    expect([50, 100, 150].map((x) => board.isInked(x, 200))).toEqual([true, false, true]);
    expect(board.close()).toEqual([]);
  });

  test('a moved item is in exactly one place in every frame', () => {
    const board = open(seed);
    board.choose('select');
    board.slide([[100, 200]])();
    board.settle();
    board.slide(line([100, 200], [100, 100]))();
    board.settle(() => {
      const { at } = board.pixels();
      expect(line([100, 0], [100, 299], 299).filter(([x, y]) => at(x, Math.round(y))[0] < 90)).toHaveLength(8);
    });
    expect([board.isInked(100, 100), board.isInked(100, 200)]).toEqual([true, false]);
    expect(board.close()).toEqual([]);
  });

  test('after drawing, pinching, erasing, undoing and rotating, the screen is that of a fresh opening', () => {
    const board = open(seed);
    board.slide(line([20, 120], [180, 120]))();
    board.pinch(90, 15)();
    board.pinch(15, 90)();
    board.choose('eraser');
    board.slide(line([100, 100], [100, 140]))();
    board.slide(line([100, 180], [100, 220]))();
    board.settle();
    expect([board.isInked(100, 120), board.isInked(100, 200)]).toEqual([false, false]);

    board.session.undo();
    const sideways = board.rotate();
    board.settle();
    const shown = board.pixels();
    expect([board.isInked(150, 70), board.isInked(150, 150)]).toEqual([false, true]);
    expect(board.close()).toEqual([]);
    expect(shown.differences(open(seed, board.scene.items(), sideways, board.state().camera).pixels())).toBe(0);
  });

  test.each([
    ['a stroke, which is kept', 'pen', (board) => board.slide(line([20, 60], [180, 60])), 1],
    ['erasing, which is kept', 'eraser', (board) => board.slide(line([100, 180], [100, 220])), -1],
    ['a pinch', 'pen', (board) => board.pinch(90, 15), 0],
    [
      'a move',
      'select',
      (board) => [board.session.selectAll(), board.settle(), board.slide(line([100, 100], [60, 40]))],
      0,
    ],
  ])('closing in the middle of %s leaves nothing behind', (_, tool, begin, gained) => {
    const board = open(seed);
    board.choose(tool);
    begin(board);
    expect(board.close()).toEqual([]);
    expect(board.scene.size()).toBe(ITEMS.length + gained);
  });
});
