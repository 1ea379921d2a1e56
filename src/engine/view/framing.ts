import { ZOOM_RANGE } from '@/constants';
import type { BoardItem } from '@/model';
import type { Bounds, Camera } from '@/types';
import { centerOf, inflate, unionOf } from '@/utils/geometry';
import { AREA_GAP, findAreas, mainOf, partsOf, type Area, type AreaPart } from '../areas';
import { panCamera, pinCamera, toCanvas } from '../touch/camera';
import { paintsIn } from './nearestInk';

// Each function takes `clear`: the part of the screen that no bar covers, in screen pixels.

const BREATHING_ROOM = 12;

/** Where framed work goes, so that it does not touch the bars or the screen's edge. */
export const roomIn = (clear: Bounds) => inflate(clear, -BREATHING_ROOM);

const fittingZoom = (bounds: Bounds, clear: Bounds) =>
  Math.min(
    (clear.maxX - clear.minX) / (bounds.maxX - bounds.minX),
    (clear.maxY - clear.minY) / (bounds.maxY - bounds.minY),
  );

export const canFit = (bounds: Bounds, clear: Bounds) => fittingZoom(bounds, clear) >= ZOOM_RANGE.min;

export function areaInClear(camera: Camera, clear: Bounds): Bounds {
  const min = toCanvas(camera, { x: clear.minX, y: clear.minY });
  const max = toCanvas(camera, { x: clear.maxX, y: clear.maxY });
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

/** Centres `bounds`, zooming in no further than `largestZoom`. */
export function frameBounds(bounds: Bounds, clear: Bounds, largestZoom = 1): Camera {
  return pinCamera(centerOf(bounds), centerOf(clear), Math.min(largestZoom, fittingZoom(bounds, clear)));
}

/** The areas in order, with each that is too large to be seen at once cut into parts that are not. */
export function screenfulsOf(areas: readonly Area[], clear: Bounds): AreaPart[] {
  // A part can overshoot its size by a patch on each side.
  const reach = (pixels: number) => Math.max(AREA_GAP, pixels / ZOOM_RANGE.min - 2 * AREA_GAP);
  const size = { width: reach(clear.maxX - clear.minX), height: reach(clear.maxY - clear.minY) };
  return areas.flatMap((area) => (canFit(area, clear) ? area : partsOf(area, size)));
}

/** Null when some of the ink of `changed` is in view already. */
export function cameraShowing(changed: readonly BoardItem[], camera: Camera, clear: Bounds): Camera | null {
  const visible = areaInClear(camera, clear);
  const all = changed.some((item) => paintsIn(item, visible)) ? null : unionOf(changed);
  const shown = all && (canFit(all, clear) ? all : mainOf(screenfulsOf(findAreas(changed), clear)));
  return shown && frameBounds(shown, clear, camera.zoom);
}

/** The least pan that brings all of `bounds` into the clear; the same camera when none is needed. */
export function nudgeIntoClear(bounds: Bounds, camera: Camera, clear: Bounds): Camera {
  const visible = areaInClear(camera, clear);
  const dx = Math.min(visible.maxX - bounds.maxX, Math.max(0, visible.minX - bounds.minX));
  const dy = Math.min(visible.maxY - bounds.maxY, Math.max(0, visible.minY - bounds.minY));
  return Math.hypot(dx, dy) * camera.zoom < 0.5 ? camera : panCamera(camera, dx * camera.zoom, dy * camera.zoom);
}

export function zoomAboutCenter(camera: Camera, clear: Bounds, zoom: number): Camera {
  return pinCamera(toCanvas(camera, centerOf(clear)), centerOf(clear), zoom);
}
