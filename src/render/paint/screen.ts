import { visibleArea } from '@/engine';
import type { Camera, Paper, PaperPattern, Size } from '@/types';
import type { PaintView } from './view';

/** The surface being drawn on. `size` is in screen pixels, each `pixelRatio` device pixels wide. */
export type Screen = {
  readonly size: Size;
  readonly pixelRatio: number;
  readonly paper: Paper;
  readonly pattern?: PaperPattern;
};

/** Starts on a whole device pixel, so tiles and live ink are never resampled. */
export function viewThrough(camera: Camera, { size, pixelRatio, paper }: Screen): PaintView {
  'worklet';
  const scale = camera.zoom * pixelRatio;
  const snapped = {
    x: Math.round(camera.x * scale) / scale,
    y: Math.round(camera.y * scale) / scale,
    zoom: camera.zoom,
  };
  return { area: visibleArea(snapped, size), scale, paper };
}
