import { Skia } from '@shopify/react-native-skia';
import { pause, runInSlices, type Work, type Job, type Report } from '@/utils/tasks';
import { createPngCanvas } from './pngCanvas';
import { makeSurface } from './surfaces';
import type { Drawing, PngCanvas } from './types';

const BAND_PIXELS = 4_000_000;

/** The share of an image's progress that painting stands for; the rest is encoding. */
const PAINTING_SHARE = 0.85;

function* paintBands({ size, background, paint }: Drawing, target: PngCanvas, report: Report): Work {
  const bandCount = Math.ceil((size.width * size.height) / BAND_PIXELS);
  const bandHeight = Math.ceil(size.height / bandCount);
  const band = makeSurface(size.width, bandHeight);
  try {
    const canvas = band.getCanvas();
    for (let index = 0; index < bandCount; index++) {
      canvas.clear(Skia.Color(background ?? 'transparent'));
      yield* paint(canvas, index * bandHeight, bandHeight, (fraction) => report((index + fraction) / bandCount));
      target.place(band, index * bandHeight);
    }
  } finally {
    band.dispose();
  }
}

async function rasterize<Png>(drawing: Drawing, job: Job, encode: (canvas: PngCanvas) => Promise<Png>) {
  job.signal.throwIfAborted();
  const canvas = createPngCanvas(drawing);
  const report = (painted: number) => job.onProgress?.(painted * PAINTING_SHARE);
  try {
    await runInSlices(paintBands(drawing, canvas, report), job);
    await pause(job.signal);
    const png = await encode(canvas);
    job.onProgress?.(1);
    // A cancel that was tapped while the encoder held the thread arrives only now.
    await pause(job.signal);
    return png;
  } finally {
    canvas.dispose();
  }
}

export function renderPng(drawing: Drawing, job: Job) {
  return rasterize(drawing, job, (canvas) => canvas.toBytes());
}

export function renderDataUri(drawing: Drawing, job: Job) {
  return rasterize(drawing, job, (canvas) => canvas.toDataUri());
}
