export function onLeavingForeground(listener: () => void): () => void {
  const subscription = new AbortController();
  const { signal } = subscription;
  document.addEventListener('visibilitychange', () => document.hidden && listener(), { signal });
  window.addEventListener('pagehide', listener, { signal });
  window.addEventListener('beforeunload', listener, { signal });
  return () => subscription.abort();
}
