import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { visibleArea } from '@/engine';
import type { Camera, Paper, Size } from '@/types';
import type { PaintView } from './view';

/** The surface being drawn on. `size` is in screen pixels, each `pixelRatio` device pixels wide. */
export type Screen = { readonly size: Size; readonly pixelRatio: number; readonly paper: Paper };

/** A recording made for one view, which can be shown under any other. */
export type Sheet = { readonly picture: SkPicture; readonly view: PaintView };

// A picture drops what lies outside its bounds.
const EVERYWHERE = { x: -1e8, y: -1e8, width: 2e8, height: 2e8 };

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

export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(EVERYWHERE));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Saves the canvas and lets pixels meant for `from` land where `to` shows them. */
export function enterView(canvas: SkCanvas, from: PaintView, to: PaintView): void {
  'worklet';
  canvas.save();
  canvas.translate((from.area.minX - to.area.minX) * to.scale, (from.area.minY - to.area.minY) * to.scale);
  canvas.scale(to.scale / from.scale, to.scale / from.scale);
}

export function drawSheet(canvas: SkCanvas, sheet: Sheet, view: PaintView): void {
  'worklet';
  enterView(canvas, sheet.view, view);
  canvas.drawPicture(sheet.picture);
  canvas.restore();
}
