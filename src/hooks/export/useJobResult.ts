import { useEffect, useState } from 'react';
import type { Job } from '@/utils/tasks';

/** Short enough for the sheet to slide smoothly meanwhile. */
const SLICE_MS = 8;

type SlicedTask<Result> = (job: Job) => Promise<Result>;

/** Undefined until the task has ended. It is stopped when another takes its place, and held back while `isPaused`. */
export function useJobResult<Result>(task: SlicedTask<Result> | undefined, isPaused: boolean) {
  const [done, setDone] = useState<{ task: SlicedTask<Result>; result: Result } | null>(null);
  const isDone = done?.task === task;

  useEffect(() => {
    if (!task || isDone || isPaused) return;
    const controller = new AbortController();
    task({ signal: controller.signal, sliceMs: SLICE_MS }).then(
      (result) => controller.signal.aborted || setDone({ task, result }),
      // The export itself reports whatever kept this from being done.
      () => {},
    );
    return () => controller.abort();
  }, [task, isDone, isPaused]);

  return isDone ? done?.result : undefined;
}
