import { TITLE_LIMIT } from '@/constants';
import { cutText } from '@/utils/text';

const TITLE_SUFFIX = ' (copy)';
const ID_STEM_LIMIT = 100;

/** Derived rather than random, so that a second restore finds the copy that the first one made. Attempt 0 is no copy. */
export function copyId(id: string, attempt: number): string {
  return attempt === 0 ? id : `${id.replace(/\.copy\d+$/, '').slice(0, ID_STEM_LIMIT)}.copy${attempt}`;
}

export const copyTitle = (title: string): string => cutText(title, TITLE_LIMIT - TITLE_SUFFIX.length) + TITLE_SUFFIX;
