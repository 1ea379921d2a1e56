import {
  cameraShowing,
  createWayfinder,
  frameBounds,
  nudgeIntoClear,
  roomIn,
  zoomAboutCenter,
  type Scene,
  type Viewer,
} from '@/engine';
import type { BoardItem, TextBlock } from '@/model';
import { caretRect } from '@/render/text';
import type { Bounds } from '@/types';

/** In screen pixels: smaller text is enlarged for typing. */
export const SMALLEST_TYPED_TEXT = 12;

/** The ways the app itself moves the view. */
export function createViewControls(scene: Scene, viewer: Viewer) {
  const roomy = () => roomIn(viewer.clear());
  const wayfinder = createWayfinder(scene, viewer);
  return {
    ...wayfinder,
    resetZoom: () => viewer.look(zoomAboutCenter(viewer.camera(), viewer.clear(), 1), true),

    jumpTo(bounds: Bounds): void {
      viewer.look(frameBounds(bounds, roomy()), false);
      wayfinder.markPlace(null);
    },

    reveal(changed: readonly BoardItem[]): void {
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
