import type { Work } from '@/utils/tasks';
import { simplify } from './simplify';

/** Outlines are given in these parts of a pixel. */
export const SUBPIXELS = 8;

/** One connected blot: its outline, then its holes, relative to the pixel at `x`, `y`. */
export type Blot = { readonly x: number; readonly y: number; readonly loops: number[][] };

const TOLERANCE = 1.2;
const HALF_COVERED = 127.5;
const ROWS_AT_ONCE = 8;
const NORTH = 3;

/**
 * The outlines at half coverage of a picture with a blank rim. The top byte of each pixel is its coverage, so one that
 * lies inside is negative.
 */
export function* traceBlots(pixels: Int32Array, width: number): Work<Blot[]> {
  const blots: Blot[] = [];
  // For each pixel whose left edge has been walked, its blot's number from 1.
  const owners = new Uint16Array(pixels.length);
  // East, south, west, north.
  const [across, down, offset] = [
    [1, 0, -1, 0],
    [0, 1, 0, -1],
    [1, width, -1, -width],
  ];

  /** Walks with the blank on its left, and finds each edge's place from the coverage on its two sides. */
  function walk(start: number, owner: number) {
    const blot = blots[owner - 1];
    const points: number[] = [];
    let at = start;
    let heading = NORTH;
    do {
      const left = (heading + 3) % 4;
      const inner = pixels[at] >>> 24;
      const out = (inner - HALF_COVERED) / (inner - (pixels[at + offset[left]] >>> 24));
      const x = at % width;
      points.push(
        (x - blot.x + 0.5 + out * across[left]) * SUBPIXELS,
        ((at - x) / width - blot.y + 0.5 + out * down[left]) * SUBPIXELS,
      );
      if (heading === NORTH) owners[at] = owner;
      const ahead = at + offset[heading];
      if (pixels[ahead] >= 0) heading = (heading + 1) % 4;
      else if (pixels[ahead + offset[left]] >= 0) at = ahead;
      else {
        at = ahead + offset[left];
        heading = left;
      }
    } while (at !== start || heading !== NORTH);
    points.push(points[0], points[1]);
    blot.loops.push(simplify(points, TOLERANCE).slice(0, -2));
  }

  for (let y = 0; y * width < pixels.length; y++) {
    if (y % ROWS_AT_ONCE === 0) yield;
    let owner = 0;
    for (let at = y * width, end = at + width; at < end; at++) {
      if (pixels[at] >= 0) continue;
      if (owners[at] === 0) {
        // A new edge under blank starts a blot. Under ink, it is a hole in the blot last met on this row.
        if (pixels[at - width] >= 0) owner = blots.push({ x: at % width, y, loops: [] });
        walk(at, owner);
        yield;
      }
      owner = owners[at];
      while (pixels[at] < 0) at++;
    }
  }
  return blots;
}
