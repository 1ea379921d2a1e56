export { layOutMap, withSurroundings } from './boardMap';
export { areaInClear, cameraShowing, frameBounds, nudgeIntoClear, roomIn, zoomAboutCenter } from './framing';
export { placeAt, movePlace, freePlaceName } from './places';
export { fromStoredView, toStoredView } from './storedView';
export { createWayfinder } from './wayfinder';
export type { Viewer } from './wayfinder';
