import * as fc from 'fast-check';
import { centerOf, containsBounds, unionOf } from '@/utils/geometry';
import { runAtOnce } from '@/utils/tasks';
import {
  areaInClear,
  createScene,
  putting,
  toScreen,
  visibleArea,
  cameraShowing,
  createWayfinder,
  freePlaceName,
  fromStoredView,
  movePlace,
  placeAt,
  toStoredView,
} from '../..';
import { dot, figure, line, word } from '../../areas/__tests__/marks';
import { paintsIn } from '../nearestInk';

const CLEAR = { minX: 0, minY: 60, maxX: 400, maxY: 660 };
const MIDDLE = { x: expect.closeTo(200), y: expect.closeTo(360) };

function open(items, start = {}) {
  const scene = createScene(items);
  const state = { camera: { x: 0, y: 0, zoom: 1 }, selected: [], clear: CLEAR, ...start };
  const finder = createWayfinder(scene, {
    camera: () => state.camera,
    clear: () => state.clear,
    area: () => areaInClear(state.camera, state.clear),
    selected: () => state.selected,
    look: (camera) => (state.camera = camera),
  });
  return {
    ...finder,
    wayToWork: () => runAtOnce(finder.wayToWork()),
    scene,
    state,
    middleOf: (shown) => toScreen(state.camera, centerOf(unionOf(shown))),
    inView: () => items.filter((item) => containsBounds(finder.viewArea(), item)),
  };
}

describe('Fit', () => {
  test('centres small work between the bars at 100%', () => {
    const writing = word(-5000, 900);
    const board = open(writing);
    board.fit();
    expect([board.state.camera.zoom, board.middleOf(writing), board.areaTour()]).toEqual([1, MIDDLE, null]);
  });

  test('zooms out until several areas fit', () => {
    const items = [...word(0, 0), ...word(1780, 0)];
    const board = open(items);
    board.fit();
    expect([board.state.camera.zoom, board.inView(), board.areaTour()]).toEqual([expect.closeTo(0.2), items, null]);
  });

  test('frames the selection, without zooming out from a close look at it', () => {
    const selected = word(900, 0, 2);
    const board = open([...word(0, 0), ...selected], { selected, camera: { x: 0, y: 0, zoom: 3 } });
    board.fit();
    expect([board.state.camera.zoom, board.middleOf(selected)]).toEqual([3, MIDDLE]);
  });

  test('shows the drawing, not a dot made far away afterwards, and says that there is more', () => {
    const drawing = [line(0, 0, 120, 90, 200, 10)];
    const board = open([...drawing, dot(12_000, 0)]);
    board.fit();
    expect([board.state.camera.zoom, board.inView(), board.areaTour().stops.length]).toEqual([1, drawing, 2]);
  });

  test('leads to each of three distant drawings at full size, until the board is edited', () => {
    const drawings = [120, 4715, 9010].map((x) => word(x, 300));
    const board = open(drawings.flat());
    board.fit();
    const { stops } = board.areaTour();
    drawings.forEach((drawing, index) => {
      board.tourTo(stops, index);
      expect([board.state.camera.zoom, board.inView()]).toEqual([1, drawing]);
    });
    board.scene.apply(putting(word(20_000, 0)));
    expect([board.areaTour(), board.areas().length]).toEqual([null, 4]);
  });

  test('shows some ink of a circle that is too large to be seen whole', () => {
    const circle = figure('ellipse', 0, 0, 90_000, 90_000);
    const board = open([circle]);
    board.fit();
    expect(paintsIn(circle, board.viewArea())).toBe(true);
  });

  test('and its steps show all the writing on any board, upright or sideways', async () => {
    const spot = fc.oneof(fc.integer({ min: -9000, max: 9000 }), fc.integer({ min: -2e6, max: 2e6 }));
    const step = fc.integer({ min: -350, max: 350 });
    const trail = fc
      .tuple(spot, spot, step, step, fc.integer({ min: 1, max: 40 }))
      .map(([x, y, dx, dy, length]) => Array.from({ length }, (_, i) => word(x + i * dx, y + i * dy, 1)).flat());
    const clears = fc.constantFrom(CLEAR, { minX: 40, minY: 52, maxX: 800, maxY: 300 });
    await fc.assert(
      fc.property(fc.array(trail, { minLength: 1, maxLength: 5 }), clears, (trails, clear) => {
        const board = open(trails.flat(), { clear });
        board.fit();
        const seen = new Set(board.inView());
        board.areaTour()?.stops.forEach((_, index, stops) => {
          board.tourTo(stops, index);
          board.inView().forEach((item) => seen.add(item));
        });
        expect(seen.size).toBe(board.scene.size());
      }),
    );
  });
});

