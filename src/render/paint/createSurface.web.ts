import type { SkSurface } from '@shopify/react-native-skia';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

/** Premultiplied, as on phones. `Skia.Surface.Make` is not on the web, and paints and uploads more slowly for it. */
export function createSurface(width: number, height: number): SkSurface | null {
  const pixels = CanvasKit.Malloc(Uint8Array, width * height * 4);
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
  raster.getCanvas().clear(CanvasKit.TRANSPARENT);
  const surface = new JsiSkSurface(CanvasKit, raster);
  surface.dispose = () => {
    raster.delete();
    CanvasKit.Free(pixels);
  };
  return surface;
}
