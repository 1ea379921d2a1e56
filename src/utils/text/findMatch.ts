import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { foldText, searchWords } from './foldText';

export type TextRange = { readonly start: number; readonly end: number };

/** One spot, as an offset in a text and in its folded form. */
type Position = { readonly offset: number; readonly folded: number };

const BEGINNING = { offset: 0, folded: 0 };
const STRIDE = 128;
/** Words this close to each other are shown in one excerpt. */
const NEARBY = 40;

/** Skips whole strides of `text` that fold to less than `foldedOffset`, so only the last is walked by character. */
function skipTowards(text: string, foldedOffset: number, from: Position): Position {
  let { offset, folded } = from;
  while (offset + STRIDE < text.length) {
    const splitsPair = (text.codePointAt(offset + STRIDE - 1) ?? 0) > 0xffff;
    const end = offset + STRIDE + (splitsPair ? 1 : 0);
    const reached = folded + foldText(text.slice(offset, end)).length;
    if (reached + STRIDE > foldedOffset) break;
    offset = end;
    folded = reached;
  }
  return { offset, folded };
}

/** Takes ranges of the folded text, in order, to whole characters of the original. */
function unfold(text: string, ranges: readonly TextRange[]): TextRange[] {
  let skipped: Position = BEGINNING;
  return ranges.map((range) => {
    skipped = skipTowards(text, range.start, skipped);
    let { folded, offset: start } = skipped;
    for (const { segment, index } of graphemeSegments(text.slice(skipped.offset))) {
      if (folded <= range.start) start = skipped.offset + index;
      folded += foldText(segment).length;
      if (folded >= range.end) return { start, end: skipped.offset + index + segment.length };
    }
    return { start, end: text.length };
  });
}

function* occurrences(folded: string, word: string): Generator<TextRange> {
  for (let start = folded.indexOf(word); start >= 0; start = folded.indexOf(word, start + word.length)) {
    yield { start, end: start + word.length };
  }
}

/** The query's longest word in the text, at the first place where most of the others are near it. */
export function findMatch(text: string, query: string): TextRange | null {
  if (query === '') return null;
  const folded = foldText(text);
  const words = searchWords(query).filter((word) => folded.includes(word));
  if (words.length === 0) return null;

  let best = { range: { start: 0, end: 0 }, wordCount: 0 };
  for (const range of occurrences(folded, words.sort((a, b) => b.length - a.length)[0])) {
    const around = folded.slice(Math.max(0, range.start - NEARBY), range.end + NEARBY);
    const wordCount = words.filter((word) => around.includes(word)).length;
    if (wordCount > best.wordCount) best = { range, wordCount };
    if (wordCount === words.length) break;
  }
  return unfold(text, [best.range])[0];
}

/** Wherever any of the query's words is found, in order and without overlap. */
export function findMatches(text: string, query: string): TextRange[] {
  const folded = foldText(text);
  const found = searchWords(query).flatMap((word) => [...occurrences(folded, word)]);
  found.sort((a, b) => a.start - b.start);

  const ranges: { start: number; end: number }[] = [];
  for (const { start, end } of unfold(text, found)) {
    const last = ranges.at(-1);
    if (last && start < last.end) last.end = Math.max(last.end, end);
    else ranges.push({ start, end });
  }
  return ranges;
}
