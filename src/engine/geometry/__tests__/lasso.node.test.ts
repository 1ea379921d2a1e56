import * as fc from 'fast-check';
import { packPoints } from '@/model';
import { makeItem } from '@/model/__tests__/makeItem';
import { createScene } from '../../scene/scene';
import { itemsInLasso, liesMostlyIn } from '../lasso';

const INK = { kind: 'stroke', tool: 'pen', color: '#000000FF', width: 2, createdAt: 0 };
const strokeOf = (points, z) => makeItem({ ...INK, id: `stroke-${z}`, z, points: packPoints(points) });

const dashes = Array.from({ length: 900 }, (_, z) => {
  const [x, y] = [(z % 30) * 17 - 250, Math.floor(z / 30) * 17 - 250];
  return strokeOf([x, y, x + (z % 7) ** 2 * 3, y + (z % 5) * 6], z);
});

test('any loop, however it crosses itself, catches just the items whose lines lie mostly inside it', async () => {
  const scene = createScene(dashes);
  const coordinate = fc.integer({ min: -300, max: 300 });
  await fc.assert(
    fc.property(fc.array(fc.tuple(coordinate, coordinate), { minLength: 3, maxLength: 12 }), (corners) => {
      const loop = corners.flat();
      const depthsOf = (items) => items.map((item) => item.z);
      expect(depthsOf(itemsInLasso(scene, loop))).toEqual(depthsOf(dashes.filter((item) => liesMostlyIn(loop, item))));
    }),
    { numRuns: 60 },
  );
});

test('a stroke well inside the loop is caught without reading its points', () => {
  const stroke = strokeOf([0, 0, 10, 10], 0);
  const readPoints = jest.fn();
  const scene = createScene([Object.defineProperty(stroke, 'points', { get: readPoints })]);
  expect(itemsInLasso(scene, [-100, -100, 200, -80, 0, 200])).toHaveLength(1);
  expect(readPoints).not.toHaveBeenCalled();
});

test('a labelled arrow is judged by its whole length', () => {
  const label = { text: 'yes', fontSize: 20, w: 30, h: 28 };
  const scene = createScene([makeItem({ ...INK, kind: 'arrow', id: 'a', z: 0, x: 100, y: 0, w: 300, h: 0, label })]);
  const caughtBetween = (left, right) => itemsInLasso(scene, [left, -50, right, -50, right, 50, left, 50]).length;
  expect([caughtBetween(50, 220), caughtBetween(170, 450)]).toEqual([0, 1]);
});
