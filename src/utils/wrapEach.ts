/** The same functions, each called through `wrap`. */
export function wrapEach<Functions extends Record<string, (...args: never[]) => unknown>>(
  functions: Functions,
  wrap: (call: () => unknown) => unknown,
): Functions {
  const wrapped = Object.entries(functions).map(([name, run]) => [
    name,
    (...args: never[]) => wrap(() => run(...args)),
  ]);
  return Object.fromEntries(wrapped);
}
