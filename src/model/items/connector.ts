import type { Frame } from '@/types';
import { placeFrame } from '../placement';
import { lineMeets } from '../sweep';
import type { CommonFields, ItemKind } from './ItemKind';
import { boundedBy, boundsOfLine } from './paintedBounds';
import { FRAME_FIELDS } from './storedFields';

/** Runs from (`x`, `y`) by the signed `w` and `h`. */
export type ConnectorFields<Kind extends string> = CommonFields & Frame & { readonly kind: Kind };

/** The lines to draw beside the shaft, each a flat list of x, y pairs. */
type Ornament = (item: ConnectorFields<string>) => number[][];

export function connector<Kind extends string>(ornament: Ornament): ItemKind<ConnectorFields<Kind>> {
  type Fields = ConnectorFields<Kind>;
  const linesOf = (item: Fields) => [[item.x, item.y, item.x + item.w, item.y + item.h], ...ornament(item)];
  const outline = (item: Fields) => linesOf(item).map((points) => ({ points, pressures: null }));
  const bounds = (item: Fields) => boundsOfLine(linesOf(item).flat(), item.width / 2);
  const rebound = (item: Fields) => boundedBy(item, bounds(item));

  return {
    stored: FRAME_FIELDS,

    bounds,
    extent: (item) => item,
    outline,
    inkTool: () => 'pen',
    body: () => null,
    text: () => null,
    isHit: (item, sweep) => outline(item).some((line) => lineMeets(line, item.width, sweep)),

    place: (item, to) => rebound({ ...item, ...placeFrame(item, to) }),
    restyle: (item, style) => ('fontSize' in style ? item : rebound({ ...item, ...style })),
  };
}

export const line = connector<'line'>(() => []);
