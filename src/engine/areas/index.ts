export { AREA_GAP, findAreas, mainOf, partsOf } from './areas';
export type { Area, InkBox } from './areas';
export { inkPiecesOf } from './inkPieces';
export { inReadingOrder } from './readingOrder';
