export { AREA_GAP, areaSteps, findAreas, partsOf } from './areas';
export type { Area } from './areas';
export { isSpeck, mainOf } from './inkBox';
export type { AreaPart, InkBox } from './inkBox';
export { inkPiecesOf } from './inkPieces';
export { inReadingOrder } from './readingOrder';
