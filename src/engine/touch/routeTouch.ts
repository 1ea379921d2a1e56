import type { Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';
import { panCamera, pinCamera, toCanvas } from './camera';
import { reviewHold } from './holding';
import { pressInk, startInk } from './liveInk';
import { advanceMotion, glideAfter } from './motion';
import { followGrip, takeGrip } from './navigation';
import type { Contact, Router, TouchInput, Waypoint } from './routerState';
import { emitAt, endTool, isOnSelection, isToolAtWork, isToolEstablished, moveTool, TOUCH_SLOP } from './toolTouch';

const MULTI_TAP_MS = 350;
const HAND_LINGERS_MS = 500;
// A phone cancels the resting hand just before it reports the stylus, so cancelled work waits this long to be kept.
const STYLUS_FOLLOWS_MS = 60;
// A touch only counts as stopping a glide while the board is still visibly moving.
const BRISK_GLIDE_MS = 700;

function landFirst(router: Router, contact: Contact, time: number): void {
  'worklet';
  const { motion, rules } = router;
  const role = contact.isStylus || rules.fingersDraw ? rules.role : ({ kind: 'pan' } as const);
  const stopsGlide = motion?.kind === 'glide' && router.handledAt - motion.startedAt < BRISK_GLIDE_MS;
  router.mayTap = !stopsGlide && (contact.isStylus || time - router.stylusLiftedAt > HAND_LINGERS_MS);
  router.motion = null;
  router.contacts = [contact];
  router.role = role;
  router.startedAt = time;
  router.reach = 0;
  router.mostContacts = 1;
  router.trail = [];
  if (contact.isStylus) router.gestures.push({ type: 'stylus' });
  takeGrip(router);

  router.phase = role.kind === 'ink' || role.kind === 'drag' ? role.kind : 'undecided';
  if (role.kind === 'select' && !isOnSelection(router)) router.rest = { at: contact.at, since: time, isHeld: false };
  if (role.kind === 'drag') emitAt(router, 'dragStart', contact.at);
  if (role.kind === 'ink') {
    router.ink = startInk(++router.inkCount, role.style, toCanvas(router.camera, contact.at), router.camera.zoom);
  }
}

function land(router: Router, contact: Contact, isFirst: boolean, time: number): void {
  'worklet';
  const followsStylus = !!router.contacts[0]?.isStylus;
  if (followsStylus && !isFirst) return;
  if (isFirst || contact.isStylus || router.phase === 'idle') {
    // A finger that was down before a stylus is the hand that holds it.
    endTool(router, followsStylus || !contact.isStylus);
    return landFirst(router, contact, time);
  }
  const isKept = isToolEstablished(router, time);
  if (isKept) router.mayTap = false;
  endTool(router, isKept);
  router.contacts.push(contact);
  router.mostContacts = Math.max(router.mostContacts, router.contacts.length);
  router.phase = 'navigate';
  takeGrip(router);
}

function move(router: Router, contact: Contact, at: Point, time: number): void {
  'worklet';
  reviewHold(router, time);
  if (at.x === contact.at.x && at.y === contact.at.y) return;
  contact.at = at;
  router.reach = Math.max(router.reach, distanceBetween(at, contact.start));
  const hasMoved = router.reach > TOUCH_SLOP;
  if (router.phase === 'undecided' && hasMoved) {
    router.rest = null;
    router.phase = isOnSelection(router) ? 'drag' : 'navigate';
    if (router.phase === 'drag') emitAt(router, 'dragStart', contact.start);
  }
  if (isToolAtWork(router)) moveTool(router, at, time);
  else if (hasMoved) followGrip(router, time);
}

function press({ ink, contacts }: Router, pressure: number): void {
  'worklet';
  if (ink && contacts[0].isStylus && pressure > 0) pressInk(ink, Math.min(1, pressure));
}

/** A tool follows the whole path, while the camera only needs where a touch has got to. */
function retrace(router: Router, contact: Contact, path: readonly Waypoint[]): void {
  'worklet';
  for (const { at, pressure, time } of path) {
    if (router.phase === 'navigate') return;
    move(router, contact, at, time);
    press(router, pressure);
  }
}

function letGo(router: Router, isKept: boolean): void {
  'worklet';
  endTool(router, isKept);
  router.contacts = [];
  router.phase = 'idle';
}

function lift(router: Router, contact: Contact, time: number): void {
  'worklet';
  router.contacts = router.contacts.filter((other) => other !== contact);
  if (router.contacts.length > 0) return takeGrip(router);

  if (router.phase === 'undecided' && router.mayTap && router.role.kind !== 'pan') emitAt(router, 'tap', contact.start);
  if (router.phase === 'navigate') {
    const isTap = router.mayTap && router.reach <= TOUCH_SLOP && time - router.startedAt < MULTI_TAP_MS;
    if (isTap && router.mostContacts < 4) router.gestures.push({ type: router.mostContacts === 2 ? 'undo' : 'redo' });
    router.motion = glideAfter(router.trail, router.camera, time, router.handledAt);
  }
  letGo(router, true);
  if (contact.isStylus) router.stylusLiftedAt = time;
}

function moveOn(router: Router, now: number): void {
  'worklet';
  if (!router.motion) return;
  const { camera, isOver } = advanceMotion(router.motion, now);
  router.camera = camera;
  if (isOver) router.motion = null;
}

/** The time by the touches' own clock. A frame vouches only for the time before it, since a lift may still be queued. */
function timeOf(router: Router, input: TouchInput, now: number): number {
  'worklet';
  if (input.time !== undefined) router.lag = now - input.time;
  const time = input.time ?? (input.type === 'tick' ? router.handledAt : now) - router.lag;
  router.handledAt = now;
  return time;
}

/** Whether something will happen by the clock alone: motion, straightening, a lasso or keeping cancelled work. */
export function needsTicks({ motion, phase, cancelledAt }: Router): boolean {
  'worklet';
  return motion !== null || cancelledAt !== null || phase === 'ink' || phase === 'undecided';
}

/** Decides between tool, pan and pinch. It moves the camera and the live ink, and queues gestures for the tools. */
export function routeTouch(router: Router, input: TouchInput, now: number): void {
  'worklet';
  const time = timeOf(router, input, now);
  if (router.cancelledAt !== null && time - router.cancelledAt > STYLUS_FOLLOWS_MS) letGo(router, true);
  switch (input.type) {
    case 'down': {
      const { id, at, isStylus, isFirst } = input;
      return land(router, { id, start: at, at, isStylus }, isFirst, time);
    }
    case 'move':
    case 'up': {
      const contact = router.contacts.find(({ id }) => id === input.id);
      if (!contact) return;
      if (input.via) retrace(router, contact, input.via);
      move(router, contact, input.at, time);
      if (input.type === 'up') lift(router, contact, time);
      return;
    }
    case 'cancel':
      if (isToolEstablished(router, time)) router.cancelledAt ??= time;
      else letGo(router, false);
      return;
    case 'release':
      return letGo(router, true);
    case 'pressure':
      return press(router, input.value);
    case 'wheel': {
      if (router.phase !== 'idle') return;
      const { camera } = router;
      const zoomed = pinCamera(toCanvas(camera, input.at), input.at, camera.zoom * input.zoomBy);
      router.camera = panCamera(zoomed, input.pan.x, input.pan.y);
      router.motion = { kind: 'wheel', from: router.camera, startedAt: now };
      return;
    }
    case 'look':
      if (router.phase !== 'idle') return;
      router.motion = input.isAnimated
        ? { kind: 'flight', from: router.camera, to: input.camera, startedAt: now }
        : null;
      if (!input.isAnimated) router.camera = input.camera;
      return;
    case 'tick':
      moveOn(router, now);
      return reviewHold(router, time);
  }
}
