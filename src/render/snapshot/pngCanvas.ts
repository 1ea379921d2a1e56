import { dataUriOf, makeSurface, pngBytesOf, withSnapshot } from './surfaces';
import type { Drawing, PngCanvas } from './types';

export function createPngCanvas({ size }: Drawing): PngCanvas {
  const surface = makeSurface(size.width, size.height);
  return {
    place: (band, top) => withSnapshot(band, (image) => surface.getCanvas().drawImage(image, 0, top)),
    toBytes: async () => pngBytesOf(surface),
    toDataUri: async () => dataUriOf(surface),
    dispose: () => surface.dispose(),
  };
}
