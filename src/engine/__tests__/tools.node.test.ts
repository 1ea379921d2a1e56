import { createHand, line, pointsOf } from './hand';
import { erase, frameOf, select, selectedKinds, type } from './sketch';

describe('the eraser', () => {
  test('a fast sweep takes all it crosses, and one undo restores them', () => {
    const hand = createHand();
    for (const x of [60, 110, 160, 210, 260])
      hand.stroke([
        [x, 0],
        [x, 300],
      ]);
    const before = hand.items();
    erase(hand, [10, 140], [320, 160]);
    expect(hand.items()).toEqual([]);
    hand.editor.undo();
    expect(hand.items()).toEqual(before);
  });

  test('its width is measured on screen', () => {
    const hand = createHand({ camera: { x: 0, y: 0, zoom: 8 } });
    hand.stroke(line([100, 0], [100, 200]));
    hand.stroke(line([148, 0], [148, 200]));
    erase(hand, [100, 100]);
    expect(hand.items().map((item) => pointsOf(item)[0])).toEqual([148 / 8]);
  });

  test.each(['rect', 'ellipse'])('hits the outline of a %s, not its inside', (kind) => {
    const hand = createHand();
    hand.shape(kind, [0, 0], [200, 120]);
    erase(hand, [60, 60], [140, 60]);
    expect(hand.items()).toHaveLength(1);
    erase(hand, [140, 60], [195, 60]);
    expect(hand.items()).toHaveLength(0);
  });

  test.each([
    [29, 0],
    [31, 1],
  ])('%i px from the middle of a stroke 40 wide leaves %i', (y, left) => {
    const hand = createHand();
    hand.editor.restyle({ width: 40 });
    hand.stroke(line([0, 0], [200, 0]));
    erase(hand, [100, y]);
    expect(hand.items()).toHaveLength(left);
  });

  test('that touches nothing makes no history entry', () => {
    const hand = createHand();
    erase(hand, [0, 0], [50, 50]);
    expect(hand.document.canUndo()).toBe(false);
  });
});

describe('shapes', () => {
  test.each([
    ['rect', [200, 150], [50, 100], [50, 100, 150, 50]],
    ['ellipse', [200, 200], [100, 106], [100, 100, 100, 100]],
    ['line', [100, 100], [100, 20], [100, 100, 0, -80]],
    ['arrow', [100, 100], [0, 104], [100, 100, -100.08, 0]],
    ['line', [0, 0], [100, 96], [0, 0, 98.02, 98.02]],
    ['line', [0, 0], [100, 40], [0, 0, 100, 40]],
  ])('a %s dragged from %j to %j is %j', (kind, from, to, frame) => {
    expect(frameOf(createHand().shape(kind, from, to))).toEqual(frame);
  });

  test('a drag of no size makes nothing', () => {
    expect(createHand().shape('rect', [50, 50], [52, 51])).toBeUndefined();
  });
});

describe('text', () => {
  test('is on the board as it is typed, and a sitting is one history entry', () => {
    const hand = createHand();
    type(hand, [50, 50], 'H', 'Hi');
    expect(hand.items().map((item) => item.text)).toEqual(['Hi']);
    hand.editor.undo();
    expect([hand.items(), hand.document.canUndo()]).toEqual([[], false]);
  });

  test('emptied text is removed, and undo brings it back', () => {
    const hand = createHand();
    type(hand, [50, 50], 'Hi');
    type(hand, [55, 50], 'H', ' ');
    hand.editor.finishTyping();
    expect(hand.items()).toEqual([]);
    hand.editor.undo();
    expect(hand.items().map((item) => item.text)).toEqual(['Hi']);
  });

  test('an edit that would pass 2,000 characters is refused, and cuts nothing off', () => {
    const hand = createHand();
    const full = `${'a'.repeat(1998)}z`;
    type(hand, [50, 50], full, `xy${full}`);
    expect(hand.items()[0].text).toBe(full);
  });
});

