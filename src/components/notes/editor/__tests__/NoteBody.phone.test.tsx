import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { TYPEFACES } from '@/theme';
import { createSpanEditor } from '@/model/richText';

import { NoteBody } from '../NoteBody';

const span = (text, marks = {}) => ({ text, bold: false, italic: false, underline: false, ...marks });
const paragraph = (...spans) => ({ type: 'paragraph', checked: false, spans });
const item = (text) => ({ type: 'check', checked: false, spans: text ? [span(text)] : [] });
const BOLD = { bold: true };

const inputs = () => screen.getAllByLabelText(/^(Note text|Checklist item)$/);
const shownText = (node) => (typeof node === 'string' ? node : node.children.map(shownText).join(''));
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

/** Replays the events of React Native's text input, in the order in which it sends them. */
async function openNote(body) {
  let saved = body;
  let eventCount = 0;
  const editor = createSpanEditor(body, (next) => (saved = next));
  await render(<NoteBody editor={editor} scrollTop={0} />);
  const focused = () =>
    inputs()[editor.getState().fields.findIndex(({ key }) => key === editor.getState().selection.key)];
  const select = (start, end = start, input = focused()) =>
    fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start, end } } });

  return {
    editor,
    focused,
    select,
    saved: () => saved,
    async tap(index, offset) {
      await fireEvent(inputs()[index], 'focus');
      await select(offset, offset, inputs()[index]);
      await wait(500);
    },
    key: (key) => fireEvent(focused(), 'keyPress', { nativeEvent: { key } }),
    async change(text, caret = text.length) {
      const selection = { start: caret, end: caret };
      await fireEvent(focused(), 'change', { nativeEvent: { text, selection, eventCount: ++eventCount } });
      await select(caret);
    },
    async press(action) {
      await act(action);
      await wait(500);
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  TextInput.prototype.isFocused.mockReturnValue(true);
  TextInput.prototype.setSelection = jest.fn();
});
afterEach(() => jest.useRealTimers());

test('bold chosen at the caret shows as it is typed, and typing never moves the selection', async () => {
  const note = await openNote([paragraph(span('a '))]);
  await note.tap(0, 2);
  await note.press(() => note.editor.toggleMark('bold'));
  TextInput.prototype.setSelection.mockClear();
  await note.change('a b');
  await note.change('a bc');
  await wait(500);

  expect(note.saved()).toEqual([paragraph(span('a '), span('bc', BOLD))]);
  expect(screen.getByText('bc')).toHaveStyle({ fontFamily: TYPEFACES.sansBold });
  expect(TextInput.prototype.setSelection).not.toHaveBeenCalled();
  expect(note.focused().props.selection ?? null).toBeNull();
});

test('autocorrect replaces a word once and keeps its marks', async () => {
  const note = await openNote([paragraph(span('see '), span('teh', BOLD), span(' cat'))]);
  await note.tap(0, 11);
  await note.change('see the cat');
  await note.change('see the cat ');
  expect(note.saved()).toEqual([paragraph(span('see '), span('the', BOLD), span(' cat '))]);
});

test('a correction behind the caret does not move the caret', async () => {
  const note = await openNote([paragraph(span('i am'))]);
  await note.tap(0, 4);
  const nativeEvent = { text: 'I am', selection: { start: 4, end: 4 }, eventCount: 1 };
  await fireEvent(note.focused(), 'change', { nativeEvent });
  await note.press(() => note.editor.toggleMark('bold'));
  expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(4, 4);
});

test.each([
  ['Japanese', ['k', 'か', 'かn', 'かん', 'かんj', 'かんじ', '漢字']],
  ['Korean', ['ㅎ', '하', '한', '한ㄱ', '한그', '한글']],
  ['emoji', ['👍', '👍🏽', '👍', '👎', '👩‍👩‍👧']],
])('%s composition leaves only its result, in the same input', async (_, steps) => {
  const note = await openNote([paragraph(span('<>'))]);
  await note.tap(0, 1);
  await note.press(() => note.editor.toggleMark('bold'));
  const input = note.focused();
  for (const step of steps) {
    await note.change(`<${step}>`, 1 + step.length);
    expect(shownText(note.focused())).toBe(`<${step}>`);
  }
  expect(note.focused()).toBe(input);
  expect(note.saved()).toEqual([paragraph(span('<'), span(steps.at(-1), BOLD), span('>'))]);
});

