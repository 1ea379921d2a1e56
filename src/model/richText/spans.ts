import type { Span } from '@/types';

export type Marks = Omit<Span, 'text'>;
export type Mark = keyof Marks;

export const NO_MARKS: Marks = { bold: false, italic: false, underline: false };

export const marksOf = ({ bold, italic, underline }: Marks): Marks => ({ bold, italic, underline });

export const sameMarks = (a: Marks, b: Marks) =>
  a.bold === b.bold && a.italic === b.italic && a.underline === b.underline;

export const textOf = (spans: readonly Span[]) => spans.map((span) => span.text).join('');

export const lengthOf = (spans: readonly Span[]) => spans.reduce((sum, span) => sum + span.text.length, 0);

/** The canonical form: no empty span, and no two neighbours that look alike. */
export function tidySpans(spans: readonly Span[]): Span[] {
  const tidy: Span[] = [];
  for (const span of spans) {
    if (span.text === '') continue;
    const last = tidy[tidy.length - 1];
    if (last && sameMarks(last, span)) tidy[tidy.length - 1] = { ...last, text: last.text + span.text };
    else tidy.push(span);
  }
  return tidy;
}

export function sliceSpans(spans: readonly Span[], start: number, end = Infinity): Span[] {
  const slice: Span[] = [];
  let offset = 0;
  for (const span of spans) {
    if (offset >= end) break;
    const text = span.text.slice(Math.max(0, start - offset), end - offset);
    if (text !== '') slice.push(text.length === span.text.length ? span : { ...span, text });
    offset += span.text.length;
  }
  return slice;
}

export function spliceSpans(spans: readonly Span[], start: number, end: number, inserted: readonly Span[]): Span[] {
  return tidySpans([...sliceSpans(spans, 0, start), ...inserted, ...sliceSpans(spans, end)]);
}

export function splitLines(spans: readonly Span[]): Span[][] {
  const lines: Span[][] = [[]];
  for (const span of spans) {
    span.text.split('\n').forEach((text, index) => {
      if (index > 0) lines.push([]);
      if (text !== '') lines[lines.length - 1].push({ ...span, text });
    });
  }
  return lines;
}

export function joinLines(lines: readonly (readonly Span[])[]): Span[] {
  return tidySpans(lines.flatMap((line, index) => (index === 0 ? line : [{ ...NO_MARKS, text: '\n' }, ...line])));
}

/** The spans of a range that show their marks; a line break shows none. */
export const visibleSpans = (spans: readonly Span[], start: number, end: number) =>
  sliceSpans(spans, start, end).filter((span) => /[^\n]/.test(span.text));

/** Typing continues the character before the caret or, at the start of a line, the one after it. */
export function marksAt(spans: readonly Span[], offset: number): Marks {
  const [neighbour] = visibleSpans(spans, Math.max(0, offset - 1), offset + 1);
  return neighbour ? marksOf(neighbour) : NO_MARKS;
}
