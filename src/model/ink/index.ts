export { inkOnPaper, paperFor } from './inkOnPaper';
export { colorName, parseColor, shortColor, toStoredColor } from './storedColor';
