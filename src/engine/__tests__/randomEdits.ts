import * as fc from 'fast-check';
import { CLOSED_SHAPE_KINDS, SHAPE_KINDS } from '@/model';
import { line } from './hand';

const spot = fc.tuple(fc.integer({ min: 0, max: 200 }), fc.integer({ min: 0, max: 200 }));
const path = fc.array(spot, { minLength: 1, maxLength: 6 });
const step = (name, argument) => fc.tuple(fc.constant(name), argument);
const drawing = fc.tuple(fc.constantFrom('pen', 'highlighter', 'eraser', 'select', ...SHAPE_KINDS), path);

const ACTIONS = {
  draw(hand, [tool, spots]) {
    hand.editor.choose(SHAPE_KINDS.includes(tool) ? { tool: 'shape', shape: tool } : { tool });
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
  command: (hand, name) => hand.editor[name](),
  erase(hand, [eraserWay, spots]) {
    hand.editor.choose({ tool: 'eraser', eraserWay });
    hand.stroke(spots);
  },
  holdShape(hand, [tool, [x, y], sides]) {
    hand.editor.choose({ tool });
    const corner = (i) => [x + 60 * Math.cos((2 * Math.PI * i) / sides), y + 50 * Math.sin((2 * Math.PI * i) / sides)];
    hand.stroke(Array.from({ length: sides }, (_, i) => line(corner(i), corner(i + 1), 4)).flat(), { holdLast: 700 });
  },
  tapAndDrag(hand, [from, to]) {
    hand.editor.choose({ tool: 'select' });
    hand.editor.deselect();
    hand.tap(from);
    hand.stroke([from, to], { holdLast: 150 });
  },
  chart(hand, [[x, y], side, kind]) {
    hand.shape('rect', [x, y], [x + 70, y + 40]);
    hand.tap([x + 35, y + 20]);
    hand.editor.addNode(side);
    hand.editor.setText('Next step');
    hand.editor.turnInto(kind);
    hand.editor.finishTyping();
  },
};

const COMMANDS = [
  'duplicateSelection',
  'removeSelection',
  'undo',
  'redo',
  'selectAll',
  'copy',
  'cut',
  'paste',
  'bringToFront',
  'sendToBack',
];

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
      fc.constantFrom(
        { color: '#CC343080', pickedOn: null },
        { color: '#FFEB3BFF', pickedOn: 'light' },
        { isFilled: true },
        { width: 1 },
        { width: 14 },
        { fontSize: 40 },
      ),
    ),
    { weight: 2, arbitrary: step('erase', fc.tuple(fc.constantFrom('whole', 'part', 'highlighter'), path)) },
    step('holdShape', fc.tuple(fc.constantFrom('pen', 'highlighter'), spot, fc.constantFrom(3, 4, 24))),
    { weight: 7, arbitrary: step('command', fc.constantFrom(...COMMANDS)) },
    { weight: 3, arbitrary: step('tapAndDrag', fc.tuple(spot, spot)) },
    {
      weight: 2,
      arbitrary: step(
        'chart',
        fc.tuple(spot, fc.constantFrom('above', 'below', 'left', 'right'), fc.constantFrom(...CLOSED_SHAPE_KINDS)),
      ),
    },
  ),
  { minLength: 4, maxLength: 25, size: 'max' },
);

export const play = (hand, [name, argument]) => ACTIONS[name](hand, argument);
