import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { TYPEFACES } from '@/theme';
import { createSpanEditor, UNSEEN } from '@/model/richText';

import { NoteBody } from '../NoteBody';

const span = (text, marks = {}) => ({ text, bold: false, italic: false, underline: false, ...marks });
const paragraph = (...spans) => ({ type: 'paragraph', checked: false, spans });
const item = (text) => ({ type: 'check', checked: false, spans: text ? [span(text)] : [] });
const BOLD = { bold: true };

const inputs = () => screen.getAllByLabelText(/^(Note text|Checklist item)$/);
const shownText = (node) => (typeof node === 'string' ? node : node.children.map(shownText).join(''));
const showKeyboard = (height) => useKeyboardState.mockImplementation((pick) => pick({ isVisible: height > 0, height }));
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

/** Replays the events of React Native's text input, in the order in which it sends them. */
async function openNote(body) {
  let saved = body;
  let eventCount = 0;
  const editor = createSpanEditor({ title: '', body }, (next) => (saved = next.body));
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
  showKeyboard(300);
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
    expect(shownText(note.focused()).replace(UNSEEN, '')).toBe(`<${step}>`);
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

describe('in a field with an emoji, where iOS takes new styles only with new text', () => {
  const lead = Platform.OS === 'ios' ? UNSEEN : '';

  test('formatting sends a text that differs for a moment, and keeps the input and the selection', async () => {
    const note = await openNote([paragraph(span('hi 😀'))]);
    await note.tap(0, 0);
    await note.select(0, 2);
    const input = note.focused();
    await act(() => note.editor.toggleMark('underline'));
    expect(shownText(input)).toBe(`${lead}hi 😀`);
    await wait(100);
    await wait(100);

    expect(shownText(input)).toBe('hi 😀');
    expect(screen.getByText('hi')).toHaveStyle({ textDecorationLine: 'underline' });
    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 2);
  });

  test('the first bold letter does so too, the next ones do not, and a key pressed meanwhile is kept', async () => {
    const note = await openNote([paragraph(span('😀 '))]);
    await note.tap(0, 3);
    await note.press(() => note.editor.toggleMark('bold'));
    await note.change('😀 b');
    expect(shownText(note.focused())).toBe(`${lead}😀 b`);
    await note.change(`${lead}😀 bi`);
    await wait(100);
    await note.change('😀 big');

    expect(shownText(note.focused())).toBe('😀 big');
    expect(note.saved()).toEqual([paragraph(span('😀 '), span('big', BOLD))]);
  });

  test('a word that is being composed is left alone until it ends', async () => {
    const note = await openNote([paragraph(span('😀'))]);
    await note.tap(0, 2);
    await note.press(() => note.editor.toggleMark('bold'));
    for (const text of ['😀ㅎ', '😀하', '😀한']) {
      await note.change(text);
      expect(shownText(note.focused())).toBe(text);
    }
    await note.change('😀한 ');
    expect(shownText(note.focused())).toBe(`${lead}😀한 `);
  });
});

describe('with a hardware keyboard', () => {
  const lead = Platform.OS === 'android' ? UNSEEN : '';
  /** Android only deletes what lies before the caret. iOS reports the key. */
  const backspaceAtStart = (note) =>
    lead ? note.change(shownText(note.focused()).replace(UNSEEN, ''), 0) : note.key('Backspace');

  beforeEach(() => showKeyboard(0));

  test('Backspace at the start removes the box, then joins the line to the one above', async () => {
    const note = await openNote([item('one'), item('two')]);
    await note.tap(1, 0);
    await wait(500);
    await backspaceAtStart(note);
    await wait(300);
    expect(note.saved()).toEqual([item('one'), paragraph(span('two'))]);
    await backspaceAtStart(note);
    await wait(300);
    expect(note.saved()).toEqual([item('onetwo')]);
  });

  test('typing, selecting and Enter save only what was typed', async () => {
    const note = await openNote([item('')]);
    await note.tap(0, 0);
    await wait(500);
    await wait(100);
    await note.change(`${lead}ab`);
    await note.select(lead.length, lead.length + 1);
    await note.press(() => note.editor.toggleMark('bold'));
    await note.change(`${lead}ab\n`);
    await wait(500);

    expect(note.saved()).toEqual([{ ...item(''), spans: [span('a', BOLD), span('b')] }, item('')]);
    expect(inputs().map(shownText)).toEqual(['ab', lead]);
    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(lead.length, lead.length);
  });
});
