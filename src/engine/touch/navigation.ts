import type { Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';
import { pinCamera, toCanvas } from './camera';
import { TRAIL_MS } from './motion';
import type { Contact, Router } from './routerState';

// In screen pixels. Fingers any closer would make the zoom jump.
const SMALLEST_SPREAD = 8;

function centroidOf(contacts: readonly Contact[]): Point {
  'worklet';
  const x = contacts.reduce((sum, { at }) => sum + at.x, 0) / contacts.length;
  const y = contacts.reduce((sum, { at }) => sum + at.y, 0) / contacts.length;
  return { x, y };
}

function spreadOf(contacts: readonly Contact[], center: Point): number {
  'worklet';
  const mean = contacts.reduce((sum, { at }) => sum + distanceBetween(at, center), 0) / contacts.length;
  return Math.max(SMALLEST_SPREAD, mean);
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
