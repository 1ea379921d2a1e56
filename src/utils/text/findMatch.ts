import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { foldQuery, foldText } from './foldText';

export type TextRange = { readonly start: number; readonly end: number };

const STRIDE = 128;

/** Skips whole strides of `text` that fold to less than `foldedOffset`, so only the last is walked by character. */
function skipTowards(text: string, foldedOffset: number): { offset: number; folded: number } {
  let offset = 0;
  let folded = 0;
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

/** The first place where search finds `query`, as whole characters of the original text. */
export function findMatch(text: string, query: string): TextRange | null {
  const needle = foldQuery(query);
  const at = needle === '' ? -1 : foldText(text).indexOf(needle);
  if (at < 0) return null;

  const skipped = skipTowards(text, at);
  let { folded } = skipped;
  let start = skipped.offset;
  for (const { segment, index } of graphemeSegments(text.slice(skipped.offset))) {
    if (folded <= at) start = skipped.offset + index;
    folded += foldText(segment).length;
    if (folded >= at + needle.length) return { start, end: skipped.offset + index + segment.length };
  }
  return { start, end: text.length };
}

/** Every match in a short text, in order and without overlap. */
export function findMatches(text: string, query: string): TextRange[] {
  const ranges: TextRange[] = [];
  for (let from = 0, match = findMatch(text, query); match; match = findMatch(text.slice(from), query)) {
    ranges.push({ start: from + match.start, end: from + match.end });
    from += match.end;
  }
  return ranges;
}
