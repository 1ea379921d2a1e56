import { cutText } from './cutText';
import { findMatch } from './findMatch';

const LEAD_IN = 30;
const FOLLOW_ON = 120;

/** One line of `text` that shows the best match near its start, or the start of `text` when there is none. */
export function excerptAround(text: string, query: string): string {
  const { start, end } = (text.length > LEAD_IN && findMatch(text, query)) || { start: 0, end: 0 };
  let before = text.slice(Math.max(0, start - 2 * LEAD_IN), start);
  if (start > LEAD_IN) {
    const leadIn = before.slice(cutText(before, before.length - LEAD_IN).length);
    before = `…${leadIn.slice(leadIn.search(/\s/) + 1)}`;
  }
  const after = cutText(text.slice(end), FOLLOW_ON);
  const more = end + after.length < text.length ? '…' : '';
  return `${before}${text.slice(start, end)}${after}${more}`.replace(/[\0\t\n\r]/g, ' ').trim();
}
