import { useEffect, type RefObject } from 'react';
import { feedLoop, type FrameLoopRef } from '@/session';
import { clamp } from '@/utils/geometry';

const PIXELS_A_LINE = 16;
// A mouse notch reports about 100 and a trackpad pinch a few: the cap makes both feel alike.
const LARGEST_ZOOM_DELTA = 25;

/** Wheel and trackpad input, and the browser defaults that a drawing surface must not have. */
export function useBrowserSurface(view: RefObject<HTMLElement | null>, loop: FrameLoopRef): void {
  useEffect(() => {
    const element = view.current;
    if (!element) return;

    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_A_LINE;
      const isZoom = event.ctrlKey || event.metaKey;
      const { left, top } = element.getBoundingClientRect();
      feedLoop(loop, {
        type: 'wheel',
        at: { x: event.clientX - left, y: event.clientY - top },
        pan: isZoom ? { x: 0, y: 0 } : { x: -event.deltaX * unit, y: -event.deltaY * unit },
        zoomBy: isZoom ? Math.exp(-clamp(event.deltaY * unit, -LARGEST_ZOOM_DELTA, LARGEST_ZOOM_DELTA) / 100) : 1,
      });
    };
    const preventDefault = (event: Event) => event.cancelable && event.preventDefault();

    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    element.addEventListener('wheel', onWheel, options);
    // The mouse-down that follows a tap would take focus from the text field that the tap opened.
    element.addEventListener('mousedown', preventDefault, options);
    // The click that follows a tap would land on whatever that tap has put under the finger.
    element.addEventListener('touchend', preventDefault, options);
    element.addEventListener('contextmenu', preventDefault, options);
    return () => listening.abort();
  }, [view, loop]);
}
