import * as fc from 'fast-check';
import { cutText, excerptAround, findMatch, findMatches, foldText } from '..';

const FAMILY = '👨‍👩‍👧';
const anyText = (maxLength) =>
  fc.string({
    unit: fc.constantFrom('a', 'É', 'e\u0301', 'ß', 'Σ', 'İ', ' ', '\n', 'ﬁ', '한', FAMILY),
    maxLength,
    size: 'max',
  });
const matched = (text, query) => findMatches(text, query).map(({ start, end }) => text.slice(start, end));

test.each([
  ['Déclaration', 'declaration', 'Déclaration'],
  ['cafe\u0301 noir', 'CAFÉ', 'cafe\u0301'],
  ['ВСЕОБЩАЯ', 'всеобщая', 'ВСЕОБЩАЯ'],
  ['die Straße hinab', 'STRASSE', 'Straße'],
  ['ΟΔΟΣ', 'οδός', 'ΟΔΟΣ'],
  ['İSTANBUL ışık', 'istanbul isik', 'İSTANBUL', 'ışık'],
  ['Łódź', 'lodz', 'Łódź'],
  ['Tiếng Việt', ' viet ', 'Việt'],
  ['كَتَبَ', 'كتب', 'كَتَبَ'],
  ['it’s', "it's", 'it’s'],
  ['two\nlines', 'lines  two', 'two', 'lines'],
  ['10\u00a0km', '10\u3000km', '10', 'km'],
  ['1914–1918', '1914-1918', '1914–1918'],
  ['e-mail', 'e‑mail', 'e-mail'],
  ['x=“y”;', 'x="y";', 'x=“y”;'],
  ['a plain word', '„plain“', 'plain'],
  ['hy\u00adphen', 'hyphen', 'hy\u00adphen'],
  ['photosynthesis', 'synthesis photos', 'photosynthesis'],
])('in %j, the query %j finds %j', (text, query, ...found) => {
  expect(matched(text, query)).toEqual(found);
});

test('vowel signs that make another word are not ignored, and a blank query finds nothing', () => {
  expect([findMatch('कुल', 'कल'), findMatch('a b', ' ')]).toEqual([null, null]);
});

test('every match is found', () => {
  expect(matched('Été, ete, ÉTÉ', 'ete')).toEqual(['Été', 'ete', 'ÉTÉ']);
});

test('the place to show is where the words are together', () => {
  const text = `A hotel. ${'More words. '.repeat(20)}Book the hotel in Bern`;
  expect(findMatch(text, 'bern hotel trip').start).toBe(text.lastIndexOf('hotel'));
  expect(excerptAround(text, 'bern hotel')).toContain('hotel in Bern');
});

test('a match is mapped back exactly, however much folding changes the text before it', async () => {
  await fc.assert(
    fc.property(anyText(400), anyText(20), (before, after) => {
      const text = `${before}Žižka${after}`;
      expect(findMatch(text, 'zizka')).toEqual({ start: before.length, end: before.length + 5 });
      const excerpt = excerptAround(text, 'zizka');
      expect(foldText(excerpt)).toContain('zizka');
      expect([excerpt.indexOf('Ž') < 45, excerpt.isWellFormed()]).toEqual([true, true]);
    }),
  );
});

test('an excerpt starts at a word and shows where it was cut', () => {
  const text = `${'before '.repeat(20)}match ${'after '.repeat(40)}`;
  expect(excerptAround(text, 'match')).toMatch(/^…(before ){4}match (after )+\w*…$/);
  expect(excerptAround('Short\nnote', 'absent')).toBe('Short note');
});

test('cutText keeps as many whole characters as fit', async () => {
  await fc.assert(
    fc.property(anyText(12), fc.nat(30), (text, limit) => {
      const ends = [...new Intl.Segmenter().segment(text)].map(({ index, segment }) => index + segment.length);
      expect(cutText(text, limit)).toBe(text.slice(0, ends.findLast((end) => end <= limit) ?? 0));
    }),
  );
});
