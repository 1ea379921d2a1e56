import { nextTask } from './nextTask';

/** Long work that can pause at each `yield`, which it reaches every millisecond or two. `return` abandons it. */
export type Work<Result = void> = Generator<void, Result>;

/** Hands over `size` values at each step. So few that they fit in one never pause. */
export function* inChunks<Value>(values: readonly Value[], size: number, take: (chunk: Value[]) => void): Work {
  for (let start = 0; start < values.length; start += size) {
    if (start > 0) yield;
    take(values.slice(start, start + size));
  }
}

export type Report = (fraction: number) => void;

/** Work runs for about `sliceMs` at a time, and rejects soon after `signal` aborts. */
export type Job = { readonly signal: AbortSignal; readonly sliceMs: number; readonly onProgress?: Report };

const QUICK_VISITS = 256;

/** For visits that take microseconds. */
export function* visitAll<Value>(values: readonly Value[], visit: (value: Value, index: number) => unknown): Work {
  for (let index = 0; index < values.length; index++) {
    if (index % QUICK_VISITS === 0) yield;
    visit(values[index], index);
  }
}

/** Those that pass the test, and the rest. */
export function* partition<Value>(
  values: readonly Value[],
  passes: (value: Value) => boolean,
): Work<[Value[], Value[]]> {
  const passed: Value[] = [];
  const rest: Value[] = [];
  yield* visitAll(values, (value) => (passes(value) ? passed : rest).push(value));
  return [passed, rest];
}

export function runAtOnce<Result>(work: Work<Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

export async function pause(signal: AbortSignal) {
  await new Promise<void>(nextTask);
  signal.throwIfAborted();
}

export async function runInSlices<Result>(work: Work<Result>, { signal, sliceMs }: Job): Promise<Result> {
  signal.throwIfAborted();
  let sliceEnd = performance.now() + sliceMs;
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
    if (performance.now() < sliceEnd) continue;
    // Thrown into the work, so that it frees what it holds.
    await pause(signal).catch((reason: unknown) => work.throw(reason));
    sliceEnd = performance.now() + sliceMs;
  }
}

/** Leaves room, within half a frame, for a slice's last step and a garbage collection. */
export const BACKGROUND_SLICE_MS = 3;

const BACKGROUND = { signal: new AbortController().signal, sliceMs: BACKGROUND_SLICE_MS };

/** For work that goes on while the user does, and that nobody cancels. */
export const inBackground = <Result>(work: Work<Result>) => runInSlices(work, BACKGROUND);
