import type { Note, NoteDraft, NoteSummary, RichBlock } from '@/types';
import { cutText } from '@/utils/text';

const FALLBACK_TITLE_LENGTH = 40;
const PREVIEW_LENGTH = 240;

/** One line per block. */
export function plainTextOf(body: readonly RichBlock[]): string {
  return body.map((block) => block.spans.map((span) => span.text).join('')).join('\n');
}

const hasText = (block: RichBlock) => block.spans.some((span) => /\S/.test(span.text));

/** Enter leaves an empty item at the end of a list, which is nothing to do. */
function countChecks(body: readonly RichBlock[]): Pick<Note, 'checkTotal' | 'checkDone'> {
  const checks = body.filter((block) => block.type === 'check' && hasText(block));
  return { checkTotal: checks.length, checkDone: checks.filter((block) => block.checked).length };
}

/** White space and checkboxes with no text are not content. */
export function isEmptyNote({ title, body }: Pick<NoteDraft, 'title' | 'body'>): boolean {
  return !/\S/.test(title) && !body.some(hasText);
}

/** Without blank lines and runs of spaces. */
function openingOf(text: string, limit: number): string {
  const opening = text.trimStart().slice(0, limit * 8);
  const tidy = opening.replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' '));
  return cutText(tidy, limit).trimEnd();
}

/** `text` is the note's plain text or its preview. */
export function shownTitle(title: string, text: string): string {
  return title.trim() || openingOf(text, FALLBACK_TITLE_LENGTH).replaceAll('\n', ' ') || 'Untitled';
}

export function completeNote(draft: NoteDraft): Note {
  const { id, title, folderId, pinned, pinnedAt, body, createdAt, updatedAt } = draft;
  const derived = { plainText: plainTextOf(body), ...countChecks(body) };
  return { id, title, folderId, pinned, pinnedAt, body, createdAt, updatedAt, ...derived };
}

export function summarizeNote({ body, plainText, ...fields }: Note): NoteSummary {
  return { ...fields, preview: openingOf(plainText, PREVIEW_LENGTH) };
}
