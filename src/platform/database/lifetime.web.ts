import type { Lifetime } from './lifetime';

function listen(types: readonly string[], listener: (event: Event) => void) {
  const subscription = new AbortController();
  for (const type of types) window.addEventListener(type, listener, { signal: subscription.signal, capture: true });
  return () => subscription.abort();
}

export const lifetime: Lifetime = {
  onForegroundChange: (listener) => listen(['visibilitychange', 'pagehide', 'beforeunload'], () => listener()),
  guardClosing: (isWorkAtRisk) => listen(['beforeunload'], (event) => isWorkAtRisk() && event.preventDefault()),
  // A reload also brings in a newer release, which may have replaced this page's files or saved the database.
  startAgain: () => window.location.reload(),
};
