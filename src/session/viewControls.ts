import { cameraShowing, fitCamera, frameBounds, nudgeIntoClear, zoomAboutCenter, type Scene } from '@/engine';
import type { TextBlock } from '@/model';
import { caretRect } from '@/render/text';
import type { Bounds, Camera } from '@/types';
import { inflate } from '@/utils/geometry';

// In screen pixels.
const BREATHING_ROOM = 12;
const SMALLEST_TYPED_TEXT = 12;

type Viewer = {
  camera(): Camera;
  /** The part of the screen that no bar covers. */
  clear(): Bounds;
  look(camera: Camera, isAnimated: boolean): void;
};

/** The ways the app itself moves the view. */
export function createViewControls(scene: Scene, viewer: Viewer) {
  const roomy = () => inflate(viewer.clear(), -BREATHING_ROOM);
  return {
    fit: () => viewer.look(fitCamera(scene, roomy()), true),
    resetZoom: () => viewer.look(zoomAboutCenter(viewer.camera(), viewer.clear(), 1), true),
    jumpTo: (bounds: Bounds) => viewer.look(frameBounds(bounds, roomy()), false),

    reveal(changed: readonly Bounds[]): void {
      const camera = cameraShowing(changed, viewer.camera(), roomy());
      if (camera) viewer.look(camera, true);
    },

    /** Moves at once: the text field cannot follow an animation. */
    followCaret(block: TextBlock, offset: number): void {
      const { x, y, fontSize } = block;
      const current = viewer.camera();
      const legibleZoom = SMALLEST_TYPED_TEXT / fontSize;
      const caret = caretRect(block, offset);
      const onBoard = { minX: x + caret.minX, minY: y + caret.minY, maxX: x + caret.maxX + 1, maxY: y + caret.maxY };
      const camera =
        current.zoom < legibleZoom
          ? frameBounds(onBoard, roomy(), legibleZoom)
          : nudgeIntoClear(onBoard, current, roomy());
      if (camera !== current) viewer.look(camera, false);
    },
  };
}
