import { kindOf } from '@/model';
import { boundsOfFrame, containsBounds, loopHolds, overlaps } from '@/utils/geometry';
import { plusesOf } from '..';
import { createHand, line } from './hand';
import { endsOf, erase, frameOf, now, select, type } from './sketch';

const labelOf = (item) => kindOf(item).text(item);

describe('a label', () => {
  test('is typed after a tap on a selected shape, and lies in its middle', () => {
    const hand = createHand();
    const box = hand.shape('rect', [0, 0], [200, 80]);
    select(hand, [40, 30]);
    hand.tap([40, 30]);
    hand.editor.setText('Go');
    expect(hand.items()).toHaveLength(1);
    expect(frameOf(labelOf(now(hand, box)))).toEqual([90, 26, 20, 28]);
  });

  test.each(['rect', 'ellipse', 'diamond'])('wraps inside a %s, which grows to hold it and shrinks back', (kind) => {
    const hand = createHand();
    const drawn = hand.shape(kind, [100, 100], [200, 170]);
    const grown = type(hand, [150, 135], 'Is photosynthesis going on in the leaf at this time of day?');
    const { x, y, w, h } = labelOf(grown);
    const body = kindOf(grown).body(grown, 0.1);
    expect(h).toBeGreaterThan(3 * 28);
    expect([loopHolds(body, x, y + 8), loopHolds(body, x + w, y + h - 8)]).toEqual([true, true]);
    hand.editor.setText('');
    expect(now(hand, drawn)).toEqual(drawn);
    hand.editor.undo();
    expect(hand.items()).toEqual([]);
  });

  test('is erased with its shape', () => {
    const hand = createHand();
    hand.shape('rect', [0, 0], [200, 100]);
    type(hand, [100, 50], 'Go');
    erase(hand, [100, 50]);
    expect(hand.items()).toEqual([]);
  });

  test('keeps room when its shape is made smaller, while the far corner stays', () => {
    const hand = createHand();
    const box = hand.shape('rect', [0, 0], [200, 80]);
    type(hand, [100, 40], 'one two three');
    select(hand, [100, 0]);
    hand.stroke(line([207, 87], [20, 15]));
    const small = now(hand, box);
    expect([small.x, small.y]).toEqual([0, 0]);
    expect(small.w).toBeLessThan(100);
    expect(containsBounds(boundsOfFrame(small), boundsOfFrame(labelOf(small)))).toBe(true);
  });

  test("lies in a gap of an arrow's line", () => {
    const hand = createHand();
    hand.shape('arrow', [0, 50], [200, 50]);
    const arrow = type(hand, [60, 50], 'yes');
    const [before, after] = kindOf(arrow).outline(arrow, 1);
    expect([before.points, after.points].flat().map(Math.round)).toEqual([0, 50, 84, 50, 116, 50, 200, 50]);
  });

  test.each([
    ['level', [168, 100]],
    ['upright', [100, 150]],
  ])('lies beside a short %s arrow that it would hide', (_, head) => {
    const hand = createHand();
    const bare = hand.shape('arrow', [100, 100], head);
    const arrow = type(hand, [100, 100], 'otherwise\ngo on');
    expect(kindOf(arrow).outline(arrow, 1)).toEqual(kindOf(bare).outline(bare, 1));
    expect(overlaps(boundsOfFrame(labelOf(arrow)), boundsOfFrame(arrow))).toBe(false);
  });

  test('is opened by a second tap on a shape that has been highlighted', () => {
    const hand = createHand();
    hand.shape('rect', [0, 0], [200, 100]);
    type(hand, [100, 50], 'Go');
    hand.editor.choose({ tool: 'highlighter' });
    hand.stroke(line([80, 50], [120, 50]));
    select(hand, [30, 80]);
    hand.tap([30, 80]);
    expect(hand.editor.state().draft.text).toBe('Go');
  });

  test('needs no exact tap when the view is zoomed out', () => {
    const hand = createHand({ camera: { x: 0, y: 0, zoom: 0.2 } });
    hand.shape('rect', [100, 100], [200, 150]);
    expect(type(hand, [130, 115], 'Go').label.text).toBe('Go');
  });
});

