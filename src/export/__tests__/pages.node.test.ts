import * as fc from 'fast-check';
import { kindOf, textsIn } from '@/model';
import { loadTestFonts } from '@/render/text/__tests__/loadTestFonts';
import { containsBounds, unionOf } from '@/utils/geometry';
import { spanOf } from '../pages/a4';
import { layOutPages } from '../pages/layOutPages';
import { PAGE_LIMIT } from '../pages/paginate';
import { finish, label, labelled, mark, shape, stroke } from './items';

const PARAGRAPH = 'Leaves turn light, water and carbon dioxide into sugar, and give off oxygen as they do. '.repeat(3);

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const inGrid = (columns, rows, make) =>
  times(columns * rows, (index) => make(index % columns, Math.floor(index / columns)));
const layOut = (items, layout = 'pages', places = []) =>
  finish(layOutPages({ items, bounds: unionOf(items), places }, layout));
const isWholeOn = (page, item) => page.items.includes(item) && containsBounds(page.clip, kindOf(item).extent(item));

/** For each group, the numbers of the pages on which any of its items is whole. */
function pagesOf(groups) {
  const { pages } = layOut(groups.flat());
  return groups.map((items) =>
    [...pages.keys()].filter((index) => items.some((item) => isWholeOn(pages[index], item))),
  );
}

/** 555 by 960 units of small handwriting, with more blank between two of its paragraphs than there is around it. */
const lecture = (left, top) =>
  [0, 40, 90, 130, 190, 230, 270, 320, 360, 440, 480, 520, 570, 620, 680, 720, 770, 830, 880, 950].flatMap((y) =>
    times(15, (word) => stroke([left + word * 37.5, top + y, left + word * 37.5 + 30, top + y + 10], { width: 2 })),
  );

beforeAll(() => loadTestFonts());

test('a heading and a paragraph at the end of a long row of texts stay whole and together', () => {
  const row = times(5, (index) => label(`Topic ${index}`, index * 450, 0));
  const fifth = [label('Photosynthesis', 1800, -90, 48), row[4], label(PARAGRAPH, 1800, 60)];
  expect(pagesOf([[row[0]], row.slice(1, 4), fifth])).toEqual([[0], [0, 1], [1]]);
});

test('a 5 × 3 grid of lectures breaks in its gutters, in reading order', () => {
  const lectures = inGrid(5, 3, (column, row) => lecture(column * 595, row * 1000));
  expect(pagesOf(lectures)).toEqual(times(15, (index) => [index]));
});

test('nine lessons with 700 units between them are each whole, in reading order', () => {
  const lessons = inGrid(3, 3, (column, row) => {
    const [x, y] = [column * 1500, row * 1100];
    return [label('Lesson', x, y, 40), label(PARAGRAPH, x, y + 100), shape('ellipse', x + 550, y + 150, 250, 250)];
  });
  expect(pagesOf(lessons)).toEqual(times(9, (index) => [index]));
});

test('two labels that lie close together, 2,000 units below another, share a page', () => {
  expect(pagesOf([0, 1990, 2045].map((y) => [label('Label', 0, y)]))).toEqual([[0], [1], [1]]);
});

test('default text on a board 2,000 units wide prints at 9 pt or more, and a wide page shrinks no other', () => {
  const texts = inGrid(4, 6, (column, row) => label(PARAGRAPH, column * 505, row * 190));
  const { pages } = layOut([...texts, shape('rect', 0, 4000, 1990, 300), mark(0, 9000)]);
  const [wide, small] = pages.slice(-2);
  for (const { scale } of pages.slice(0, -2)) expect(scale * 20).toBeGreaterThanOrEqual(9);
  expect(wide).toMatchObject({ size: { width: 842, height: 595 }, scale: expect.closeTo(0.386) });
  expect(small).toMatchObject({ size: { width: 595, height: 842 }, scale: 0.75 });
});

test.each([
  [
    'larger than a page',
    [
      ['ellipse', 300, 1000, 3000, 2200],
      ['arrow', 1800, 3700, 0, 900],
      ['rect', 500, 5200, 2800, 1500],
    ],
  ],
  [
    'smaller than a page',
    [
      ['ellipse', 0, 0, 1200, 900],
      ['arrow', 1500, 1600, 600, 900],
      ['rect', 2400, 3400, 700, 600],
    ],
  ],
])('shapes drawn on one screen at 10%%, each %s, make one page', (_, shapes) => {
  expect(pagesOf([shapes.map((fields) => shape(...fields)), [label(PARAGRAPH, 4500, 2000)]])).toEqual([[0], [1]]);
});

test('a caption in the middle of a large circle stays with it', () => {
  expect(pagesOf([[shape('ellipse', 0, 0, 4000, 4000)], [label('Sun', 2000, 2000)]])).toEqual([[0], [0]]);
});

test('lines of handwriting as wide as a page are never broken between their words', () => {
  const lines = times(50, (row) => times(19, (word) => mark(word * 100 + ((row * 37) % 90), row * 60)));
  const pages = pagesOf(lines);
  expect(pages.filter((numbers) => numbers.length !== 1)).toEqual([]);
  expect(pages.at(-1)).toEqual([2]);
});

