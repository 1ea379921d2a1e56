import { glideAfter } from './motion';
import { isPinchedPastLimit, slipGrip, takeGrip } from './navigation';
import type { Contact, Router } from './routerState';
import { emitAt, endTool, isToolAtWork, isToolEstablished } from './toolTouch';
import { areFingertips, TOUCH_SLOP } from './writingHand';

const MULTI_TAP_MS = 350;
// A phone cancels the resting hand when the stylus comes near, so cancelled work waits this long to be kept.
const STYLUS_FOLLOWS_MS = 500;

export function letGo(router: Router, isKept: boolean, time: number): void {
  'worklet';
  endTool(router, isKept);
  if (router.contacts[0]?.isStylus) {
    router.stylusLiftedAt = time;
    router.gestures.push({ type: 'stylusUp' });
  }
  router.contacts = [];
  router.phase = 'idle';
}

function endNavigation(router: Router, time: number): void {
  'worklet';
  const fingers = router.landings.length;
  const isTap = router.mayTap && router.reach <= TOUCH_SLOP && time - router.startedAt < MULTI_TAP_MS;
  if (isTap && fingers < 4 && areFingertips(router)) router.gestures.push({ type: fingers === 2 ? 'undo' : 'redo' });
  if (isPinchedPastLimit(router)) router.gestures.push({ type: 'pinchedPastLimit' });
  else router.motion = glideAfter(router.trail, router.camera, time, router.handledAt);
}

export function lift(router: Router, contact: Contact, time: number): void {
  'worklet';
  if (router.contacts.length > 1) {
    slipGrip(router);
    router.contacts = router.contacts.filter((other) => other !== contact);
    return takeGrip(router);
  }
  if (router.phase === 'undecided' && router.mayTap && router.role.kind !== 'pan') emitAt(router, 'tap', contact.start);
  if (router.phase === 'navigate') endNavigation(router, time);
  letGo(router, true, time);
}

export function cancel(router: Router, time: number): void {
  'worklet';
  if (router.cancelledAt !== null) return;
  if (isToolAtWork(router)) router.gestures.push({ type: 'interrupted' });
  const isKept = isToolEstablished(router, time);
  if (!isKept || router.contacts[0].isStylus) return letGo(router, isKept, time);
  router.cancelledAt = time;
  router.rest = null;
}

export function keepCancelledWork(router: Router, time: number): void {
  'worklet';
  if (router.cancelledAt !== null && time - router.cancelledAt > STYLUS_FOLLOWS_MS) letGo(router, true, time);
}
