import * as fc from 'fast-check';

import { activeMarks, createSpanEditor, findChange, lengthOf, textOf, windowFields } from '..';
import { bodyOf, FIELD_LENGTH } from '../fields';
import { sameMarks } from '../spans';
import { explode, Reference } from './reference';

const RUNS = { numRuns: 400 };
const span = (text, marks = {}) => ({ text, bold: false, italic: false, underline: false, ...marks });
const paragraph = (...spans) => ({ type: 'paragraph', checked: false, spans });
const item = (text, checked = false) => ({ type: 'check', checked, spans: text ? [span(text)] : [] });

const textFrom = (...units) => fc.string({ unit: fc.constantFrom(...units), maxLength: 6 });
const anySpan = fc.record(
  { text: textFrom('a', 'b', ' ', 'é', '字'), bold: fc.boolean(), italic: fc.boolean(), underline: fc.boolean() },
  { noNullPrototype: true },
);
const anyBlock = fc
  .tuple(fc.nat(3), fc.array(anySpan, { maxLength: 3 }))
  .map(([kind, spans]) => ({ type: kind < 2 ? 'paragraph' : 'check', checked: kind === 3, spans }));
const anyBody = fc.array(anyBlock, { minLength: 1, maxLength: 6 });
const anyStep = fc.oneof(
  { weight: 3, arbitrary: fc.tuple(fc.constant('select'), fc.nat(), fc.nat(), fc.option(fc.nat(), { freq: 2 })) },
  { weight: 3, arbitrary: fc.tuple(fc.constant('type'), fc.oneof(textFrom('a', 'b', '\n'), fc.constant('\n'))) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('mark'), fc.constantFrom('bold', 'italic', 'underline')) },
  { weight: 3, arbitrary: fc.tuple(fc.constantFrom('checklist', 'tick', 'backspace', 'delete')) },
);
const anySteps = fc.array(anyStep, { maxLength: 40, size: 'max' });

function open(body, title = '') {
  const saves = [];
  const editor = createSpanEditor({ title, body }, (saved, kind) => saves.push({ ...saved, kind }));
  editor.focusStart();
  const type = (text) => {
    const { key, start, end } = editor.getState().selection;
    editor.replaceText(key, { start, end, text });
  };
  return { editor, saves, type, body: () => bodyOf(editor.getState().fields) };
}

function lineAndColumn({ fields }, key, offset) {
  const index = fields.findIndex((field) => field.key === key);
  const before = textOf(fields[index].spans).slice(0, offset).split('\n');
  return [bodyOf(fields.slice(0, index)).length + before.length - 1, before.at(-1).length];
}

function play({ editor, type }, reference, [action, a, b, c]) {
  const state = editor.getState();
  const { key } = state.selection;
  const selectBoth = (field, start, end) => {
    editor.select(field, { start, end });
    const [from, to] = [Math.min(start, end), Math.max(start, end)];
    reference.select(lineAndColumn(state, field, from), lineAndColumn(state, field, to));
  };
  if (action === 'select') {
    const field = state.fields[a % state.fields.length];
    const places = lengthOf(field.spans) + 1;
    selectBoth(field.key, b % places, (c ?? b) % places);
  } else if (action === 'type') {
    type(a);
    reference.type(a);
  } else if (action === 'mark') {
    editor.toggleMark(a);
    reference.toggleMark(a);
  } else if (action === 'checklist') {
    editor.toggleChecklist();
    reference.toggleChecklist();
  } else if (action === 'tick') {
    editor.toggleTick(key);
    reference.toggleTick(reference.from[0]);
  } else if (action === 'backspace') {
    selectBoth(key, 0, 0);
    editor.deleteAtStart(key);
    reference.backspaceAtLineStart();
  } else {
    const end = lengthOf(state.fields.find((field) => field.key === key).spans);
    selectBoth(key, end, end);
    editor.deleteAtEnd(key);
    reference.joinWithNext(reference.from[0]);
  }
}

