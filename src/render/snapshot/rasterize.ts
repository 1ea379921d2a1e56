import { Skia } from '@shopify/react-native-skia';
import { nextTask } from '@/utils/tasks';
import { createPngCanvas } from './pngCanvas';
import { makeSurface } from './surfaces';
import type { Drawing, Job, PngCanvas } from './types';

const BAND_PIXELS = 4_000_000;

/** The share of an image's progress that painting stands for; the rest is encoding. */
const PAINTING_SHARE = 0.85;

async function rest({ signal, onProgress }: Job, painted: number) {
  onProgress?.(painted * PAINTING_SHARE);
  await new Promise<void>(nextTask);
  signal.throwIfAborted();
}

async function paintBands({ size, background, stepsFor }: Drawing, target: PngCanvas, job: Job) {
  const bandCount = Math.ceil((size.width * size.height) / BAND_PIXELS);
  const bandHeight = Math.ceil(size.height / bandCount);
  const band = makeSurface(size.width, bandHeight);
  try {
    const canvas = band.getCanvas();
    let sliceEnd = performance.now() + job.sliceMs;
    for (let index = 0; index < bandCount; index++) {
      canvas.clear(Skia.Color(background));
      const steps = stepsFor(index * bandHeight, bandHeight);
      for (const [done, step] of steps.entries()) {
        step(canvas);
        if (performance.now() < sliceEnd) continue;
        await rest(job, (index + (done + 1) / steps.length) / bandCount);
        sliceEnd = performance.now() + job.sliceMs;
      }
      target.place(band, index * bandHeight);
    }
  } finally {
    band.dispose();
  }
}

async function rasterize<Png>(drawing: Drawing, job: Job, encode: (canvas: PngCanvas) => Promise<Png>) {
  job.signal.throwIfAborted();
  const canvas = createPngCanvas(drawing.size);
  try {
    await paintBands(drawing, canvas, job);
    await rest(job, 1);
    const png = await encode(canvas);
    // A cancel that was tapped while the encoder held the thread arrives only now.
    await rest(job, 1 / PAINTING_SHARE);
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
