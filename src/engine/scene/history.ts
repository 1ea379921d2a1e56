import { HISTORY_LIMIT } from '@/constants';
import { mergeChanges, reversing, toChange, type Change, type Edits, type Swap } from './change';

type Board = {
  apply(edits: Edits): Swap;
  /** Whether the board is already as the change would leave it. */
  matches(change: Change): boolean;
};

/** Each entry is the change that takes a step back. */
export function createHistory({ apply, matches }: Board) {
  const done: Edits[] = [];
  const undone: Edits[] = [];
  let openRun: object | undefined;

  function travel(from: Edits[], to: Edits[]): Swap | null {
    const entry = from.pop();
    openRun = undefined;
    if (!entry) return null;
    const swap = apply(entry);
    to.push(reversing(swap));
    return swap;
  }

  return {
    canUndo: () => done.length > 0,
    canRedo: () => undone.length > 0,
    undo: () => travel(done, undone),
    redo: () => travel(undone, done),

    /** Corrects what the entries hold, where that is no edit. */
    revise(correct: (entry: Change) => Change): void {
      for (const entries of [done, undone]) entries.splice(0, entries.length, ...entries.map(toChange).map(correct));
    },

    /** Consecutive steps that share a `run`, such as keystrokes, become one entry, or none if they cancel out. */
    record(swap: Swap, run?: object): void {
      const earlier = run && run === openRun ? done.pop() : undefined;
      const merged = earlier && mergeChanges(toChange(reversing(swap)), toChange(earlier));
      const isVoid = !!merged && matches(merged);
      undone.length = 0;
      openRun = isVoid ? undefined : run;
      if (isVoid) return;
      done.push(merged ?? reversing(swap));
      if (done.length > HISTORY_LIMIT) done.shift();
    },
  };
}
