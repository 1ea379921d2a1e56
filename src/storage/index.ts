export { NewerDatabaseError } from './errors';
export type { Notebook } from './Notebook';
export { createNotebook } from './notebook/createNotebook';
export { createWriteQueue, type WriteQueue } from './queue/createWriteQueue';
export { openSqlStore } from './sql/openSqlStore';
