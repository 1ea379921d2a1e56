export { createTurns } from './createTurns';
export { nextTask } from './nextTask';
export { inChunks, partition, pause, runInSlices, visitAll } from './work';
export type { Job, Report, Work } from './work';
