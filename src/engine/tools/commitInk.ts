import { STROKE_POINT_LIMIT } from '@/constants';
import { packPoints, packPressures, withBounds, type Polyline, type StrokeItem } from '@/model';
import { putting } from '../scene/change';
import type { InkStyle } from '../touch/liveInk';
import type { ToolContext } from './toolContext';

/** A long stroke is stored in parts that share their end points, a creation time and one history entry. */
export function commitInk({ document, stamp }: ToolContext, style: InkStyle, { points, pressures }: Polyline): void {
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
  document.commit(putting(parts));
}
