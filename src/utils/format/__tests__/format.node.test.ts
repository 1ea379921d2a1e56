import { countOf, formatBytes, formatDate } from '..';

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
