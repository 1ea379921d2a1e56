import { TEXT_WRAP_EMS } from '@/constants';
import { Skia } from '@shopify/react-native-skia';
import * as fc from 'fast-check';
import { PNG } from 'pngjs';
import { caretRect, isRightToLeft, layOut, linesOf, loadFontsFor, measureText, paintText, TEXT_LINE_HEIGHT } from '..';
import { loadTestFonts } from './loadTestFonts';
import { JOINED_EMOJI, SCRIPT_SAMPLES } from './samples';

const lettering = (text, fontSize, rest) => ({ text, fontSize, wrap: TEXT_WRAP_EMS, isCentered: false, ...rest });

const MARGIN = 120;

function paint(text, fontSize, rest) {
  const box = measureText(lettering(text, fontSize, rest));
  const surface = Skia.Surface.Make(Math.ceil(box.width) + 2 * MARGIN, Math.ceil(box.height) + 2 * MARGIN);
  surface.getCanvas().clear(Skia.Color('transparent'));
  surface.getCanvas().translate(MARGIN, MARGIN);
  paintText(surface.getCanvas(), lettering(text, fontSize, rest), '#000000FF');
  const { width, data } = PNG.sync.read(Buffer.from(surface.makeImageSnapshot().encodeToBytes()));
  surface.dispose();
  const ink = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity, coloured: 0 };
  for (let i = 0; i < data.length; i += 4) {
    if (data[i + 3] === 0) continue;
    const x = ((i / 4) % width) - MARGIN;
    const y = Math.floor(i / 4 / width) - MARGIN;
    ink.minX = Math.min(ink.minX, x);
    ink.maxX = Math.max(ink.maxX, x);
    ink.minY = Math.min(ink.minY, y);
    ink.maxY = Math.max(ink.maxY, y);
    if (data[i] + data[i + 1] + data[i + 2] > 60) ink.coloured++;
  }
  return { box, ink };
}

function missingGlyphs(text) {
  const { paragraph } = layOut([{ text, face: 'hand' }], { lineHeight: 1, baseline: 1, wrap: 50 }, '#000000');
  return paragraph.ref.unresolvedCodepoints();
}

beforeAll(() => loadTestFonts([...Object.values(SCRIPT_SAMPLES), ...JOINED_EMOJI]), 60_000);

test.each(Object.entries(SCRIPT_SAMPLES))('%s has every glyph, one line high and uncut', (_, text) => {
  expect(missingGlyphs(text)).toEqual([]);
  const { box, ink } = paint(text, 96);
  expect(box.height).toBeCloseTo(96 * TEXT_LINE_HEIGHT);
  expect(Math.min(ink.minX, ink.minY)).toBeGreaterThan(-47);
  expect(Math.max(ink.maxX - box.width, ink.maxY - box.height)).toBeLessThan(47);
  expect(ink.maxX - ink.minX).toBeGreaterThan(box.width - 96);
});

test.each(JOINED_EMOJI)('%s is one coloured glyph', (emoji) => {
  const { box, ink } = paint(emoji, 40);
  expect(box.width / 40).toBeCloseTo(1.25, 1);
  expect(ink.coloured).toBeGreaterThan(100);
});

test('a font is fetched when its script first appears, and text measured before then is measured again', async () => {
  const georgian = 'გამარჯობა';
  const before = measureText(lettering(georgian, 20));
  expect(missingGlyphs(georgian)).not.toEqual([]);
  expect(await loadFontsFor([georgian])).toBe(true);
  expect(missingGlyphs(georgian)).toEqual([]);
  expect(measureText(lettering(georgian, 20)).width).not.toBe(before.width);
});

test('a small omega is not drawn as a capital', () => {
  const heightOf = (letter) => paint(letter, 96).ink.maxY - paint(letter, 96).ink.minY;
  expect(heightOf('ω')).toBeLessThan(heightOf('Ω') * 0.85);
});

test('control characters and half a surrogate pair draw no box', () => {
  expect(missingGlyphs('a\tb\r\0\u0007\ud83d c')).toEqual([]);
});

test('stacked accents stay within the bounds that an item is given', async () => {
  const text = `x${'\u0301'.repeat(40)}`;
  await loadFontsFor([text]);
  expect(paint(text, 40).ink.minY).toBeGreaterThanOrEqual(-20);
});

