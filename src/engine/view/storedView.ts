import type { Board, Camera, Size } from '@/types';
import { keepCenter } from '../touch/camera';

type StoredView = Pick<Board, 'viewX' | 'viewY' | 'zoom' | 'viewSize'>;

export function toStoredView({ x, y, zoom }: Camera, { width, height }: Size): StoredView {
  return { viewX: x, viewY: y, zoom, viewSize: { width, height } };
}

/** On a screen of another width the middle is kept. A change of height alone is a keyboard or a browser's bar. */
export function fromStoredView({ viewX, viewY, zoom, viewSize }: StoredView, size: Size): Camera {
  const camera = { x: viewX, y: viewY, zoom };
  return viewSize && viewSize.width !== size.width ? keepCenter(camera, viewSize, size) : camera;
}
