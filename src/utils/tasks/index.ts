export { createTurns } from './createTurns';
export { nextTask } from './nextTask';