test('a frame too large for a page is whole on the first, which says where the others lie in it', () => {
  const frame = shape('rect', -40, -40, 4000, 1500);
  const { pages } = layOut([frame, ...lecture(0, 0), label(PARAGRAPH, 3000, 300)]);
  expect(isWholeOn(pages[0], frame)).toBe(true);
  expect(textsIn(pages[0].items)).toEqual(['Page 2', 'Page 3']);
  expect(pages.map(({ items }) => items.some(({ id }) => id === frame.id))).toEqual([true, true, false]);
});

test('a flow chart too long for a page breaks at its arrows, and keeps a loose label in its box', () => {
  const nodes = times(20, (step) => [
    shape('rect', 0, step * 200, 240, 120),
    label(`Step ${step}`, 20, step * 200 + 20),
  ]);
  const arrows = times(19, (step) => [labelled(shape('arrow', 120, step * 200 + 120, 0, 80), 'yes')]);
  const pages = pagesOf([...nodes, ...arrows]);
  expect(pages.filter((numbers) => numbers.length !== 1)).toEqual([]);
  expect(new Set(pages.flat())).toEqual(new Set([0, 1, 2]));
});

test('a text taller than a page breaks between its lines, each of which stays where it was', () => {
  const lines = times(150, (index) => `Line ${index}`);
  const { pages } = layOut([label(lines.join('\n'), 7, 0)]);
  expect(pages.flatMap(({ items }) => textsIn(items)).join('\n')).toBe(lines.join('\n'));
  expect(pages.map(({ items: [{ x, y }], scale }) => [x, y, scale * 20 >= 9])).toEqual(
    times(3, (page) => [7, page * 1400, true]),
  );
});

describe('on random boards', () => {
  const spread = fc.constantFrom(800, 2500, 7000);
  const spot = (reach) => fc.noBias(fc.integer({ min: -reach, max: reach }));
  const anyItem = (reach) =>
    fc
      .tuple(
        fc.nat(6),
        spot(reach),
        spot(reach),
        fc.constantFrom(300, 1200, 4000).chain((most) => fc.tuple(spot(most), spot(most))),
      )
      .map(([pick, x, y, [w, h]]) => {
        if (pick < 3) return shape(['rect', 'ellipse', 'arrow'][pick], x, y, w, h);
        return pick < 5
          ? label(PARAGRAPH.slice(0, 5 + Math.abs(w)), x, y)
          : pick === 5
            ? mark(x, y)
            : stroke([x, y, x + w, y, x, y + h]);
      });

  test('every item is whole on exactly one page, and no page is blank', async () => {
    const boards = spread.chain((reach) => fc.array(anyItem(reach), { minLength: 1, maxLength: 60, size: 'max' }));
    await fc.assert(
      fc.property(boards, (items) => {
        const { pages } = layOut(items);
        expect(items.filter((item) => pages.filter((page) => isWholeOn(page, item)).length !== 1)).toEqual([]);
        expect(pages.filter((page) => !items.some((item) => isWholeOn(page, item)))).toEqual([]);
      }),
      { numRuns: 150 },
    );
  });

  test('texts that do not touch print at 9 pt or more, on pages of at most 2,000 units', async () => {
    const cells = fc.uniqueArray(fc.nat(899), { minLength: 1, maxLength: 200, size: 'max' });
    await fc.assert(
      fc.property(cells, (taken) => {
        const items = taken.map((cell) =>
          label('Word', (cell % 30) * 110 + ((cell * 7) % 50), Math.floor(cell / 30) * 90 + ((cell * 13) % 55)),
        );
        for (const page of layOut(items).pages) {
          expect(page.scale * 20).toBeGreaterThanOrEqual(9);
          expect(spanOf(unionOf(page.items))).toBeLessThanOrEqual(2000);
        }
      }),
      { numRuns: 60 },
    );
  });
});

test('past the page limit there are no pages, though one page still takes any board', () => {
  const marks = times(PAGE_LIMIT + 1, (index) => mark(index * 3000, 0));
  expect(layOut(marks.slice(1)).pages).toHaveLength(PAGE_LIMIT);
  expect(layOut(marks)).toBeNull();
  const { pages } = layOut(marks, 'onePage');
  expect(pages.map(({ size }) => size.width <= 14_400)).toEqual([true]);
  expect(marks.every((item) => isWholeOn(pages[0], item))).toBe(true);
});

test('places get a page each in their own order, or else a bookmark on the page that shows them', () => {
  const items = [mark(0, 0), mark(5000, 0)];
  const places = [4900, -100].map((minX) => ({
    name: `At ${minX}`,
    area: { minX, minY: -100, maxX: minX + 390, maxY: 700 },
  }));
  const { pages, bookmarks } = layOut(items, 'places', places);
  expect(pages.map((page) => items.findIndex((item) => isWholeOn(page, item)))).toEqual([1, 0]);
  expect(bookmarks.map(({ page }) => page)).toEqual([0, 1]);
  expect(layOut(items, 'pages', places).bookmarks.map(({ page }) => page)).toEqual([1, 0]);
});
