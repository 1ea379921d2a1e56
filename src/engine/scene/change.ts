import { kindOf, type BoardItem, type ItemWrites, type Placement } from '@/model';

/** What each edited id becomes. Null removes the item. */
export type Change = ReadonlyMap<string, BoardItem | null>;

/** What a change did: `before` left the scene and `after` entered it. An id in both was updated. */
export type Swap = { readonly before: readonly BoardItem[]; readonly after: readonly BoardItem[] };

/** Items moved or scaled as one. There may be thousands, so their edits are written out only once, at the lift. */
export type Carried = { readonly items: readonly BoardItem[]; readonly placement: Placement };

export const NO_CHANGE: Change = new Map();

function changeOf(items: readonly BoardItem[], edit: (item: BoardItem) => BoardItem | null): Change {
  const change = new Map<string, BoardItem | null>();
  items.forEach((item) => change.set(item.id, edit(item)));
  return change;
}

export const putting = (items: readonly BoardItem[]) => changeOf(items, (item) => item);
export const removing = (items: readonly BoardItem[]) => changeOf(items, () => null);
export const placing = ({ items, placement }: Carried) =>
  changeOf(items, (item) => kindOf(item).place(item, placement));

/** Has the effect of making one and then the other. */
export function mergeChanges(first: Change, second: Change): Change {
  if (first.size === 0 || second.size === 0) return first.size === 0 ? second : first;
  const merged = new Map(first);
  second.forEach((item, id) => merged.set(id, item));
  return merged;
}

/** The change that takes a swap back. */
export const reversing = ({ before, after }: Swap) => mergeChanges(removing(after), putting(before));

export function writesFor({ before, after }: Swap): ItemWrites {
  const kept = new Set(after.map((item) => item.id));
  return { put: after, removedIds: before.map((item) => item.id).filter((id) => !kept.has(id)) };
}
