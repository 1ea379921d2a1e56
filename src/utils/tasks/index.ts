export { createTurns } from './createTurns';
export { nextTask } from './nextTask';
export { inChunks } from './work';
export type { Work } from './work';
