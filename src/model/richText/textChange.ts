/** Replaces `start` to `end`, in UTF-16 units, with `text`. */
export type TextChange = { readonly start: number; readonly end: number; readonly text: string };

const isLowSurrogate = (text: string, index: number) => (text.charCodeAt(index) & 0xfc00) === 0xdc00;

/**
 * The smallest change that turns `before` into `after`. Among repeated letters several are equally small; `caret`,
 * its place after the edit, picks one. A wrong caret never changes the resulting text.
 */
export function findChange(before: string, after: string, caret = after.length): TextChange {
  const shortest = Math.min(before.length, after.length);
  let head = 0;
  let tail = 0;
  const growTail = (limit: number) => {
    while (tail < limit && before[before.length - 1 - tail] === after[after.length - 1 - tail]) tail++;
  };

  growTail(Math.min(shortest, after.length - caret));
  while (head < shortest - tail && before[head] === after[head]) head++;
  growTail(shortest - head);

  // Two emoji often share half of their surrogate pair.
  if (head > 0 && (isLowSurrogate(before, head) || isLowSurrogate(after, head))) head--;
  if (tail > 0 && isLowSurrogate(after, after.length - tail)) tail--;

  return { start: head, end: before.length - tail, text: after.slice(head, after.length - tail) };
}

export const sizeOfChange = ({ start, end, text }: TextChange) => end - start + text.length;

/** Takes up no room. A phone's input may be led by one, which is no part of the note. */
export const UNSEEN = '\uFEFF';

/** Pasted text brings other systems' line breaks, and SQLite cuts text at a NUL. */
export const cleanText = (text: string) =>
  text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replaceAll('\0', '')
    .replaceAll(UNSEEN, '');
