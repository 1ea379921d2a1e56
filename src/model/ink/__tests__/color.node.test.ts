import { colord } from 'colord';
import * as fc from 'fast-check';
import { PAPER_COLORS, PLAIN_INK, SWATCHES } from '@/constants';
import { coatOf, colorName, inkOnPaper, parseColor, pickInk, shortColor } from '..';

const PAPERS = ['light', 'dark', 'white'] as const;
const storedColor = fc.nat(0xffffffff).map((value) => `#${value.toString(16).toUpperCase().padStart(8, '0')}`);
const contrastOn = (color, paper) => colord(color.slice(0, 7)).contrast(PAPER_COLORS[paper]);

test.each([
  ['f80', '#FF8800FF'],
  ['#FF8800', '#FF8800FF'],
  ['  #f808 ', '#FF880088'],
  ['ff880080', '#FF880080'],
  ['＃Ｆ８０', '#FF8800FF'],
])('%s reads as %s', (typed, color) => expect(parseColor(typed)).toBe(color));

test.each(['', '#', 'ff', '12345', '1234567', '123456789', 'red', '##f80', 'f8 0', 'ggg'])('"%s" is refused', (typed) =>
  expect(parseColor(typed)).toBeNull(),
);

test('a colour as shown reads back as itself', async () => {
  await fc.assert(fc.property(storedColor, (color) => parseColor(shortColor(color).toLowerCase()) === color));
  expect(shortColor('#112233FE')).toBe('#112233FE');
});

test('any text gives a stored colour or nothing', async () => {
  await fc.assert(fc.property(fc.string(), (text) => /^(null|#[\dA-F]{8})$/.test(`${parseColor(text)}`)));
});

test('a swatch goes by its name and any other colour by its hex', () => {
  expect([colorName('#CC3430FF'), colorName('#CC3431FF')]).toEqual(['Red', '#CC3431']);
});

const painted = (color, pickedOn, paper) => inkOnPaper(pickInk(color, pickedOn), paper);
const unrecorded = (color, paper) => inkOnPaper({ color, pickedOn: null }, paper);

test.each(PAPERS)("every swatch but the highlighter's has a contrast of 3 on %s paper", (paper) => {
  const faint = SWATCHES.filter(({ color }) => contrastOn(painted(color, paper, paper), paper) < 3);
  expect(faint.map(({ name }) => name)).toEqual(paper === 'dark' ? [] : ['Yellow']);
});

test('on the paper where it was picked, an ink is exactly that colour', async () => {
  await fc.assert(
    fc.property(storedColor, fc.constantFrom(...PAPERS), (color, paper) => {
      expect(painted(color, paper, paper)).toBe(color);
      expect(coatOf('highlighter', pickInk(color, paper), paper).color).toBe(color.slice(0, 7));
    }),
    {
      examples: [
        ['#FFEB3BFF', 'light'],
        ['#FFE4E1FF', 'light'],
        ['#FFFF99FF', 'white'],
        ['#8B0000FF', 'dark'],
      ],
    },
  );
});

test('black and white swap, and the Black swatch is always the plain ink', () => {
  expect(unrecorded('#000000FF', 'dark')).toBe('#FFFFFFFF');
  expect(unrecorded('#FFFFFF80', 'white')).toBe('#00000080');
  expect(PAPERS.map((paper) => painted(PLAIN_INK.color, 'dark', paper))).toEqual([
    '#26201AFF',
    '#E4DED8FF',
    '#26201AFF',
  ]);
});

test('yellow written on dark paper is readable on white, and still yellow', () => {
  const shown = painted('#FFFF00FF', 'dark', 'white');
  expect(contrastOn(shown, 'white')).toBeCloseTo(4.5, 0.5);
  expect(colord(shown).hue()).toBe(60);
});

test('on the other paper an ink keeps its alpha, and shows about as well as it did', async () => {
  await fc.assert(
    fc.property(
      storedColor,
      fc.constantFrom(['light', 'dark'], ['dark', 'light'], ['dark', 'white']),
      (color, [own, other]) => {
        const shown = painted(color, own, other);
        expect(shown).toMatch(new RegExp(`^#[\\dA-F]{6}${color.slice(7)}$`));
        expect(contrastOn(shown, other)).toBeGreaterThan(0.7 * Math.min(3, contrastOn(color, own)));
        if (contrastOn(color, 'light') >= 3 && contrastOn(color, 'dark') >= 3) expect(shown).toBe(color);
      },
    ),
  );
});

test('a highlighter keeps its colour wherever its mark shows', () => {
  const highlight = (color, paper) => coatOf('highlighter', { color, pickedOn: null }, paper).color;
  expect(PAPERS.map((paper) => highlight('#FFFF99FF', paper))).toEqual(['#FFFF99', '#FFFF99', '#FFFF99']);
  expect(highlight('#000000FF', 'dark')).toBe('#FFFFFF');
});

test.each(PAPERS)('plain writing reads well on a fill of any colour on %s paper', async (paper) => {
  await fc.assert(
    fc.property(storedColor, (color) => {
      const coat = coatOf('fill', pickInk(`${color.slice(0, 7)}FF`, paper), paper);
      const [over, under] = [coat.color, PAPER_COLORS[paper]].map((each) => colord(each).toRgb());
      const [r, g, b] = ['r', 'g', 'b'].map((part) => over[part] * coat.alpha + under[part] * (1 - coat.alpha));
      expect(colord({ r, g, b }).contrast(inkOnPaper(PLAIN_INK, paper))).toBeGreaterThan(7);
    }),
  );
});
