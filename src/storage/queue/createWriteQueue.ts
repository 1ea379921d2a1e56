import type { NotebookTopic } from '@/types';
import { createTurns } from '@/utils/tasks';
import type { Store } from '../Store';
import { createEditedView } from './createEditedView';
import { createSaveTimers } from './createSaveTimers';
import { noEdits } from './UnsavedEdits';
import { writeEdits } from './writeEdits';

/** Holds edits until they are on disk, and lets one task at a time use the store. */
export function createWriteQueue(store: Store) {
  const edits = noEdits();
  const timers = createSaveTimers(flush);
  const listeners = new Set<{ topic: NotebookTopic; listener: () => void }>();
  const inTurn = createTurns();
  let waitingFlush: Promise<boolean> | null = null;
  let saveFailed = false;

  function announce(...topics: NotebookTopic[]): void {
    for (const { topic, listener } of [...listeners]) if (topics.includes(topic)) listener();
  }

  function flush(): Promise<boolean> {
    waitingFlush ??= inTurn(async () => {
      waitingFlush = null;
      timers.stopAll();
      const saved = await writeEdits(store, edits);
      if (saveFailed === saved) {
        saveFailed = !saved;
        announce('saving');
      }
      return saved;
    });
    return waitingFlush;
  }

  function subscribe(topic: NotebookTopic, listener: () => void): () => void {
    const subscription = { topic, listener };
    listeners.add(subscription);
    return () => listeners.delete(subscription);
  }

  const view = createEditedView(store, edits);
  return { store, edits, view, timers, inTurn, flush, announce, subscribe, hasSaveFailed: () => saveFailed };
}

export type WriteQueue = ReturnType<typeof createWriteQueue>;
