export { centerLinesOf, unpackStroke } from './centerLines';
export {
  isPackedPoints,
  isPackedPressures,
  packPoints,
  packPressures,
  shiftPackedPoints,
  snapToGrid,
  unpackPoints,
  unpackPressures,
} from './packing';
export { radiusAt, traceCurve } from './strokeCurve';
export type { Polyline } from './strokeCurve';
export { withBounds } from './withBounds';
