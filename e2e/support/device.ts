import { chromium, type BrowserContext } from '@playwright/test';
import { killBrowser } from './processes';
import type { Problems } from './problems';

/** A browser whose storage is on disk, so that the app can be force-quit and launched again. */
export function createDevice(profile: string, problems: Problems) {
  let running: BrowserContext | null = null;

  async function quit() {
    await running?.close();
    running = null;
  }

  return {
    /** The folder that holds the browser's storage. */
    profile,

    /** The test's own options apply: browser, viewport and origin. */
    async launch(route = '/') {
      await quit();
      running = await chromium.launchPersistentContext(profile);
      await problems.watch(running);
      const [page] = running.pages();
      await page.goto(route);
      return page;
    },

    async kill() {
      if (!running) throw new Error('Launch the device before killing it.');
      await killBrowser(running);
      running = null;
    },

    quit,
  };
}

export type Device = ReturnType<typeof createDevice>;
