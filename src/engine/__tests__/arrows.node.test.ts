import { createHand, line, NO_DISPLAY } from './hand';
import { endsOf, erase, now, select, type } from './sketch';

function joinedBoxes(options) {
  const hand = createHand(options);
  const a = hand.shape('rect', [0, 0], [100, 60]);
  const b = hand.shape('ellipse', [300, 0], [400, 60]);
  return { hand, a, b, arrow: hand.shape('arrow', [60, 38], [330, 24]) };
}

test('an arrow drawn between two shapes runs from outline to outline', () => {
  const { a, b, arrow } = joinedBoxes();
  expect([arrow.from.id, arrow.to.id, ...endsOf(arrow)]).toEqual([a.id, b.id, 100, 30, 300, 30]);
});

test('the target lights up, and the arrow follows a move live, just as it is then stored', () => {
  const shown = {};
  const display = { ...NO_DISPLAY, float: (next) => (shown.floating = next), mark: (next) => (shown.marks = next) };
  const { hand, arrow } = joinedBoxes({ display });
  expect(shown.marks.map((mark) => mark.type)).toEqual(['glow', 'glow']);

  select(hand, [350, 30]);
  hand.down([350, 30]);
  hand.slide(line([350, 30], [50, 330]));
  const live = shown.floating.edits.get(arrow.id);
  expect([endsOf(live), now(hand, arrow)]).toEqual([[50, 60, 50, 300], arrow]);
  hand.up();
  expect(now(hand, arrow)).toEqual(live);
});

test('it follows a resize', () => {
  const { hand, arrow } = joinedBoxes();
  select(hand, [50, 30]);
  hand.stroke(line([107, 67], [207, 67]));
  expect(endsOf(now(hand, arrow))).toEqual([200, 30, 300, 30]);
});

test('an end dragged away lets go, and attaches where it lands', () => {
  const { hand, a, arrow } = joinedBoxes();
  const text = type(hand, [20, 400], 'Far away');
  select(hand, [200, 30]);
  hand.stroke(line([300, 30], [250, 210]));
  expect(now(hand, arrow)).toMatchObject({ from: { id: a.id }, to: null });
  hand.stroke(line([250, 210], [60, 400]));
  expect(now(hand, arrow).to.id).toBe(text.id);
});

test('dragged by its middle, it comes off both', () => {
  const { hand, arrow } = joinedBoxes();
  select(hand, [200, 30]);
  hand.stroke(line([200, 30], [200, 130]));
  expect(now(hand, arrow)).toMatchObject({ from: null, to: null, x: 100, y: 130, w: 200 });
});

test('a slip of the finger, or a drag that comes back, leaves it attached', () => {
  const { hand, arrow } = joinedBoxes();
  select(hand, [200, 30]);
  hand.stroke(line([200, 30], [200, 44]));
  hand.stroke([...line([200, 30], [200, 130]), ...line([200, 130], [203, 32])]);
  expect(now(hand, arrow)).toBe(arrow);
});

test.each([
  ['wholly inside a large shape', [40, 40], [260, 300]],
  ['from side to side of a shape', [2, 200], [305, 200]],
  ['from outside to the writing deep in a frame', [500, 200], [170, 200]],
])('a line drawn %s stays loose', (_, from, to) => {
  const hand = createHand();
  hand.stroke(line([120, 200], [160, 210]));
  hand.shape('rect', [0, 0], [300, 400]);
  const drawn = hand.shape('line', from, to);
  expect([drawn.from, drawn.to, ...endsOf(drawn)]).toEqual([null, null, ...from, ...to]);
});

describe('beside a text and a box', () => {
  function draw(kind, from, to) {
    const hand = createHand();
    type(hand, [100, 100], 'Heading one');
    hand.shape('rect', [100, 200], [300, 300]);
    return hand.shape(kind, from, to);
  }

  test.each([
    ['underlines the text', [100, 116], [230, 116]],
    ['underlines its last word', [180, 112], [230, 112]],
    ['strikes it out', [80, 100], [212, 100]],
    ['divides the box', [100, 230], [325, 230]],
  ])('a line that %s and overshoots stays whole', (_, from, to) => {
    expect(endsOf(draw('line', from, to))).toEqual([...from, ...to]);
  });

  test.each([
    ['line', 'middle to middle', [155, 100], [200, 250]],
    ['line', 'edge to edge', [120, 118], [280, 200]],
    ['arrow', 'far side to far side', [155, 86], [155, 304]],
  ])('a %s from %s joins them', (kind, _, from, to) => {
    expect(draw(kind, from, to)).toMatchObject({ from: expect.anything(), to: expect.anything() });
  });
});

test('a second arrow between the same shapes stays where it was drawn', () => {
  const { hand, a } = joinedBoxes();
  const back = hand.shape('arrow', [340, 45], [80, 45]);
  expect(back).toMatchObject({ to: { id: a.id }, y: 45, h: 0 });
});

test('deleting a shape leaves its arrow in place, and one undo attaches it again', () => {
  const { hand, arrow } = joinedBoxes();
  erase(hand, [400, 30]);
  expect(now(hand, arrow)).toEqual({ ...arrow, to: null });
  hand.editor.undo();
  expect(now(hand, arrow)).toEqual(arrow);
});

test('a text that is emptied and typed afresh keeps its arrow', () => {
  const hand = createHand();
  const text = type(hand, [200, 30], 'Old words');
  const arrow = hand.shape('arrow', [0, 30], [230, 30]);
  type(hand, [230, 30], '', 'New');
  expect(now(hand, arrow).to.id).toBe(text.id);
});

test('duplicates attach to each other, and a lone duplicate to nothing', () => {
  const { hand } = joinedBoxes();
  hand.editor.selectAll();
  hand.editor.duplicateSelection();
  const [a, b, arrow] = hand.items().slice(3);
  expect([arrow.from.id, arrow.to.id]).toEqual([a.id, b.id]);

  select(hand, [200, 30]);
  hand.editor.duplicateSelection();
  expect(hand.items()[6]).toMatchObject({ kind: 'arrow', from: null, to: null });
});

test('between shapes that overlap it keeps a length and its direction', () => {
  const { hand, arrow } = joinedBoxes();
  select(hand, [350, 30]);
  hand.stroke(line([350, 30], [90, 30]));
  expect(now(hand, arrow)).toMatchObject({ w: 8, h: 0 });
});
