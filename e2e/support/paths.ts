/** A place on the screen, in CSS pixels. */
export type Spot = { x: number; y: number };

/** `steps + 1` evenly spaced spots, both ends included. */
export const line = (from: Spot, to: Spot, steps = 10): Spot[] =>
  Array.from({ length: steps + 1 }, (_, step) => ({
    x: from.x + ((to.x - from.x) * step) / steps,
    y: from.y + ((to.y - from.y) * step) / steps,
  }));

/** A closed ring that starts at its rightmost spot. */
export const ring = (centre: Spot, radius: number, steps = 24): Spot[] =>
  Array.from({ length: steps + 1 }, (_, step) => ({
    x: centre.x + radius * Math.cos((2 * Math.PI * step) / steps),
    y: centre.y + radius * Math.sin((2 * Math.PI * step) / steps),
  }));
