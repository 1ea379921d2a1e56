export { createTurns } from './createTurns';
export { nextTask } from './nextTask';
export {
  BACKGROUND_SLICE_MS,
  inBackground,
  inChunks,
  partition,
  pause,
  runAtOnce,
  runInSlices,
  visitAll,
} from './work';
export type { Job, Report, Work } from './work';
