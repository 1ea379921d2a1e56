import { COORDINATE_LIMIT, ZOOM_RANGE } from '@/constants';
import type { Bounds, Camera, Point, Size } from '@/types';
import { clamp } from '@/utils/geometry';

function withinLimit(coordinate: number, room: number): number {
  'worklet';
  return clamp(coordinate, -COORDINATE_LIMIT, COORDINATE_LIMIT - room);
}

export function toCanvas(camera: Camera, screen: Point): Point {
  'worklet';
  return { x: withinLimit(camera.x + screen.x / camera.zoom, 0), y: withinLimit(camera.y + screen.y / camera.zoom, 0) };
}

export function toScreen(camera: Camera, canvas: Point): Point {
  return { x: (canvas.x - camera.x) * camera.zoom, y: (canvas.y - camera.y) * camera.zoom };
}

/** The camera that shows the `canvas` point at the `screen` point, with the zoom held to its range. */
export function pinCamera(canvas: Point, screen: Point, wantedZoom: number): Camera {
  'worklet';
  const zoom = clamp(wantedZoom, ZOOM_RANGE.min, ZOOM_RANGE.max);
  return { x: canvas.x - screen.x / zoom, y: canvas.y - screen.y / zoom, zoom };
}

/** Moves the content by `dx`, `dy` screen pixels. */
export function panCamera({ x, y, zoom }: Camera, dx: number, dy: number): Camera {
  'worklet';
  return { x: x - dx / zoom, y: y - dy / zoom, zoom };
}

/** The same camera, unless it shows places too far out to be stored. */
export function confineCamera(camera: Camera, viewport: Size): Camera {
  'worklet';
  const x = withinLimit(camera.x, viewport.width / camera.zoom);
  const y = withinLimit(camera.y, viewport.height / camera.zoom);
  return x === camera.x && y === camera.y ? camera : { x, y, zoom: camera.zoom };
}

export function visibleArea({ x, y, zoom }: Camera, viewport: Size): Bounds {
  'worklet';
  return { minX: x, minY: y, maxX: x + viewport.width / zoom, maxY: y + viewport.height / zoom };
}

/** The camera that shows the same middle on a screen of another size. */
export function keepCenter(camera: Camera, from: Size, to: Size): Camera {
  return panCamera(camera, (to.width - from.width) / 2, (to.height - from.height) / 2);
}
