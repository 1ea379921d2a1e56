import { createSurface } from '../paint/createSurface';

export class OutOfMemoryError extends Error {}

export function makeSurface(width: number, height: number) {
  const surface = createSurface(width, height);
  if (!surface) throw new OutOfMemoryError(`No memory for ${width} × ${height} pixels`);
  return surface;
}
