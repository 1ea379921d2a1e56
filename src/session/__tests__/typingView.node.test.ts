import { createScene, visibleArea } from '@/engine';
import { makeItem } from '@/model/__tests__/makeItem';
import { createTypingView } from '../typingView';

const START = { x: 0, y: 0, zoom: 1 };
const box = (id, y) => makeItem({ id, z: 0, kind: 'rect', x: 100, y, w: 100, h: 50, color: '#000000FF', width: 2 });

function typeLowOnTheScreen() {
  const screen = { camera: START, height: 600 };
  const view = createTypingView(createScene([box('low', 500), box('next', 620)]), {
    camera: () => screen.camera,
    area: () => visibleArea(screen.camera, { width: 360, height: screen.height }),
    look: (camera) => (screen.camera = camera),
  });
  view.follow({ id: 'low' });
  screen.height = 300;
  view.showShape(20);
  return { screen, view };
}

test('the view lifts a shape and its buttons above the keyboard, and returns afterwards', () => {
  const { screen, view } = typeLowOnTheScreen();
  expect(screen.camera.y).toBeCloseTo(303.25);
  view.follow(null);
  expect(screen.camera).toBe(START);
});

test.each([
  ['typing has moved on to a node that was out of view', (view) => view.follow({ id: 'next' })],
  ['the user has panned', (view) => view.stay()],
])('it stays when %s', (_, act) => {
  const { screen, view } = typeLowOnTheScreen();
  const lifted = screen.camera;
  act(view);
  view.follow(null);
  expect(screen.camera).toBe(lifted);
});
