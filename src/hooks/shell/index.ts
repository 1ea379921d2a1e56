export { useGoBack } from './useGoBack';
export { useOpenOnce } from './useOpenOnce';
export { useRemembered } from './useRemembered';
export { useToday } from './useToday';
