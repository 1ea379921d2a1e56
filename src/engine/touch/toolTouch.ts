import type { Point } from '@/types';
import { containsPoint, distanceBetween } from '@/utils/geometry';
import { toCanvas } from './camera';
import { extendInk } from './liveInk';
import type { Router } from './routerState';

// Distances are in screen pixels.
export const TOUCH_SLOP = 7;
const JUST_BEGUN_MS = 220;
const JUST_BEGUN_REACH = 48;
const REST_SLOP = 4;

export function emitAt(router: Router, type: 'tap' | 'hold' | 'dragStart' | 'dragMove', at: Point): void {
  'worklet';
  router.gestures.push({ type, at: toCanvas(router.camera, at), zoom: router.camera.zoom });
}

export function isToolAtWork({ phase }: Router): boolean {
  'worklet';
  return phase === 'ink' || phase === 'drag';
}

export function isOnSelection({ role, camera, contacts }: Router): boolean {
  'worklet';
  return role.kind === 'select' && !!role.grab && containsPoint(role.grab, toCanvas(camera, contacts[0].start));
}

export function moveTool(router: Router, at: Point, time: number): void {
  'worklet';
  if (!router.ink) return emitAt(router, 'dragMove', at);
  extendInk(router.ink, toCanvas(router.camera, at));
  if (!router.rest || distanceBetween(router.rest.at, at) > REST_SLOP) router.rest = { at, since: time, isHeld: false };
}

/** Ends the stroke or drag, if there is one, keeping its work or not. */
export function endTool(router: Router, isKept: boolean): void {
  'worklet';
  const { ink } = router;
  if (ink && isKept) {
    const samples = { points: ink.points, pressures: ink.pressures };
    router.gestures.push({ type: 'inked', serial: ink.serial, style: ink.style, samples });
  }
  if (router.phase === 'drag') router.gestures.push({ type: isKept ? 'dragEnd' : 'dragCancel' });
  router.ink = router.drawn = null;
  router.rest = null;
  router.cancelledAt = null;
}

/** Whether a stroke or drag is worth keeping if cut short: one that has just begun was the start of something else. */
export function isToolEstablished(router: Router, time: number): boolean {
  'worklet';
  if (!isToolAtWork(router)) return false;
  const isNew = time - router.startedAt < JUST_BEGUN_MS && router.reach < JUST_BEGUN_REACH;
  return router.contacts[0].isStylus || !(isNew || router.reach < TOUCH_SLOP);
}
