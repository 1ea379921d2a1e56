import type { SkCanvas, SkSurface } from '@shopify/react-native-skia';
import type { Size } from '@/types';

export type PaintStep = (canvas: SkCanvas) => void;

/** Something to be painted off screen, `size` pixels large. */
export type Drawing = {
  readonly size: Size;
  readonly background: string;
  /** Short steps that paint `height` rows onto a canvas whose first row is row `top`. */
  stepsFor(top: number, height: number): readonly PaintStep[];
};

/** Work runs for about `sliceMs` at a time, and rejects soon after `signal` aborts. */
export type Job = {
  readonly signal: AbortSignal;
  readonly sliceMs: number;
  readonly onProgress?: (fraction: number) => void;
};

/** Collects the painted bands of one image and encodes them as a PNG. */
export type PngCanvas = {
  place(band: SkSurface, top: number): void;
  toBytes(): Promise<Uint8Array>;
  toDataUri(): Promise<string>;
  dispose(): void;
};
