import { createWatched } from '@/utils/createWatched';

// A readout that changed every frame could not be read, and would cost the pinch a layout each time.
const REFRESH_MS = 100;

/** The zoom as a percentage that a readout can follow during a pinch. */
export function createZoomWatch(initialZoom: number) {
  let latest = Math.round(initialZoom * 100);
  const percent = createWatched(latest);
  let isPausing = false;

  function announce() {
    isPausing = percent.get() !== latest;
    percent.set(latest);
    if (isPausing) setTimeout(announce, REFRESH_MS);
  }

  return {
    percent,

    report(zoom: number): void {
      latest = Math.round(zoom * 100);
      if (!isPausing) announce();
    },
  };
}
