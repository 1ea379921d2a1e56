export { claimDatabase } from './claimDatabase';
export { lifetime } from './lifetime';
export { openDatabase } from './openDatabase';
