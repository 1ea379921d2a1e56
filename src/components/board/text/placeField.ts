import { PixelRatio, Platform, type TextStyle, type ViewStyle } from 'react-native';
import { toScreen } from '@/engine';
import type { TextBlock } from '@/model';
import {
  alignmentOf,
  BASELINE,
  caretRect,
  centredBaseline,
  HAND_METRICS,
  SHARE_AT_LEFT,
  TEXT_LINE_HEIGHT,
} from '@/render/text';
import type { Camera } from '@/types';

// In ems: room at each side for glyphs that lean out, and for a tap just past the end of a line.
const MARGIN = 0.75;
const SANS_METRICS = { ascent: 1.005, descent: 0.295 };
/** Safari zooms the whole page to a field with smaller type. */
const SMALLEST_FIELD_SIZE = 16;
/** Android rounds size and line height up to whole pixels. At this step both are whole already. */
const PIXEL_STEP = 5;

/** The field is set at a size that every platform honours, and scaled from there. */
function fieldSizeFor(em: number): number {
  const pixels = PIXEL_STEP * Math.ceil((Math.max(em, SMALLEST_FIELD_SIZE) * PixelRatio.get()) / PIXEL_STEP);
  return (Platform.OS === 'android' ? pixels - 0.001 : pixels) / PixelRatio.get();
}

/** In ems. A field on iOS stands its font on the bottom of the line, where the others centre it. */
function fieldBaseline(hasHand: boolean): number {
  const metrics = hasHand ? HAND_METRICS : SANS_METRICS;
  return Platform.OS === 'ios' ? TEXT_LINE_HEIGHT - metrics.descent : centredBaseline(metrics);
}

/**
 * The `field` is as wide as the lines may grow. The `window` shows just the part with text or the caret in it, so
 * that a tap beside them reaches the board.
 */
export function placeField(block: TextBlock, camera: Camera, caret: number, hasHand: boolean) {
  const { zoom } = camera;
  const em = block.fontSize * zoom;
  const size = fieldSizeFor(em);
  const align = alignmentOf(block);
  const box = toScreen(camera, block);
  const caretX = caretRect(block, caret).minX;
  const left = Math.min(0, caretX) * zoom - MARGIN * em;
  const right = Math.max(block.w, caretX) * zoom + MARGIN * em;
  const spare = Math.max(0, block.wrap * em - block.w * zoom);

  const window: ViewStyle = {
    left: box.x + left,
    top: box.y + (BASELINE - fieldBaseline(hasHand)) * em,
    width: right - left,
    height: block.h * zoom,
  };
  const field: TextStyle = {
    left: -left - spare * SHARE_AT_LEFT[align],
    width: block.wrap * size,
    // A line to spare, so that a new one never scrolls the field before it has grown.
    height: (block.h / block.fontSize + TEXT_LINE_HEIGHT) * size,
    fontSize: size,
    lineHeight: TEXT_LINE_HEIGHT * size,
    textAlign: align,
    transform: [{ scale: em / size }],
    transformOrigin: 'left top',
  };
  return { window, field };
}
