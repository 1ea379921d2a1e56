import { BOARD_TEXT_LIMIT, WIDTH_RANGE } from '@/constants';
import type { Point, Size, TextFields, TextItem } from '@/types';
import { snapToGrid, withBounds } from '@/utils/items';
import { cutText } from '@/utils/text';
import { itemsUnder } from '../geometry/hitTest';
import { restyleItem, type Restyle } from './selection';
import type { ToolContext } from './toolContext';

export type MeasureText = (text: string, fontSize: number) => Size;

export function withMeasuredBox(item: TextFields, measure: MeasureText): TextItem {
  const { width, height } = measure(item.text, item.fontSize);
  return withBounds({ ...item, w: width, h: height });
}

/**
 * The text being edited. Each keystroke goes to the board, so it is saved like any other edit, and the whole
 * sitting is one history entry. Blank text is never on the board.
 */
export function createTyping({ document, display, stamp }: ToolContext, measure: MeasureText, onChange: () => void) {
  let draft: TextItem | null = null;
  let sitting = {};

  function begin(item: TextItem) {
    draft = item;
    sitting = {};
    display.conceal([item]);
    onChange();
  }

  function update(next: TextItem) {
    const stored = document.scene.get(next.id);
    draft = next;
    document.commit({ before: stored ? [stored] : [], after: next.text.trim() ? [next] : [] }, sitting);
    onChange();
  }

  return {
    draft: () => draft,
    begin,

    /** Edits the text at the point, or starts one whose first line is centred on it. */
    beginAt(at: Point, reach: number, style: Pick<TextFields, 'color' | 'fontSize'>): void {
      const touched = itemsUnder(document.scene, { from: at, to: at, radius: reach });
      const existing = touched.filter((item) => item.kind === 'text').pop();
      if (existing) return begin(existing);
      const frame = { x: snapToGrid(at.x), y: snapToGrid(at.y - measure('', style.fontSize).height / 2), w: 0, h: 0 };
      begin(
        withMeasuredBox({ ...stamp(), ...style, ...frame, kind: 'text', width: WIDTH_RANGE.min, text: '' }, measure),
      );
    },

    setText(text: string): void {
      if (draft) update(withMeasuredBox({ ...draft, text: cutText(text, BOARD_TEXT_LIMIT) }, measure));
    },

    /** After a font has arrived, which can be after the typing has ended. */
    remeasure(id: string): void {
      if (draft?.id === id) return update(withMeasuredBox(draft, measure));
      const item = document.scene.get(id);
      if (item?.kind === 'text') document.commit({ before: [item], after: [withMeasuredBox(item, measure)] }, sitting);
    },

    restyle(style: Restyle): void {
      const next = draft && restyleItem(draft, style);
      if (next?.kind === 'text' && next !== draft) update(next);
    },

    finish(): void {
      if (!draft) return;
      draft = null;
      display.reveal();
      onChange();
    },
  };
}
