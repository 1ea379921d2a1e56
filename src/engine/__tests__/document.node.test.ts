import * as fc from 'fast-check';
import { makeItem } from '@/model/__tests__/makeItem';
import { overlaps } from '@/utils/geometry';
import { cameraShowing, createDocument, createScene, fitCamera, toScreen, writesFor } from '..';
import { createHand } from './hand';
import { play, randomEdits } from './randomEdits';

const box = (z, x, y, w = 20, h = 20) =>
  makeItem({ id: `box-${z}`, z, kind: 'rect', x, y, w, h, color: '#000000FF', width: 2, createdAt: z });

describe('history', () => {
  test('holds the last 100 entries', () => {
    const hand = createHand();
    for (let dot = 0; dot < 120; dot++) hand.tap([dot, 0]);
    while (hand.document.canUndo()) hand.editor.undo();
    expect(hand.items()).toHaveLength(20);
  });

  test('after any edits, undoing all gives the starting scene and redoing all the last', () => {
    return fc.assert(
      fc.property(randomEdits, (edits) => {
        const start = [box(0, 20, 20, 80, 60), box(1, 90, 100)];
        const hand = createHand({ document: createDocument(start) });
        edits.forEach((edit) => play(hand, edit));
        while (hand.document.canRedo()) hand.editor.redo();
        const end = hand.items();
        while (hand.document.canUndo()) hand.editor.undo();
        expect(hand.items()).toEqual(start);
        while (hand.document.canRedo()) hand.editor.redo();
        expect(hand.items()).toEqual(end);
      }),
    );
  });

  test('D15: one stroke writes one row, however full the board', () => {
    const hand = createHand({
      document: createDocument(Array.from({ length: 5000 }, (_, z) => box(z, z % 70, z / 70))),
    });
    const writes = [];
    hand.document.subscribe((change) => writes.push(writesFor(change)));
    hand.stroke([
      [0, 0],
      [50, 50],
    ]);
    expect(writes).toEqual([{ put: [hand.items().at(-1)], removedIds: [] }]);
  });
});

test('a query finds just what a scan would, bottom first', () => {
  const position = fc.oneof(fc.integer({ min: -600, max: 600 }), fc.integer({ min: -1e7, max: 1e7 }));
  const extent = fc.oneof(fc.nat(300), fc.nat(2e7));
  const frame = fc.tuple(position, position, extent, extent);
  return fc.assert(
    fc.property(fc.array(frame, { size: 'medium' }), frame, (frames, wanted) => {
      const items = frames.map((values, z) => box(z, ...values));
      const area = box(0, ...wanted);
      expect(createScene([...items].reverse()).query(area)).toEqual(items.filter((item) => overlaps(item, area)));
    }),
  );
});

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
