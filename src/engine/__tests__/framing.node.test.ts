import { makeItem } from '@/model/__tests__/makeItem';
import { cameraShowing, createScene, fitCamera, toScreen } from '..';

const box = (z, x, y, w = 20, h = 20) =>
  makeItem({ id: `box-${z}`, z, kind: 'rect', x, y, w, h, color: '#000000FF', width: 2, createdAt: z });

describe('Fit', () => {
  const clear = { minX: 0, minY: 60, maxX: 400, maxY: 660 };
  const middleOf = ({ x, y, w, h }, camera) => toScreen(camera, { x: x + w / 2, y: y + h / 2 });
  const MIDDLE = { x: expect.closeTo(200), y: expect.closeTo(360) };

  test('centres small content between the bars at 100%', () => {
    const item = box(0, -5000, 900);
    const camera = fitCamera(createScene([item]), clear);
    expect([camera.zoom, middleOf(item, camera)]).toEqual([1, MIDDLE]);
  });

  test('zooms out until wide content fits', () => {
    expect(fitCamera(createScene([box(0, 0, 0, 1997.5)]), clear).zoom).toBeCloseTo(0.2);
  });

  test('centres on the latest work when all of it cannot fit', () => {
    const latest = box(2, 1e6, 0);
    expect(middleOf(latest, fitCamera(createScene([box(0, 0, 0), latest, box(1, 2e6, 0)]), clear))).toEqual(MIDDLE);
  });

  test('a change is brought into view only when none of it shows', () => {
    const camera = { x: 0, y: 0, zoom: 1 };
    const far = box(0, 9000, 0);
    expect(cameraShowing([far, box(1, 100, 100)], camera, clear)).toBeNull();
    expect(middleOf(far, cameraShowing([far], camera, clear))).toEqual(MIDDLE);
  });
});