describe('the span model', () => {
  test('agrees with a per-character reference on text, marks, boxes and selection after every step', async () => {
    await fc.assert(
      fc.property(anyBody, anySteps, (body, steps) => {
        const note = open(body);
        const reference = new Reference(body);
        for (const step of steps) {
          play(note, reference, step);
          const state = note.editor.getState();
          const { key, start, end } = state.selection;
          expect(JSON.stringify(explode(note.body()))).toBe(JSON.stringify(reference.lines));
          expect([lineAndColumn(state, key, start), lineAndColumn(state, key, end)]).toEqual([
            reference.from,
            reference.to,
          ]);
          expect(activeMarks(state)).toEqual(reference.marks());
        }
      }),
      RUNS,
    );
  });

  test('saves canonical spans, keeps keys unique, and never moves the keyboard to another input', async () => {
    await fc.assert(
      fc.property(anyBody, anySteps, (body, steps) => {
        const note = open(body);
        const reference = new Reference(body);
        for (const step of steps) {
          const focused = note.editor.getState().selection.key;
          play(note, reference, step);
          if (step[0] !== 'select') expect(note.editor.getState().selection.key).toBe(focused);
        }
        const { fields } = note.editor.getState();
        expect(new Set(fields.map((field) => field.key)).size).toBe(fields.length);
        if (note.saves.length > 0) expect(note.saves.at(-1).body).toEqual(note.body());
        for (const { spans } of note.body()) {
          expect(spans.filter((s, i) => !/^.+$/.test(s.text) || (i > 0 && sameMarks(s, spans[i - 1])))).toEqual([]);
        }
      }),
      RUNS,
    );
  });

  test('undoing everything gives the first body, and redoing it the last', async () => {
    await fc.assert(
      fc.property(anyBody, anySteps, (body, steps) => {
        const note = open(body);
        const reference = new Reference(body);
        steps.forEach((step) => play(note, reference, step));
        steps.forEach(note.editor.undo);
        expect(explode(note.body())).toEqual(explode(body));
        steps.forEach(note.editor.redo);
        expect(explode(note.body())).toEqual(reference.lines);
      }),
      { ...RUNS, numRuns: 100 },
    );
  });

  test('Enter continues a checklist, and ends it on an empty item', () => {
    const note = open([item('milk', true)]);
    note.editor.focusEnd();
    ['\n', 'eggs', '\n', '\n', 'done'].forEach(note.type);
    expect(note.body()).toEqual([item('milk', true), item('eggs'), paragraph(span('done'))]);
  });

  test('a paste keeps every line, whatever its line breaks, and drops NUL', () => {
    const note = open([item('')]);
    note.type('a\r\nb\rc\u2028d\0e');
    expect(note.body()).toEqual([item('a'), item('b'), item('c'), item('de')]);
  });

  test('typing waits for a pause, while formatting and ticks are saved at once', () => {
    const note = open([item('')]);
    note.type('a');
    note.editor.select(0, { start: 0, end: 1 });
    note.editor.toggleMark('bold');
    note.editor.toggleTick(0);
    expect(note.saves.map((save) => save.kind)).toEqual(['typing', 'now', 'now']);
  });
});

describe('Checklist with no caret', () => {
  test.each([
    ['after a paragraph', [paragraph(span('a')), paragraph(span('b'))], [paragraph(span('a')), paragraph(span('b'))]],
    ['after an item', [item('milk', true)], [item('milk', true)]],
    ['on an empty last line', [paragraph(span('a')), paragraph()], [paragraph(span('a'))]],
    ['in place of an empty item', [item('')], []],
  ])('starts an item %s, ready for typing', (_, body, kept) => {
    const note = open(body);
    note.editor.deselect();
    note.editor.toggleChecklist();
    note.type('new');
    expect(note.body()).toEqual([...kept, item('new')]);
  });
});

