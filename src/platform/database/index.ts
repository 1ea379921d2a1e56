export { claimDatabase } from './claimDatabase';
export { onLeavingForeground } from './onLeavingForeground';
export { openDatabase } from './openDatabase';
