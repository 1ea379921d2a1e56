export { AREA_GAP, areaSteps, findAreas, isSpeck, mainOf, partsOf } from './areas';
export type { Area, AreaPart, InkBox } from './areas';
export { inkPiecesOf } from './inkPieces';
export { inReadingOrder } from './readingOrder';
