export { device } from './device';
export { readPreferences, writePreferences } from './preferences';
export { setSystemScheme } from './setSystemScheme';
