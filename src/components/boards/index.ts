export { BoardGrid } from './BoardGrid';
export { BoardMenu } from './BoardMenu';
export type { BoardMenuTarget } from './BoardMenu';
