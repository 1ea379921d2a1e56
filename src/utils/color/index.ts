export { inkOnPaper, paperFor } from './inkOnPaper';
export { parseColor, shortColor, toStoredColor } from './storedColor';
