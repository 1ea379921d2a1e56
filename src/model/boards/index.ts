import type { Board } from '@/types';

export function blankBoard(id: string, title: string, now: number): Board {
  return {
    id,
    title,
    viewX: 0,
    viewY: 0,
    zoom: 1,
    background: 'theme',
    thumbnailPath: null,
    createdAt: now,
    updatedAt: now,
  };
}
