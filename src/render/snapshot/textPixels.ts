import { AlphaType, ClipOp, type SkSurface } from '@shopify/react-native-skia';
import type { Lettering } from '@/model';
import type { Frame } from '@/types';
import { paintText } from '../text';
import { bytesOf, dataUriOf, makeSurface } from './surfaces';

// A window is in whole pixels from the top left of a text whose `fontSize` is in pixels. Its rim is left blank.

function readWindow<Result>(text: Lettering, window: Frame, color: string, read: (surface: SkSurface) => Result) {
  const surface = makeSurface(window.w, window.h);
  try {
    const canvas = surface.getCanvas();
    canvas.clipRect({ x: 1, y: 1, width: window.w - 2, height: window.h - 2 }, ClipOp.Intersect, false);
    canvas.translate(-window.x, -window.y);
    paintText(canvas, text, color);
    return read(surface);
  } finally {
    surface.dispose();
  }
}

/** One number to a pixel. Its top byte is the coverage; the rest is 0 except where a glyph has colours of its own. */
export const textCoverage = (text: Lettering, window: Frame) =>
  readWindow(text, window, '#000000', (surface) => new Int32Array(bytesOf(surface, AlphaType.Premul)));

export type TextPicture = Frame & { readonly uri: string; readonly rgba: Uint8Array };

export const textPicture = (text: Lettering, window: Frame, color: string): TextPicture =>
  readWindow(text, window, color, (surface) => ({
    ...window,
    uri: dataUriOf(surface),
    rgba: new Uint8Array(bytesOf(surface, AlphaType.Unpremul)),
  }));
