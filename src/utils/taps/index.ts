import type { Point } from '@/types';
import { createWatched } from '../createWatched';

const SHIELD_MS = 600;

/** Wide enough for a second tap that strays, and short of the middle of the next 48-point target. */
export const SHIELD_REACH = 32;

export type Press = { readonly at: Point; isShielded: boolean };

let press: Press | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

export const lastPress = () => press;
export const shieldedSpot = createWatched<Point | null>(null);

export function notePress(at: Point) {
  const spot = shieldedSpot.get();
  const isShielded = spot !== null && Math.max(Math.abs(at.x - spot.x), Math.abs(at.y - spot.y)) < SHIELD_REACH;
  press = { at, isShielded };
}

/** Call it when something else comes to lie where the last press was. That spot then ignores presses for a moment. */
export function shieldTap() {
  if (!press) return;
  press.isShielded = true;
  shieldedSpot.set(press.at);
  clearTimeout(timer);
  timer = setTimeout(() => shieldedSpot.set(null), SHIELD_MS);
}
