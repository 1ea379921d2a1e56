export { isPlainLine } from './items/connector';
export type { Attachment } from './items/connector';
export type { InkTool, Lettering, MeasureText, Restyle, TextBlock } from './items/ItemKind';
export {
  CLOSED_SHAPE_KINDS,
  isClosedShape,
  isConnector,
  kindOf,
  plainShape,
  relaidOut,
  remeasured,
  SHAPE_KINDS,
  textsIn,
  withBounds,
} from './items/kinds';
export type { BoardItem, ClosedShape, ClosedShapeKind, Connector, ShapeKind } from './items/kinds';
export { isStroke, unpackStroke } from './items/stroke';
export type { StrokeItem } from './items/stroke';
export { isText } from './items/text';
export type { TextItem } from './items/text';
export { placeBounds, shiftBy } from './placement';
export type { Placement } from './placement';
export { colorSchema, coordinateSchema, idSchema, numberWithin, textOfLength, timeSchema } from './schemas';
export { itemRecordSchema, toItemRecord, writtenItemSchema } from './stored/itemRecord';
export { fromItemFields, isSameItem, toItemFields } from './stored/itemRow';
export type { ItemWrites, LoadedItems } from './stored/itemRow';
export {
  isPackedPoints,
  packPoints,
  packPressures,
  shiftPackedPoints,
  snapToGrid,
  unpackPoints,
  unpackPressures,
} from './strokes/packing';
export { radiusAt, traceCurve } from './strokes/strokeCurve';
export type { Polyline } from './strokes/strokeCurve';
export type { Sweep } from './sweep';
