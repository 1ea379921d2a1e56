import type { Page } from '@playwright/test';

/** More than the messages that one small write takes. */
const ROUND_TRIPS = 80;

/** Reaches the app's own database connection, as expo-sqlite's page side does. Call it before the app loads. */
export async function tapConnection(page: Page) {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.type === 'open') {
        let onAnswer;
        this.addEventListener('message', ({ data }) => data.id === -1 && onAnswer());
        const exec = (source) =>
          new Promise((resolve) => {
            onAnswer = resolve;
            this.postMessage({ type: 'exec', id: -1, data: { ...message.data, source } });
          });
        Object.assign(window, { exec });
      }
      postMessage.call(this, message);
    };
  });

  return {
    exec: (sql: string) => page.evaluate((source) => window.exec(source), sql),

    /**
     * Gives the app this long to begin a write, and then as long as the write takes. The worker answers in order, so
     * this holds however slow the machine is.
     */
    allowWrite: (withinMs: number) =>
      page.evaluate(
        async ([delay, roundTrips]) => {
          for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
          await new Promise((resolve) => setTimeout(resolve, delay));
          for (let trip = 0; trip < roundTrips; trip++) await window.exec('');
        },
        [withinMs, ROUND_TRIPS],
      ),
  };
}
