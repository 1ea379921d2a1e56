import { isSameItem, type BoardItem } from '@/model';
import type { Change, Swap } from './change';
import { createHistory } from './history';
import { createScene } from './scene';

/** `isOnTop` says that items were only added, above everything else. */
type SwapListener = (swap: Swap, isOnTop: boolean) => void;

export type BoardDocument = ReturnType<typeof createDocument>;

const isEmpty = ({ before, after }: Swap) => before.length === 0 && after.length === 0;

/** An open board's items and history. Every edit, undo and redo reaches listeners as one swap. */
export function createDocument(items: readonly BoardItem[]) {
  const scene = createScene(items);
  const listeners = new Set<SwapListener>();

  function apply(change: Change): Swap {
    const top = scene.nextZ();
    const swap = scene.apply(change);
    const isOnTop = swap.before.length === 0 && swap.after.every((item) => item.z >= top);
    if (!isEmpty(swap)) listeners.forEach((listener) => listener(swap, isOnTop));
    return swap;
  }

  function matches(change: Change): boolean {
    return [...change].every(([id, wanted]) => {
      const held = scene.get(id);
      return held && wanted ? isSameItem(held, wanted) : !held && !wanted;
    });
  }

  const { record, ...history } = createHistory({ apply, matches });

  return {
    ...history,
    scene,

    commit(change: Change, run?: object): void {
      const swap = apply(change);
      if (!isEmpty(swap)) record(swap, run);
    },

    subscribe(listener: SwapListener): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
