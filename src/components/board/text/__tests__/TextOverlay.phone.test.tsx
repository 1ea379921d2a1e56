import { fireEvent, render, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { useMemo, useState } from 'react';
import { I18nManager, PixelRatio, Platform, StyleSheet } from 'react-native';
import { BOARD_TEXT_LIMIT } from '@/constants';
import { drawable, fallbacks, measureText } from '@/render/text';
import { loadTestFonts } from '@/render/text/__tests__/loadTestFonts';
import { TYPEFACES } from '@/theme';
import { TextOverlay } from '../../TextOverlay';
import { applyTyping } from '../applyTyping';

const mockToast = jest.fn();
jest.mock('@/providers/ToastProvider', () => ({ useToast: () => mockToast }));

beforeAll(async () => {
  const ofPhones = { ...fallbacks };
  await loadTestFonts();
  Object.assign(fallbacks, ofPhones);
});

function Board({ initial, zoom = 1 }) {
  const [text, setText] = useState(initial);
  const session = useMemo(() => ({ setText, followCaret() {} }), []);
  const lettering = { text, fontSize: 20, wrap: 12, isCentered: false };
  const { width, height } = measureText(lettering);
  const draft = { ...lettering, id: 'text', color: '#26201AFF', x: 40, y: 100, w: width, h: height };
  return <TextOverlay session={session} draft={draft} camera={{ x: 0, y: 0, zoom }} paper="light" isPaused={false} />;
}

const field = () => screen.getByLabelText('Board text');
const styleOf = (element) => StyleSheet.flatten(element.props.style);

test("each script is shown in the painter's font", async () => {
  await render(<Board initial="Plan: План πλάνο 計画" />);
  expect(field().children.map((run) => [run.children[0], styleOf(run).fontFamily])).toEqual([
    ['Plan: ', TYPEFACES.board],
    ['План', TYPEFACES.sans],
    [' ', TYPEFACES.board],
    ['πλάνο', 'Helvetica'],
    [' 計画', TYPEFACES.board],
  ]);
});

test('the field is lowered on iOS, which does not centre a font in its line', async () => {
  await render(<Board initial="Plan" />);
  expect(styleOf(field().parent).top).toBeCloseTo(Platform.OS === 'ios' ? 101.94 : 100);
});

test("at any zoom, rounding up to whole pixels changes neither the field's size nor its lines", async () => {
  await render(<Board initial="Plan" zoom={1.13} />);
  const { fontSize, lineHeight, width, transform } = styleOf(field());
  for (const pixels of [fontSize, lineHeight].map((length) => length * PixelRatio.get()))
    expect(Math.ceil(pixels)).toBeCloseTo(pixels);
  expect([fontSize * transform[0].scale, width / fontSize]).toEqual([expect.closeTo(22.6), expect.closeTo(12)]);
});

test('under a right-to-left language the field is still placed from the left', async () => {
  const language = jest.replaceProperty(I18nManager, 'isRTL', true);
  await render(<Board initial="Plan" />);
  expect(styleOf(field().parent.parent).direction).toBe('ltr');
  language.restore();
});

test('a full text takes only what fits of a paste, and says so', async () => {
  const text = 'word '.repeat(399) + 'end.';
  await render(<Board initial={text} />);
  await fireEvent(field(), 'change', { nativeEvent: { text: `www${text}`, selection: { start: 3, end: 3 } } });
  expect(field().props.value).toBe(`w${text}`);
  expect(mockToast).toHaveBeenCalledWith('A text holds up to 2,000 characters');
});

test('an insertion never costs what was there, passes the limit or splits a character', async () => {
  const characters = (maxLength) => fc.array(fc.constantFrom('a', ' ', '\t', '\n', '👩‍🔬'), { maxLength });
  const property = fc.property(characters(3), characters(9), fc.nat(12), (head, inserted, room) => {
    const before = head.join('');
    const after = 'a\t'.repeat(BOARD_TEXT_LIMIT).slice(0, BOARD_TEXT_LIMIT - room - before.length);
    const typed = drawable(before) + inserted.join('');
    const fitting = inserted.filter((_, index) => inserted.slice(0, index + 1).join('').length <= room).join('');
    expect(applyTyping(before + after, typed + drawable(after), typed.length)).toEqual({
      text: before + fitting + after,
      caret: before.length + fitting.length,
      isCut: fitting !== inserted.join(''),
    });
  });
  await fc.assert(property);
});
