import { BOARD_TEXT_LIMIT } from '@/constants';
import {
  isClosedShape,
  isSameItem,
  kindOf,
  shiftBy,
  type BoardItem,
  type ClosedShapeKind,
  type Restyle,
  type TextBlock,
} from '@/model';
import type { Ink, Point } from '@/types';
import { mergeChanges, putting, type Change } from '../scene/change';
import type { ToolContext } from './toolContext';

/** The text or label being typed, as a text field should show it. */
export type Draft = TextBlock & Ink & { readonly id: string };

export type Typing = ReturnType<typeof createTyping>;

/** `run` joins the typing to the history entry that made the item, and `heading` is the way that it grows. */
export type Outset = { readonly run: object; readonly heading: Point };

type Sitting = Outset & {
  /** The arrows that were attached, which would be lost if the text were emptied and typed afresh. */
  readonly arrows: Change;
  /** Each text is laid out from the item as it was opened, so that a shape shrinks back when its label does. */
  base: BoardItem;
  item: BoardItem;
};

/** Keeps the near side of a new node in place, so that the arrow to it keeps its length. */
function grownTowards({ x, y }: Point, base: BoardItem, grown: BoardItem): BoardItem {
  if (!isClosedShape(base) || !isClosedShape(grown) || (x === 0 && y === 0)) return grown;
  return kindOf(grown).place(grown, shiftBy((x * (grown.w - base.w)) / 2, (y * (grown.h - base.h)) / 2));
}

/**
 * The text being edited. Each keystroke goes to the board, so it is saved like any other edit, and the whole
 * sitting is one history entry. Blank text is never on the board.
 */
export function createTyping({ document, display, stamp, measure }: ToolContext, onChange: () => void) {
  let open: Sitting | null = null;
  let draft: Draft | null = null;

  function layOut(text: string) {
    const writing = open && kindOf(open.base).writing;
    if (!open || !writing) return;
    const item = (open.item = grownTowards(open.heading, open.base, writing.write(open.base, text, measure)));
    const block = kindOf(item).text(item);
    draft = block && { ...block, id: item.id, color: item.color, pickedOn: item.pickedOn };
    display.pretend(new Map([[item.id, writing.underField(item)]]));
    onChange();
  }

  function write(text: string) {
    if (!open) return;
    layOut(text);
    const { item, run, arrows } = open;
    const next = text.trim() ? item : (kindOf(item).writing?.emptied(item) ?? null);
    const stored = document.scene.get(item.id);
    if (stored && next ? isSameItem(stored, next) : !stored && !next) return;
    document.commit(mergeChanges(arrows, new Map([[item.id, next]])), run);
  }

  function begin(item: BoardItem, fontSize: number, outset: Outset = { run: {}, heading: { x: 0, y: 0 } }) {
    const base = kindOf(item).writing?.opened(item, fontSize);
    if (!base) return;
    open = { ...outset, arrows: putting(document.scene.attachedTo(item.id)), base, item: base };
    layOut(kindOf(base).text(base)?.text ?? '');
  }

  return {
    draft: () => draft,
    begin,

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

    turnInto(kind: ClosedShapeKind): void {
      if (!open || !draft || !isClosedShape(open.base)) return;
      open.base = { ...open.base, kind };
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
