/** A value that one small component can follow with `useSyncExternalStore`, while the rest of the screen stays still. */
export function createWatched<Value>(initial: Value) {
  const listeners = new Set<() => void>();
  let value = initial;

  return {
    get: () => value,

    set(next: Value): void {
      if (next === value) return;
      value = next;
      listeners.forEach((listener) => listener());
    },

    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
