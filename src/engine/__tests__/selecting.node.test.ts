import { placing, toChange } from '../scene/change';
import { createHand, line, NO_DISPLAY, pointsOf } from './hand';
import { frameOf, now, select, selectedKinds, type } from './sketch';

function watchedHand() {
  const shown = { marks: [] };
  const display = {
    ...NO_DISPLAY,
    float: (floating) => (shown.floating = floating),
    mark: (marks) => (shown.marks = marks),
    select: (_, marksAt) => (shown.handles = marksAt(1).filter((mark) => mark.type === 'handle')),
  };
  const corner = () => [shown.handles[2].at.x, shown.handles[2].at.y];
  return { hand: createHand({ display }), shown, corner };
}

describe('scaling', () => {
  test('down to a quarter and up again leaves labels, texts and ink as they were', () => {
    const { hand, corner } = watchedHand();
    hand.editor.restyle({ width: 4 });
    hand.editor.restyle({ fontSize: 32 });
    hand.stroke([
      [0, 300],
      [400, 400],
    ]);
    hand.shape('rect', [0, 0], [200, 100]);
    type(hand, [100, 50], 'Label');
    type(hand, [0, 200], 'Text');
    hand.editor.selectAll();
    const sizes = () =>
      hand
        .items()
        .flatMap((item) => [item.fontSize ?? item.width, item.label?.fontSize ?? [], item.w ?? pointsOf(item)].flat());
    const [before, far] = [sizes(), corner()];

    hand.stroke(line(far, [far[0] - 303.4, far[1] - 303.4]));
    expect([hand.items()[0].width, hand.items()[1].label.fontSize]).toEqual([1, 8]);
    hand.stroke(line(corner(), far));
    expect(sizes()).toEqual(before.map((size) => expect.closeTo(size, -0.5)));
  });

  test.each([
    ['96', [900, 300], 96],
    ['8', [4, 4], 8],
  ])('a text stops at size %s with its far corner in place, and lands as it was shown', (_, to, fontSize) => {
    const { hand, shown, corner } = watchedHand();
    const text = type(hand, [0, 14], 'Some words');
    select(hand, [50, 14]);
    hand.stroke(line(corner(), to));
    expect(now(hand, text)).toMatchObject({ x: 0, y: 0, fontSize, w: expect.closeTo(5 * fontSize) });
    expect(shown.floating.carried.placement.factor).toBeCloseTo(fontSize / 20);
    expect(toChange(placing(shown.floating.carried)).get(text.id)).toEqual(now(hand, text));
  });
});

test.each([
  ['a dot', (hand) => hand.tap([100, 100])],
  ['a small box', (hand) => hand.shape('rect', [94, 96], [106, 104])],
  ['a short line', (hand) => hand.shape('line', [92, 100], [108, 100])],
  ['one letter', (hand) => type(hand, [95, 100], 'i')],
])('%s dragged by its middle moves', (_, draw) => {
  const hand = createHand();
  draw(hand);
  const [{ minX, maxX }] = hand.items();
  select(hand, [100, 100]);
  hand.stroke(line([103, 101], [153, 101]));
  expect(hand.items()[0]).toMatchObject({ minX: minX + 50, maxX: maxX + 50 });
});

describe('a tap', () => {
  test('inside an ellipse leaves out a text in the corner of its box', () => {
    const hand = createHand();
    type(hand, [2, 16], 'a');
    hand.shape('ellipse', [0, 0], [300, 240]);
    select(hand, [150, 180]);
    expect(selectedKinds(hand)).toEqual(['ellipse']);
  });

  test('inside a box takes a text that pokes out of it', () => {
    const hand = createHand();
    type(hand, [20, 30], 'A rather long loose label');
    hand.shape('rect', [0, 0], [120, 90]);
    select(hand, [60, 70]);
    expect(selectedKinds(hand)).toEqual(['text', 'rect']);
  });

  test('on highlighted text takes the text', () => {
    const hand = createHand();
    type(hand, [20, 30], 'Important');
    hand.editor.choose({ tool: 'highlighter' });
    hand.stroke(line([0, 30], [200, 30]));
    select(hand, [60, 30]);
    expect(selectedKinds(hand)).toEqual(['text']);
  });
});

describe('guides', () => {
  test('pull a moved shape into line with a neighbour in view', () => {
    const { hand, shown } = watchedHand();
    hand.shape('rect', [100, 0], [200, 60]);
    const moved = hand.shape('rect', [300, 200], [360, 240]);
    select(hand, [330, 220]);
    hand.stroke(line([330, 220], [154, 220]));
    expect(frameOf(now(hand, moved))).toEqual([120, 200, 60, 40]);
    expect(shown.marks).toContainEqual({ type: 'guide', points: [150, -12, 150, 252] });
  });

  test('leave handwriting alone, and know nothing of what is out of view', () => {
    const hand = createHand();
    hand.stroke([
      [300, 200],
      [340, 200],
    ]);
    hand.shape('rect', [100, 0], [200, 60]);
    hand.shape('rect', [400, 2000], [500, 2060]);
    const box = hand.shape('rect', [600, 400], [700, 460]);
    select(hand, [320, 200]);
    hand.stroke(line([320, 200], [153, 200]));
    select(hand, [650, 430]);
    hand.stroke(line([650, 430], [453, 430]));
    expect([pointsOf(hand.items()[0])[0], now(hand, box).x]).toEqual([133, 403]);
  });
});

test('what is cut on one board is pasted into the view of another, each time beside the last', () => {
  const clipboard = { items: [] };
  const first = createHand({ clipboard });
  first.shape('rect', [0, 0], [100, 60]);
  first.editor.selectAll();
  first.editor.cut();
  const second = createHand({ clipboard, camera: { x: 5000, y: 0, zoom: 1 } });
  second.editor.paste();
  second.editor.paste();
  expect([first.items(), selectedKinds(second)]).toEqual([[], ['rect']]);
  expect(second.items().map(frameOf)).toEqual([
    [5350, 370, 100, 60],
    [5374, 394, 100, 60],
  ]);
});

test('an item goes to the back or comes to the front', () => {
  const hand = createHand();
  ['rect', 'ellipse', 'diamond'].forEach((kind, place) => hand.shape(kind, [place * 200, 0], [place * 200 + 100, 60]));
  const order = () => hand.items().map(({ kind }) => kind);
  select(hand, [250, 30]);
  hand.editor.sendToBack();
  expect(order()).toEqual(['ellipse', 'rect', 'diamond']);
  hand.editor.bringToFront();
  expect(order()).toEqual(['rect', 'diamond', 'ellipse']);
});

test('a fill goes only to closed shapes', () => {
  const hand = createHand();
  hand.shape('rect', [0, 0], [100, 60]);
  const arrow = hand.shape('arrow', [0, 200], [100, 200]);
  hand.editor.selectAll();
  hand.editor.restyle({ isFilled: true });
  expect(hand.items()).toEqual([expect.objectContaining({ isFilled: true }), arrow]);
});

test('a new colour takes the place of the active quick colour, and a quick one is only switched to', () => {
  const { editor } = createHand();
  const quick = () => editor.state().toolbox.quickInks.pen.map(({ color }) => color);
  const [first, second, third] = quick();
  editor.restyle({ color: second, pickedOn: null });
  editor.restyle({ color: '#FF00FFFF', pickedOn: null });
  expect(quick()).toEqual([first, '#FF00FFFF', third]);
});
