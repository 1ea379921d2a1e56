import { FilterMode, MipmapMode, Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import type { Bounds, Size } from '@/types';
import { recordPicture } from '../paint/recordPicture';
import type { Cel, Laying } from './sheet';

/** A picture crosses to the UI thread in one piece, and keeps its images alive there. */
export type Recording = SkPicture;

export function drawCels(canvas: SkCanvas, cels: readonly Cel[], { alpha, blend }: Laying): void {
  'worklet';
  const paint = Skia.Paint();
  // Shaded edges would show as seams between stretched cels.
  paint.setAntiAlias(false);
  paint.setAlphaf(alpha);
  paint.setBlendMode(blend);
  cels.forEach(({ image, x, y }) => canvas.drawImageOptions(image, x, y, FilterMode.Linear, MipmapMode.None, paint));
  paint.dispose();
}

/** The images stay the caller's, who keeps them until the recording that replaces this one is delivered. */
export const recordCels = (cels: readonly Cel[], laying: Laying): Recording =>
  recordPicture((canvas) => drawCels(canvas, cels, laying));

/** It lies within `size` pixels, and leaves blank any part of those that it cannot touch. */
export type Drawing = { readonly size: Size; draw(canvas: SkCanvas): void; mayTouch(pixels: Bounds): boolean };

/** For what changes with every frame. */
export const recordDrawing = ({ draw }: Drawing): Recording => recordPicture(draw);

export function disposeRecording(recording: Recording): void {
  'worklet';
  recording.dispose();
}
