import type { Bounds, Frame } from '@/types';
import { placeFrame } from '../placement';
import { lineMeets, toleranceFor } from '../sweep';
import type { CommonFields, ItemKind } from './ItemKind';
import { boundedBy, boundsOfLine } from './paintedBounds';
import { FRAME_FIELDS } from './storedFields';

export type ClosedShapeFields<Kind extends string> = CommonFields & Frame & { readonly kind: Kind };

/** What sets one closed shape apart from the others. */
type Figure = {
  /** Touches all four sides of the frame, and ends where it began. */
  loop(frame: Frame, tolerance: number): number[];
};

const bounds = ({ x, y, w, h, width }: ClosedShapeFields<string>): Bounds =>
  boundsOfLine([x, y, x + w, y + h], width / 2);

export function closedShape<Kind extends string>({ loop }: Figure): ItemKind<ClosedShapeFields<Kind>> {
  type Fields = ClosedShapeFields<Kind>;
  const rebound = (item: Fields) => boundedBy(item, bounds(item));
  const lineOf = (item: Fields, tolerance: number) => ({ points: loop(item, tolerance), pressures: null });

  return {
    stored: FRAME_FIELDS,

    bounds,
    extent: (item) => item,
    outline: (item, tolerance) => [lineOf(item, tolerance)],
    inkTool: () => 'pen',
    body: loop,
    text: () => null,
    isHit: (item, sweep) => lineMeets(lineOf(item, toleranceFor(sweep)), item.width, sweep),

    place: (item, to) => rebound({ ...item, ...placeFrame(item, to) }),
    restyle: (item, style) => ('fontSize' in style ? item : rebound({ ...item, ...style })),
  };
}
