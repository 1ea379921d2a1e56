import { snapToGrid, type ClosedShapeKind } from '@/model';
import type { Frame, Point } from '@/types';
import { isNearlySquare } from '../geometry/snapping';
import { fromRound, type Axes } from './axes';
import { meanOf, middleOf, turnAt, turnsRound } from './paths';

export type FigureShape = Frame & { readonly kind: ClosedShapeKind };

/** `points` draw it as a stroke. `shape` is null where no item has that form: items do not rotate. */
export type Figure = {
  readonly name: ClosedShapeKind | 'line' | 'triangle';
  readonly points: number[];
  readonly shape: FigureShape | null;
};

const ELLIPSE_POINTS = 48;
/** How closely an ellipse's x and y may go together before it is meant to be tilted. */
const STEEPEST_LEAN = 0.5;
// In degrees.
const STEEPEST_TILT = 21;
const RIGHT_ANGLE_SLACK = 15;

function frameAround({ x, y }: Point, width: number, height: number): Frame {
  'worklet';
  const isEven = isNearlySquare(width, height);
  const [w, h] = [width, height].map((side) => snapToGrid(isEven ? (width + height) / 2 : side));
  return { x: snapToGrid(x - w / 2), y: snapToGrid(y - h / 2), w, h };
}

function flattened(path: readonly Point[]): number[] {
  'worklet';
  return path.flatMap(({ x, y }) => [snapToGrid(x), snapToGrid(y)]);
}

export function lineFigure(from: Point, to: Point): Figure {
  'worklet';
  return { name: 'line', points: flattened([from, to]), shape: null };
}

/** Each corner is there twice, which keeps it sharp in a stroke. */
export function polygonFigure(name: Figure['name'], corners: readonly Point[], shape: FigureShape | null): Figure {
  'worklet';
  const sides = corners.flatMap((corner, i) => [corner, corners[(i + 1) % corners.length]]);
  return { name, points: flattened(sides), shape };
}

export function ellipseFigure(drawn: Axes): Figure {
  'worklet';
  const { center, angle, long, short } = drawn;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const across = Math.hypot(long * cos, short * sin);
  const down = Math.hypot(long * sin, short * cos);
  const isUpright = Math.abs((long ** 2 - short ** 2) * cos * sin) <= STEEPEST_LEAN * across * down;
  const frame = frameAround(center, 2 * across, 2 * down);
  const axes = isUpright ? { center, angle: 0, long: frame.w / 2, short: frame.h / 2 } : drawn;
  const ring = Array.from({ length: ELLIPSE_POINTS + 1 }, (_, i) => {
    const turned = (2 * Math.PI * i) / ELLIPSE_POINTS;
    return fromRound(axes, { x: Math.cos(turned), y: Math.sin(turned) });
  });
  return { name: 'ellipse', points: flattened(ring), shape: isUpright ? { kind: 'ellipse', ...frame } : null };
}

/** How far from level or plumb the lines are, on average, that join each corner to the one `step` further on. */
function tiltOf(corners: readonly Point[], step: number): number {
  'worklet';
  const slopes = corners.map((from, i) => turnAt({ x: from.x - 1, y: from.y }, from, corners[(i + step) % 4]));
  return meanOf(slopes.map((slope) => Math.abs(slope - 90 * Math.round(slope / 90))));
}

function uprightFigure(kind: 'rect' | 'diamond', corners: readonly Point[]): Figure {
  'worklet';
  const center = middleOf(corners);
  // All four corners of a box lie at its edge, and two of a diamond's.
  const sizeAlong = (axis: 'x' | 'y') => {
    const [a, b, c, d] = corners.map((corner) => corner[axis]).sort((p, q) => p - q);
    return kind === 'rect' ? (c + d - a - b) / 2 : d - a;
  };
  const frame = frameAround(center, sizeAlong('x'), sizeAlong('y'));
  const shares = kind === 'rect' ? [0, 1, 1, 0] : [0.5, 1, 0.5, 0];
  const tidy = shares.map((share, i) => ({ x: frame.x + frame.w * share, y: frame.y + frame.h * shares[(i + 3) % 4] }));
  return polygonFigure(kind, tidy, { kind, ...frame });
}

/** Null for four corners that make neither a rectangle nor a diamond. */
export function fourSidedFigure(corners: readonly Point[]): Figure | null {
  'worklet';
  const [sideTilt, diagonalTilt] = [tiltOf(corners, 1), tiltOf(corners, 2)];
  const skew = meanOf(turnsRound(corners, 1).map((turn) => Math.abs(Math.abs(turn) - 90)));
  const isLevel = (from: Point, to: Point) => Math.abs(to.x - from.x) > Math.abs(to.y - from.y);
  const isCross = isLevel(corners[0], corners[2]) !== isLevel(corners[1], corners[3]);
  if (sideTilt <= STEEPEST_TILT && !(isCross && diagonalTilt < sideTilt)) return uprightFigure('rect', corners);
  if (diagonalTilt <= STEEPEST_TILT && isCross) return uprightFigure('diamond', corners);
  return skew <= RIGHT_ANGLE_SLACK ? polygonFigure('rect', corners, null) : null;
}
