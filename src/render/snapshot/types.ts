import type { SkCanvas, SkSurface } from '@shopify/react-native-skia';
import type { Size } from '@/types';
import type { Work, Report } from '@/utils/tasks';

/** Something to be painted off screen, `size` pixels large. */
export type Drawing = {
  readonly size: Size;
  /** Null for a transparent one. */
  readonly background: string | null;
  /** Paints `height` rows onto a canvas whose first row is row `top`. */
  paint(canvas: SkCanvas, top: number, height: number, report: Report): Work;
};

/** Collects the painted bands of one image and encodes them as a PNG. */
export type PngCanvas = {
  place(band: SkSurface, top: number): void;
  toBytes(): Promise<Uint8Array>;
  toDataUri(): Promise<string>;
  dispose(): void;
};