describe('selection', () => {
  test('a tap on an outline takes the shape; a tap inside takes its loose text too', () => {
    const hand = createHand();
    type(hand, [30, 40], 'Go');
    hand.shape('rect', [0, 0], [200, 120]);
    select(hand, [100, 120]);
    expect(selectedKinds(hand)).toEqual(['rect']);
    select(hand, [140, 80]);
    expect(selectedKinds(hand)).toEqual(['text', 'rect']);
  });

  test.each([
    ['the outline', [110, 54]],
    ['the label', [50, 40]],
    ['an arrow that points at it', [8, 56]],
  ])('a tap inside a small box, near %s, takes the box with its loose text', (_, spot) => {
    const hand = createHand();
    type(hand, [24, 32], 'Go');
    hand.shape('rect', [0, 0], [120, 64]);
    hand.shape('arrow', [-80, 56], [0, 56]);
    select(hand, spot);
    expect(selectedKinds(hand)).toEqual(['text', 'rect']);
  });

  test('a tap that just misses a stroke inside a box takes the stroke', () => {
    const hand = createHand();
    hand.stroke(line([40, 60], [160, 60]));
    hand.shape('rect', [0, 0], [200, 120]);
    select(hand, [100, 70]);
    expect(selectedKinds(hand)).toEqual(['stroke']);
  });

  test('dragging it moves it in one entry, and dragging elsewhere pans', () => {
    const hand = createHand();
    hand.shape('rect', [0, 0], [200, 120]);
    select(hand, [100, 0]);
    hand.stroke(line([100, 60], [130, 100]));
    hand.stroke(line([100, 400], [50, 400]), { holdLast: 150 });
    expect([frameOf(hand.items()[0]), hand.router.camera.x]).toEqual([[30, 40, 200, 120], 50]);
    hand.editor.undo();
    expect(frameOf(hand.items()[0])).toEqual([0, 0, 200, 120]);
  });

  test('a lasso takes what lies mostly inside it', () => {
    const hand = createHand();
    hand.stroke(line([20, 50], [110, 50]));
    hand.shape('line', [80, 70], [300, 70]);
    hand.editor.choose({ tool: 'select' });
    hand.stroke(
      [
        [0, 0],
        [100, 0],
        [100, 100],
        [0, 100],
      ],
      { holdFirst: 500 },
    );
    expect(selectedKinds(hand)).toEqual(['stroke']);
  });

  test('a handle resizes a box freely, and handwriting in proportion', () => {
    const hand = createHand();
    hand.shape('rect', [0, 0], [200, 120]);
    select(hand, [100, 0]);
    hand.stroke(line([207, 127], [307, 67]));
    expect(frameOf(hand.items()[0])).toEqual([0, 0, 300, 60]);

    hand.editor.choose({ tool: 'pen' });
    hand.stroke([
      [0, 200],
      [100, 250],
    ]);
    select(hand, [50, 225]);
    hand.stroke(line([107, 257], [209.5, 309.5]));
    expect(pointsOf(hand.items()[1])).toEqual([1.25, 201.25, 201.25, 301.25]);
  });

  test("an arrow's tail can be dragged while its head stays", () => {
    const hand = createHand();
    hand.shape('arrow', [0, 0], [200, 0]);
    select(hand, [100, 0]);
    hand.stroke(line([0, 0], [50, 60]));
    expect(frameOf(hand.items()[0])).toEqual([50, 60, 150, -60]);
  });

  test('recolouring, widening, duplicating and deleting are one entry each', () => {
    const hand = createHand();
    hand.stroke(line([0, 0], [100, 0]));
    select(hand, [50, 0]);
    const { editor } = hand;
    const seen = [hand.items()];
    for (const act of [
      () => editor.restyle({ color: '#CC3430FF' }),
      () => editor.restyle({ width: 9 }),
      () => editor.duplicateSelection(),
    ]) {
      act();
      seen.push(hand.items());
    }
    expect(hand.items()).toMatchObject([{ color: '#CC3430FF', width: 9, minX: -4.75 }, { minX: 19.25 }]);
    editor.removeSelection();
    expect(hand.items()).toEqual(seen[2]);
    for (const earlier of seen.reverse()) {
      editor.undo();
      expect(hand.items()).toEqual(earlier);
    }
  });
});

test('each tool remembers its own width', () => {
  const { editor } = createHand();
  for (const [tool, width] of [
    ['pen', 5],
    ['highlighter', 30],
    ['eraser', 8],
  ]) {
    editor.choose({ tool });
    editor.restyle({ width });
  }
  expect(editor.state().toolbox).toMatchObject({ pen: { width: 5 }, highlighter: { width: 30 }, eraserWidth: 8 });
});
