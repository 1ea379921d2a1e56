import * as fc from 'fast-check';
import { fromItemFields, isConnector, itemRecordSchema, kindOf, toItemFields, toItemRecord } from '@/model';
import { makeItem } from '@/model/__tests__/makeItem';
import { distanceToLoop, overlaps } from '@/utils/geometry';
import { byDepth, createDocument, createScene, putting, writesFor } from '..';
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

  test('a new edit after an undo ends redo', () => {
    const document = createDocument([]);
    document.commit(putting([box(0, 0, 0)]));
    document.undo();
    document.commit(putting([box(1, 0, 0)]));
    expect([document.canRedo(), document.redo()]).toEqual([false, null]);
  });

  test('an undo ends a run, so what follows never joins an earlier step', () => {
    const document = createDocument([]);
    const run = {};
    document.commit(putting([box(0, 0, 0)]));
    document.commit(putting([box(1, 0, 0)]), run);
    document.undo();
    document.commit(putting([box(2, 0, 0)]), run);
    document.undo();
    expect(document.scene.items()).toEqual([box(0, 0, 0)]);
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

  test('one stroke writes one row, however full the board', () => {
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

test('after any edits, what is stored is what is shown, and every attached end is on the outline of its item', async () => {
  let checkedEnds = 0;
  await fc.assert(
    fc.property(randomEdits, (edits) => {
      const hand = createHand();
      const rows = new Map();
      hand.document.subscribe((swap) => {
        const { put, removedIds } = writesFor(swap);
        removedIds.forEach((id) => rows.delete(id));
        put.forEach((item) => rows.set(item.id, JSON.stringify(toItemFields(item))));
      });
      for (const edit of edits) {
        play(hand, edit);
        for (const { from, to, x, y, w, h } of hand.items().filter(isConnector)) {
          for (const [end, at] of [
            [from, { x, y }],
            [to, { x: x + w, y: y + h }],
          ].filter(([attached]) => attached)) {
            const target = hand.document.scene.get(end.id);
            expect(target).toBeDefined();
            const isSqueezed = Math.hypot(w, h) < 8.1;
            if (!isSqueezed) expect(distanceToLoop(kindOf(target).body(target, 0.05), at)).toBeLessThan(0.3);
            checkedEnds++;
          }
        }
      }
      const stored = [...rows].map(([id, row]) => fromItemFields(id, JSON.parse(row)));
      expect(stored.sort(byDepth)).toEqual(JSON.parse(JSON.stringify(hand.items().sort(byDepth))));
      for (const item of stored) {
        const { boardId, ...restored } = itemRecordSchema.parse(JSON.parse(JSON.stringify(toItemRecord('b', item))));
        expect(item).toMatchObject(restored);
      }
    }),
  );
  expect(checkedEnds).toBeGreaterThan(500);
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
