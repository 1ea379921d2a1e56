import { BOARD_TEXT_LIMIT, FONT_SIZE_RANGE, TEXT_WRAP_EMS, WRAP_RANGE } from '@/constants';
import type { Bounds, Frame, Size } from '@/types';
import { boundsOfFrame, inflate, loopAround } from '@/utils/geometry';
import { factorsWithin, placeX, placeY, scaleWithin } from '../placement';
import { numberWithin, textOfLength } from '../schemas';
import { frameMeets } from '../sweep';
import type { CommonFields, ItemKind, TextBlock } from './ItemKind';
import { boundedBy, boundsOfGlyphs } from './paintedBounds';
import { FRAME_FIELDS, PICKED_ON_FIELD, rareField } from './storedFields';

/** `w` and `h` are measured from the text, whose lines wrap at `wrap` times its size. */
export type TextFields = CommonFields &
  Frame & { readonly kind: 'text'; readonly text: string; readonly fontSize: number; readonly wrap: number };

export type TextItem = TextFields & Bounds;

export const isText = (item: CommonFields & { readonly kind: string }): item is TextFields => item.kind === 'text';

/** In ems. */
const ARROW_CLEARANCE = 0.15;

const blockOf = ({ text, fontSize, wrap, x, y, w, h }: TextFields): TextBlock => ({
  text,
  fontSize,
  wrap,
  isCentered: false,
  x,
  y,
  w,
  h,
});
const bounds = (item: TextFields) => boundsOfGlyphs(blockOf(item));
const rebound = (item: TextFields) => boundedBy(item, bounds(item));

const measured = (item: TextFields, { width, height }: Size) => rebound({ ...item, w: width, h: height });

/** Text is laid out once and scaled, so its box grows with its size. */
function withFontSize(item: TextFields, fontSize: number): TextItem {
  const growth = fontSize / item.fontSize;
  return rebound({ ...item, fontSize, w: item.w * growth, h: item.h * growth });
}

export const text: ItemKind<TextFields> = {
  stored: {
    ...FRAME_FIELDS,
    text: { isValid: (value) => typeof value === 'string', schema: textOfLength(0, BOARD_TEXT_LIMIT) },
    fontSize: { isValid: (size) => typeof size === 'number' && size > 0, schema: numberWithin(FONT_SIZE_RANGE) },
    pickedOn: PICKED_ON_FIELD,
    wrap: rareField(numberWithin(WRAP_RANGE), TEXT_WRAP_EMS),
  },

  bounds,
  extent: boundsOfFrame,
  outline: () => [],
  inkTool: () => 'pen',
  body: (item) => loopAround(inflate(boundsOfFrame(item), ARROW_CLEARANCE * item.fontSize)),
  fill: () => null,
  text: blockOf,
  isHit: frameMeets,

  scaleRange: (item) => factorsWithin(item.fontSize, FONT_SIZE_RANGE),
  place: (item, to) =>
    withFontSize(
      { ...item, x: placeX(item.x, to), y: placeY(item.y, to) },
      scaleWithin(item.fontSize, to, FONT_SIZE_RANGE),
    ),

  restyle(item, style) {
    if ('color' in style) return { ...item, ...style };
    return 'fontSize' in style ? withFontSize(item, style.fontSize) : item;
  },

  writing: {
    opened: (item) => item,
    write: (item, written, measure) =>
      measured({ ...item, text: written }, measure({ ...blockOf(item), text: written })),
    measured,
    underField: () => null,
    emptied: () => null,
  },
};
