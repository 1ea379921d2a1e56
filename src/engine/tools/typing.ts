import { BOARD_TEXT_LIMIT, WIDTH_RANGE } from '@/constants';
import { isText, restyleItem, snapToGrid, withText, type Restyle, type TextFields, type TextItem } from '@/model';
import type { Point } from '@/types';
import { cutText } from '@/utils/text';
import { itemsUnder } from '../geometry/hitTest';
import { putting, removing } from '../scene/change';
import type { ToolContext } from './toolContext';

/**
 * The text being edited. Each keystroke goes to the board, so it is saved like any other edit, and the whole
 * sitting is one history entry. Blank text is never on the board.
 */
export function createTyping({ document, display, stamp, measure }: ToolContext, onChange: () => void) {
  let draft: TextItem | null = null;
  let sitting = {};

  function begin(item: TextItem) {
    draft = item;
    sitting = {};
    display.pretend(removing([item]));
    onChange();
  }

  function update(next: TextItem) {
    draft = next;
    document.commit((next.text.trim() ? putting : removing)([next]), sitting);
    onChange();
  }

  return {
    draft: () => draft,
    begin,

    /** Edits the text at the point, or starts one whose first line is centred on it. */
    beginAt(at: Point, reach: number, style: Pick<TextFields, 'color' | 'fontSize'>): void {
      const touched = itemsUnder(document.scene, { from: at, to: at, radius: reach });
      const existing = touched.filter((item) => isText(item)).pop();
      if (existing) return begin(existing);
      const frame = {
        x: snapToGrid(at.x),
        y: snapToGrid(at.y - measure({ text: '', ...style }).height / 2),
        w: 0,
        h: 0,
      };
      begin(
        withText<TextFields>(
          { ...stamp(), ...style, ...frame, kind: 'text', width: WIDTH_RANGE.min, text: '' },
          '',
          measure,
        ),
      );
    },

    setText(text: string): void {
      if (draft) update(withText(draft, cutText(text, BOARD_TEXT_LIMIT), measure));
    },

    /** After a font has arrived, which can be after the typing has ended. */
    remeasure(id: string): void {
      if (draft?.id === id) return update(withText(draft, draft.text, measure));
      const item = document.scene.get(id);
      if (item && isText(item)) document.commit(putting([withText(item, item.text, measure)]), sitting);
    },

    restyle(style: Restyle): void {
      const next = draft && restyleItem(draft, style);
      if (next && isText(next) && next !== draft) update(next);
    },

    finish(): void {
      if (!draft) return;
      draft = null;
      display.restore();
      onChange();
    },
  };
}
