import { BODY_LINE_HEIGHT } from '../spanStyle';
import { caretBox } from './offsets';

/** Browsers scroll to the caret after their own edits, but not after a script's. */
export function revealCaret(root: HTMLElement) {
  let scroller = root.parentElement;
  while (scroller && getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
  const caret = caretBox();
  if (!scroller || !caret) return;

  const view = scroller.getBoundingClientRect();
  const below = caret.bottom + BODY_LINE_HEIGHT - view.bottom;
  const above = caret.top - BODY_LINE_HEIGHT - view.top;
  if (below > 0) scroller.scrollTop += below;
  else if (above < 0) scroller.scrollTop += above;
}
