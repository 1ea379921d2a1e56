import type { SkSurface } from '@shopify/react-native-skia';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

/** `pixels` gives the surface's own memory, one number to a pixel, good until Skia is next called. */
type OpenSurface = SkSurface & { pixels(): Int32Array };

/** Premultiplied, as on phones. `Skia.Surface.Make` is not on the web, and paints and uploads more slowly for it. */
export function createSurface(width: number, height: number): OpenSurface | null {
  const pixels = CanvasKit.Malloc(Int32Array, width * height);
  const format = {
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Premul,
    colorSpace: CanvasKit.ColorSpace.SRGB,
  };
  const raster = pixels.byteOffset
    ? CanvasKit.MakeRasterDirectSurface({ width, height, ...format }, pixels, width * 4)
    : null;
  if (!raster) {
    CanvasKit.Free(pixels);
    return null;
  }
  pixels.toTypedArray().fill(0);
  return Object.assign(new JsiSkSurface(CanvasKit, raster), {
    pixels: () => pixels.toTypedArray() as Int32Array,
    dispose() {
      raster.delete();
      CanvasKit.Free(pixels);
    },
  });
}
