import * as fc from 'fast-check';
import { isClosedShape, isConnector, isText, packPoints, packPressures } from '@/model';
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

export const anyPlaces = fc.array(fc.tuple(anyText, coordinate, coordinate), { maxLength: 3 }).map((spots) =>
  spots.map(([text, minX, minY], index) => ({
    id: `p${index}`,
    name: `P${text}`,
    area: { minX, minY, maxX: minX + 390, maxY: minY + 844 },
  })),
);

export const anyBoard = record({
  id: idFrom('b'),
  title: anyText.map((text) => `B${text}`),
  viewX: coordinate,
  viewY: coordinate,
  zoom: between(0.1, 8),
  viewSize: fc.option(record({ width: between(1, 3000), height: between(1, 3000) })),
  background: fc.constantFrom('theme', 'white'),
  pattern: fc.constantFrom('dots', 'squared', 'ruled', 'plain'),
  places: anyPlaces,
  thumbnailPath: fc.constant(null),
  createdAt: time,
  updatedAt: time,
});

const ink = {
  id: idFrom('i'),
  z: fc.integer(),
  color: fc.constantFrom('#26201AFF', '#ff880080'),
  pickedOn: fc.constantFrom(null, 'light', 'dark'),
  width: between(1, 40),
  createdAt: time,
};
const frame = { x: coordinate, y: coordinate, w: coordinate, h: coordinate };
const label = fc.option(record({ text: anyText, fontSize: between(8, 96), w: between(0, 500), h: between(0, 500) }));
const attachment = fc.option(record({ id: idFrom('i'), across: between(0, 1), down: between(0, 1) }));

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
    record({ ...ink, ...frame, kind: fc.constantFrom('rect', 'ellipse', 'diamond'), label, isFilled: fc.boolean() }),
    record({ ...ink, ...frame, kind: fc.constantFrom('line', 'arrow'), label, from: attachment, to: attachment }),
    record({
      ...ink,
      ...frame,
      kind: fc.constant('text'),
      text: anyText,
      fontSize: between(8, 96),
      wrap: fc.oneof(fc.constant(24), between(1, 200)),
    }),
  )
  .map((item) => JSON.parse(JSON.stringify(makeItem(item))));

/** A board's items: each attached end is on a shape or text among them. */
export const anyItems = fc.uniqueArray(anyItem, { selector: ({ id }) => id }).map((items) => {
  const targetIds = items.filter((item) => isClosedShape(item) || isText(item)).map(({ id }) => id);
  const orLoose = (end) => (targetIds.includes(end?.id) ? end : null);
  return items.map((item) => (isConnector(item) ? { ...item, from: orLoose(item.from), to: orLoose(item.to) } : item));
});
