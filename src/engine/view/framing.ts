import { ZOOM_RANGE } from '@/constants';
import type { Bounds, Camera } from '@/types';
import { centerOf, clamp, inflate, overlaps, unionOf } from '@/utils/geometry';
import type { Scene } from '../scene/scene';
import { panCamera, pinCamera, toCanvas } from '../touch/camera';

// Each function takes `clear`: the part of the screen that no bar covers, in screen pixels.

const fittingZoom = (bounds: Bounds, clear: Bounds) =>
  Math.min(
    (clear.maxX - clear.minX) / (bounds.maxX - bounds.minX),
    (clear.maxY - clear.minY) / (bounds.maxY - bounds.minY),
  );

function areaInClear(camera: Camera, clear: Bounds): Bounds {
  const min = toCanvas(camera, { x: clear.minX, y: clear.minY });
  const max = toCanvas(camera, { x: clear.maxX, y: clear.maxY });
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

/** Centres `bounds`, zooming in no further than `largestZoom`. */
export function frameBounds(bounds: Bounds, clear: Bounds, largestZoom = 1): Camera {
  return pinCamera(centerOf(bounds), centerOf(clear), Math.min(largestZoom, fittingZoom(bounds, clear)));
}

/** Shows everything or, when that cannot fit, the latest item and as much around it as does. */
export function fitCamera(scene: Scene, clear: Bounds): Camera {
  const all = scene.bounds();
  if (!all) return { x: 0, y: 0, zoom: 1 };
  if (fittingZoom(all, clear) >= ZOOM_RANGE.min) return frameBounds(all, clear);

  const latest = scene.items().reduce((a, b) => ((b.createdAt - a.createdAt || b.z - a.z) > 0 ? b : a));
  const halfWidth = (clear.maxX - clear.minX) / ZOOM_RANGE.min / 2;
  const halfHeight = (clear.maxY - clear.minY) / ZOOM_RANGE.min / 2;
  const nearby = unionOf(scene.query(inflate(latest, 2 * Math.max(halfWidth, halfHeight)))) ?? latest;
  if (fittingZoom(nearby, clear) >= ZOOM_RANGE.min) return frameBounds(nearby, clear);

  const within = (value: number, min: number, max: number, half: number) =>
    max - min < 2 * half ? (min + max) / 2 : clamp(value, min + half, max - half);
  const { x, y } = centerOf(latest);
  const center = {
    x: within(x, nearby.minX, nearby.maxX, halfWidth),
    y: within(y, nearby.minY, nearby.maxY, halfHeight),
  };
  return pinCamera(center, centerOf(clear), ZOOM_RANGE.min);
}

/** Null when some of `changed` is in view already. */
export function cameraShowing(changed: readonly Bounds[], camera: Camera, clear: Bounds): Camera | null {
  const visible = areaInClear(camera, clear);
  const all = unionOf(changed);
  if (!all || changed.some((bounds) => overlaps(bounds, visible))) return null;
  return frameBounds(fittingZoom(all, clear) < ZOOM_RANGE.min ? changed[0] : all, clear, camera.zoom);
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
