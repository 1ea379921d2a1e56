// Browsers hold back a chain of timers by 4 ms each, which would idle a quarter of the time.
const waiting: (() => void)[] = [];
const { port1, port2 } = new MessageChannel();
port1.onmessage = () => waiting.shift()?.();

export function nextTask(work: () => void): void {
  waiting.push(work);
  port2.postMessage(null);
}
