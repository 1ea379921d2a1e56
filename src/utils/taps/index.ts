import type { Point } from '@/types';

const SHIELD_MS = 600;

/** Wide enough for a second tap that strays, and short of the middle of the next 48-point target. */
export const SHIELD_REACH = 32;

export type Press = { readonly at: Point; isShielded: boolean };

let press: Press | null = null;
let spot: Point | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function moveShield(to: Point | null) {
  spot = to;
  listeners.forEach((listener) => listener());
}

export const lastPress = () => press;
export const shieldedSpot = () => spot;

export function watchShield(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function notePress(at: Point) {
  const isShielded = spot !== null && Math.max(Math.abs(at.x - spot.x), Math.abs(at.y - spot.y)) < SHIELD_REACH;
  press = { at, isShielded };
}

/** Call it when something else comes to lie where the last press was. That spot then ignores presses for a moment. */
export function shieldTap() {
  if (!press) return;
  press.isShielded = true;
  moveShield(press.at);
  clearTimeout(timer);
  timer = setTimeout(() => moveShield(null), SHIELD_MS);
}
