// Not from the folder's index, whose import of expo-sqlite starts fetching its worker.
import { claimDatabase } from '../database/claimDatabase';

const TAKEOVER_PATIENCE_MS = 5000;

/**
 * Hands over to a release that was downloaded on an earlier visit, and resolves to whether it did. Holding the
 * database proves that no other tab is in the middle of an edit.
 */
export async function takeNewRelease(): Promise<boolean> {
  const { serviceWorker } = navigator;
  const waiting = serviceWorker.controller && (await serviceWorker.getRegistration())?.waiting;
  if (!waiting || !(await claimDatabase())) return false;
  return new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', () => resolve(true));
    setTimeout(() => resolve(false), TAKEOVER_PATIENCE_MS);
    waiting.postMessage({ type: 'SKIP_WAITING' });
  });
}

/** On a first visit, fonts can be fetched before the service worker is there to keep them. */
function keepEarlyFonts(worker: ServiceWorker) {
  new PerformanceObserver((list) => {
    const urlsToCache = (list.getEntries() as PerformanceResourceTiming[])
      .filter(({ name, workerStart }) => workerStart === 0 && name.startsWith(`${location.origin}/fonts/`))
      .map(({ name }) => name);
    if (urlsToCache.length > 0) worker.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
  }).observe({ type: 'resource', buffered: true });
}

/** Stores the app for use without its host, and asks the browser never to clear that or the notebook. */
export async function keepOffline(): Promise<void> {
  void navigator.storage.persist();
  await navigator.serviceWorker.register('/service-worker.js');
  const { active } = await navigator.serviceWorker.ready;
  if (active) keepEarlyFonts(active);
}
