import { HISTORY_LIMIT } from '@/constants';
import type { Change } from './scene';

export const isEmptyChange = ({ before, after }: Change) => before.length === 0 && after.length === 0;

export function createHistory() {
  const done: Change[] = [];
  const undone: Change[] = [];
  let openRun: object | undefined;

  function shift(from: Change[], to: Change[]): Change | null {
    const entry = from.pop();
    if (entry) to.push(entry);
    openRun = undefined;
    return entry ?? null;
  }

  return {
    canUndo: () => done.length > 0,
    canRedo: () => undone.length > 0,

    /** Consecutive changes to one item that share a `run`, such as keystrokes, become one entry. */
    record(change: Change, run?: object): void {
      const earlier = run && run === openRun ? done.pop() : undefined;
      const entry = earlier ? { before: earlier.before, after: change.after } : change;
      undone.length = 0;
      openRun = isEmptyChange(entry) ? undefined : run;
      if (isEmptyChange(entry)) return;
      done.push(entry);
      if (done.length > HISTORY_LIMIT) done.shift();
    },

    /** The change that takes the last entry back. */
    undo(): Change | null {
      const entry = shift(done, undone);
      return entry && { before: entry.after, after: entry.before };
    },

    redo: () => shift(undone, done),
  };
}
