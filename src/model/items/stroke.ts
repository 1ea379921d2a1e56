import { z } from 'zod';
import { COORDINATE_LIMIT, STROKE_POINT_LIMIT, WIDTH_RANGE } from '@/constants';
import type { Bounds } from '@/types';
import { factorsWithin, placeBounds, placeX, placeY, scaleWithin } from '../placement';
import { numbersFrom } from '../schemas';
import {
  countPacked,
  isPackedPoints,
  isPackedPressures,
  packPoints,
  packPressures,
  shiftPackedPoints,
  unpackPoints,
  unpackPressures,
} from '../strokes/packing';
import { radiusAt, traceCurve, type Polyline } from '../strokes/strokeCurve';
import { lineMeets, toleranceFor } from '../sweep';
import type { CommonFields, InkTool, ItemKind } from './ItemKind';
import { boundedBy, BOUNDS_TOLERANCE, boundsOfLine } from './paintedBounds';
import { PICKED_ON_FIELD } from './storedFields';

/** Points and pressures stay packed as text until something needs them. */
export type StrokeFields = CommonFields & {
  readonly kind: 'stroke';
  readonly tool: InkTool;
  readonly points: string;
  readonly pressures: string | null;
};

export type StrokeItem = StrokeFields & Bounds;

export const isStroke = (item: CommonFields & { readonly kind: string }): item is StrokeFields =>
  item.kind === 'stroke';

export function unpackStroke(item: StrokeFields): Polyline {
  const points = unpackPoints(item.points);
  const pressures = item.pressures === null ? null : unpackPressures(item.pressures);
  return { points, pressures: pressures?.length === points.length / 2 ? pressures : null };
}

const curveOf = (item: StrokeFields, tolerance: number) => traceCurve(unpackStroke(item), tolerance);

const hasStrayPressures = ({ points, pressures }: StrokeFields) =>
  pressures !== null && 2 * countPacked(pressures) !== countPacked(points);

function bounds(item: StrokeFields): Bounds {
  const { points, pressures } = curveOf(item, BOUNDS_TOLERANCE);
  const heaviest = pressures?.reduce((a, b) => Math.max(a, b));
  return boundsOfLine(points, heaviest === undefined ? item.width / 2 : radiusAt(item.width, heaviest));
}

const rebound = (item: StrokeFields) => boundedBy(item, bounds(item));

export const stroke: ItemKind<StrokeFields> = {
  stored: {
    tool: { isValid: (tool) => tool === 'pen' || tool === 'highlighter', schema: z.enum(['pen', 'highlighter']) },
    points: {
      isValid: (points) => typeof points === 'string' && isPackedPoints(points),
      schema: numbersFrom(-COORDINATE_LIMIT, COORDINATE_LIMIT)
        .refine(
          ({ length }) => length > 0 && length % 2 === 0 && length <= 2 * STROKE_POINT_LIMIT,
          `must hold 1 to ${STROKE_POINT_LIMIT} pairs of x and y`,
        )
        .transform(packPoints),
      toRecord: ({ points }) => unpackPoints(points),
    },
    pressures: {
      isValid: (pressures) => typeof pressures === 'string' && isPackedPressures(pressures),
      schema: numbersFrom(0, 1)
        .refine(({ length }) => length <= STROKE_POINT_LIMIT, 'must hold one value for each point')
        .transform(packPressures),
      toRecord: (item) => (item.pressures === null || hasStrayPressures(item) ? null : unpackPressures(item.pressures)),
      unstated: null,
    },
    pickedOn: PICKED_ON_FIELD,
  },
  flaw: (item) =>
    hasStrayPressures(item) ? { field: 'pressures', message: 'must hold one value for each point' } : null,

  bounds,
  extent: (item) => item,
  outline: (item, tolerance) => [curveOf(item, tolerance)],
  inkTool: (item) => item.tool,
  body: () => null,
  fill: () => null,
  text: () => null,
  isHit: (item, sweep) => lineMeets(curveOf(item, toleranceFor(sweep)), item.width, sweep),

  writing: null,
  scaleRange: (item) => factorsWithin(item.width, WIDTH_RANGE),

  place(item, to) {
    if (to.factor === 1) {
      const { minX, minY, maxX, maxY } = placeBounds(item, to);
      return { ...item, minX, minY, maxX, maxY, points: shiftPackedPoints(item.points, to.shift.x, to.shift.y) };
    }
    const points = unpackPoints(item.points).map((value, i) => (i % 2 ? placeY : placeX)(value, to));
    return rebound({ ...item, points: packPoints(points), width: scaleWithin(item.width, to, WIDTH_RANGE) });
  },

  restyle(item, style) {
    if ('color' in style) return { ...item, ...style };
    return 'width' in style ? rebound({ ...item, ...style }) : item;
  },
};
