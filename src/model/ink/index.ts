export { coatOf } from './coat';
export type { Coat, Medium } from './coat';
export { inkOnPaper, paperFor, pickInk } from './inkOnPaper';
export { colorName, parseColor, shortColor, toStoredColor } from './storedColor';
