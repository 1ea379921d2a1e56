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
export { clamp, distanceBetween, squaredDistanceToSegment } from './scalars';
