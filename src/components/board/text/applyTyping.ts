import { BOARD_TEXT_LIMIT } from '@/constants';
import { cleanText, findChange } from '@/model/richText';
import { drawable } from '@/render/text';
import { cutText } from '@/utils/text';

/**
 * Carries an edit in the field over to the text, which keeps the tabs that the field shows as spaces. What does not
 * fit is cut from the insertion, never from what was there.
 */
export function applyTyping(text: string, inField: string, caret: number) {
  const { start, end, text: typed } = findChange(drawable(text), inField, caret);
  const wanted = cleanText(typed);
  const kept = cutText(wanted, BOARD_TEXT_LIMIT - text.length + end - start);
  return { text: text.slice(0, start) + kept + text.slice(end), caret: start + kept.length, isCut: kept !== wanted };
}
