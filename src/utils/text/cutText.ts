import { graphemeSegments } from 'unicode-segmenter/grapheme';

/** The longest start of `text` that has a `length` of at most `limit` and ends between whole characters. */
export function cutText(text: string, limit: number): string {
  if (text.length <= limit) return text;
  let end = 0;
  for (const { index } of graphemeSegments(text.slice(0, limit + 2))) {
    if (index > limit) break;
    end = index;
  }
  return text.slice(0, end);
}
