import { radiusAt, type Polyline } from '@/model';
import { EDGE_BLEED, type PaintView } from './view';

export type PathPen = {
  moveTo(x: number, y: number): unknown;
  lineTo(x: number, y: number): unknown;
  conicTo(controlX: number, controlY: number, x: number, y: number, weight: number): unknown;
};

// Paths are built in pixels, in doubles, because Skia's float32 is too coarse far from the origin.

/** Calls `add` with each run of points, by index, that comes within `reach` units of the painted area. */
function forEachVisibleRun(line: Polyline, reach: number, view: PaintView, add: (from: number, to: number) => void) {
  'worklet';
  const { points } = line;
  const margin = reach + EDGE_BLEED / view.scale;
  const left = view.area.minX - margin;
  const right = view.area.maxX + margin;
  const top = view.area.minY - margin;
  const bottom = view.area.maxY + margin;
  const last = points.length / 2 - 1;
  let from = 0;
  for (let i = 0; i < last; i++) {
    const ax = points[2 * i];
    const ay = points[2 * i + 1];
    const bx = points[2 * i + 2];
    const by = points[2 * i + 3];
    if (
      (ax < left && bx < left) ||
      (ax > right && bx > right) ||
      (ay < top && by < top) ||
      (ay > bottom && by > bottom)
    ) {
      if (i > from) add(from, i);
      from = i + 1;
    }
  }
  if (from < last || last === 0) add(from, last);
}

/** Adds the line itself, to be stroked `width` wide. */
export function addCenterLine(path: PathPen, line: Polyline, width: number, view: PaintView): void {
  'worklet';
  const { points } = line;
  const { scale } = view;
  const { minX, minY } = view.area;
  forEachVisibleRun(line, width / 2, view, (from, to) => {
    path.moveTo((points[2 * from] - minX) * scale, (points[2 * from + 1] - minY) * scale);
    // A lone point gets a segment of no length, whose round caps make the dot.
    for (let i = Math.min(from + 1, to); i <= to; i++) {
      path.lineTo((points[2 * i] - minX) * scale, (points[2 * i + 1] - minY) * scale);
    }
  });
}

// A rib crosses the line at one point: x and y, then the offset to its left edge.
const RIB = 4;
// In pixels: a bend gets a round join once a sharp one would stick out by more.
const JOIN_TOLERANCE = 0.15;

function addRibbon(path: PathPen, ribs: readonly number[]): void {
  'worklet';
  const last = ribs.length - RIB;
  path.moveTo(ribs[0] + ribs[2], ribs[1] + ribs[3]);
  for (let side = 1; side >= -1; side -= 2) {
    const end = side > 0 ? last : 0;
    for (let i = last - end; i !== end;) {
      i += side * RIB;
      path.lineTo(ribs[i] + side * ribs[i + 2], ribs[i + 1] + side * ribs[i + 3]);
    }
    const x = ribs[end];
    const y = ribs[end + 1];
    const leftX = side * ribs[end + 2];
    const leftY = side * ribs[end + 3];
    path.conicTo(x + leftX - leftY, y + leftY + leftX, x - leftY, y + leftX, Math.SQRT1_2);
    path.conicTo(x - leftX - leftY, y - leftY + leftX, x - leftX, y - leftY, Math.SQRT1_2);
  }
}

/**
 * Adds the line's outline, to be filled. A tight bend starts a new round-ended ribbon, since one ribbon would fold
 * over itself there and leave a hole.
 */
export function addOutline(path: PathPen, line: Polyline, width: number, view: PaintView): void {
  'worklet';
  const { points, pressures } = line;
  const { scale } = view;
  const { minX, minY } = view.area;
  forEachVisibleRun(line, radiusAt(width, 1), view, (from, to) => {
    let ribs: number[] = [];
    let inX = 1;
    let inY = 0;
    let inLength = 0;
    for (let i = from; i <= to; i++) {
      const x = (points[2 * i] - minX) * scale;
      const y = (points[2 * i + 1] - minY) * scale;
      const radius = (pressures ? radiusAt(width, pressures[i]) : width / 2) * scale;
      if (i === to) {
        ribs.push(x, y, inY * radius, -inX * radius);
        break;
      }
      const dx = (points[2 * i + 2] - points[2 * i]) * scale;
      const dy = (points[2 * i + 3] - points[2 * i + 1]) * scale;
      const outLength = Math.sqrt(dx * dx + dy * dy);
      if (outLength === 0) continue;
      const outX = dx / outLength;
      const outY = dy / outLength;
      const openness = 1 + inX * outX + inY * outY;
      const tangentSquared = (2 - openness) / openness;
      const room = Math.min(inLength, outLength) / 2;
      if (
        radius * radius * tangentSquared < room * room &&
        radius * tangentSquared < 2 * JOIN_TOLERANCE &&
        openness > 0
      ) {
        ribs.push(x, y, ((inY + outY) * radius) / openness, (-(inX + outX) * radius) / openness);
      } else {
        if (inLength > 0) {
          ribs.push(x, y, inY * radius, -inX * radius);
          addRibbon(path, ribs);
        }
        ribs = [x, y, outY * radius, -outX * radius];
      }
      inX = outX;
      inY = outY;
      inLength = outLength;
    }
    addRibbon(path, ribs);
  });
}
