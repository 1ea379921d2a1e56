import { useOutput } from '@/providers/OutputProvider';
import { removeThumbnail } from './thumbnails';

/** For a board that has been deleted. */
export function useThumbnailRemoval() {
  const { thumbnailStore } = useOutput();
  return (boardId: string) => {
    removeThumbnail(thumbnailStore, boardId).catch(() => {});
  };
}
