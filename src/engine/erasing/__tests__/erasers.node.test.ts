import * as fc from 'fast-check';
import { kindOf, radiusAt, unpackStroke } from '@/model';
import { boundsOfPoints, containsBounds, inflate } from '@/utils/geometry';
import { createHand, line, pointsOf } from '../../__tests__/hand';
import { between, gapToLoop, pointAt } from '../../recognition/paths';

const RING = 10;

function erase(hand, eraserWay, path) {
  hand.editor.choose({ tool: 'eraser', eraserWay });
  hand.stroke(path);
}

function writeWithStylus(hand, path, pressureAt) {
  hand.down(path[0], 0, true);
  for (const spot of path) {
    hand.move(spot);
    hand.send({ type: 'pressure', value: pressureAt(spot) });
  }
  hand.up();
}

const endsOf = (item) => [pointsOf(item)[0], pointsOf(item).at(-2)];
const leftToRight = (hand) => hand.items().sort((a, b) => a.minX - b.minX);

/** The short straight pieces that the items are painted along. */
const segmentsOf = (items) =>
  items.flatMap((item) =>
    kindOf(item)
      .outline(item, 0.02)
      .flatMap(({ points, pressures }) =>
        Array.from({ length: points.length / 2 }, (_, i) => ({
          ends: [pointAt(points, Math.max(0, i - 1)), pointAt(points, i)],
          radius: radiusAt(item.width, pressures?.[i] ?? 0.5),
        })),
      ),
  );

const gapTo = (segments, point) => segments.reduce((gap, { ends }) => Math.min(gap, gapToLoop(point, ends)), Infinity);

test('Highlighter only spares the writing under a highlight', () => {
  const hand = createHand();
  hand.stroke(line([0, 50], [100, 50]));
  const writing = hand.items();
  hand.editor.choose({ tool: 'highlighter' });
  hand.stroke(line([0, 50], [100, 50]));
  erase(hand, 'highlighter', line([50, 0], [50, 100]));
  expect(hand.items()).toEqual(writing);
});

describe('Part of a stroke', () => {
  test.each([1, 8])('at %i× leaves ends that just touch the ring', (zoom) => {
    const hand = createHand({ camera: { x: 0, y: 0, zoom } });
    hand.stroke(line([0, 0], [100 * zoom, 0], 1));
    erase(hand, 'part', [[50 * zoom, 0]]);
    const reach = RING / zoom + 1;
    expect(leftToRight(hand).flatMap(endsOf)).toEqual([0, 50 - reach, 50 + reach, 100]);
  });

  test('keeps pressure and layer, and one undo takes back every cut of a gesture', () => {
    const hand = createHand();
    writeWithStylus(hand, line([0, 0], [300, 0], 100), ([x]) => 0.2 + x / 500);
    hand.stroke(line([0, 200], [10, 200]));
    const before = hand.items();
    erase(hand, 'part', [...line([100, 40], [100, -40]), ...line([200, -40], [200, 40])]);
    const pieces = hand.items().slice(0, -1);
    expect([pieces.length, hand.items().at(-1)]).toEqual([3, before[1]]);
    for (const { points, pressures } of pieces.map(unpackStroke)) {
      pressures.forEach((pressure, i) => expect(pressure).toBeCloseTo(0.2 + points[2 * i] / 500, 1.5));
    }
    hand.editor.undo();
    expect(hand.items()).toEqual(before);
  });

  test('leaves no speck, but spares a dot beside the ring', () => {
    const hand = createHand();
    hand.stroke(line([0, 0], [100, 0]));
    hand.tap([88, 13]);
    erase(hand, 'part', [[88, 0]]);
    expect(hand.items().flatMap(endsOf)).toEqual([0, 77, 88, 88]);
  });

  test('cuts a bare shape, whose corners stay sharp', () => {
    const hand = createHand();
    const box = segmentsOf([hand.shape('rect', [0, 0], [200, 100])]);
    erase(hand, 'part', [[100, 100]]);
    const left = segmentsOf(hand.items());
    expect(gapTo(left, { x: 100, y: 100 })).toBeCloseTo(RING + 1);
    expect(left.filter(({ ends }) => gapTo(box, between(...ends, 0.5)) > 0.01)).toEqual([]);
  });

  test('spares texts and labelled shapes', () => {
    const hand = createHand();
    hand.shape('rect', [0, 0], [120, 60]);
    for (const y of [30, 200]) {
      hand.editor.choose({ tool: 'text' });
      hand.tap([60, y]);
      hand.editor.setText('Start');
    }
    const before = hand.items();
    erase(hand, 'part', line([70, -50], [70, 250]));
    expect(hand.items()).toEqual(before);
  });

  test('spares shapes and arrows that are joined, and cuts an arrow once its shapes are gone', () => {
    const hand = createHand();
    hand.shape('rect', [0, 0], [100, 60]);
    hand.shape('rect', [250, 0], [350, 60]);
    hand.shape('arrow', [50, 30], [300, 30]);
    const before = hand.items();
    for (const x of [50, 170]) erase(hand, 'part', line([x, -50], [x, 100]));
    expect(hand.items()).toEqual(before);

    erase(hand, 'whole', line([0, 0], [350, 0]));
    erase(hand, 'part', line([170, -50], [170, 100]));
    expect(new Set(hand.items().map(({ kind }) => kind))).toEqual(new Set(['stroke']));
  });

  test('takes all the ink that the ring passes over, and moves none of the rest', () => {
    const spot = fc.tuple(fc.integer({ min: 0, max: 120 }), fc.integer({ min: 0, max: 120 }));
    const path = fc.array(spot, { minLength: 1, maxLength: 6 });
    return fc.assert(
      fc.property(path, path, (written, wiped) => {
        const hand = createHand();
        writeWithStylus(hand, written, ([x]) => 0.1 + x / 140);
        const before = segmentsOf(hand.items());
        erase(hand, 'part', wiped);
        const after = segmentsOf(hand.items());
        const swept = wiped.map((_, i) => ({ ends: [Math.max(0, i - 1), i].map((at) => pointAt(wiped.flat(), at)) }));

        const unerased = after.filter(({ ends, radius }) => gapTo(swept, ends[1]) < RING + radius - 0.2);
        const moved = after.filter(({ ends }) => gapTo(before, between(...ends, 0.5)) > 0.2);
        const lost = before.filter(({ ends }) => gapTo(swept, ends[1]) > RING + 4.5 && gapTo(after, ends[1]) > 0.2);
        expect({ unerased, moved, lost }).toEqual({ unerased: [], moved: [], lost: [] });
        for (const item of hand.items()) {
          const [{ points }] = kindOf(item).outline(item, 0.01);
          expect(containsBounds(item, inflate(boundsOfPoints(points), radiusAt(item.width, 0.1)))).toBe(true);
        }
      }),
    );
  });
});
