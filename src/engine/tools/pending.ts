import type { BoardItem, Placement } from '@/model';
import { carryingWithDependents, withDependents } from '../diagram/dependents';
import { mergeChanges, NO_CHANGE, placing, toChange, type Change } from '../scene/change';
import type { BoardDocument } from '../scene/document';
import type { Display, Floating } from './display';

export type Pending = ReturnType<typeof createPending>;

/** The change that a drag has made so far. It is both what is shown and what the lift commits, so they cannot differ. */
export function createPending(document: BoardDocument, display: Display) {
  let inPlace = new Map<string, BoardItem | null>();
  let floating: Floating | null = null;

  function commit() {
    const { carried, edits = NO_CHANGE } = floating ?? {};
    if (!carried) return document.commit(mergeChanges(inPlace, edits));
    // Arrows that are moved with both their ends keep their routes, but scaled ones need their gaps set again.
    if (carried.placement.factor === 1) document.commitWhole(placing(carried, edits));
    else document.commit(toChange(placing(carried, edits)));
  }

  return {
    /** For edits that keep their depth among the other ink, as erasing does. */
    add(change: Change): void {
      change.forEach((item, id) => inPlace.set(id, item));
      display.pretend(change);
    },

    /** Replaces whatever was floating before. */
    float(change: Change | null): void {
      floating = change && { edits: withDependents(document.scene, change) };
      display.float(floating);
    },

    /** Picks the items up, and gives the function that floats them at a placement. */
    carry(items: readonly BoardItem[]): (placement: Placement) => void {
      const floatingAt = carryingWithDependents(document.scene, items);
      return (placement) => display.float((floating = floatingAt(placement)));
    },

    end(isKept: boolean): void {
      if (isKept) commit();
      inPlace = new Map();
      floating = null;
      display.restore();
    },
  };
}
