export {
  boundsOfFrame,
  boundsOfPoints,
  centerOf,
  containsBounds,
  containsPoint,
  inflate,
  intersectionOf,
  joinBounds,
  overlaps,
  shiftBounds,
  unionOf,
} from './bounds';
export { distanceToLoop, exitFromLoop, loopAround, loopHolds } from './polygons';
export { clamp, distanceBetween, squaredDistanceToSegment } from './scalars';
