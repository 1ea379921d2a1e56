import { TEXT_WRAP_EMS, WIDTH_RANGE, WRAP_RANGE } from '@/constants';
import { snapToGrid, withBounds, type TextItem } from '@/model';
import type { Ink, Point } from '@/types';
import { clamp } from '@/utils/geometry';
import type { ToolContext } from './toolContext';

/** In screen pixels. */
const EDGE_MARGIN = 16;
/** In ems: a text begun nearer the screen's edge starts further left instead. */
const NARROWEST_WRAP = 5;

/** A blank text whose first line is centred on the point, and which wraps within the view. */
export function newTextAt({ stamp, measure, view }: ToolContext, at: Point, ink: Ink, fontSize: number): TextItem {
  const { area, zoom } = view();
  const right = area.maxX - EDGE_MARGIN / zoom;
  const x = Math.min(at.x, Math.max(area.minX + EDGE_MARGIN / zoom, right - NARROWEST_WRAP * fontSize));
  const lettering = {
    text: '',
    fontSize,
    wrap: clamp(snapToGrid((right - x) / fontSize), WRAP_RANGE.min, TEXT_WRAP_EMS),
  };
  const { height } = measure({ ...lettering, isCentered: false });
  const frame = { x: snapToGrid(x), y: snapToGrid(at.y - height / 2), w: 0, h: height };
  const { color, pickedOn } = ink;
  return withBounds({ ...stamp(), ...lettering, ...frame, color, pickedOn, width: WIDTH_RANGE.min, kind: 'text' });
}