describe('Backspace', () => {
  test('at the start removes the box, then joins the line to the one above', async () => {
    const note = await openNote([item('one'), item('two')]);
    await note.tap(1, 0);
    const input = note.focused();
    await note.key('Backspace');
    await wait(100);
    expect(note.saved()).toEqual([item('one'), paragraph(span('two'))]);

    await note.key('Backspace');
    await wait(100);
    await wait(100);
    expect(note.saved()).toEqual([item('onetwo')]);
    expect(inputs()).toEqual([input]);
    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(3, 3);
  });

  test('is false when a change follows it', async () => {
    const note = await openNote([item('one'), item('two')]);
    await note.tap(1, 0);
    await note.key('Backspace');
    await note.change('Two', 0);
    await wait(100);
    expect(note.saved()).toEqual([item('one'), item('Two')]);
  });

  test('is false when it follows the change that removed the first letter', async () => {
    const note = await openNote([item('one'), item('t')]);
    await note.tap(1, 1);
    await note.change('');
    await note.key('Backspace');
    await wait(100);
    expect(note.saved()).toEqual([item('one'), item('')]);
  });

  test('is false away from the start', async () => {
    const note = await openNote([item('one'), item('two')]);
    await note.tap(1, 2);
    await note.key('Backspace');
    await wait(100);
    expect(note.saved()).toEqual([item('one'), item('two')]);
  });
});

describe('a checklist', () => {
  test('takes pasted lines as items, and keeps the keyboard in the same input', async () => {
    const note = await openNote([item('buy  today')]);
    await note.tap(0, 4);
    const input = note.focused();
    await note.change('buy milk\r\neggs\njam today', 18);
    await wait(100);

    expect(note.saved()).toEqual([item('buy milk'), item('eggs'), item('jam today')]);
    expect(inputs().map(shownText)).toEqual(['buy milk', 'eggs', 'jam today']);
    expect(inputs()[2]).toBe(input);
    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(3, 3);
  });

  test('continues on Enter and ends on a second one', async () => {
    const note = await openNote([item('milk')]);
    await note.tap(0, 4);
    await note.change('milk\n');
    await wait(500);
    await note.change('\n');
    await wait(500);
    await note.change('x');
    expect(note.saved()).toEqual([item('milk'), paragraph(span('x'))]);
  });

  test('neither doubles nor loses text typed before the native input has heard of the split', async () => {
    const note = await openNote([item('milk tea')]);
    await note.tap(0, 5);
    await note.change('milk \ntea', 6);
    await note.change('milk \ntea', 6);
    await note.change('milk \nitea', 7);
    await note.change('milk \nictea', 8);
    await note.change('icetea', 3);
    expect(note.saved()).toEqual([item('milk '), item('icetea')]);
  });

  test('is ticked by its box', async () => {
    const note = await openNote([item('milk')]);
    await fireEvent.press(screen.getByRole('checkbox', { name: 'milk' }));
    expect(note.saved()).toEqual([{ ...item('milk'), checked: true }]);
    expect(screen.getByRole('checkbox', { name: 'milk' })).toBeChecked();
  });

  test('of a thousand items mounts only those near the screen', async () => {
    await openNote(Array.from({ length: 1000 }, (_, index) => item(`Item ${index}`)));
    expect(inputs().length).toBeLessThan(60);
  });
});

test('formatting text with emoji mounts the input afresh on iOS only, and keeps the selection', async () => {
  const note = await openNote([paragraph(span('hi 😀'))]);
  await note.tap(0, 0);
  await note.select(0, 2);
  const input = note.focused();
  await note.press(() => note.editor.toggleMark('underline'));

  expect(note.focused() !== input).toBe(Platform.OS === 'ios');
  expect(screen.getByText('hi')).toHaveStyle({ textDecorationLine: 'underline' });
  expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 2);
});
