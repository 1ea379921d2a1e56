import * as fc from 'fast-check';

const spot = fc.tuple(fc.integer({ min: 0, max: 200 }), fc.integer({ min: 0, max: 200 }));
const path = fc.array(spot, { minLength: 1, maxLength: 6 });
const step = (name, argument = fc.constant(null)) => fc.tuple(fc.constant(name), argument);
const drawing = fc.tuple(
  fc.constantFrom('pen', 'highlighter', 'eraser', 'select', 'rect', 'ellipse', 'line', 'arrow'),
  path,
);

const ACTIONS = {
  draw(hand, [tool, spots]) {
    hand.editor.choose(['rect', 'ellipse', 'line', 'arrow'].includes(tool) ? { tool: 'shape', shape: tool } : { tool });
    hand.down(spots[0]);
    hand.slide(spots);
  },
  stroke(hand, argument) {
    ACTIONS.draw(hand, argument);
    hand.wait(150);
    hand.up();
  },
  cancel(hand, argument) {
    ACTIONS.draw(hand, argument);
    hand.send({ type: 'cancel' });
  },
  undoMidway(hand, argument) {
    ACTIONS.draw(hand, argument);
    hand.editor.undo();
    hand.wait(150);
    hand.up();
  },
  stylus(hand, spots) {
    hand.editor.choose({ tool: 'pen' });
    hand.down(spots[0], 0, true);
    for (const [x, y] of spots) {
      hand.move([x, y]);
      hand.send({ type: 'pressure', value: (x + 1) / 201 });
    }
    hand.up();
    hand.wait(600);
  },
  lassoAndDrag(hand, [from, to]) {
    hand.editor.choose({ tool: 'select' });
    hand.editor.deselect();
    hand.stroke(
      [
        [-20, -20],
        [220, -20],
        [220, 150],
        [-20, 150],
      ],
      { holdFirst: 500 },
    );
    hand.stroke([from, to], { holdLast: 150 });
  },
  resize(hand, to) {
    const { grab } = hand.editor.touchRole(hand.router.camera.zoom);
    const { x, y, zoom } = hand.router.camera;
    if (grab) hand.stroke([[(grab.maxX - x) * zoom - 16, (grab.maxY - y) * zoom - 16], to], { holdLast: 150 });
  },
  type(hand, [at, texts]) {
    hand.editor.choose({ tool: 'text' });
    hand.tap(at);
    texts.forEach((text) => hand.editor.setText(text));
    hand.editor.finishTyping();
  },
  restyle: (hand, style) => hand.editor.restyle(style),
  duplicate: (hand) => hand.editor.duplicateSelection(1),
  remove: (hand) => hand.editor.removeSelection(),
  undo: (hand) => hand.editor.undo(),
  redo: (hand) => hand.editor.redo(),
};

export const randomEdits = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: step('stroke', drawing) },
    { weight: 2, arbitrary: step('lassoAndDrag', fc.tuple(spot, spot)) },
    step('cancel', drawing),
    step('undoMidway', drawing),
    step('stylus', path),
    step('resize', spot),
    step('type', fc.tuple(spot, fc.array(fc.constantFrom('', ' ', 'Hi', 'two\nlines'), { maxLength: 3 }))),
    step(
      'restyle',
      fc.constantFrom({ color: '#CC343080' }, { color: '#2A95DBFF' }, { width: 1 }, { width: 14 }, { fontSize: 40 }),
    ),
    ...['duplicate', 'remove', 'undo', 'redo'].map((name) => step(name)),
  ),
  { minLength: 4, maxLength: 25, size: 'max' },
);

export const play = (hand, [name, argument]) => ACTIONS[name](hand, argument);
