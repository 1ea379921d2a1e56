import { output } from '@/platform/output';
import { thumbnailStore } from '@/platform/thumbnails';
import { removeThumbnail } from './thumbnails';

/** For records that are gone for good: removes these boards' thumbnails, and every temporary export. */
export async function removeTraces(boardIds: readonly string[]) {
  const clearStaged = async () => output.clearStaged();
  await Promise.allSettled([clearStaged(), ...boardIds.map((id) => removeThumbnail(thumbnailStore, id))]);
}
