import { BOARD_TEXT_LIMIT, TEXT_WRAP_EMS, WIDTH_RANGE } from '@/constants';
import { kindOf, snapToGrid, withBounds, type BoardItem, type Restyle, type TextBlock } from '@/model';
import type { Ink, Point } from '@/types';
import type { ToolContext } from './toolContext';

/** The text or label being typed, as a text field should show it. */
export type Draft = TextBlock & Ink & { readonly id: string };

/**
 * The text being edited. Each keystroke goes to the board, so it is saved like any other edit, and the whole
 * sitting is one history entry. Blank text is never on the board.
 */
export function createTyping({ document, display, stamp, measure }: ToolContext, onChange: () => void) {
  // Each text is laid out from the item as it was opened, so that a shape shrinks back when its label does.
  let open: { readonly run: object; base: BoardItem; item: BoardItem } | null = null;
  let draft: Draft | null = null;

  function layOut(text: string) {
    const writing = open && kindOf(open.base).writing;
    if (!open || !writing) return;
    const item = (open.item = writing.write(open.base, text, measure));
    const block = kindOf(item).text(item);
    draft = block && { ...block, id: item.id, color: item.color, pickedOn: item.pickedOn };
    display.pretend(new Map([[item.id, writing.underField(item)]]));
    onChange();
  }

  function write(text: string) {
    if (!open) return;
    layOut(text);
    const { item, run } = open;
    document.commit(new Map([[item.id, text.trim() ? item : (kindOf(item).writing?.emptied(item) ?? null)]]), run);
  }

  /** `run` joins the typing to the history entry that made the item. */
  function begin(item: BoardItem, fontSize: number, run = {}) {
    const base = kindOf(item).writing?.opened(item, fontSize);
    if (!base) return;
    open = { run, base, item: base };
    layOut(kindOf(base).text(base)?.text ?? '');
  }

  return {
    draft: () => draft,
    begin,

    /** Starts a text whose first line is centred on the point. */
    beginAt(at: Point, { color, pickedOn }: Ink, fontSize: number, wrap = TEXT_WRAP_EMS): void {
      const lettering = { text: '', fontSize, wrap };
      const { height } = measure({ ...lettering, isCentered: false });
      const frame = { x: snapToGrid(at.x), y: snapToGrid(at.y - height / 2), w: 0, h: height };
      const fields = { ...stamp(), ...lettering, ...frame, color, pickedOn, width: WIDTH_RANGE.min };
      begin(withBounds({ ...fields, kind: 'text' }), fontSize);
    },

    /** Text past the limit is refused whole. */
    setText(text: string): void {
      if (text.length <= BOARD_TEXT_LIMIT) write(text);
    },

    /** After a font has arrived. */
    remeasure: () => layOut(draft?.text ?? ''),

    restyle(style: Restyle): void {
      if (!open || !draft) return;
      open.base = kindOf(open.base).restyle(open.base, style, measure);
      write(draft.text);
    },

    finish(): void {
      if (!open) return;
      open = draft = null;
      display.restore();
      onChange();
    },
  };
}
