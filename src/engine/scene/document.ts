import type { BoardItem, ItemWrites } from '@/model';
import { createHistory, isEmptyChange } from './history';
import { createScene, type Change } from './scene';

/** `isOnTop` says that the change only adds items above everything else. */
type ChangeListener = (change: Change, isOnTop: boolean) => void;

export type BoardDocument = ReturnType<typeof createDocument>;

/** An open board's items and history. Every edit, undo and redo reaches listeners as one change. */
export function createDocument(items: readonly BoardItem[]) {
  const scene = createScene(items);
  const history = createHistory();
  const listeners = new Set<ChangeListener>();

  function apply(change: Change | null): Change | null {
    if (!change) return null;
    const isOnTop = change.before.length === 0 && change.after.every((item) => item.z >= scene.nextZ());
    scene.apply(change);
    listeners.forEach((listener) => listener(change, isOnTop));
    return change;
  }

  return {
    scene,
    canUndo: history.canUndo,
    canRedo: history.canRedo,
    undo: () => apply(history.undo()),
    redo: () => apply(history.redo()),

    commit(change: Change, run?: object): void {
      if (isEmptyChange(change)) return;
      history.record(change, run);
      apply(change);
    },

    subscribe(listener: ChangeListener): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function writesFor({ before, after }: Change): ItemWrites {
  const kept = new Set(after.map((item) => item.id));
  return { put: after, removedIds: before.map((item) => item.id).filter((id) => !kept.has(id)) };
}
