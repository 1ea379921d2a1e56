/** A timer would wait for the next frame. React Native runs an idle callback as soon as nothing else is waiting. */
export function nextTask(work: () => void): void {
  requestIdleCallback(() => work());
}
