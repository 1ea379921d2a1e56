import type { Camera } from '@/types';
import { distanceBetween } from '@/utils/geometry';
import type { Router } from './routerState';

// No platform says which touch is the hand that holds the stylus, so it is known by when and how it moves.

// Distances are in screen pixels.
export const TOUCH_SLOP = 7;
const SETTLING = { reach: 48, zoom: 1.35, ms: 600 };
const FINGERTIP_GAP = { min: 60, max: 260 };
const HAND_BOUNCES_MS = 500;
const BETWEEN_WORDS_MS = 1200;

export function isHandBouncing({ stylusLiftedAt }: Router, time: number): boolean {
  'worklet';
  return time - stylusLiftedAt <= HAND_BOUNCES_MS;
}

/** Whether the contacts lie as fingertips do. The side of a hand touches in patches that are closer, or farther apart. */
export function areFingertips({ rules, stylusLiftedAt, landings }: Router): boolean {
  'worklet';
  if (rules.fingersDraw && stylusLiftedAt === -Infinity) return true;
  return landings.every((spot, i) => {
    const gap = Math.min(...landings.map((other, j) => (i === j ? Infinity : distanceBetween(spot, other))));
    return gap >= FINGERTIP_GAP.min && gap <= FINGERTIP_GAP.max;
  });
}

/** How far the contacts must go before the view follows. Between two words that is farther than a hand slides. */
export function viewSlop(router: Router): number {
  'worklet';
  const isWriting = router.startedAt - router.stylusLiftedAt < BETWEEN_WORDS_MS && !router.contacts[0].isStylus;
  return isWriting && !areFingertips(router) ? SETTLING.reach : TOUCH_SLOP;
}

/** Call when a touch has moved the view on from `before`. */
export function noteNudge(router: Router, before: Camera, time: number): void {
  'worklet';
  const { nudge } = router;
  const from = nudge && time - nudge.movedAt <= SETTLING.ms ? nudge.from : before;
  router.nudge = router.reach <= SETTLING.reach && !router.contacts[0].isStylus ? { from, movedAt: time } : null;
}

/** A stylus that lands just after a slight movement shows it to have been the hand's. */
export function takeNudgeBack(router: Router, time: number): void {
  'worklet';
  const { nudge, camera } = router;
  router.nudge = null;
  if (!nudge || time - nudge.movedAt > SETTLING.ms) return;
  const zoomed = camera.zoom / nudge.from.zoom;
  if (Math.max(zoomed, 1 / zoomed) <= SETTLING.zoom) router.camera = nudge.from;
}
