export { useBoardActions } from './useBoardActions';
export { useBoardRows } from './useBoardRows';
