import type { BrowserContext } from '@playwright/test';

function killIfRunning(processId: number) {
  try {
    process.kill(processId, 'SIGKILL');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}

export async function listProcesses(context: BrowserContext) {
  const system = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await system.send('SystemInfo.getProcessInfo');
  await system.detach();
  return processInfo;
}

/** Ends every process of this browser at once, with no chance to save. */
export async function killBrowser(context: BrowserContext) {
  const processes = await listProcesses(context);
  const closed = context.waitForEvent('close');
  // The page goes first, or it could notice the others going and flush.
  const pages = processes.filter(({ type }) => type === 'renderer');
  for (const { id } of new Set([...pages, ...processes])) killIfRunning(id);
  await closed;
}
