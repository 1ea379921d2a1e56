import { chromium, type BrowserContext } from '@playwright/test';
import type { Problems } from './problems';

function killIfRunning(processId: number) {
  try {
    process.kill(processId, 'SIGKILL');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}

/** A browser whose storage is on disk, so that the app can be force-quit and launched again. */
export function createDevice(profile: string, problems: Problems) {
  let running: BrowserContext | null = null;

  async function quit() {
    await running?.close();
    running = null;
  }

  return {
    /** The test's own options apply: browser, viewport and origin. */
    async launch(route = '/') {
      await quit();
      running = await chromium.launchPersistentContext(profile);
      await problems.watch(running);
      const [page] = running.pages();
      await page.goto(route);
      return page;
    },

    /** Ends every process of this browser at once, with no chance to save. */
    async kill() {
      if (!running) throw new Error('Launch the device before killing it.');
      const system = await running.browser()!.newBrowserCDPSession();
      const { processInfo } = await system.send('SystemInfo.getProcessInfo');
      const closed = running.waitForEvent('close');
      // The page goes first, or it could notice the others going and flush.
      const pages = processInfo.filter(({ type }) => type === 'renderer');
      for (const { id } of new Set([...pages, ...processInfo])) killIfRunning(id);
      await closed;
      running = null;
    },

    quit,
  };
}

export type Device = ReturnType<typeof createDevice>;
