export { output } from './output';
export type { Delivery, Destination, FileChunks, FileName, Output, StagedFile } from './types';
