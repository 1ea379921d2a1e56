export { thumbnailStore } from './thumbnailStore';
export type { ThumbnailStore } from './types';
