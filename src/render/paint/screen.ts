import { visibleArea } from '@/engine';
import type { Bounds, Camera, Paper, PaperPattern, Size } from '@/types';
import type { PaintView } from './view';

/** The surface being drawn on. `size` is in screen pixels, each `pixelRatio` device pixels wide. */
export type Screen = {
  readonly size: Size;
  readonly pixelRatio: number;
  readonly paper: Paper;
  readonly pattern: PaperPattern;
};

const DISTANT_ZOOM = 0.4;

/** Whether what was painted for one screen is right on the other. */
export const looksAlike = (a: Screen, b: Screen) =>
  a.paper === b.paper && a.pattern === b.pattern && a.pixelRatio === b.pixelRatio;

export function viewOf(area: Bounds, scale: number, { pixelRatio, paper }: Screen): PaintView {
  'worklet';
  return { area, scale, paper, isDistant: scale < DISTANT_ZOOM * pixelRatio };
}

/** Starts on a whole device pixel, so tiles and live ink are never resampled. */
export function viewThrough(camera: Camera, screen: Screen): PaintView {
  'worklet';
  const scale = camera.zoom * screen.pixelRatio;
  const snapped = {
    x: Math.round(camera.x * scale) / scale,
    y: Math.round(camera.y * scale) / scale,
    zoom: camera.zoom,
  };
  return viewOf(visibleArea(snapped, screen.size), scale, screen);
}
