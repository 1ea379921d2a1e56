// A readout that changed every frame could not be read, and would cost the pinch a layout each time.
const REFRESH_MS = 100;

/** The zoom as a percentage that a readout can follow during a pinch. */
export function createZoomWatch(initialZoom: number) {
  const listeners = new Set<() => void>();
  let latest = Math.round(initialZoom * 100);
  let shown = latest;
  let pause: ReturnType<typeof setTimeout> | null = null;

  function announce() {
    pause = null;
    if (shown === latest) return;
    shown = latest;
    listeners.forEach((listener) => listener());
    pause = setTimeout(announce, REFRESH_MS);
  }

  return {
    percent: () => shown,

    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    report(zoom: number): void {
      latest = Math.round(zoom * 100);
      if (pause === null) announce();
    },
  };
}
