import { toCanvas } from './camera';
import type { Landing } from './gestures';
import { letGo } from './lifting';
import { startInk } from './liveInk';
import { takeGrip } from './navigation';
import type { Contact, Router, TouchRole } from './routerState';
import { endTool, isOnSelection, isToolEstablished, startDrag } from './toolTouch';
import { isHandBouncing, takeNudgeBack } from './writingHand';

// A touch only counts as stopping a glide while the board is still visibly moving.
const BRISK_GLIDE_MS = 700;

function startRole(router: Router, { at, isErasing }: Contact, time: number): void {
  'worklet';
  const { role, camera } = router;
  if (isErasing) return startDrag(router, 'eraseStart');
  if (role.kind === 'drag') return startDrag(router, 'dragStart');
  router.phase = role.kind === 'ink' ? 'ink' : 'undecided';
  if (role.kind === 'ink') router.ink = startInk(++router.inkCount, role.style, toCanvas(camera, at), camera.zoom);
  if (role.kind === 'select' && !isOnSelection(router)) router.rest = { at, since: time, isHeld: false };
}

function landFirst(router: Router, contact: Contact, role: TouchRole, time: number): void {
  'worklet';
  const { motion } = router;
  const stopsGlide = motion?.kind === 'glide' && router.handledAt - motion.startedAt < BRISK_GLIDE_MS;
  router.mayTap = !stopsGlide && (contact.isStylus || !isHandBouncing(router, time));
  router.motion = null;
  router.contacts = [contact];
  router.role = role;
  router.startedAt = time;
  router.reach = 0;
  router.landings = [contact.at];
  router.trail = [];
  router.squeeze = 1;
  if (contact.isStylus) {
    takeNudgeBack(router, time);
    router.gestures.push({ type: 'stylus' });
  }
  takeGrip(router);
  startRole(router, contact, time);
}

function join(router: Router, contact: Contact, time: number): void {
  'worklet';
  const isKept = isToolEstablished(router, time);
  if (isKept) router.mayTap = false;
  endTool(router, isKept);
  router.contacts.push(contact);
  if (router.contacts.length > router.landings.length) router.landings = router.contacts.map(({ at }) => at);
  router.phase = 'navigate';
  takeGrip(router);
}

export function land(router: Router, landing: Landing, time: number): void {
  'worklet';
  const { id, at, isStylus, isMouse, isFirst } = landing;
  const contact = { id, start: at, at, isStylus, isErasing: !!landing.isErasing };
  const followsStylus = !!router.contacts[0]?.isStylus;
  const startsAfresh = isFirst || isStylus || router.phase === 'idle' || router.cancelledAt !== null;
  if (!startsAfresh) return followsStylus ? undefined : join(router, contact, time);
  // A finger that was down before a stylus is the hand that holds it.
  letGo(router, followsStylus || !isStylus, time);
  const { role, fingersDraw } = router.rules;
  landFirst(router, contact, isStylus || isMouse || fingersDraw ? role : { kind: 'pan' }, time);
}
