import { TITLE_LIMIT } from '@/constants';
import { cutText } from '@/utils/text';

const TITLE_SUFFIX = ' (copy)';
const ID_STEM_LIMIT = 100;

/** Derived rather than random, so that a second restore finds the copy that the first one made. */
export function copyId(id: string, attempt: number): string {
  return attempt === 0 ? id : `${id.replace(/\.copy\d+$/, '').slice(0, ID_STEM_LIMIT)}.copy${attempt}`;
}

/** Attempt 0 is the record itself. An untitled note stays untitled. */
export function asCopy<Titled extends { id: string; title: string }>(record: Titled, attempt: number): Titled {
  const keepsTitle = attempt === 0 || record.title.trim() === '';
  const title = keepsTitle ? record.title : cutText(record.title, TITLE_LIMIT - TITLE_SUFFIX.length) + TITLE_SUFFIX;
  return { ...record, id: copyId(record.id, attempt), title };
}
