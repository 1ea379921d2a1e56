import { thumbnailStore } from '@/platform/thumbnails';
import { removeThumbnail } from './thumbnails';

/** For a board that has been deleted. */
export function useThumbnailRemoval() {
  return (boardId: string) => {
    removeThumbnail(thumbnailStore, boardId).catch(() => {});
  };
}
