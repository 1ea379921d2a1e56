import { copyTitle, countOf, formatBytes, formatDate, splitTitle } from '..';

test.each([
  [0, '0 KB'],
  [999_499, '999 KB'],
  [999_500, '1.0 MB'],
  [999_950_000, '1.00 GB'],
])('%d bytes are %s', (bytes, text) => expect(formatBytes(bytes)).toBe(text));

test('a date is the time today, the day this year, and has a year otherwise', () => {
  const now = new Date(2026, 5, 20, 0, 5).getTime();
  expect(formatDate(now - 60_000, now)).toMatch(/\d[:.]04/);
  expect(formatDate(now - 600_000, now)).toMatch(/^\D*19\D*$/);
  expect(formatDate(new Date(2025, 5, 20).getTime(), now)).toContain('2025');
});

test('only one is singular', () => {
  expect([0, 1, 2].map((count) => countOf(count, 'note'))).toEqual(['0 notes', '1 note', '2 notes']);
});

test('each copy gets a title of its own, also a copy of a copy', () => {
  const taken = new Set(['Plan', 'Plan copy', 'Plan copy 2']);
  expect(['Plan', 'Plan copy', 'Trip'].map((title) => copyTitle(title, taken, 200))).toEqual([
    'Plan copy 3',
    'Plan copy 3',
    'Trip copy',
  ]);
});

test('a title at the limit gives way to the ending of its copy', () => {
  expect(copyTitle('Photosynthesis', new Set(['Photosynt copy']), 14)).toBe('Photosy copy 2');
});

test.each([
  ['Board Jan 7, 6:18 PM copy 2', 'Board Jan 7, 6:18 PM', 'copy 2'],
  ['Plan (7 Jan, 18:18)', 'Plan', '(7 Jan, 18:18)'],
  ['A copy of sorts', 'A copy of sorts', null],
  ['copy', 'copy', null],
])('the ending of “%s” is told from the rest', (title, stem, tag) => expect(splitTitle(title)).toEqual({ stem, tag }));
