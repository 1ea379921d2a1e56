import type { SkImage, SkSurface } from '@shopify/react-native-skia';
import type { Size } from '@/types';
import { makeSurface, OutOfMemoryError } from './surfaces';
import type { PngCanvas } from './types';

function withSnapshot<Result>(surface: SkSurface, read: (image: SkImage) => Result) {
  const image = surface.makeImageSnapshot();
  try {
    return read(image);
  } finally {
    image.dispose();
  }
}

export function createPngCanvas({ width, height }: Size): PngCanvas {
  const surface = makeSurface(width, height);

  // Whatever their types say, Skia's encoders answer null when they cannot allocate.
  function encode<Png>(encoder: (image: SkImage) => Png | null) {
    const png = withSnapshot(surface, encoder);
    if (!png) throw new OutOfMemoryError('No memory to encode the image');
    return png;
  }

  return {
    place: (band, top) => withSnapshot(band, (image) => surface.getCanvas().drawImage(image, 0, top)),
    toBytes: async () => encode((image) => image.encodeToBytes()),
    toDataUri: async () => `data:image/png;base64,${encode((image) => image.encodeToBase64())}`,
    dispose: () => surface.dispose(),
  };
}