describe('a text', () => {
  test.each([
    ['large frame', [340, 400]],
    ['column', [110, 460]],
    ['lane', [340, 120]],
  ])('goes freely inside a %s, whose middle takes a label', (_, [w, h]) => {
    const hand = createHand();
    hand.shape('rect', [0, 0], [w, h]);
    expect(type(hand, [w / 2 + 20, h / 2 - 20]).kind).toBe('rect');
    expect(type(hand, [40, 60], 'Heading').kind).toBe('text');
  });

  test.each([20, 200, 350])('begun at %i px wraps within a 360 px view', (x) => {
    const hand = createHand({ size: { width: 360, height: 640 } });
    const text = type(hand, [x, 50], 'many short words '.repeat(9));
    expect(text.x + text.w).toBeLessThanOrEqual(360);
    expect(text.w).toBeGreaterThan(Math.max(80, 280 - x));
  });

  test('takes its width from the side handle, and keeps its size', () => {
    const hand = createHand();
    const text = type(hand, [0, 14], 'aaaa bbbb cccc dddd');
    select(hand, [50, 14]);
    hand.stroke(line([196, 14], [106, 14]));
    expect(now(hand, text)).toMatchObject({ x: 0, y: 0, w: 90, h: 56, fontSize: 20 });
  });

  test('is finished by the tap that starts the next', () => {
    const hand = createHand();
    type(hand, [50, 50], 'One');
    hand.tap([50, 200]);
    hand.editor.setText('Two');
    expect(hand.items().map((item) => item.text)).toEqual(['One', 'Two']);
  });

  test('hands on a size that was chosen while it was typed', () => {
    const hand = createHand();
    type(hand, [50, 50], 'One');
    hand.editor.restyle({ fontSize: 32 });
    expect(type(hand, [50, 200], 'Two').fontSize).toBe(32);
  });

  test('is recoloured while it is typed, and the pen is not', () => {
    const hand = createHand();
    const { pen } = hand.editor.state().toolbox;
    const text = type(hand, [50, 50], 'One');
    hand.editor.restyle({ color: '#CC3430FF', pickedOn: null });
    expect([now(hand, text).color, hand.editor.state().toolbox.pen]).toEqual(['#CC3430FF', pen]);
  });

  test('is measured again when its font comes, which is no edit', () => {
    let em = 10;
    const hand = createHand({ measure: ({ text }) => ({ width: text.length * em, height: 28 }) });
    type(hand, [0, 14], 'abcd');
    hand.shape('rect', [0, 200], [80, 250]);
    hand.editor.undo();
    em = 20;
    hand.editor.remeasure();
    const widths = () => hand.document.scene.query({ minX: -99, minY: -99, maxX: 999, maxY: 999 }).map(({ w }) => w);
    const seen = ['redo', 'undo', 'undo', 'redo'].map((step) => hand.editor[step]() && widths());
    expect(seen).toEqual([[80, 80], [80], [], [80]]);
  });
});

describe('the next node', () => {
  function startChart() {
    const hand = createHand();
    hand.shape('ellipse', [100, 100], [220, 160]);
    return { hand, first: type(hand, [160, 130], 'Start') };
  }

  test.each([
    ['below', [100, 228], [160, 160, 160, 228]],
    ['above', [100, -28], [160, 100, 160, 32]],
    ['right', [288, 100], [220, 130, 288, 130]],
    ['left', [-88, 100], [100, 130, 32, 130]],
  ])('%s is a like shape, joined by an arrow and ready for its label, in one step', (side, place, ends) => {
    const { hand, first } = startChart();
    hand.editor.addNode(side);
    hand.editor.setText('Next');
    const [, node, arrow] = hand.items();
    expect([node.kind, node.label.text, ...frameOf(node)]).toEqual(['ellipse', 'Next', ...place, 120, 60]);
    expect([arrow.from.id, arrow.to.id, ...endsOf(arrow)]).toEqual([first.id, node.id, ...ends]);
    hand.editor.undo();
    expect(hand.items()).toEqual([first]);
  });

  test('keeps clear of other nodes and of handwriting, but may lie in a frame', () => {
    const { hand } = startChart();
    hand.editor.choose({ tool: 'pen' });
    hand.stroke(line([120, 250], [200, 260]));
    hand.shape('rect', [-900, -900], [1500, 900]);
    for (let count = 0; count < 9; count++) {
      hand.editor.deselect();
      select(hand, [160, 130]);
      hand.editor.addNode('below');
    }
    const solid = hand.items().filter(({ kind }) => kind === 'ellipse' || kind === 'stroke');
    expect(solid).toHaveLength(11);
    expect(solid.filter((a) => solid.some((b) => a !== b && overlaps(a, b)))).toEqual([]);
    expect(Math.max(...solid.map(({ maxY }) => maxY))).toBeLessThan(450);
  });

  test('has buttons that leave the corner handle free when they step aside from arrows', () => {
    const { hand, first } = startChart();
    hand.shape('arrow', [160, 130], [400, 130]);
    hand.shape('arrow', [160, 130], [160, 400]);
    const gaps = plusesOf(hand.document.scene, [first], 1).map(
      ({ at }) => Math.max(Math.abs(at.x - 227), Math.abs(at.y - 167)) - 24,
    );
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(12);
  });

  test('can become a diamond while its label is typed, and its arrow follows', () => {
    const { hand } = startChart();
    hand.editor.addNode('below');
    hand.editor.setText('Is it done?');
    hand.editor.turnInto('diamond');
    const [, node, arrow] = hand.items();
    expect([node.kind, hand.editor.state().draft.text]).toEqual(['diamond', 'Is it done?']);
    expect(arrow.y + arrow.h).toBeCloseTo(node.y);
    expect(arrow.h).toBeCloseTo(68);
  });
});
