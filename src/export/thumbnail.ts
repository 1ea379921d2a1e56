import { PAPER_COLORS } from '@/constants';
import { areaSteps, mainOf, partsOf, type InkBox } from '@/engine/areas';
import type { BoardItem } from '@/model';
import { boardDrawing, type Drawing, type Framing } from '@/render/snapshot';
import type { Paper } from '@/types';
import { unionOf } from '@/utils/geometry';
import type { Work } from '@/utils/tasks';
import { centerOn, scaleToFit } from './framing';

const SIZE = { width: 480, height: 360 };
const ROOM = { width: 432, height: 312 };
const LARGEST_SCALE = 2;

/** Below the first scale, writing is a grey blur; a larger area shows a part of itself at about the second. */
const SMALLEST_SCALE = 0.12;
const DETAIL_SCALE = 0.25;
/** With no more items than this, a large area is a large drawing, which is best seen whole. */
const FEW_ITEMS = 60;
/** An area with less than this share of the main one's work is a stray mark. */
const STRAY_SHARE = 0.02;

/** All the work if that can be made out, or else the main work. */
export function* frameThumbnail(items: readonly BoardItem[]): Work<Framing> {
  const areas = yield* areaSteps(items);
  const main = mainOf(areas);
  if (!main) return { origin: { x: 0, y: 0 }, scale: 1, size: SIZE };

  const work = unionOf(areas.filter((area) => area.weight >= STRAY_SHARE * main.weight)) ?? main;
  const detail = { width: ROOM.width / DETAIL_SCALE, height: ROOM.height / DETAIL_SCALE };
  const parts: InkBox[] = main.items.length <= FEW_ITEMS ? [] : partsOf(main, detail);
  const shown = [work, main].find((box) => scaleToFit(box, ROOM) >= SMALLEST_SCALE) ?? mainOf(parts) ?? main;
  return centerOn(shown, Math.min(LARGEST_SCALE, scaleToFit(shown, ROOM)), SIZE);
}

export function thumbnailDrawing(items: readonly BoardItem[], paper: Paper): Drawing {
  return {
    size: SIZE,
    background: PAPER_COLORS[paper],
    *paint(...band) {
      const framing = yield* frameThumbnail(items);
      yield* boardDrawing(items, { ...framing, isOverview: true }, paper).paint(...band);
    },
  };
}