describe('the way back to the work', () => {
  test('is not offered on an empty board, nor while ink is in view', () => {
    expect([open([]).wayToWork(), open(word(100, 300)).wayToWork()]).toEqual([null, null]);
  });

  test('is offered when the only ink lies under a bar', () => {
    expect(open(word(150, 10)).wayToWork().angle).toBeCloseTo(-Math.PI / 2, 1);
  });

  test('points to the nearest work, past a stray dot', () => {
    const nearest = word(150, 9000);
    const board = open([...word(-40_000, 300, 30), dot(900, 300), ...nearest]);
    const { part, angle } = board.wayToWork();
    board.flyTo(part);
    expect([angle, board.inView(), board.wayToWork()]).toEqual([expect.closeTo(Math.PI / 2, 1), nearest, null]);
  });

  test('leads to a dot when there is nothing else', () => {
    expect(open([dot(900, 360)]).wayToWork().angle).toBeCloseTo(0);
  });

  test.each([300, 3000])('inside a circle %d across, points to its nearest side', (side) => {
    const camera = { x: 0.75 * side - 25, y: side / 2 - 45, zoom: 8 };
    const { angle } = open([figure('ellipse', 0, 0, side, side)], { camera }).wayToWork();
    expect(Math.abs(angle)).toBeLessThan(0.5);
  });
});

describe('a change', () => {
  const camera = { x: 0, y: 0, zoom: 1 };

  test('is brought into view only when none of it shows', () => {
    const [far] = word(9000, 0, 1);
    expect(cameraShowing([far, line(-900, 300, 900, 300)], camera, CLEAR)).toBeNull();
    expect(toScreen(cameraShowing([far], camera, CLEAR), centerOf(far))).toEqual(MIDDLE);
  });

  test('is brought into view when only the blank inside of it shows', () => {
    const circle = figure('ellipse', -800, -640, 2000, 2000);
    const shown = visibleArea(cameraShowing([circle], camera, CLEAR), { width: 401, height: 660 });
    expect([shown.minX, shown.maxX > circle.maxX]).toEqual([expect.closeTo(circle.minX), true]);
  });
});

describe('places', () => {
  test('one brings back the very view that was saved', () => {
    const camera = { x: -7e6, y: 123.5, zoom: 3.2 };
    const board = open([], { camera });
    const place = { id: 'proof', name: 'Proof', area: board.viewArea() };
    board.fit();
    board.visitPlace(place);
    const same = { x: expect.closeTo(camera.x), y: expect.closeTo(camera.y), zoom: expect.closeTo(camera.zoom) };
    expect([board.state.camera, board.placeId()]).toEqual([same, 'proof']);
  });

  test('the view is at a close-up rather than at the wide place round it, and elsewhere at none', () => {
    const square = (half) => ({ minX: -half, minY: -half, maxX: half, maxY: half });
    const places = [{ area: square(2000) }, { area: square(200) }];
    expect(placeAt(places, square(220))).toBe(places[1]);
    expect(placeAt(places, { ...square(200), minX: 5000, maxX: 5400 })).toBeNull();
  });

  test('they can be moved either way, and a new one gets a name of its own', () => {
    expect([movePlace([...'abc'], 0, 1).join(''), movePlace([...'abc'], 2, 1).join('')]).toEqual(['bac', 'acb']);
    expect(freePlaceName([{ name: 'Place 2' }])).toBe('Place 3');
  });
});

test('a view stored sideways has the same centre upright', () => {
  const [sideways, upright] = [
    { width: 844, height: 390 },
    { width: 390, height: 844 },
  ];
  const camera = { x: 300, y: -80, zoom: 2 };
  const reopened = fromStoredView(toStoredView(camera, sideways), upright);
  expect(centerOf(visibleArea(reopened, upright))).toEqual(centerOf(visibleArea(camera, sideways)));
  expect(fromStoredView({ ...toStoredView(camera, sideways), viewSize: null }, upright)).toEqual(camera);
});
