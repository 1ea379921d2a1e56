import type { ShapeFields, StrokeFields } from '@/types';
import { unpackPoints, unpackPressures } from './packing';
import { outlineShape } from './shapeOutline';
import { traceCurve, type Polyline } from './strokeCurve';

export function unpackStroke(stroke: StrokeFields): Polyline {
  const points = unpackPoints(stroke.points);
  const pressures = stroke.pressures === null ? null : unpackPressures(stroke.pressures);
  return { points, pressures: pressures?.length === points.length / 2 ? pressures : null };
}

/** The lines that a stroke or shape is painted along, within about `tolerance` units. */
export function centerLinesOf(item: StrokeFields | ShapeFields, tolerance: number): Polyline[] {
  if (item.kind === 'stroke') return [traceCurve(unpackStroke(item), tolerance)];
  return outlineShape(item, tolerance).map((points) => ({ points, pressures: null }));
}
