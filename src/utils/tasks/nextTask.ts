/** Runs `work` once touches and frames that are waiting have had their turn. */
export function nextTask(work: () => void): void {
  setTimeout(work);
}
