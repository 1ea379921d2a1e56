import { VIEW_LIMIT, ZOOM_RANGE } from '@/constants';
import type { Board } from '@/types';
import { clamp } from '@/utils/geometry';

export { patternSchema, placeSchema, placesSchema, viewSizeSchema } from './schemas';

export function blankBoard(id: string, title: string, now: number): Board {
  return {
    id,
    title,
    viewX: 0,
    viewY: 0,
    zoom: 1,
    viewSize: null,
    background: 'theme',
    pattern: 'dots',
    places: [],
    thumbnailPath: null,
    createdAt: now,
    updatedAt: now,
  };
}

export function withViewInReach<View extends Pick<Board, 'viewX' | 'viewY' | 'zoom'>>(view: View): View {
  const [viewX, viewY] = [view.viewX, view.viewY].map((value) => clamp(value, -VIEW_LIMIT, VIEW_LIMIT));
  return { ...view, viewX, viewY, zoom: clamp(view.zoom, ZOOM_RANGE.min, ZOOM_RANGE.max) };
}
