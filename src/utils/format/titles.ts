import { cutText } from '../text';

const COPY_TAG = / copy(?: \d+)?$/;
const ANY_TAG = /^(.+) (copy(?: \d+)?|\([^()]+\))$/;

/** The first of `tagFor(1)`, `tagFor(2)` and so on that makes a title nobody has. The stem gives way to the tag. */
export function freeTitle(stem: string, tagFor: (number: number) => string, taken: ReadonlySet<string>, limit: number) {
  for (let number = 1; ; number++) {
    const tag = tagFor(number);
    const title = cutText(stem, limit - tag.length) + tag;
    if (!taken.has(title)) return title;
  }
}

/** "Plan copy", then "Plan copy 2", also for a copy of a copy. */
export function copyTitle(title: string, taken: ReadonlySet<string>, limit: number): string {
  return freeTitle(title.replace(COPY_TAG, ''), (number) => (number > 1 ? ` copy ${number}` : ' copy'), taken, limit);
}

/** `tag` is the ending that tells a copy from its original, and so must show when the rest is cut short. */
export function splitTitle(title: string) {
  const [, stem = title, tag = null] = ANY_TAG.exec(title) ?? [];
  return { stem, tag };
}
