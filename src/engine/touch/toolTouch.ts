import type { Polyline } from '@/model';
import type { Point } from '@/types';
import { containsPoint, distanceBetween } from '@/utils/geometry';
import { toCanvas } from './camera';
import type { PlacedGestureType } from './gestures';
import { followFigure } from './heldFigure';
import { extendInk, finishInk, pressInk } from './liveInk';
import type { Router } from './routerState';

// Distances are in screen pixels.
const JUST_BEGUN = { ms: 450, reach: 48 };
const SMALLEST_KEPT_REACH = 12;
const REST_SLOP = 4;

export function emitAt(router: Router, type: PlacedGestureType, at: Point): void {
  'worklet';
  router.gestures.push({ type, at: toCanvas(router.camera, at), zoom: router.camera.zoom });
}

export function startDrag(router: Router, type: PlacedGestureType): void {
  'worklet';
  router.phase = 'drag';
  emitAt(router, type, router.contacts[0].start);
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
  extendInk(router.held?.drawn ?? router.ink, toCanvas(router.camera, at));
  followFigure(router, at);
  if (!router.rest || distanceBetween(router.rest.at, at) > REST_SLOP) router.rest = { at, since: time, isHeld: false };
}

export function pressTool({ ink, held, contacts }: Router, pressure: number): void {
  'worklet';
  if (ink && contacts[0].isStylus && pressure > 0) pressInk(held?.drawn ?? ink, Math.min(1, pressure));
}

function samplesOf({ points, pressures }: Polyline): Polyline {
  'worklet';
  return { points, pressures };
}

/** Ends the stroke or drag, if there is one, keeping its work or not. */
export function endTool(router: Router, isKept: boolean): void {
  'worklet';
  const { ink, held } = router;
  if (ink && isKept) {
    finishInk(held?.drawn ?? ink);
    const tidying = held ? { drawn: samplesOf(held.drawn), shape: held.figure.shape } : undefined;
    router.gestures.push({ type: 'inked', serial: ink.serial, style: ink.style, samples: samplesOf(ink), tidying });
  }
  if (router.phase === 'drag') router.gestures.push({ type: isKept ? 'dragEnd' : 'dragCancel' });
  router.ink = router.held = router.rest = router.cancelledAt = null;
}

/** Whether a stroke or drag is worth keeping if cut short: one that has just begun was the start of something else. */
export function isToolEstablished(router: Router, time: number): boolean {
  'worklet';
  if (!isToolAtWork(router)) return false;
  const isNew = time - router.startedAt < JUST_BEGUN.ms;
  return router.contacts[0].isStylus || router.reach >= (isNew ? JUST_BEGUN.reach : SMALLEST_KEPT_REACH);
}
