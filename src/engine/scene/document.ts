import { isSameItem, kindOf, remeasured, type BoardItem, type MeasureText } from '@/model';
import { withDependents } from '../diagram/dependents';
import { mergeChanges, putting, type Change, type Edits, type Swap } from './change';
import { createHistory } from './history';
import { createScene } from './scene';

/** `addition` only puts items above everything else. `measuring` is no edit, and is neither saved nor undone. */
type SwapListener = (swap: Swap, cause: 'addition' | 'edit' | 'measuring') => void;

export type BoardDocument = ReturnType<typeof createDocument>;

const isEmpty = ({ before, after }: Swap) => before.length === 0 && after.length === 0;

/**
 * An open board's items and history. Every edit, undo and redo reaches listeners as one swap. A large board starts as
 * a `glimpse` of its view, which is only for painting: nothing may edit or ask it until it is whole.
 */
export function createDocument(items: readonly BoardItem[], extent: 'whole' | 'glimpse' = 'whole') {
  const scene = createScene(items);
  const listeners = new Set<SwapListener>();
  const waiting: (() => void)[] = [];
  let isWhole = extent === 'whole';

  function apply(edits: Edits, cause: 'edit' | 'measuring' = 'edit'): Swap {
    const top = scene.nextZ();
    const swap = scene.apply(edits);
    const isOnTop = swap.before.length === 0 && swap.after.every((item) => item.z >= top);
    if (!isEmpty(swap)) listeners.forEach((listener) => listener(swap, isOnTop ? 'addition' : cause));
    return swap;
  }

  function matches(change: Change): boolean {
    return [...change].every(([id, wanted]) => {
      const held = scene.get(id);
      return held && wanted ? isSameItem(held, wanted) : !held && !wanted;
    });
  }

  const { record, revise, ...history } = createHistory({ apply, matches });

  /** For edits that already hold all that follows from them. */
  function commitWhole(edits: Edits, run?: object): void {
    const swap = apply(edits);
    if (!isEmpty(swap)) record(swap, run);
  }

  return {
    ...history,
    scene,
    isWhole: () => isWhole,

    /** Acts at once on a whole board. Otherwise the acts wait, in order. */
    whenWhole(act: () => void): void {
      if (isWhole) act();
      else waiting.push(act);
    },

    /** Tells listeners what has been read into the scene since the glimpse. */
    complete(read: Swap): void {
      listeners.forEach((listener) => listener(read, 'measuring'));
      isWhole = true;
      waiting.splice(0).forEach((act) => act());
    },

    commit: (change: Change, run?: object) => commitWhole(withDependents(scene, change), run),
    commitWhole,

    /** Measures every text again, those that undo and redo could bring back too, once a font has arrived. */
    remeasure(measure: MeasureText): void {
      const measuredAmong = (all: readonly (BoardItem | null)[]) =>
        putting(all.flatMap((item) => (item && kindOf(item).text(item) ? remeasured(item, measure) : [])));
      revise((entry) => mergeChanges(entry, measuredAmong([...entry.values()])));
      apply(measuredAmong(scene.items()), 'measuring');
    },

    subscribe(listener: SwapListener): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
