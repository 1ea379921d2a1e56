export {
  boundsOfFrame,
  boundsOfPoints,
  centerOf,
  containsBounds,
  containsPoint,
  inflate,
  intersectionOf,
  overlaps,
  unionOf,
} from './bounds';
export { loopAround, loopHolds } from './polygons';
export { clamp, distanceBetween, squaredDistanceToSegment } from './scalars';
