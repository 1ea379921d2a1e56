import { colord } from 'colord';
import * as fc from 'fast-check';
import { PAPER_COLORS, SWATCHES } from '@/constants';
import { colorName, inkOnPaper, parseColor, shortColor } from '..';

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

test.each(PAPERS)('every swatch has a contrast of 3 on %s paper', (paper) => {
  expect(SWATCHES.filter(({ color }) => contrastOn(inkOnPaper(color, paper), paper) < 3)).toEqual([]);
});

test('black turns light on dark paper, and white turns dark on the others', () => {
  expect(inkOnPaper('#000000FF', 'dark')).toBe('#FFFFFFFF');
  expect(inkOnPaper('#FFFFFF80', 'white')).toBe('#00000080');
  expect(inkOnPaper('#FFD23FFF', 'white')).toBe('#FFD23FFF');
});

test('painting keeps the alpha, never lowers contrast and leaves a readable ink alone', async () => {
  await fc.assert(
    fc.property(storedColor, fc.constantFrom(...PAPERS), (color, paper) => {
      const shown = inkOnPaper(color, paper);
      expect(shown).toMatch(new RegExp(`^#[\\dA-F]{6}${color.slice(7)}$`));
      expect(contrastOn(shown, paper)).toBeGreaterThanOrEqual(contrastOn(color, paper));
      if (contrastOn(color, paper) >= 3) expect(shown).toBe(color);
    }),
  );
});
