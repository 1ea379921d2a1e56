import { BACKGROUND_SLICE_MS, nextTask } from '@/utils/tasks';

type Worker = {
  /** Works for a millisecond or two. False ends the slice. */
  step(): boolean;
  afterSlice(): void;
  hasWork(): boolean;
};

const BACK_OFF_MS = 250;

/** Runs a worker in short slices of the JS thread for as long as it has work. */
export function createSlices(worker: Worker) {
  let isScheduled = false;
  let isStopped = false;
  let isBackingOff = false;

  function run() {
    if (isStopped) return;
    const deadline = performance.now() + BACKGROUND_SLICE_MS;
    isBackingOff = false;
    while (worker.step() && !isBackingOff && performance.now() < deadline);
    worker.afterSlice();
    if (worker.hasWork()) schedule();
  }

  function runScheduled() {
    isScheduled = false;
    run();
  }

  function schedule() {
    if (isScheduled) return;
    isScheduled = true;
    if (isBackingOff) setTimeout(runScheduled, BACK_OFF_MS);
    else nextTask(runScheduled);
  }

  return {
    run,
    schedule,
    /** Ends the slice, and leaves a while before the next. */
    backOff: () => void (isBackingOff = true),
    stop: () => void (isStopped = true),
  };
}
