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
  unionOf,
} from './bounds';
export { loopAround, loopHolds } from './polygons';
export { clamp, distanceBetween, squaredDistanceToSegment } from './scalars';