test('long text wraps, and its lines hold all of it', () => {
  const text = 'План 👍🏽 for the coming week '.repeat(8).trim();
  const lines = linesOf(lettering(text, 1));
  expect(lines.length).toBeGreaterThan(3);
  expect(lines.map((line) => line.text).join(' ')).toBe(text);
  expect(measureText(lettering(text, 8)).width).toBeLessThanOrEqual(8 * TEXT_WRAP_EMS);
  expect(measureText(lettering(text, 8)).height).toBeCloseTo(lines.length * 8 * TEXT_LINE_HEIGHT);
});

test('right-to-left lines end at the right of their box', () => {
  const text = 'תוכנית לשבוע הבא\nהבא';
  expect(['12 שבוע', 'week שבוע', '…'].map(isRightToLeft)).toEqual([true, false, false]);
  expect(linesOf(lettering(text, 1)).map((line) => line.text)).toEqual(text.split('\n'));
  for (const line of linesOf(lettering(text, 1)))
    expect(line.left + line.width).toBeCloseTo(measureText(lettering(text, 1)).width, 2);
});

test('the caret follows the text, also onto an empty last line', () => {
  expect(caretRect(lettering('ab👍🏽c', 10), 6).minX).toBeCloseTo(measureText(lettering('ab👍🏽', 10)).width, 1);
  expect(caretRect(lettering('ab\n\n', 10), 4)).toMatchObject({ minX: 0, minY: expect.closeTo(20 * TEXT_LINE_HEIGHT) });
  expect(caretRect(lettering('הבא', 10), 3).minX).toBeCloseTo(0, 1);
});

const ARABIC = 'اشتريت iPhone جديد أمس.';
const caretX = (text, offset) => caretRect(lettering(text, 1), offset).minX;

test.each([
  ['Todo', ARABIC],
  [ARABIC, '1. Buy milk.'],
])('after %s, the paragraph %s keeps its own order', (first, second) => {
  const text = `${first}\n${second}`;
  const [above, below] = linesOf(lettering(text, 1));
  expect([above.isRightToLeft, below.isRightToLeft]).toEqual([first, second].map(isRightToLeft));
  for (let offset = 0; offset <= second.length; offset++)
    expect(caretX(text, first.length + 1 + offset) - below.left).toBeCloseTo(caretX(second, offset), 1);
});

test('a label is centred line by line, and its caret starts in the middle', () => {
  const label = lettering('Is the light on?\n', 1, { wrap: 6, isCentered: true });
  const middle = measureText(label).width / 2;
  expect(linesOf(label).map((line) => line.text)).toEqual(['Is the light', 'on?']);
  for (const line of linesOf(label)) expect(line.left + line.width / 2).toBeCloseTo(middle, 2);
  expect(caretRect(label, label.text.length).minX).toBeCloseTo(middle, 2);
  expect(measureText({ ...label, text: '' })).toEqual({ width: 0, height: TEXT_LINE_HEIGHT });
});

test('lines hold every word once, and the ink lies where they say', async () => {
  const parts = fc.array(fc.constantFrom('milk', 'שבוע', 'خطة', 'План', '12.', ' ', ' ', '\t', '\n'), {
    maxLength: 14,
  });
  const property = fc.property(parts, fc.integer({ min: 3, max: 12 }), fc.boolean(), (words, wrap, isCentered) => {
    const text = words.join('');
    const lines = linesOf(lettering(text, 1, { wrap, isCentered })).filter((line) => line.text.trim());
    expect(
      lines
        .map((line) => line.text)
        .join('')
        .replace(/\s/g, ''),
    ).toBe(text.replace(/\s/g, ''));
    if (lines.length === 0 || lines.some((line) => /^\s/.test(line.text))) return;
    const { box, ink } = paint(text, 20, { wrap, isCentered });
    const left = 20 * Math.min(...lines.map((line) => line.left));
    const right = 20 * Math.max(...lines.map((line) => line.left + line.width));
    expect(Math.max(Math.abs(ink.minX - left), Math.abs(ink.maxX - right))).toBeLessThan(4);
    expect(Math.max(-left, right - box.width)).toBeLessThan(0.1);
    expect(caretRect(lettering(text, 20, { wrap, isCentered }), text.length).maxY).toBeCloseTo(box.height);
  });
  await fc.assert(property);
});

test('text still paints after more labels than the cache holds', () => {
  const before = paint('first', 20);
  for (let i = 0; i < 4000; i++) measureText(lettering(`label ${i}`, 20));
  expect(paint('first', 20)).toEqual(before);
});
