import { byDepth, type Change, type Mark } from '@/engine';
import { inflate, intersectionOf, overlaps, unionOf } from '@/utils/geometry';
import { paintItems } from '../paint/paintItems';
import { viewThrough } from '../paint/screen';
import { EDGE_BLEED, touchedPixels } from '../paint/view';
import { recordDrawing, type Recording } from '../present/recording';
import { areaUnder, type Sheet } from '../present/sheet';
import type { Outlook } from '../tiles/tilePlan';
import { paintMarks, reachOfMark } from './marks';

type Overlay = {
  readonly floating: Change | null;
  readonly dragMarks: readonly Mark[] | null;
  selectionMarks(zoom: number): readonly Mark[];
};

/** What can change with every frame: floating edits, and marks. */
export function createOverlayLayer() {
  let overlay: Overlay = { floating: null, dragMarks: null, selectionMarks: () => [] };
  let isEmpty = true;
  let hasNews = false;

  return {
    hasNews: () => hasNews,

    update(changes: Partial<Overlay>): void {
      overlay = { ...overlay, ...changes };
      hasNews = true;
    },

    /** Marks keep their size on screen, so they are recorded again for each view. */
    look(): void {
      hasNews ||= !isEmpty;
    },

    record({ sight: { camera }, screen }: Outlook): Sheet<Recording>[] {
      const view = viewThrough(camera, screen);
      const { area, scale } = view;
      const marks = overlay.dragMarks ?? overlay.selectionMarks(camera.zoom);
      const items = [...(overlay.floating?.values() ?? [])].filter((item) => item !== null).sort(byDepth);
      const boxes = [...items, ...marks.flatMap((mark) => reachOfMark(mark, camera.zoom))];
      const reach = unionOf(boxes);
      hasNews = false;
      isEmpty = !reach;
      if (!reach || !overlaps(reach, area)) return [];

      const part = touchedPixels(intersectionOf(reach, area), view);
      const anchor = { x: area.minX + part.x / scale, y: area.minY + part.y / scale, scale };
      const recording = recordDrawing({
        size: part,
        draw(canvas) {
          canvas.translate(-part.x, -part.y);
          paintItems(canvas, items, view);
          paintMarks(canvas, marks, view, screen.pixelRatio);
        },
        mayTouch(pixels) {
          const under = areaUnder(inflate(pixels, EDGE_BLEED), anchor);
          return boxes.some((box) => overlaps(box, under));
        },
      });
      return [{ anchor, recording }];
    },
  };
}