describe('the title', () => {
  const lines = (note) => note.body().map(({ spans }) => textOf(spans));

  test.each([
    ['its first line', `Plan\r\n${'x'.repeat(300)}\nend`, 'Plan', ['x'.repeat(300), 'end']],
    ['whole words', 'words '.repeat(40), 'words '.repeat(33), ['words '.repeat(7)]],
    ['whole characters', `${'x'.repeat(199)}😀y`, 'x'.repeat(199), ['😀y']],
  ])('keeps of a long paste %s, and the body takes the rest and the caret', (_, pasted, title, rest) => {
    const note = open([]);
    note.editor.retitle(pasted);
    expect([note.saves.at(-1).title, lines(note)]).toEqual([title, rest]);
    note.type('!');
    expect(lines(note).at(-1)).toBe(`${rest.at(-1)}!`);
  });

  test('loses nothing of a paste, of itself or of the body, and one undo takes the paste back', async () => {
    const words = (maxLength) => fc.string({ unit: fc.constantFrom('a', 'bc', ' ', '😀'), maxLength, size: 'max' });
    const letters = (...texts) => [...texts.join('').replace(/\s/g, '')].sort();
    await fc.assert(
      fc.property(words(50), fc.array(words(150), { maxLength: 3 }), words(50), anyBody, (head, parts, tail, body) => {
        const note = open(body, head + tail);
        const before = lines(note);
        note.editor.retitle(head + parts.join('\n') + tail);
        const { title } = note.editor.getState();
        expect(title.length).toBeLessThanOrEqual(200);
        expect(title).not.toContain('\n');
        expect(letters(title, ...lines(note))).toEqual(letters(head, ...parts, tail, ...before));
        note.editor.undo();
        expect([note.editor.getState().title, lines(note)]).toEqual([head + tail, before]);
      }),
      RUNS,
    );
  });

  test('hands the caret to the body on Enter, also when it is full', () => {
    const note = open([], 'x'.repeat(200));
    note.editor.deselect();
    note.editor.retitle(`${'x'.repeat(200)}\n`);
    note.type('body');
    expect(note.saves).toEqual([{ title: 'x'.repeat(200), body: [paragraph(span('body'))], kind: 'typing' }]);
  });

  test('comes back with one undo when it is wiped straight after typing', () => {
    const { editor } = open([]);
    ['L', 'La', 'Lab', ''].forEach(editor.retitle);
    editor.undo();
    expect([editor.getState().title, editor.canUndo(), editor.canRedo()]).toEqual(['Lab', true, true]);
  });
});

describe('a long note', () => {
  const lines = Array.from({ length: 1000 }, (_, index) => `Line ${index} `.padEnd(50, 'x'));
  const prose = lines.map((line) => paragraph(span(line)));

  test('is shared between short inputs, whether opened or pasted, and comes back whole', () => {
    const pasted = open([]);
    pasted.type(lines.join('\n'));
    for (const note of [open(prose), pasted]) {
      const lengths = note.editor.getState().fields.map((field) => lengthOf(field.spans));
      expect(Math.max(...lengths)).toBeLessThanOrEqual(FIELD_LENGTH);
      expect(note.body()).toEqual(prose);
    }
  });

  test('joins two paragraphs across the seam between inputs', () => {
    const note = open(prose);
    note.editor.deleteAtStart(1);
    note.type('\n');
    expect(note.body()).toEqual(prose);
  });

  test('changes one field for a keystroke', () => {
    const note = open(lines.map((line) => item(line)));
    const before = note.editor.getState().fields;
    note.type('a');
    expect(note.editor.getState().fields.filter((field, index) => field !== before[index])).toHaveLength(1);
  });

  test('mounts only the fields in view and the one with the keyboard, and keeps its height', () => {
    const { fields } = open(lines.map((line) => item(line))).editor.getState();
    const rows = windowFields(fields, { top: 1001, bottom: 1099, keptKey: 900, heightOf: () => 50 });
    expect(rows.map((row) => row.field?.key ?? `${row.gap} px`)).toEqual([
      '1000 px',
      20,
      21,
      '43900 px',
      900,
      '4950 px',
    ]);
  });
});

describe('findChange', () => {
  test('rebuilds the new text for any caret, and never cuts a surrogate pair', async () => {
    const text = textFrom('a', 'b', '😀', '😁', '🨀', '\n');
    await fc.assert(
      fc.property(text, text, fc.nat(14), (before, after, caret) => {
        const { start, end, text: inserted } = findChange(before, after, caret);
        const parts = [before.slice(0, start), inserted, before.slice(end)];
        expect(parts.join('')).toBe(after);
        expect(parts.every((part) => part.isWellFormed())).toBe(true);
      }),
      { ...RUNS, numRuns: 3000 },
    );
  });

  test('places a repeated letter at the caret', () => {
    expect(findChange('aa', 'aaa', 1)).toEqual({ start: 0, end: 0, text: 'a' });
    expect(findChange('aa', 'aaa', 3)).toEqual({ start: 2, end: 2, text: 'a' });
    expect(findChange('aaa', 'aa', 1)).toEqual({ start: 1, end: 2, text: '' });
  });

  test('stays small when autocorrect works far behind the caret', () => {
    expect(findChange('teh cat sat', 'the cat sat', 11)).toEqual({ start: 1, end: 3, text: 'he' });
  });
});
