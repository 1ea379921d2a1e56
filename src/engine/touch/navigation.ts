import { ZOOM_RANGE } from '@/constants';
import type { Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';
import { meanOf, middleOf } from '../recognition/paths';
import { pinCamera, toCanvas } from './camera';
import { TRAIL_MS } from './motion';
import type { Contact, Router } from './routerState';

// In screen pixels. Fingers any closer would make the zoom jump.
const SMALLEST_SPREAD = 8;
// A pinch is past the limit once the fingers have closed this much further, unless they open again.
const PAST_LIMIT = { squeeze: 0.6, reopening: 1.2 };

function centroidOf(contacts: readonly Contact[]): Point {
  'worklet';
  return middleOf(contacts.map(({ at }) => at));
}

function spreadOf(contacts: readonly Contact[], center: Point): number {
  'worklet';
  return Math.max(SMALLEST_SPREAD, meanOf(contacts.map(({ at }) => distanceBetween(at, center))));
}

/** Takes hold of the board where the fingers are now. */
export function takeGrip(router: Router): void {
  'worklet';
  const center = centroidOf(router.contacts);
  const { camera } = router;
  router.grip = { canvas: toCanvas(camera, center), spread: spreadOf(router.contacts, center), zoom: camera.zoom };
}

/** Keeps the held point between the fingers. */
export function followGrip(router: Router, time: number): void {
  'worklet';
  const { grip, camera: before } = router;
  const center = centroidOf(router.contacts);
  router.camera = pinCamera(grip.canvas, center, grip.zoom * (spreadOf(router.contacts, center) / grip.spread));

  // The trail adds up steps, so that a finger landing or lifting is no leap.
  const last = router.trail[router.trail.length - 1] ?? { x: 0, y: 0 };
  const x = last.x + center.x - (grip.canvas.x - before.x) * before.zoom;
  const y = last.y + center.y - (grip.canvas.y - before.y) * before.zoom;
  router.trail = [...router.trail.filter((mark) => time - mark.time <= TRAIL_MS), { x, y, time }];
}

/**
 * At either end of the zoom's range the fingers slip, so that turning back answers at once. This waits for the frame:
 * fingers are reported one by one, so their spread is only true once all have moved.
 */
export function slipGrip(router: Router): void {
  'worklet';
  const { grip, camera, contacts } = router;
  if (contacts.length < 2) return;
  const spread = spreadOf(contacts, centroidOf(contacts));
  const excess = (grip.zoom * spread) / grip.spread / camera.zoom;
  if (camera.zoom !== (excess > 1 ? ZOOM_RANGE.max : ZOOM_RANGE.min)) return;
  router.squeeze *= Math.min(1, excess);
  router.grip = { canvas: grip.canvas, spread, zoom: camera.zoom };
}

export function isPinchedPastLimit({ squeeze, camera }: Router): boolean {
  'worklet';
  return squeeze < PAST_LIMIT.squeeze && camera.zoom < ZOOM_RANGE.min * PAST_LIMIT.reopening;
}
