import { PLUS_MARGIN, type Draft, type Scene, type Viewer } from '@/engine';
import { isClosedShape } from '@/model';
import type { Bounds, Camera } from '@/types';
import { clamp, containsBounds, inflate } from '@/utils/geometry';
import { SMALLEST_TYPED_TEXT } from './viewControls';

/** The view steps aside for the keyboard, and comes back when it goes. */
export function createTypingView(scene: Scene, viewer: Viewer) {
  let before: { readonly camera: Camera; readonly area: Bounds; readonly id: string } | null = null;
  let typedId: string | null = null;

  function goBack() {
    if (!before || !typedId) return;
    const last = typedId === before.id ? undefined : scene.get(typedId);
    // Typing that has moved on, from node to node, has taken the view with it.
    const hasMovedOn = last && !containsBounds(before.area, last);
    if (!hasMovedOn && viewer.camera() !== before.camera) viewer.look(before.camera, true);
    before = null;
  }

  return {
    follow(draft: Draft | null): void {
      if (draft && !typedId) before = { camera: viewer.camera(), area: viewer.area(), id: draft.id };
      if (!draft) goBack();
      typedId = draft?.id ?? null;
    },

    /** The user has chosen another view. */
    stay(): void {
      before = null;
    },

    /** Shows all of the shape being labelled, with its buttons for the next node. False if it does not fit. */
    showShape(fontSize: number): boolean {
      const shape = typedId && scene.get(typedId);
      const { x, y, zoom } = viewer.camera();
      if (!shape || !isClosedShape(shape) || fontSize * zoom < SMALLEST_TYPED_TEXT) return false;
      const area = viewer.area();
      const wanted = inflate(shape, PLUS_MARGIN / zoom);
      const least = { x: wanted.maxX - area.maxX, y: wanted.maxY - area.maxY };
      const most = { x: wanted.minX - area.minX, y: wanted.minY - area.minY };
      if (least.x > most.x || least.y > most.y) return false;
      const dx = clamp(0, least.x, most.x);
      const dy = clamp(0, least.y, most.y);
      if (Math.hypot(dx, dy) * zoom >= 0.5) viewer.look({ x: x + dx, y: y + dy, zoom }, false);
      return true;
    },
  };
}
