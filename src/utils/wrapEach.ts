type Around = { before?(): void; after?(): void };

/** The same functions, each with a step before it or after it. */
export function wrapEach<Functions extends Record<string, (...args: never[]) => unknown>>(
  functions: Functions,
  { before, after }: Around,
): Functions {
  const wrapped = Object.entries(functions).map(([name, run]) => [
    name,
    (...args: never[]) => {
      before?.();
      const result = run(...args);
      after?.();
      return result;
    },
  ]);
  return Object.fromEntries(wrapped);
}
