import { kindOf, type BoardItem, type ItemWrites, type Placement } from '@/model';
import type { Bounds } from '@/types';

/** What each edited id becomes. Null removes the item. */
export type Change = ReadonlyMap<string, BoardItem | null>;

/** A change that can only be gone through, which is all that making it takes. It names each id once. */
export type Edits = { forEach(edit: (item: BoardItem | null, id: string) => void): void };

/** What a change did: `before` left the scene and `after` entered it. An id in both was updated. */
export type Swap = {
  readonly before: readonly BoardItem[];
  readonly after: readonly BoardItem[];
  /** Where the rest of a board has been read: too many items to go through in one frame. */
  readonly filledIn?: readonly Bounds[];
};

/** Items moved or scaled as one. There may be thousands, so their edits are written out only once, at the lift. */
export type Carried = { readonly items: readonly BoardItem[]; readonly placement: Placement };

export const NO_CHANGE: Change = new Map();

function changeOf(items: readonly BoardItem[], edit: (item: BoardItem) => BoardItem | null) {
  const change = new Map<string, BoardItem | null>();
  items.forEach((item) => change.set(item.id, edit(item)));
  return change;
}

export const putting = (items: readonly BoardItem[]): Change => changeOf(items, (item) => item);
export const removing = (items: readonly BoardItem[]): Change => changeOf(items, () => null);

/** Puts the carried items down, and makes the edits that go with that. */
export function placing({ items, placement }: Carried, others: Edits = NO_CHANGE): Edits {
  return {
    forEach(edit) {
      items.forEach((item) => edit(kindOf(item).place(item, placement), item.id));
      others.forEach(edit);
    },
  };
}

/** Has the effect of making one and then the other. */
export function mergeChanges(first: Change, second: Change): Change {
  if (first.size === 0 || second.size === 0) return first.size === 0 ? second : first;
  const merged = new Map(first);
  second.forEach((item, id) => merged.set(id, item));
  return merged;
}

/** An update leaves its two states at the same place in a swap, so moving thousands of items looks up no id. */
const unpaired = (items: readonly BoardItem[], others: readonly BoardItem[]) =>
  others.length === 0 ? items : items.filter((item, index) => item.id !== others[index]?.id);

/** The ids that are among `items` and not among `others`. */
function idsOnlyIn(items: readonly BoardItem[], others: readonly BoardItem[]): string[] {
  const ids = unpaired(items, others).map((item) => item.id);
  if (ids.length === 0 || others.length === 0) return ids;
  const otherIds = new Set(unpaired(others, items).map((item) => item.id));
  return ids.filter((id) => !otherIds.has(id));
}

/** What takes a swap back. It costs nothing until it is used, which most steps of a history never are. */
export function reversing({ before, after }: Swap): Edits {
  return {
    forEach(edit) {
      before.forEach((item) => edit(item, item.id));
      idsOnlyIn(after, before).forEach((id) => edit(null, id));
    },
  };
}

export function toChange(edits: Edits): Change {
  const change = new Map<string, BoardItem | null>();
  edits.forEach((item, id) => change.set(id, item));
  return change;
}

export const writesFor = ({ before, after }: Swap): ItemWrites => ({
  put: after,
  removedIds: idsOnlyIn(before, after),
});
