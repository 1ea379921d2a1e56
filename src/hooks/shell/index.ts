export { useBoardActions } from './useBoardActions';
export { useGoBack } from './useGoBack';
