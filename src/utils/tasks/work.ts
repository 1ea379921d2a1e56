/** Long work that can pause at each `yield`, which it reaches every millisecond or two. `return` abandons it. */
export type Work<Result = void> = Generator<void, Result>;

/** Hands over `size` values at each step. */
export function* inChunks<Value>(values: readonly Value[], size: number, take: (chunk: Value[]) => void): Work {
  for (let start = 0; start < values.length; start += size) {
    take(values.slice(start, start + size));
    yield;
  }
}
