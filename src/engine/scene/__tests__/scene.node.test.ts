import { makeItem } from '@/model/__tests__/makeItem';
import { putting, removing } from '../change';
import { createScene } from '../scene';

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
