import type { Camera } from '@/types';
import { panCamera } from './camera';

/** The camera moving by itself. Speeds are screen pixels a millisecond. */
export type Motion =
  | {
      readonly kind: 'glide';
      readonly from: Camera;
      readonly vx: number;
      readonly vy: number;
      readonly startedAt: number;
    }
  | { readonly kind: 'flight'; readonly from: Camera; readonly to: Camera; readonly startedAt: number }
  | { readonly kind: 'wheel'; readonly from: Camera; readonly startedAt: number };

/** Where the fingers had panned to at a moment. */
export type TrailMark = { readonly x: number; readonly y: number; readonly time: number };

export const TRAIL_MS = 100;
const FLIGHT_MS = 240;
const WHEEL_PAUSE_MS = 120;
const GLIDE_DECAY_MS = 280;
const SLOWEST_FLICK = 0.3;
const FASTEST_FLICK = 6;
const STOPPED_SPEED = 0.02;

/** Null when the fingers had slowed down before they lifted. */
export function glideAfter(trail: readonly TrailMark[], from: Camera, time: number, now: number): Motion | null {
  'worklet';
  const recent = trail.filter((mark) => time - mark.time <= TRAIL_MS);
  if (recent.length < 2) return null;
  const first = recent[0];
  const last = recent[recent.length - 1];
  const elapsed = Math.max(16, time - first.time);
  const speed = Math.hypot(last.x - first.x, last.y - first.y) / elapsed;
  if (speed < SLOWEST_FLICK) return null;
  const share = Math.min(1, FASTEST_FLICK / speed) / elapsed;
  return { kind: 'glide', from, vx: (last.x - first.x) * share, vy: (last.y - first.y) * share, startedAt: now };
}

export function advanceMotion(motion: Motion, time: number): { camera: Camera; isOver: boolean } {
  'worklet';
  const { from } = motion;
  const elapsed = Math.max(0, time - motion.startedAt);
  if (motion.kind === 'wheel') return { camera: from, isOver: elapsed > WHEEL_PAUSE_MS };
  if (motion.kind === 'glide') {
    const left = Math.exp(-elapsed / GLIDE_DECAY_MS);
    const travel = GLIDE_DECAY_MS * (1 - left);
    const isOver = Math.hypot(motion.vx, motion.vy) * left < STOPPED_SPEED;
    return { camera: panCamera(from, motion.vx * travel, motion.vy * travel), isOver };
  }
  const { to } = motion;
  if (elapsed >= FLIGHT_MS) return { camera: to, isOver: true };
  // Blending the visible rectangle, not the zoom, keeps the path straight.
  const eased = 1 - (1 - elapsed / FLIGHT_MS) ** 3;
  const blend = (a: number, b: number) => a + (b - a) * eased;
  const zoom = from.zoom === to.zoom ? to.zoom : 1 / blend(1 / from.zoom, 1 / to.zoom);
  return { camera: { x: blend(from.x, to.x), y: blend(from.y, to.y), zoom }, isOver: false };
}
