import type { NotebookTopic } from '@/types';
import { createTurns } from '@/utils/tasks';
import type { Store } from '../Store';
import { advanceBacklog, resumeBacklogs } from './backlog';
import { createDeletions } from './createDeletions';
import { createSaveStatus } from './createSaveStatus';
import { createSaveTimers } from './createSaveTimers';
import { noEdits } from './UnsavedEdits';
import { viewOfBoards } from './viewOfBoards';
import { viewOfNotes } from './viewOfNotes';
import { writeEdits } from './writeEdits';

export type WriteQueue = ReturnType<typeof createWriteQueue>;
export type EditedView = WriteQueue['view'];

/** Calls share the run that has not begun yet. */
export function sharingRuns<Result>(inTurn: ReturnType<typeof createTurns>, task: () => Promise<Result>) {
  let waiting: Promise<Result> | null = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return task();
    }));
}

/** Holds edits until they are on disk, and lets one task at a time use the store. */
export function createWriteQueue(store: Store) {
  const edits = noEdits();
  const deletions = createDeletions(edits);
  const view = { ...viewOfNotes(store, edits, deletions), ...viewOfBoards(store, edits, deletions) };
  const timers = createSaveTimers(flush);
  const status = createSaveStatus(() => announce('saving'));
  const listeners = new Set<{ topic: NotebookTopic; listener: () => void }>();
  const turns = createTurns();
  let isLoaded = false;

  async function load(): Promise<void> {
    if (isLoaded) return;
    deletions.load(await store.listDeletions());
    await resumeBacklogs(store, edits);
    isLoaded = true;
  }

  const inTurn = <Result>(task: () => Promise<Result>) => turns(() => load().then(task));

  function announce(...topics: NotebookTopic[]): void {
    for (const { topic, listener } of [...listeners]) if (topics.includes(topic)) listener();
  }

  function subscribe(topic: NotebookTopic, listener: () => void): () => void {
    const subscription = { topic, listener };
    listeners.add(subscription);
    return () => listeners.delete(subscription);
  }

  function conclude(lane: 'small' | 'large', errors: readonly unknown[]): boolean {
    status.report(lane, errors);
    if (errors.length > 0) timers.afterFailure();
    return errors.length === 0;
  }

  const writeSmall = sharingRuns(turns, async () => {
    timers.stopAll();
    const writing = load().then(() => writeEdits(store, edits));
    return conclude('small', await writing.catch((error) => [error]));
  });

  const writeLarge = sharingRuns(createTurns(), async () => {
    const errors = new Map<string, unknown>();
    const unfinishedIds = () => [...edits.backlogs.keys()].filter((id) => !errors.has(id));
    while (unfinishedIds().length > 0) {
      for (const id of unfinishedIds()) {
        await inTurn(() => advanceBacklog(store, edits, id)).catch((error) => errors.set(id, error));
      }
    }
    return conclude('large', [...errors.values()]);
  });

  function flush(): Promise<boolean> {
    return status.watch(writeSmall().then(async (isSaved) => (await writeLarge()) && isSaved));
  }

  /** Resolves without waiting for large edits. */
  async function saveNow(...topics: NotebookTopic[]): Promise<void> {
    void flush();
    const saving = writeSmall();
    announce(...topics);
    await saving;
  }

  return { store, edits, deletions, view, timers, status, inTurn, flush, saveNow, announce, subscribe };
}
