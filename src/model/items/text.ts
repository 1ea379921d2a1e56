import { BOARD_TEXT_LIMIT, FONT_SIZE_RANGE } from '@/constants';
import type { Bounds, Frame } from '@/types';
import { boundsOfFrame, clamp, loopAround } from '@/utils/geometry';
import { placeX, placeY } from '../placement';
import { numberWithin, textOfLength } from '../schemas';
import { snapToGrid } from '../strokes/packing';
import { frameMeets } from '../sweep';
import type { CommonFields, ItemKind, TextBlock } from './ItemKind';
import { boundedBy, boundsOfGlyphs } from './paintedBounds';
import { FRAME_FIELDS } from './storedFields';

/** `w` and `h` are measured from the text. */
export type TextFields = CommonFields &
  Frame & { readonly kind: 'text'; readonly text: string; readonly fontSize: number };

export type TextItem = TextFields & Bounds;

export const isText = (item: CommonFields & { readonly kind: string }): item is TextFields => item.kind === 'text';

const blockOf = ({ text, fontSize, x, y, w, h }: TextFields): TextBlock => ({ text, fontSize, x, y, w, h });
const bounds = (item: TextFields) => boundsOfGlyphs(blockOf(item));
const rebound = (item: TextFields) => boundedBy(item, bounds(item));

/** Text is laid out once and scaled, so its box grows with its size. */
function withFontSize(item: TextFields, wanted: number): TextItem {
  const fontSize = clamp(wanted, FONT_SIZE_RANGE.min, FONT_SIZE_RANGE.max);
  const growth = fontSize / item.fontSize;
  return rebound({ ...item, fontSize, w: item.w * growth, h: item.h * growth });
}

export const text: ItemKind<TextFields> = {
  stored: {
    ...FRAME_FIELDS,
    text: { isValid: (value) => typeof value === 'string', schema: textOfLength(0, BOARD_TEXT_LIMIT) },
    fontSize: { isValid: (size) => typeof size === 'number' && size > 0, schema: numberWithin(FONT_SIZE_RANGE) },
  },

  bounds,
  extent: boundsOfFrame,
  outline: () => [],
  inkTool: () => 'pen',
  body: (item) => loopAround(boundsOfFrame(item)),
  text: blockOf,
  isHit: frameMeets,

  place: (item, to) =>
    withFontSize({ ...item, x: placeX(item.x, to), y: placeY(item.y, to) }, snapToGrid(item.fontSize * to.factor)),

  restyle(item, style) {
    if ('width' in style) return item;
    return 'fontSize' in style ? withFontSize(item, style.fontSize) : { ...item, ...style };
  },

  write(item, written, measure) {
    const { width, height } = measure({ ...blockOf(item), text: written });
    return rebound({ ...item, text: written, w: width, h: height });
  },
};
