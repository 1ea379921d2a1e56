import { STROKE_POINT_LIMIT } from '@/constants';
import { packPoints, packPressures, plainShape, withBounds, type Polyline, type StrokeItem } from '@/model';
import { mergeChanges, putting, removing } from '../scene/change';
import type { InkStyle } from '../touch/liveInk';
import type { Tidying } from '../touch/gestures';
import type { Stamp, ToolContext } from './toolContext';

/** A long stroke is stored in parts that share their end points and a creation time. */
export function strokesAlong({ points, pressures }: Polyline, style: InkStyle, stamp: Stamp): StrokeItem[] {
  const parts: StrokeItem[] = [];
  for (let from = 0; from === 0 || from < points.length / 2 - 1; from += STROKE_POINT_LIMIT - 1) {
    const to = from + STROKE_POINT_LIMIT;
    const fields = stamp(parts.length);
    parts.push(
      withBounds({
        ...fields,
        ...style,
        createdAt: parts[0]?.createdAt ?? fields.createdAt,
        kind: 'stroke',
        points: packPoints(points.slice(2 * from, 2 * to)),
        pressures: pressures && packPressures(pressures.slice(from, to)),
      }),
    );
  }
  return parts;
}

/** A stroke that a hold has tidied takes two steps, so that one undo gives it back as it was drawn. */
export function commitInk(
  { document, stamp }: ToolContext,
  style: InkStyle,
  samples: Polyline,
  tidying?: Tidying,
): void {
  const drawn = strokesAlong(tidying?.drawn ?? samples, style, stamp);
  document.commit(putting(drawn));
  if (!tidying) return;
  const { tool, ...nib } = style;
  // Shapes are always in pen ink.
  const shape = tool === 'pen' && tidying.shape;
  const tidy = shape ? [plainShape({ ...stamp(), ...nib, ...shape })] : strokesAlong(samples, style, stamp);
  document.commit(mergeChanges(removing(drawn), putting(tidy)));
}
