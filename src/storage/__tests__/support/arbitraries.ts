import * as fc from 'fast-check';
import { packPoints, packPressures } from '@/model';
import { makeItem } from '@/model/__tests__/makeItem';

const PIECES = ['a', 'É', ' ', '\n', '\0', '\ud83d', '\udc00', '😀', 'я', '"', "'", '\\', '%', '_', '\u2028', '\ufeff'];
export const anyText = fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 8 });
const time = fc.oneof(fc.nat(3), fc.integer({ min: 0, max: 4e12 }));
// JSON has no negative zero.
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const coordinate = fc.oneof(between(-2000, 2000), between(-1e7, 1e7));
const record = <Fields extends Record<string, fc.Arbitrary<unknown>>>(fields: Fields) =>
  fc.record(fields, { noNullPrototype: true });

export const idFrom = (prefix: string) => fc.nat(3).map((index) => `${prefix}${index}`);

export const anyFolder = fc
  .tuple(idFrom('f'), anyText, time, fc.nat(2))
  .map(([id, text, at, sortIndex]) => ({ id, name: `${id}${text}.`, createdAt: at, updatedAt: at, sortIndex }));

const span = record({ text: anyText, bold: fc.boolean(), italic: fc.boolean(), underline: fc.boolean() });
const block = record({
  type: fc.constantFrom('paragraph', 'check'),
  checked: fc.boolean(),
  spans: fc.array(span, { maxLength: 2 }),
});

export const anyNote = record({
  id: idFrom('n'),
  title: anyText,
  pinnedAt: fc.option(time),
  body: fc.array(block, { maxLength: 3 }),
  createdAt: time,
  updatedAt: time,
}).map((note) => ({ ...note, pinned: note.pinnedAt !== null }));

export const anyBoard = record({
  id: idFrom('b'),
  title: anyText.map((text) => `B${text}`),
  viewX: coordinate,
  viewY: coordinate,
  zoom: between(0.1, 8),
  background: fc.constantFrom('theme', 'white'),
  thumbnailPath: fc.constant(null),
  createdAt: time,
  updatedAt: time,
});

const ink = {
  id: idFrom('i'),
  z: fc.integer(),
  color: fc.constantFrom('#26201AFF', '#ff880080'),
  width: between(1, 40),
  createdAt: time,
};
const frame = { x: coordinate, y: coordinate, w: coordinate, h: coordinate };

export const anyItem = fc
  .oneof(
    record({
      ...ink,
      tool: fc.constantFrom('pen', 'highlighter'),
      samples: fc.array(fc.tuple(coordinate, coordinate, between(0, 1)), { minLength: 1, maxLength: 5 }),
      pressed: fc.boolean(),
    }).map(({ samples, pressed, ...fields }) => ({
      ...fields,
      kind: 'stroke',
      points: packPoints(samples.flatMap(([x, y]) => [x, y])),
      pressures: pressed ? packPressures(samples.map((sample) => sample[2])) : null,
    })),
    record({ ...ink, ...frame, kind: fc.constantFrom('rect', 'ellipse', 'line', 'arrow') }),
    record({ ...ink, ...frame, kind: fc.constant('text'), text: anyText, fontSize: between(8, 96) }),
  )
  .map((item) => JSON.parse(JSON.stringify(makeItem(item))));
