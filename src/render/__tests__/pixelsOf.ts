import { AlphaType, ColorType } from '@shopify/react-native-skia';
import { createSurface } from '../paint/createSurface';

/** The pixels that `draw` leaves on a canvas. */
export function pixelsOf(width, draw, height = width) {
  const surface = createSurface(width, height);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const data = image.readPixels(0, 0, { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  image.dispose();
  surface.dispose();

  return {
    data,
    at(x, y) {
      const first = (y * width + x) * 4;
      return [data[first], data[first + 1], data[first + 2]];
    },
    /** How many channel values differ from another picture's by more than `tolerance`. */
    differences(other, tolerance = 0) {
      let count = 0;
      for (let i = 0; i < data.length; i++) if (Math.abs(data[i] - other.data[i]) > tolerance) count++;
      return count;
    },
  };
}
