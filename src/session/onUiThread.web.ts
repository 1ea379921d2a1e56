/** The web has one thread, and `scheduleOnUI` would only add a frame of delay. */
export function onUiThread<Args extends unknown[]>(worklet: (...args: Args) => void, ...args: Args): void {
  worklet(...args);
}
