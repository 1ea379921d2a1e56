import type { Waypoint } from '@/engine';
import type { Point } from '@/types';

// The browser's event that the gesture handler is passing on, which says more than the handler does.
let current: PointerEvent | null = null;
for (const type of ['pointerdown', 'pointermove', 'pointerup', 'pointercancel', 'lostpointercapture'] as const) {
  window.addEventListener(type, (event) => (current = event), true);
}

/** The handler reports only the first pointer's type, which misses a stylus that lands after the wrist. */
export function isStylusTouch(): boolean {
  return current?.pointerType === 'pen';
}

/** A browser sends one move a frame, with the samples before it folded in. Without them a slow frame flattens letters. */
export function waypointsTo(at: Point): Waypoint[] {
  if (!current) return [];
  const origin = { x: current.clientX - at.x, y: current.clientY - at.y };
  // Safari has had the method only since 18.2.
  return (current.getCoalescedEvents?.() ?? []).slice(0, -1).map(({ clientX, clientY, pressure, timeStamp }) => ({
    at: { x: clientX - origin.x, y: clientY - origin.y },
    pressure,
    time: timeStamp,
  }));
}

export const eventTime = () => current?.timeStamp;
