import * as fc from 'fast-check';
import { makeItem } from '@/model/__tests__/makeItem';
import { overlaps } from '@/utils/geometry';
import { putting, removing } from '../change';
import { byDepth, createScene } from '../scene';

const COMMON = { z: 0, color: '#000000FF', width: 2, createdAt: 0, x: 0, y: 0, w: 50, h: 50 };
const end = (id) => ({ id, across: 0.5, down: 0.5 });
const arrow = (id, from, to) => makeItem({ ...COMMON, id, kind: 'arrow', from: from && end(from), to: to && end(to) });
const idsOf = (items) => items.map((item) => item.id).sort();

test('the arrows attached to an item are found through every edit', () => {
  const scene = createScene([arrow('ab', 'a', 'b'), arrow('aa', 'a', 'a'), arrow('loose', null, null)]);
  expect(idsOf(scene.attachedTo('a'))).toEqual(['aa', 'ab']);

  const turned = arrow('ab', 'c', 'b');
  scene.apply(putting([turned]));
  expect(idsOf(scene.attachedTo('a'))).toEqual(['aa']);
  expect(scene.attachedTo('b')).toEqual([turned]);

  scene.apply(removing(scene.items()));
  expect(['a', 'b', 'c'].flatMap(scene.attachedTo)).toEqual([]);
});

test('after any edits, small or sweeping, an area holds just the items that overlap it, bottom first', async () => {
  const coordinate = fc.oneof(fc.integer({ min: -300, max: 300 }), fc.integer({ min: -1e6, max: 1e6 }));
  const frame = fc.record({ x: coordinate, y: coordinate, w: fc.nat(2000), h: fc.nat(200) });
  const edits = fc.array(fc.tuple(fc.nat(30), fc.option(frame)), { maxLength: 30 });
  const box = (z, place) => makeItem({ ...COMMON, ...place, kind: 'rect', id: `box-${z}`, z });
  await fc.assert(
    fc.property(fc.array(edits), frame, (changes, place) => {
      const scene = createScene([]);
      const area = box(0, place);
      for (const change of changes) {
        scene.apply(new Map(change.map(([z, to]) => [`box-${z}`, to && box(z, to)])));
        const expected = scene.items().filter((item) => overlaps(item, area));
        expect(scene.query(area)).toEqual(expected.sort(byDepth));
        expect(scene.hasItemIn(area)).toBe(expected.length > 0);
      }
    }),
  );
});
