export { useBoardEditor } from './useBoardEditor';
export { useBoardKeys } from './useBoardKeys';
export type { SurfaceLayout } from './useBoardSession';
export { useOpenBoard } from './useOpenBoard';
