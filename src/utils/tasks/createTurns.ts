/** Gives a function that runs each task once the earlier ones have ended, whether or not they failed. */
export function createTurns() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
